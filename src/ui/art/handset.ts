import { type Drawing, group } from './drawing';
import { paint } from './paint';
import { box, disc, flat, inked, line, pen, shape } from './shapes';

/** An upright phone, 92 by 156, with these parts on its screen. */
export const handset = (...onScreen: Drawing[]) =>
  group(
    box(0, 0, 92, 156, 17, inked(paint.night)),
    box(0, 0, 80, 144, 12, flat(paint.ice)),
    ...onScreen,
    disc(0, -64, 2.8, flat(paint.night)),
  );

/** It points up, with its fingertip on the origin. */
export const pointingHand = group(
  shape(
    'M-9 6 C-9 -6 9 -6 9 6 L9 34 C11 26 24 27 24 37 C27 30 38 33 38 42 C42 36 51 39 51 49 ' +
      'L51 62 C51 74 45 80 42 88 L2 88 C-4 78 -16 70 -26 56 C-33 45 -21 38 -14 47 L-9 53 Z',
    inked(paint.apricot),
  ),
  line('M9 34 L9 45 M24 37 L24 47 M38 42 L38 50', paint.ink, 3),
  box(0, 8, 8, 10, 4, flat(paint.cream)),
  box(22, 92, 52, 17, 6, inked(paint.green)),
);

/** One ring for each tap. */
export const ripples = (taps: number) =>
  group(
    disc(0, 0, 9, flat(paint.gold)),
    ...Array.from({ length: taps }, (_, i) => disc(0, 0, 15 + 7.5 * i, pen(paint.orange, 3.5))),
  );

const numerals = {
  2: 'M-7 -6 C-6 -15 8 -15 7 -5 C6 1 -3 5 -7 11 L8 11',
  3: 'M-6 -9 C2 -17 15 -4 -1 -1 C16 0 5 18 -7 9',
};

/** "2×" or "3×", which reads the same in every language of the app. */
export const tapCount = (taps: keyof typeof numerals) =>
  group(
    disc(8, 0, 27, inked(paint.violet)),
    line(numerals[taps], paint.white, 5),
    line('M15 -1 L25 9 M25 -1 L15 9', paint.white),
  );
