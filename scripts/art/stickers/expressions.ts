// What the stickers add to the ghost: stronger feelings than the app shows, and a child.
import { at, type Drawing, group, mirrored } from '../../../src/ui/art/drawing';
import { face } from '../../../src/ui/art/face';
import { curl, ghost, type Pose } from '../../../src/ui/art/figure';
import { heart, twinkle } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { disc, flat, inked, line, oval, shape } from '../../../src/ui/art/shapes';
import { embolden } from '../restyle';

export const bigEyes = {
  tired: group(
    line('M-7 11 Q0 15 7 11', paint.lilac, 3),
    shape('M-7 -1 L7 -1 C7 10 -7 10 -7 -1 Z', flat(paint.ink)),
    line('M-10 -1 L10 -1'),
  ),
  staring: group(
    oval(0, 4, 14, 14, flat(paint.lilac)),
    disc(0, -1, 12, inked(paint.white, 3.2)),
    disc(0, -1, 3.2, flat(paint.ink)),
  ),
  pleading: group(
    oval(0, 0, 11, 12, flat(paint.ink)),
    disc(-3, -4, 4.8, flat(paint.white)),
    disc(4.5, 4, 2.4, flat(paint.white)),
    line('M-8 11 Q0 15 8 11', paint.sky, 3),
  ),
  smitten: at(0, -1, heart(flat(paint.red)), 0.56),
  dazzled: group(oval(0, 0, 10, 11, flat(paint.ink)), at(0, 0, twinkle(flat(paint.butter)), 0.72)),
};

export const bigMouths = {
  flat: line('M-6 4 L6 4'),
  wobbly: line('M-11 5 Q-7 -1 -4 4 Q0 9 4 4 Q7 -1 11 5', paint.ink, 3.5),
  wailing: group(
    shape('M-17 24 C-22 -8 22 -8 17 24 Q16 30 9 28 Q0 26 -9 28 Q-16 30 -17 24 Z', inked(paint.ink)),
    shape('M-11 26 C-10 12 10 12 11 26 Q0 23 -11 26 Z', flat(paint.pink)),
  ),
  toothy: group(
    shape('M-17 0 L17 0 C17 22 -17 22 -17 0 Z', inked(paint.white, 3.5)),
    line('M-6 1 L-6 14 M6 1 L6 14', paint.ink, 2),
  ),
};

const squeezed = line('M-7 -7 L7 0 L-7 6', paint.ink, 4.5);

export const scrunched = (mouth: Drawing) => face(squeezed, mouth, mirrored(squeezed));

export const bedHair = group(at(0, 0, mirrored(curl), 1, -24), curl, at(0, 0, curl, 1, 27));

/** Drawn with a thicker pen, so that its lines match its parent's once it is scaled down. */
export const littleGhost = (pose: Pose) => embolden(ghost(pose), 1.35);

/** A hand that closes over something in front of the body, such as the edge of a blanket. */
export const paw = oval(0, 0, 12, 10.5, inked(paint.white));
