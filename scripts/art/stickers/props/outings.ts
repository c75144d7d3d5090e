import { at, group, pair, scatter } from '../../../../src/ui/art/drawing';
import { paint } from '../../../../src/ui/art/paint';
import { box, disc, inked, line, merged, oval, shape, tube } from '../../../../src/ui/art/shapes';
import { embolden } from '../../restyle';

/** An open car from the side, with room for a driver above the origin. */
export const car = group(
  shape('M44 0 L38 -36 Q56 -34 68 2 Z', inked(paint.ice)),
  shape(
    'M-94 40 C-98 8 -86 -6 -66 -6 Q-56 -6 -50 2 L38 2 Q44 -4 58 -3 C86 0 98 16 96 40 Z',
    inked(paint.red),
  ),
  line('M-26 4 L-26 18 Q-26 28 -16 28 L16 28 Q26 28 26 18 L26 4 M-16 12 L-8 12', paint.ink, 3),
  oval(88, 17, 6, 8, inked(paint.butter, 3)),
  box(0, 41, 202, 11, 5.5, inked(paint.steel)),
  pair(disc(54, 43, 20, inked(paint.night)), disc(54, 43, 9, inked(paint.white, 3))),
);

export const speedLines = line('M0 -22 L-24 -22 M-4 0 L-38 0 M0 22 L-20 22', paint.lilac, 5);

export const trainer = group(
  tube('M0 -26 L0 0', paint.white, 8),
  shape('M-11 -6 L8 -6 Q12 2 22 4 Q30 6 29 16 L-12 16 Z', inked(paint.red)),
  box(8, 17, 45, 8, 4, inked(paint.white, 3.5)),
);

export const rucksack = group(
  box(0, 0, 50, 68, 18, inked(paint.green)),
  box(-20, 12, 20, 30, 7, inked(paint.gold)),
);

export const sunCap = group(
  disc(0, -79, 5, inked(paint.gold, 3)),
  shape('M-50 -44 C-46 -90 46 -90 50 -44 Q0 -56 -50 -44 Z', inked(paint.red)),
  shape('M-6 -50 Q34 -64 62 -48 Q64 -38 54 -38 Q30 -48 -6 -50 Z', inked(paint.gold)),
);

export const leaf = group(
  shape('M0 0 C-16 -12 -12 -30 0 -38 C12 -30 16 -12 0 0 Z', inked(paint.green)),
  line('M0 -8 L0 -24', paint.mint, 3),
);

export const umbrella = group(
  tube('M0 -62 L0 108 C0 122 18 122 18 110', paint.biscuit, 3.5),
  shape('M-90 6 C-86 -74 86 -74 90 6 Q60 -12 32 6 Q0 -12 -32 6 Q-60 -12 -90 6 Z', inked(paint.red)),
  shape('M0 -54 Q30 -36 32 6 Q0 -12 -32 6 Q-30 -36 0 -54 Z', inked(paint.butter)),
);

export const wellington = shape('M8 56 L32 56 L32 82 Q48 84 48 98 L8 98 Z', inked(paint.gold));

export const fiveMinutes = group(
  pair(
    line('M22 32 L30 44', paint.ink, 6),
    at(27, -36, shape('M-16 5 C-16 -16 16 -16 16 5 Z', inked(paint.gold)), 1, 36),
  ),
  disc(0, 0, 41, inked(paint.red)),
  disc(0, 0, 32, inked(paint.white, 3)),
  line('M-23 0 L-9 0 M-16 -7 L-16 7', paint.violet, 5),
  line('M17 -17 L3 -17 L1 -3 C24 -10 24 26 -1 15', paint.violet, 6.5),
);

export const popcorn = group(
  scatter(
    embolden(merged(paint.butter, disc(-4, 1, 5), disc(0, -4, 5), disc(4, 1, 5)), 0.65),
    [0, -33],
    [-16, -24, 1, 30],
    [16, -24, 1, 70],
    [0, -21],
    [24, -52, 0.9, 40],
  ),
  shape('M-26 -18 L26 -18 L20 26 L-20 26 Z', inked(paint.white)),
  line('M-14 -12 L-11 20 M0 -12 L0 20 M14 -12 L11 20', paint.red, 6),
);
