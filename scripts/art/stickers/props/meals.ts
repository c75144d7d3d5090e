import { at, group, scatter } from '../../../../src/ui/art/drawing';
import { droplet, heart } from '../../../../src/ui/art/ornaments';
import { paint } from '../../../../src/ui/art/paint';
import {
  box,
  disc,
  flat,
  inked,
  line,
  merged,
  oval,
  shape,
  tube,
} from '../../../../src/ui/art/shapes';
import { recolour } from '../../restyle';

export const steam = line('M0 0 C-9 -9 9 -15 0 -26', paint.lilac, 5);

export const mug = group(
  tube('M34 -18 C66 -24 66 24 32 20', paint.red, 8),
  shape('M-38 -34 L38 -34 L36 22 Q34 40 16 40 L-16 40 Q-34 40 -36 22 Z', inked(paint.red)),
  oval(0, -34, 38, 10, inked(paint.cream)),
  oval(0, -32.5, 30, 5.5, flat(paint.cocoa)),
  at(0, 7, heart(flat(paint.white)), 0.7),
);

export const spaghettiBowl = group(
  tube('M-38 -58 C-60 -46 -42 -34 -56 -22 Q-64 -14 -58 -4', paint.gold, 3.5),
  tube('M-24 -58 C-30 -30 -4 -30 -8 -56', paint.gold, 3.5),
  tube('M42 -50 C34 -34 56 -30 50 -14', paint.gold, 3.5),
  shape(
    'M0 -56 L34 -50 Q36 -38 27 -40 Q22 -42 21 -35 Q15 -26 11 -38 Q0 -38 0 -56 Z',
    inked(paint.orange, 3),
  ),
  at(
    6,
    -56,
    group(
      box(0, -40, 36, 12, 4, inked(paint.sky)),
      shape('M-52 0 C-50 -52 50 -52 52 0 Z', inked(paint.sky)),
      scatter(disc(0, 0, 4.5, flat(paint.white)), [-28, -15], [0, -23], [28, -15]),
      box(0, 0, 112, 10, 5, inked(paint.ice)),
    ),
    1,
    9,
  ),
);

export const bib = group(
  line('M-60 12 Q0 30 60 12', paint.ink, 3),
  shape('M-31 18 Q0 25 31 18 C40 68 -40 68 -31 18 Z', inked(paint.mint)),
  scatter(
    disc(0, 0, 6, flat(paint.orange)),
    [-9, 37],
    [-3, 41, 0.8],
    [14, 33, 0.6],
    [17, 6, 0.6],
    [-18, 5, 0.4],
  ),
);

export const spoon = group(
  tube('M0 0 L0 -30', paint.gold, 5),
  oval(0, -42, 12, 16, inked(paint.gold)),
);

export const chefsHat = at(
  -8,
  -56,
  group(
    merged(
      paint.white,
      disc(-26, -32, 18),
      disc(0, -42, 22),
      disc(26, -32, 18),
      box(0, -18, 56, 24, 0),
    ),
    line('M-12 -14 L-14 -26 M12 -14 L14 -26', paint.lilac, 3),
    box(0, -5, 68, 16, 5, inked(paint.red)),
  ),
  1,
  -8,
);

export const apron = group(
  line('M-61 36 Q0 44 62 36', paint.ink, 3),
  shape(
    'M-18 17 L18 17 Q20 36 38 39 Q38 62 0 62 Q-38 62 -38 39 Q-20 36 -18 17 Z',
    inked(paint.sky),
  ),
  at(0, 42, heart(flat(paint.white)), 0.45),
);

export const pan = group(
  tube('M-62 8 L-30 2', paint.cocoa, 6),
  shape('M-36 -6 L36 -6 Q34 16 20 16 L-20 16 Q-34 16 -36 -6 Z', inked(paint.violet)),
);

export const pancake = group(
  oval(0, 4, 31, 13, inked(paint.butter)),
  oval(0, -1, 31, 12, inked(paint.biscuit)),
  box(0, -5, 15, 10, 3, inked(paint.butter, 3)),
);

const candle = group(
  box(0, -12, 8, 24, 2, inked(paint.sky, 3)),
  at(0, -37, recolour(droplet, { [paint.sky]: paint.gold }), 0.8),
);

export const cake = group(
  scatter(candle, [-24, -22], [0, -24], [24, -22]),
  box(0, 2, 88, 52, 10, inked(paint.butter)),
  shape(
    'M-44 -14 Q-44 -24 -34 -24 L34 -24 Q44 -24 44 -14 L44 -4 Q33 12 22 -4 Q11 14 0 -4 Q-11 12 -22 -4 Q-33 14 -44 -4 Z',
    inked(paint.pink),
  ),
  scatter(disc(0, 0, 3, flat(paint.red)), [-22, 14], [0, 14], [22, 14]),
  box(0, 30, 108, 10, 5, inked(paint.lilac)),
);
