import type { NextActivity } from '../../ports/plan';
import { at, type Drawing, group, type Picture, picture, scatter } from './drawing';
import { apple, bathtub, bed, biscuit, bubble } from './household';
import { moon, twinkle } from './ornaments';
import { slide, tree } from './outdoors';
import { paint } from './paint';
import { disc, flat, inked, pen, shape, tube } from './shapes';
import { ball, blocks, duck, openBook } from './toys';

const plate = (colour: string, ...props: Drawing[]) =>
  picture(
    180,
    180,
    disc(0, 0, 89, flat(paint.white)),
    disc(0, 0, 83, flat(colour)),
    ...props,
    disc(0, 0, 83, pen()),
  );

const beaker = group(
  tube('M2 -24 L5 -44 L16 -49', paint.pink, 4),
  shape('M-21 -28 L21 -28 L17 26 Q0 32 -17 26 Z', inked(paint.sky)),
  shape('M-18 -12 L18 -12 L16.5 8 L-16.5 8 Z', flat(paint.white)),
);

const lawn = shape('M-77 31 Q0 14 77 31 C50 100 -50 100 -77 31 Z', flat(paint.mint));

/** What comes after the screen, for a child who cannot read yet. */
export const activityPictures: Record<NextActivity, Picture> = {
  bath: plate(
    paint.ice,
    at(8, -27, duck, 0.95),
    at(0, 8, bathtub),
    scatter(bubble, [-42, -40], [-22, -60, 0.7], [55, -30, 0.7]),
  ),
  snack: plate(paint.butter, at(28, -8, beaker), at(-27, 8, apple, 1.1), at(28, 38, biscuit)),
  park: plate(paint.ice, lawn, at(36, 25, tree, 0.85), at(-4, 48, slide)),
  book: plate(paint.mint, at(0, -2, openBook, 1, -5)),
  bed: plate(
    paint.violet,
    at(18, -44, moon(), 0.95),
    scatter(twinkle(flat(paint.butter)), [-22, -56, 0.7], [54, -28, 0.6]),
    at(0, 6, bed, 0.96),
  ),
  play: plate(
    paint.apricot,
    at(-41, 24, blocks.heart),
    at(-1, 24, blocks.spot),
    at(-21, -14, blocks.star),
    shape('M-43 -34 L-21 -63 L1 -34 Z', inked(paint.gold)),
    at(40, 24, ball, 1.05, 25),
  ),
};
