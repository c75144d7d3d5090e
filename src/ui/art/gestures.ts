import type { UnlockGesture } from '../../ports/plan';
import { at, type Drawing, faded, group, pair, type Picture, picture } from './drawing';
import { ghost } from './figure';
import { handset, pointingHand, ripples, tapCount } from './handset';
import { stopwatch } from './household';
import { padlocks } from './padlock';
import { paint } from './paint';
import { box, disc, flat, inked, line, pen } from './shapes';

// A tile of its own keeps the ink visible on any ground.
export const tile = (...parts: Drawing[]) =>
  picture(200, 200, box(0, 0, 200, 200, 36, flat(paint.mist)), ...parts);

const target = ghost({});

const taps = (count: 2 | 3) =>
  tile(
    at(-28, -12, target, 0.74),
    at(-10, 28, ripples(count)),
    at(-10, 28, pointingHand, 0.74, -48),
    at(48, -56, tapCount(count), 1.1),
  );

const volumeKeys = group(
  box(0, -36, 30, 40, 9, inked(paint.white)),
  line('M-1 -36 L9 -36 M4 -41 L4 -31', paint.ink, 3),
  box(0, 8, 30, 40, 9, inked(paint.orange)),
  line('M-1 8 L9 8'),
);

export const gesturePictures: Record<UnlockGesture | 'volumeDown', Picture> = {
  double: taps(2),
  triple: taps(3),
  hold: tile(
    disc(-28, -16, 57, pen(paint.white, 9)),
    line(
      'M-28 -73 C3 -73 29 -47 29 -16 C29 15 3 41 -28 41 C-59 41 -85 15 -85 -16',
      paint.orange,
      9,
    ),
    at(-28, -15, target, 0.54),
    disc(-16, 9, 11, flat(paint.gold)),
    at(-16, 9, pointingHand, 0.8, -40),
    at(64, -56, stopwatch, 0.88),
  ),
  slide: tile(
    box(12, -34, 152, 50, 25, inked(paint.white, 3)),
    line('M-4 -34 L36 -34 M24 -46 L37 -34 L24 -22', paint.orange, 8),
    at(57, -25, padlocks.open, 0.36),
    at(-52, -38, target, 0.48),
    faded(0.25, at(-52, -12, pointingHand, 0.8, -4)),
    at(18, -12, pointingHand, 0.8, -4),
  ),
  shake: tile(
    at(0, 0, box(0, 0, 82, 138, 15, flat(paint.lilac)), 1, -16),
    at(0, 0, handset(at(0, 2, target, 0.44)), 0.88, 13),
    pair(line('M66 -28 Q76 0 66 28 M81 -18 Q87 0 81 18', paint.orange, 6)),
  ),
  volumeDown: tile(
    at(9, 4, volumeKeys),
    at(-42, 0, handset(at(0, 2, target, 0.44))),
    line('M31 -5 L36 -13 M38 2 L47 -2', paint.orange),
    at(25, 12, pointingHand, 0.64, -52),
    at(62, -60, stopwatch, 0.76),
  ),
};
