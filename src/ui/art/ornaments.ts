import { at, group, pair, radial } from './drawing';
import { paint } from './paint';
import { box, disc, flat, inked, line, oval, shape } from './shapes';

export const star = (style = inked(paint.gold)) =>
  shape(
    'M-3 -20 Q0 -25 3 -20 L8 -10 L19 -8 Q24 -7 20 -2 L12 5 L14 16 Q15 22 9 19 L0 14 ' +
      'L-9 19 Q-15 22 -14 16 L-12 5 L-20 -2 Q-24 -7 -19 -8 L-8 -10 Z',
    style,
  );

export const twinkle = (style = flat(paint.gold)) =>
  shape('M0 -12 Q2 -2 11 0 Q2 2 0 12 Q-2 2 -11 0 Q-2 -2 0 -12 Z', style);

export const heart = (style = inked(paint.red)) =>
  shape(
    'M0 -9 C7 -23 26 -16 22 -1 C20 8 9 15 0 20 C-9 15 -20 8 -22 -1 C-26 -16 -7 -23 0 -9 Z',
    style,
  );

export const cloud = (style = flat(paint.white)) =>
  shape(
    'M-24 14 C-40 14 -40 -7 -24 -7 C-22 -24 4 -27 10 -11 C18 -16 28 -10 27 -3 C39 -2 38 14 26 14 Z',
    style,
  );

export const moon = (style = flat(paint.butter)) =>
  shape('M2 -22 C-12 -22 -22 -12 -22 0 C-22 24 12 31 21 7 C4 14 -10 -6 2 -22 Z', style);

export const droplet = shape(
  'M0 -13 C4 -6 9 -1 9 4 C9 16 -9 16 -9 4 C-9 -1 -4 -6 0 -13 Z',
  inked(paint.sky, 3),
);

export const sunRays = radial(10, line('M0 -23 L0 -29', paint.gold));

export const sunFace = group(
  disc(0, 0, 17, flat(paint.gold)),
  pair(disc(6, -2, 1.7, flat(paint.cocoa)), oval(10, 3, 3, 2, flat(paint.orange))),
  line('M-3.5 3.5 Q0 7.5 3.5 3.5', paint.cocoa, 1.8),
);

export const sun = group(sunRays, sunFace);

export const zed = (colour = paint.violet) => line('M-7 -8 L7 -8 L-7 8 L7 8', colour, 5);

/** A scrap of confetti; each index has its own colour and cut. */
export function confetto(index: number) {
  const colours = [paint.red, paint.gold, paint.green, paint.sky, paint.lilac];
  const colour = colours[index % colours.length] ?? paint.red;
  if (index % 3 === 0) return box(0, 0, 12, 7, 2, flat(colour));
  if (index % 3 === 1) return disc(0, 0, 4.5, flat(colour));
  return line('M-9 2 Q-4.5 -7 0 0 Q4.5 7 9 -2', colour);
}

export const confetti = (...spots: [x: number, y: number][]) =>
  group(...spots.map(([x, y], i) => at(x, y, confetto(i), 1, 30 + i * 67)));
