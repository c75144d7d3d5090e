import { at, group, pair, radial, scatter } from '../../../../src/ui/art/drawing';
import { droplet, heart } from '../../../../src/ui/art/ornaments';
import { paint } from '../../../../src/ui/art/paint';
import { box, disc, flat, inked, line, shape, tube } from '../../../../src/ui/art/shapes';

export const huggingArm = shape(
  'M52 24 Q46 50 22 54 C8 56 8 75 24 75 C56 74 73 50 72 18',
  inked(paint.white, 5),
);

export const tearFountain = group(
  shape('M30 -16 C56 -52 100 -42 108 4 Q100 16 90 6 C82 -22 58 -28 30 -16 Z', inked(paint.sky, 3)),
  scatter(droplet, [104, 32, 0.9, -8], [88, 50, 0.65]),
);

export const icePack = at(
  12,
  -70,
  group(
    box(0, -22, 22, 14, 4, inked(paint.steel)),
    shape('M-38 6 C-42 -26 42 -26 38 6 Q36 16 24 12 Q0 6 -24 12 Q-36 16 -38 6 Z', inked(paint.sky)),
    scatter(disc(0, 0, 3, flat(paint.white)), [-20, -2], [0, -6], [20, -2]),
  ),
  1,
  10,
);

export const blanket = group(
  shape('M64 4 C80 30 82 60 74 78 L-40 78 Q0 30 64 4 Z', inked(paint.green)),
  shape('M-64 4 C-80 30 -82 60 -74 78 Q-10 86 44 78 Q10 30 -64 4 Z', inked(paint.mint)),
  scatter(
    heart(flat(paint.white)),
    [-54, 36, 0.32],
    [-22, 54, 0.32, 20],
    [-56, 64, 0.32, -20],
    [10, 68, 0.28],
    [54, 48, 0.32],
  ),
);

export const thermometer = group(
  tube('M0 0 L52 0', paint.white, 6),
  line('M2 0 L38 0', paint.red, 3.5),
);

export const heroMask = shape(
  'M0 -27 C20 -40 46 -38 60 -28 L61 -14 C44 0 20 2 0 -11 C-20 2 -44 0 -61 -14 L-60 -28 C-46 -38 -20 -40 0 -27 Z',
  inked(paint.violet, 3),
);

const flower = (colour: string) =>
  group(
    radial(5, disc(0, -12, 9, inked(colour, 3))),
    disc(0, 0, 12, flat(colour)),
    disc(0, 0, 6.5, inked(paint.butter, 3)),
  );

export const bouquet = group(
  pair(shape('M10 -26 Q24 -58 50 -48 Q44 -24 10 -26 Z', inked(paint.green, 3))),
  shape('M-32 -34 L32 -34 L6 24 L12 40 L-12 40 L-6 24 Z', inked(paint.mint)),
  at(0, -68, flower(paint.red)),
  at(-20, -40, flower(paint.lilac)),
  at(20, -40, flower(paint.pink)),
);

export const tickSign = group(
  tube('M0 30 L0 84', paint.biscuit, 5),
  disc(0, 0, 40, inked(paint.green)),
  line('M-18 1 L-5 15 L19 -14', paint.white, 10),
);
