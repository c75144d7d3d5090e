import { at, type Drawing, group, pair } from './drawing';
import { heart, star } from './ornaments';
import { paint } from './paint';
import { box, disc, flat, inked, line, merged, oval, pen, shape } from './shapes';

export const duck = group(
  shape('M20 -23 Q36 -26 36 -19 Q33 -10 20 -13 Z', inked(paint.orange)),
  merged(
    paint.gold,
    disc(9, -20, 13),
    shape('M-27 -10 Q-14 -2 0 -8 L16 -9 C30 2 24 18 2 18 C-20 18 -28 6 -27 -10 Z'),
  ),
  line('M-12 3 Q-4 14 7 4', paint.orange, 3.5),
  disc(13, -23, 2.7, flat(paint.ink)),
);

export const teddyHead = (eye: Drawing) =>
  group(
    pair(disc(17, -16, 9, inked(paint.biscuit))),
    oval(0, 0, 23, 20, inked(paint.biscuit)),
    oval(0, 7, 10, 8, flat(paint.cream)),
    oval(0, 4, 3.6, 2.6, flat(paint.ink)),
    line('M-3.5 9.5 Q0 12 3.5 9.5', paint.ink, 1.8),
    pair(at(11, -4, eye, 0.42)),
  );

export const ball = group(
  disc(0, 0, 26, flat(paint.white)),
  shape('M0 -26 C-34 -24 -34 24 0 26 C-15 14 -15 -14 0 -26 Z', flat(paint.red)),
  shape('M0 -26 C34 -24 34 24 0 26 C15 14 15 -14 0 -26 Z', flat(paint.sky)),
  pair(line('M0 -26 C15 -14 15 14 0 26', paint.ink, 3)),
  disc(0, 0, 26, pen()),
);

const block = (colour: string, emblem: Drawing) =>
  group(box(0, 0, 38, 38, 6, inked(colour)), at(0, 0, emblem, 0.5));

export const blocks = {
  star: block(paint.red, star(flat(paint.white))),
  heart: block(paint.green, heart(flat(paint.white))),
  spot: block(paint.violet, disc(0, 0, 19, flat(paint.white))),
};

export const openBook = group(
  shape('M-62 -28 L62 -28 L62 42 Q30 36 8 44 Q0 49 -8 44 Q-30 36 -62 42 Z', inked(paint.red)),
  pair(shape('M0 -30 Q22 -46 54 -37 L54 31 Q22 23 0 37 Z', inked(paint.white))),
  at(-28, 0, duck, 0.58),
  line('M13 -18 Q26 -25 42 -21 M13 -3 Q26 -10 42 -6 M13 12 Q22 7 33 8', paint.lilac),
);
