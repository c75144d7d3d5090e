import { nightcap } from '../../../src/ui/art/clothes';
import { at, faded, group, picture, place } from '../../../src/ui/art/drawing';
import { eyes, face, mouths } from '../../../src/ui/art/face';
import { ghost } from '../../../src/ui/art/figure';
import { zed } from '../../../src/ui/art/ornaments';
import type { Animation } from '../lottie/toLottie';
import { halo, withHalo } from '../restyle';
import { ease, sway } from './timing';

/** Grows in at one moment, and shrinks away later. */
const during = (time: number, from: number, to: number) =>
  ease(time, from, from + 0.14) - ease(time, to - 0.14, to);

export const sleepy: Animation = {
  ms: 5000,
  loops: true,
  at(time) {
    const yawn = during(time, 0.15, 0.6);
    const isYawning = Number(yawn > 0.1);
    const mouth = group(
      faded(1 - isYawning, mouths.calm),
      place({ scale: 0.4 + 0.7 * yawn, opacity: isYawning }, mouths.yawn),
    );
    const pose = {
      hat: nightcap,
      left: { x: 30 - 6 * yawn, y: 32 - 13 * yawn, inFront: true },
      // The overlay puts the picture of what's next in the corner above this hand.
      right: { x: 81, y: -9 },
    };
    const snore = withHalo(zed(), 2.5);
    return picture(
      200,
      200,
      place(
        { x: -1, y: 14 - 3 * sway(time), turn: 1.5 * sway(time) },
        halo(ghost({ ...pose, face: group() }), 3),
        ghost({ ...pose, face: face(eyes.shut, mouth) }),
      ),
      at(56, -66, snore, 0.85 * (1 - during(time, 0.1, 0.66)), 10),
      at(81, -80, snore, 1.15 * (1 - during(time, 0.14, 0.8)), 10),
    );
  },
};
