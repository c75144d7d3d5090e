import { partyHat } from '../../../src/ui/art/clothes';
import { at, picture, place, radial } from '../../../src/ui/art/drawing';
import { faces } from '../../../src/ui/art/face';
import { arms, ghost } from '../../../src/ui/art/figure';
import { confetto, twinkle } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { disc, inked } from '../../../src/ui/art/shapes';
import type { Animation } from '../lottie/toLottie';
import { ease, fling, sway, swell } from './timing';

export const sparkle: Animation = {
  ms: 600,
  loops: false,
  at(time) {
    const spread = fling(time, 0, 1);
    const size = fling(time, -0.05, 0.3) * (1 - 0.8 * ease(time, 0.4, 1));
    return picture(
      200,
      200,
      place(
        { opacity: 1 - ease(time, 0.7, 0.95) },
        radial(5, at(0, -76 * spread, twinkle(inked(paint.white, 1.4)), 1.9 * size)),
        radial(5, at(0, 64 * spread, disc(0, 0, 7, inked(paint.lilac, 2.5)), size)),
        at(0, 0, twinkle(inked(paint.gold, 0.9)), 4.2 * size, 30 * spread - 20),
      ),
    );
  },
};

/** The confetti comes to rest around the ghost, so the last frame is a picture that can stay. */
function confettiRing(scraps: number, radius: number, flown: number, twist: number) {
  const ring = Array.from({ length: scraps }, (_, i) =>
    place({ turn: (360 * i) / scraps }, at(0, radius - 7 * (i % 2), confetto(i), 1.2, i * 67)),
  );
  return place({ scale: 0.2 + 0.8 * flown, turn: twist * flown }, ...ring);
}

export const celebration: Animation = {
  ms: 2000,
  loops: false,
  at(time) {
    const hop = 24 * swell(time, 0.05, 0.4) + 10 * swell(time, 0.4, 0.7);
    const crouch = 0.08 * swell(time, 0, 0.14);
    const wiggle = sway(time, 3) * (1 - time);
    const left = { x: arms.up.x, y: arms.up.y + 14 * wiggle };
    return picture(
      300,
      300,
      confettiRing(16, 136, fling(time, 0, 0.8), 40),
      confettiRing(11, 110, fling(time, 0.1, 1), -50),
      place(
        { y: 20 - hop, turn: 7 * wiggle, scaleX: 1 + crouch, scaleY: 1 - crouch },
        ghost({ face: faces.joyful, hat: partyHat, left }),
      ),
    );
  },
};
