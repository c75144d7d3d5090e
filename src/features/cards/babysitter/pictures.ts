import type { GhostPosition } from '../../../ports/plan';
import { at, group, place } from '../../../ui/art/drawing';
import { faces } from '../../../ui/art/face';
import { gesturePictures, tile } from '../../../ui/art/gestures';
import { handset, tapCount } from '../../../ui/art/handset';
import { ghostWithPadlock, padlocks } from '../../../ui/art/padlock';
import { paint } from '../../../ui/art/paint';
import { disc, flat, line, pen } from '../../../ui/art/shapes';
import { type Guide, isOnTheRight } from './words';

const depths: Record<GhostPosition, number> = { tl: -45, tr: -45, ml: 0, mr: 0, bl: 48, br: 48 };

/** A phone with the ghost where it really is, ringed, and an arrow that points at it. */
export function placePicture(position: GhostPosition) {
  const side = isOnTheRight(position) ? 1 : -1;
  const spot = group(
    disc(0, 0, 21, { ...flat(paint.butter), ...pen(paint.orange, 3) }),
    at(0, 0, ghostWithPadlock({ face: faces.calm }, padlocks.shut), 0.19),
    place({ scaleX: side }, line('M62 0 L36 0 M46 -10 L35 0 L46 10', paint.orange, 7)),
  );
  return tile(at(-12 * side, 0, group(handset(), at(18 * side, depths[position], spot)), 1.12));
}

/** The slide is drawn to the right, so a ghost on that side needs its mirror image. */
export function unlockPicture({ unlockGesture, position }: Guide) {
  const picture = gesturePictures[unlockGesture];
  return unlockGesture === 'slide' && isOnTheRight(position)
    ? { ...picture, drawing: place({ x: picture.width, scaleX: -1 }, picture.drawing) }
    : picture;
}

export const notePictures = {
  fallback: tile(at(-19, 0, tapCount(2), 2.4)),
  repeat: tile(
    line(
      'M46 18 C38 40 18 50 -2 50 C-30 50 -50 28 -50 0 C-50 -28 -28 -50 0 -50 C20 -50 36 -38 46 -20 ' +
        'M50 -52 L48 -18 L14 -20',
      paint.violet,
      17,
    ),
  ),
  relock: tile(at(0, 27, padlocks.shut, 1.42)),
};
