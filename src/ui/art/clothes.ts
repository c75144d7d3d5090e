// What the ghost wears, in the ghost's own coordinates.
import { at, group, pair, scatter } from './drawing';
import { star } from './ornaments';
import { paint } from './paint';
import { disc, flat, inked, line, shape } from './shapes';

export const nightcap = group(
  shape(
    'M50 -48 C44 -80 10 -96 -22 -89 C-54 -82 -76 -62 -80 -34 C-70 -42 -62 -48 -50 -46 Z',
    inked(paint.violet),
  ),
  scatter(star(flat(paint.butter)), [-42, -69, 0.26, 10], [-10, -78, 0.28, -14], [22, -73, 0.22]),
  shape(
    'M-54 -50 Q0 -77 54 -50 C63 -45 59 -31 50 -35 Q0 -57 -50 -35 C-59 -31 -63 -45 -54 -50 Z',
    inked(paint.lilac),
  ),
  disc(-79, -28, 10, inked(paint.gold)),
);

const cone = 'M-23 0 L0 -46 L23 0 Q0 9 -23 0 Z';

export const partyHat = at(
  14,
  -62,
  group(
    shape(cone, flat(paint.pink)),
    shape('M-17 -11 L10 -26 L14 -17 L-21 0 Z', flat(paint.butter)),
    shape('M-2 4 L18 -9 L23 0 Z', flat(paint.butter)),
    line(cone),
    disc(0, -48, 7, inked(paint.mint)),
  ),
  1,
  13,
);

export const crown = at(
  -6,
  -61,
  group(
    shape('M-27 0 L-33 -30 L-15 -18 L0 -37 L15 -18 L33 -30 L27 0 Q0 6 -27 0 Z', inked(paint.gold)),
    pair(disc(33, -32, 4.5, inked(paint.butter, 3)), disc(16, -7, 2.8, flat(paint.white))),
    disc(0, -39, 4.5, inked(paint.butter, 3)),
    disc(0, -10, 5, flat(paint.red)),
  ),
  1,
  -7,
);

export const cape = shape(
  'M-54 0 C-70 24 -84 48 -92 70 Q-72 86 -48 78 Q0 92 48 78 Q72 86 92 70 C84 48 70 24 54 0 Z',
  inked(paint.red),
);
