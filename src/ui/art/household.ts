import { at, group, pair, scatter } from './drawing';
import { eyes } from './face';
import { star } from './ornaments';
import { paint } from './paint';
import { box, disc, flat, inked, line, merged, shape, tube } from './shapes';
import { teddyHead } from './toys';

export const bubble = group(
  disc(0, 0, 9, { fill: paint.white, stroke: { colour: paint.sky, width: 3 } }),
  line('M-4 -1 Q-4 -4 -1 -4', paint.sky, 2),
);

export const bathtub = group(
  merged(
    paint.white,
    disc(-44, -8, 11),
    disc(-26, -12, 13),
    disc(-5, -7, 11),
    disc(22, -6, 12),
    disc(43, -9, 12),
  ),
  pair(tube('M34 40 L39 51', paint.gold, 7)),
  shape('M-57 4 L57 4 C57 34 44 44 24 44 L-24 44 C-44 44 -57 34 -57 4 Z', inked(paint.sky)),
  line('M-44 17 Q-42 30 -30 33', paint.ice),
  box(0, 2, 128, 12, 6, inked(paint.white)),
);

export const apple = group(
  line('M0 -20 Q-1 -32 -6 -38', paint.ink, 5),
  shape('M1 -29 Q6 -45 23 -41 Q18 -25 1 -29 Z', inked(paint.green)),
  shape(
    'M0 -21 C18 -33 36 -18 33 4 C31 24 15 36 0 30 C-15 36 -31 24 -33 4 C-36 -18 -18 -33 0 -21 Z',
    inked(paint.red),
  ),
  line('M-22 -1 Q-22 -12 -14 -14', paint.white),
);

export const biscuit = group(
  shape(
    'M6 -24 C-12 -28 -25 -14 -25 0 C-25 32 28 34 24 -4 Q15 -2 14 -11 Q4 -13 6 -24 Z',
    inked(paint.biscuit),
  ),
  scatter(disc(0, 0, 3.4, flat(paint.cocoa)), [-9, -11], [-14, 5], [1, 1], [-2, 15], [13, 10]),
);

export const bed = group(
  box(0, 22, 112, 20, 4, inked(paint.white)),
  at(-32, 4, box(0, 0, 40, 22, 11, inked(paint.white)), 1, 10),
  at(-29, -11, teddyHead(eyes.shut), 0.85, -28),
  shape('M-14 -8 L38 -8 Q54 -8 54 8 L54 34 L-14 34 Z', inked(paint.sky)),
  box(-11, 13, 14, 44, 6, inked(paint.ice)),
  scatter(star(flat(paint.white)), [10, 5, 0.28], [24, 22, 0.28], [37, 6, 0.28]),
  box(-57, 12, 13, 72, 6.5, inked(paint.biscuit)),
  box(56, 20, 13, 56, 6.5, inked(paint.biscuit)),
);

export const stopwatch = group(
  tube('M0 -26 L0 -34 M-6 -35 L6 -35', paint.gold, 4),
  disc(0, 0, 27, inked(paint.white)),
  shape('M0 0 L0 -20 C15 -20 25 -4 17 10 Z', flat(paint.orange)),
  line('M0 -15 L0 0 L12 7'),
);
