import { at, type Drawing, group, pair } from './drawing';
import { paint } from './paint';
import { disc, flat, inked, line, oval, shape } from './shapes';

/** One eye, around its own centre. */
export const eyes = {
  open: group(
    oval(0, 0, 7.2, 9, flat(paint.ink)),
    disc(-2.2, -3.4, 2.8, flat(paint.white)),
    disc(2.6, 3.4, 1.3, flat(paint.white)),
  ),
  happy: line('M-8 3 C-6 -7 6 -7 8 3', paint.ink, 4.5),
  shut: line('M-8 0 C-5 7 5 7 8 0', paint.ink, 4.5),
};

/** A mouth, around the middle of its upper lip. */
export const mouths = {
  smile: line('M-7 0 C-4 6.5 4 6.5 7 0'),
  calm: line('M-5 2 Q0 5.5 5 2'),
  laugh: group(
    shape('M-9 -1 Q0 1 9 -1 C10 16 -10 16 -9 -1 Z', inked(paint.ink, 3)),
    shape('M-5.5 8 Q0 3 5.5 8 Q0 13.5 -5.5 8 Z', flat(paint.pink)),
  ),
  oh: oval(0, 4, 4.5, 5.5, flat(paint.ink)),
  yawn: group(oval(0, 7, 8.5, 11, flat(paint.ink)), oval(0, 12, 5, 3.6, flat(paint.pink))),
};

export const face = (eye: Drawing, mouth: Drawing, rightEye = eye) =>
  group(
    pair(oval(35, -2, 9.5, 6.5, flat(paint.apricot))),
    at(-22, -15, eye),
    at(22, -15, rightEye),
    at(0, -5, mouth),
  );

export const faces = {
  kind: face(eyes.open, mouths.smile),
  eager: face(eyes.open, mouths.laugh),
  joyful: face(eyes.happy, mouths.laugh),
  content: face(eyes.happy, mouths.smile),
  calm: face(eyes.shut, mouths.calm),
  yawning: face(eyes.shut, mouths.yawn),
  winking: face(eyes.open, mouths.laugh, eyes.happy),
};

export const worriedBrows = pair(line('M15 -34 Q21 -29 29 -29', paint.ink, 3.2));
