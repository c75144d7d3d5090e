import { at, type Drawing, group, picture, scatter } from './drawing';
import { eyes, face, faces, mouths, worriedBrows } from './face';
import { arms, ghost } from './figure';
import { crown, nightcap } from './clothes';
import { droplet, star, twinkle, zed } from './ornaments';
import { ghostWithPadlock, padlocks } from './padlock';
import { paint } from './paint';
import { disc, inked, tube } from './shapes';

const square = (...parts: Drawing[]) => picture(200, 200, ...parts);

const magnifier = group(
  tube('M44 6 L74 45', paint.violet, 7),
  disc(62, 29, 11.5, inked(paint.white)),
  disc(28, -17, 27, inked(paint.gold)),
  disc(28, -17, 20, inked(paint.ice, 3)),
  at(27, -16, eyes.open, 1.5),
);

const wand = group(tube('M72 12 L79 -34', paint.lilac, 4), at(80, -44, star(), 0.85, 12));

export const poses = {
  hello: square(at(0, 6, ghost({ face: faces.eager, right: arms.up }), 1.03, -5)),
  happy: square(
    at(0, 8, ghost({ face: faces.joyful, left: arms.up })),
    scatter(twinkle(), [-72, -56], [70, -62, 1.2], [-48, -80, 0.6]),
  ),
  unlocked: square(ghostWithPadlock({}, padlocks.open)),
  locked: square(ghostWithPadlock({ face: faces.calm }, padlocks.shut)),
  sleepy: square(
    at(
      -2,
      14,
      ghost({ face: faces.yawning, hat: nightcap, left: arms.hold, right: arms.out }),
      1,
      4,
    ),
    scatter(zed(paint.lilac), [68, -54, 0.8, 10], [84, -80, 1.1, 10]),
  ),
  searching: square(
    at(
      0,
      8,
      ghost({
        face: face(eyes.open, at(-8, 2, mouths.oh)),
        right: arms.tucked,
        holding: magnifier,
      }),
      1.03,
      5,
    ),
  ),
  sorry: square(
    at(
      0,
      8,
      ghost({
        face: group(face(eyes.open, mouths.calm), worriedBrows),
        left: { x: 64, y: 36 },
      }),
      1.03,
      -7,
    ),
    at(66, -50, droplet, 1, 20),
  ),
  premium: square(
    at(-8, 18, ghost({ face: faces.winking, hat: crown, right: arms.out, behind: wand })),
    scatter(twinkle(), [-76, -50], [52, -70, 0.8], [82, -72, 0.5], [80, 62, 0.8]),
  ),
};

export type GhostPose = keyof typeof poses;
