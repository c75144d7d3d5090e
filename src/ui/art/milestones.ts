import { at, type Drawing, group, pair, picture, scatter } from './drawing';
import { faces } from './face';
import { arms, ghost } from './figure';
import { cape, crown, partyHat } from './clothes';
import { confetti, star, twinkle } from './ornaments';
import { paint } from './paint';
import { box, disc, flat, inked, line, oval, shape, tube } from './shapes';

const square = (...parts: Drawing[]) => picture(260, 260, ...parts);

const balloon = group(
  line('M78 -14 Q90 -36 86 -60', paint.ink, 3),
  shape('M86 -66 L92 -56 L80 -56 Z', inked(paint.red, 3)),
  oval(86, -95, 27, 31, inked(paint.red)),
  line('M70 -100 Q72 -113 82 -116', paint.white),
);

const medal = group(
  tube('M-58 14 Q-30 30 0 33 Q30 30 58 14', paint.red, 7),
  disc(0, 52, 25, inked(paint.gold)),
  at(0, 53, star(flat(paint.white)), 0.68),
);

const trophy = group(
  pair(tube('M22 -56 C44 -60 42 -32 18 -30', paint.gold, 3)),
  tube('M0 -22 L0 -6', paint.gold, 7),
  shape('M-26 -66 L26 -66 C28 -4 -28 -4 -26 -66 Z', inked(paint.gold)),
  at(0, -45, star(flat(paint.white)), 0.52),
  box(0, -2, 38, 12, 4, inked(paint.violet)),
);

export const milestonePictures = {
  100: square(
    confetti([-104, -40], [-80, -84], [-42, -106], [108, 40], [-110, 84], [96, 92], [14, -112]),
    at(
      -8,
      34,
      ghost({ face: faces.eager, hat: partyHat, right: arms.up, behind: balloon }),
      1.08,
      -4,
    ),
  ),
  1000: square(
    scatter(star(), [-88, -70, 0.75, -15], [88, -70, 0.75, 15], [-44, -104, 0.5], [48, -104, 0.5]),
    scatter(twinkle(), [-104, 66], [104, 66]),
    at(0, 18, ghost({ face: faces.joyful, left: arms.up, holding: medal }), 1.18),
  ),
  10000: square(
    confetti([-108, -30], [-92, -80], [-60, -110], [112, 36], [20, -108], [108, 84]),
    at(
      -14,
      30,
      ghost({
        face: faces.winking,
        hat: crown,
        left: arms.out,
        right: { x: 82, y: -16 },
        behind: group(cape, at(86, -28, trophy, 1, 8)),
      }),
      1.05,
      -3,
    ),
  ),
};
