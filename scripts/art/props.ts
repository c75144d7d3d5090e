// Props that both the icons and the stickers use.
import { group, pair } from '../../src/ui/art/drawing';
import { paint } from '../../src/ui/art/paint';
import { box, disc, inked, line, oval, shape } from '../../src/ui/art/shapes';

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
