import { at, group, scatter } from '../../../../src/ui/art/drawing';
import { eyes, face } from '../../../../src/ui/art/face';
import { arms } from '../../../../src/ui/art/figure';
import { star } from '../../../../src/ui/art/ornaments';
import { paint } from '../../../../src/ui/art/paint';
import {
  box,
  disc,
  flat,
  inked,
  line,
  oval,
  pen,
  shape,
  tube,
} from '../../../../src/ui/art/shapes';
import { littleGhost } from '../expressions';

const dummy = group(
  oval(0, 4, 15, 10, inked(paint.mint, 3)),
  disc(0, 12, 8, pen(paint.ink, 3)),
  disc(0, 4, 4.5, inked(paint.gold, 2.5)),
);

export const cradle = group(
  shape('M-64 -4 C-70 -52 -40 -76 2 -72 L-14 -4 Z', inked(paint.lilac)),
  at(
    -12,
    -26,
    littleGhost({ face: face(eyes.shut, dummy), hat: group(), left: arms.tucked }),
    0.56,
    -18,
  ),
  shape('M4 -4 C14 -28 52 -30 62 -4 Z', inked(paint.pink)),
  tube('M-26 34 L-32 56 M26 34 L32 56 M-54 48 Q0 74 54 48', paint.biscuit, 5),
  shape('M-64 0 L64 0 C62 30 50 40 28 40 L-28 40 C-50 40 -62 30 -64 0 Z', inked(paint.lilac)),
  scatter(star(flat(paint.butter)), [-32, 21, 0.32], [0, 23, 0.4], [32, 21, 0.32]),
  box(0, 0, 138, 12, 6, inked(paint.mist)),
);

export const alarmClock = group(
  box(0, 0, 92, 48, 13, inked(paint.night)),
  line('M-32 -10 C-22 -18 -10 -4 -26 -1 C-8 0 -20 19 -33 9', paint.pink, 4.5),
  scatter(disc(0, 0, 2.5, flat(paint.pink)), [-8, -6], [-8, 6]),
  scatter(oval(0, 0, 7, 12, pen(paint.pink, 4.5)), [7, 0], [28, 0]),
);

export const quilt = group(
  shape('M-84 0 Q0 -18 84 0 Q98 30 92 54 Q0 66 -92 54 Q-98 30 -84 0 Z', inked(paint.sky)),
  scatter(
    star(flat(paint.white)),
    [-62, 34, 0.38],
    [-22, 40, 0.3, 20],
    [20, 32, 0.38],
    [62, 38, 0.3, -20],
  ),
  tube('M-82 3 Q0 -14 82 3', paint.ice, 12),
);

export const battery = group(
  box(44, 0, 12, 18, 4, inked(paint.steel)),
  box(0, 0, 84, 44, 10, inked(paint.white, 5)),
  box(-27, 0, 14, 29, 4, flat(paint.red)),
);
