import { nightcap } from './clothes';
import { at, type Drawing, group, picture, scatter } from './drawing';
import { faces } from './face';
import { arms, ghost } from './figure';
import { handset, pointingHand, ripples, tapCount } from './handset';
import { stopwatch } from './household';
import { cloud, heart, moon, star, sun, twinkle, zed } from './ornaments';
import { padlocks } from './padlock';
import { paint } from './paint';
import { flat, inked, line, oval, pen, shape, tube } from './shapes';
import { duck } from './toys';

const page = (colour: string, ...parts: Drawing[]) =>
  picture(
    320,
    280,
    shape(
      'M8 -130 C92 -136 154 -84 153 0 C152 84 96 132 2 131 C-96 130 -156 88 -153 4 C-150 -76 -84 -124 8 -130 Z',
      flat(colour),
    ),
    ...parts,
  );

const cartoonOnPhone = group(
  at(0, 0, handset(), 1, -90),
  at(-42, -18, sun, 0.52),
  at(-4, -27, cloud(), 0.32),
  at(-4, 10, duck, 0.66, -5),
  shape(
    'M-72 18 Q-60 10 -48 18 Q-36 25 -24 18 Q-12 11 0 18 Q12 25 24 18 Q36 10 48 18 Q60 25 72 18 ' +
      'L72 28 Q71 39 60 40 L-60 40 Q-71 39 -72 28 Z',
    flat(paint.sky),
  ),
);

const netOfTaps = group(
  tube('M-70 0 L-100 -22', paint.biscuit, 5),
  shape('M-164 -36 C-166 30 -112 34 -100 -26 Z', inked(paint.cream)),
  line(
    'M-150 -26 L-141 12 M-132 -24 L-127 10 M-115 -22 L-114 2 M-159 -8 Q-134 2 -107 -7',
    paint.biscuit,
    2.5,
  ),
  at(
    -132,
    -31,
    group(oval(0, 0, 33, 11, inked(paint.butter, 11)), oval(0, 0, 33, 11, pen(paint.red))),
    1,
    9,
  ),
  scatter(star(), [-134, -44, 0.7, -12], [-182, -34, 0.5, 14], [-196, 2, 0.4], [-190, 36, 0.3]),
);

const shield = group(
  shape(
    'M0 -34 Q14 -24 29 -24 C31 6 22 26 0 36 C-22 26 -31 6 -29 -24 Q-14 -24 0 -34 Z',
    inked(paint.mint),
  ),
  at(0, 0, heart(), 0.62),
);

export const onboardingPictures = {
  catching: page(
    paint.mist,
    at(-12, 54, cartoonOnPhone, 1.36, -5),
    at(
      62,
      -44,
      ghost({ face: faces.eager, left: arms.out, right: arms.up, behind: netOfTaps }),
      0.86,
      6,
    ),
    at(48, 62, ripples(1)),
    at(48, 62, pointingHand, 0.62, -40),
    scatter(twinkle(), [-6, -108, 0.8], [132, 38, 0.8]),
  ),
  locking: page(
    paint.butter,
    at(-44, -16, ghost({ face: faces.content, right: arms.out }), 1.1, -5),
    at(92, -16, padlocks.shut, 1.1, 8),
    line('M66 -96 L60 -106 M100 -102 L102 -114 M130 -86 L139 -94', paint.orange, 5),
    at(-18, 40, ripples(2), 1.2),
    at(-18, 40, pointingHand, 0.86, -32),
    at(90, 68, tapCount(2)),
  ),
  resting: page(
    '#4A4394',
    at(96, -68, moon(), 0.9),
    scatter(
      twinkle(flat(paint.butter)),
      [-42, -106, 0.6],
      [134, -30, 0.5],
      [-132, 10, 0.6],
      [10, 112, 0.6],
    ),
    scatter(zed(paint.butter), [38, -80, 0.7, 10], [54, -104, 0.95, 10]),
    at(92, 46, handset(shield), 0.8, 9),
    at(-16, 6, ghost({ face: faces.calm, hat: nightcap, right: { x: 72, y: 30 } }), 1.02, 3),
    at(-88, 74, stopwatch, 1.15, -12),
  ),
};
