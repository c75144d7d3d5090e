// Each stands on the origin.
import { at, group, radial, scatter } from './drawing';
import { heart } from './ornaments';
import { paint } from './paint';
import { box, disc, flat, inked, line, merged, shape, tube } from './shapes';

export const tree = group(
  shape('M-6 -40 L6 -40 L8 0 L-8 0 Z', inked(paint.cocoa)),
  merged(paint.green, disc(0, -72, 21), disc(-19, -53, 18), disc(19, -53, 18), disc(0, -48, 17)),
  scatter(line('M-4 0 Q0 5 4 0', paint.mint, 3), [-4, -74], [-17, -53], [14, -57]),
);

export const house = group(
  box(23, -68, 12, 26, 2, inked(paint.biscuit)),
  shape('M-36 0 L-36 -46 L0 -76 L36 -46 L36 0 Z', inked(paint.cream)),
  tube('M-43 -41 L0 -77 L43 -41', paint.red, 9),
  shape('M-25 0 L-25 -22 C-25 -36 -4 -36 -4 -22 L-4 0 Z', inked(paint.violet)),
  box(16, -23, 19, 19, 4, inked(paint.gold)),
  at(0, -51, heart(flat(paint.pink)), 0.32),
);

export const slide = group(
  line('M-48 -14 L-27 -14 M-46 -30 L-25 -30 M-44 -46 L-24 -46', paint.ink, 5),
  tube('M-50 0 L-44 -72 C-43 -86 -23 -86 -23 -72 L-26 0', paint.gold, 4),
  tube('M-25 -57 C10 -57 8 -7 52 -7', paint.red, 11),
);

/** A flower whose head is a cog. */
export const cogFlower = (colour: string) =>
  group(
    shape('M0 -8 Q4 -28 23 -25 Q20 -7 0 -8 Z', inked(paint.green)),
    line('M0 0 L0 -40'),
    at(
      0,
      -58,
      group(
        radial(8, box(0, -19, 13, 16, 4, inked(colour))),
        disc(0, 0, 18, flat(colour)),
        disc(0, 0, 8, inked(paint.cream)),
      ),
    ),
  );

export const kite = group(
  shape('M0 -56 L21 -35 L0 0 L-21 -35 Z', flat(paint.gold)),
  shape('M0 -56 L21 -35 L-21 -35 L0 0 Z', flat(paint.red)),
  line('M0 -56 L21 -35 L0 0 L-21 -35 Z', paint.ink, 3),
);
