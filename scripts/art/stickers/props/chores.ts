import { at, group, pair, scatter } from '../../../../src/ui/art/drawing';
import { faces } from '../../../../src/ui/art/face';
import { arms } from '../../../../src/ui/art/figure';
import { apple } from '../../../../src/ui/art/household';
import { star } from '../../../../src/ui/art/ornaments';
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
import { embolden } from '../../restyle';
import { littleGhost } from '../expressions';

export const toothbrush = group(
  box(-14, -58, 20, 34, 3, inked(paint.white, 3)),
  line('M-22 -64 L-8 -64 M-22 -53 L-8 -53', paint.sky, 2.5),
  tube('M-29 -44 C-38 -52 -24 -62 -33 -74', paint.mint, 7),
  tube('M0 26 L0 -74', paint.red, 7),
);

export const towelTurban = group(
  oval(8, -88, 20, 14, inked(paint.mint)),
  shape('M-60 -28 C-74 -100 74 -100 60 -28 Q30 -36 2 -52 Q-30 -36 -60 -28 Z', inked(paint.mint)),
  line('M2 -52 Q20 -62 28 -77'),
  line('M-46 -48 Q-20 -56 -4 -72 M30 -52 L48 -46', paint.green),
);

export const nappy = group(
  shape('M-30 -18 L30 -18 L30 -2 Q18 2 15 18 Q0 30 -15 18 Q-18 2 -30 -2 Z', inked(paint.white)),
  box(0, -17, 62, 12, 4, inked(paint.sky)),
  at(0, 5, star(flat(paint.gold)), 0.36),
);

export const peg = group(
  pair(shape('M0 8 L6 8 L6 -12 L12 -36 L5 -38 L0 -16 Z', inked(paint.orange, 3))),
  disc(0, -12, 3.5, inked(paint.steel, 2.5)),
);

export const sock = (colour: string) =>
  group(
    shape('M-10 -24 L10 -24 L10 4 L22 12 C32 20 22 34 10 27 L-6 17 Q-10 14 -10 8 Z', inked(colour)),
    line('M-7 -8 L7 -8 M-7 1 L7 1', paint.white, 3),
    box(0, -23, 24, 11, 3, inked(paint.white)),
  );

export const shirt = group(
  shape(
    'M-10 -24 Q0 -14 10 -24 L34 -12 L27 3 L18 0 L18 26 L-18 26 L-18 0 L-27 3 L-34 -12 Z',
    inked(paint.sky),
  ),
  at(0, 4, star(flat(paint.white)), 0.4),
);

export const basket = group(
  oval(-58, -8, 24, 18, inked(paint.pink)),
  oval(56, -8, 25, 20, inked(paint.lilac)),
  oval(-20, -4, 28, 15, inked(paint.mint)),
  oval(22, -2, 24, 14, inked(paint.gold)),
  shape('M-80 4 L80 4 L70 52 Q68 60 58 60 L-58 60 Q-68 60 -70 52 Z', inked(paint.biscuit)),
  scatter(line('M0 0 L0 22', paint.cocoa, 7), [-50, 22], [-25, 22], [0, 22], [25, 22], [50, 22]),
  box(0, 4, 172, 14, 7, inked(paint.biscuit)),
);

const carrot = group(
  merged(paint.green, oval(-7, -38, 4, 8), oval(0, -43, 4, 10), oval(7, -38, 4, 8)),
  shape('M-11 -24 C-11 -36 11 -36 11 -24 Q9 6 0 24 Q-9 6 -11 -24 Z', inked(paint.orange)),
  line('M10 -20 L3 -20 M8 -8 L2 -8', paint.ink, 2.5),
);

export const trolley = group(
  at(52, -36, carrot, 1, 16),
  at(-6, -52, littleGhost({ face: faces.eager, left: arms.up, right: arms.tucked }), 0.62, -6),
  at(36, -33, embolden(apple, 1.6), 0.46, 8),
  tube('M-70 -36 L-54 -32 L-38 36 L46 36', paint.steel, 3),
  shape('M-52 -24 L66 -24 L54 22 L-42 22 Z', inked(paint.mint)),
  line('M-24 -14 L-20 12 M-3 -14 L-2 12 M18 -14 L16 12 M40 -14 L35 12', paint.green, 5),
  scatter(disc(0, 0, 9, inked(paint.violet)), [-28, 48], [38, 48]),
);
