import { at, group, pair, place, scatter } from '../../../src/ui/art/drawing';
import { eyes, face, faces, mouths, worriedBrows } from '../../../src/ui/art/face';
import { arms, ghost } from '../../../src/ui/art/figure';
import { droplet, heart, star, twinkle } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { flat, inked, line, oval, shape } from '../../../src/ui/art/shapes';
import { bedHair, bigEyes, bigMouths, littleGhost, paw, scrunched } from './expressions';
import {
  blanket,
  bouquet,
  heroMask,
  huggingArm,
  icePack,
  tearFountain,
  thermometer,
  tickSign,
} from './props/feelings';
import type { Sticker } from './sticker';

export const feelings: Sticker[] = [
  {
    name: 'hug',
    emojis: ['🤗', '🫂', '💕'],
    accessibilityText: 'A big ghost wraps a little ghost in a hug.',
    parts: [
      place(
        { turn: 8 },
        at(0, 0, ghost({ face: at(0, -10, faces.content), left: arms.tucked }), 1.15),
        at(0, 52, littleGhost({ face: at(0, -6, faces.joyful), left: arms.tucked }), 0.64, -5),
        pair(huggingArm),
      ),
      scatter(heart(), [96, -30, 0.85, 16], [-80, -66, 0.6, -18], [72, -74, 0.5, 8]),
    ],
  },
  {
    name: 'love',
    emojis: ['❤️', '😍', '😘'],
    accessibilityText: 'A ghost with hearts for eyes holds out a huge red heart.',
    parts: [
      at(
        0,
        0,
        ghost({
          face: face(bigEyes.smitten, mouths.laugh),
          left: arms.tucked,
          holding: group(
            at(0, 50, heart(inked(paint.red, 2)), 2.05),
            line('M-31 34 Q-28 26 -19 26', paint.white, 5),
            pair(at(45, 42, paw)),
          ),
        }),
        1,
        -7,
      ),
      scatter(
        heart(inked(paint.pink, 5)),
        [-86, -34, 0.65, -20],
        [78, -56, 0.75, 18],
        [90, -8, 0.45, 20],
      ),
    ],
  },
  {
    name: 'tantrum',
    emojis: ['😭', '😫', '⛈️'],
    accessibilityText: 'A ghost wails, with fountains of tears filling a puddle.',
    parts: [
      oval(0, 72, 104, 15, inked(paint.sky)),
      ghost({ face: group(scrunched(bigMouths.wailing), worriedBrows), hat: bedHair }),
      pair(tearFountain),
    ],
  },
  {
    name: 'laughing',
    emojis: ['😂', '🤣', '😆'],
    accessibilityText: 'A ghost rolls back, holding its tummy and crying with laughter.',
    parts: [
      place(
        { turn: -26 },
        ghost({
          face: at(0, -6, scrunched(at(0, 0, mouths.laugh, 1.9))),
          left: { x: 30, y: 36, inFront: true },
        }),
        pair(scatter(droplet, [50, -16, 1.15, -70], [80, -12, 0.9, -70], [78, -40, 0.65, -115])),
      ),
      line('M-66 62 Q-56 82 -36 92 M-80 70 Q-74 84 -62 92 M40 -74 Q26 -86 8 -88', paint.lilac, 5),
    ],
  },
  {
    name: 'poorly',
    emojis: ['🤒', '🤧', '🌡️'],
    accessibilityText:
      'A poorly ghost is wrapped in a blanket, with a thermometer and an ice pack.',
    parts: [
      ghost({
        face: group(
          face(eyes.shut, bigMouths.wobbly),
          worriedBrows,
          oval(0, -10, 6, 4.5, flat(paint.red)),
        ),
        hat: icePack,
        left: arms.tucked,
        holding: group(blanket, at(12, 2, thermometer, 1.15, -4)),
      }),
      at(-70, -48, droplet, 1, 16),
    ],
  },
  {
    name: 'super-parent',
    emojis: ['🦸', '💪', '⭐'],
    accessibilityText: 'A ghost flies to the rescue in a mask and a red cape.',
    parts: [
      at(
        0,
        0,
        ghost({
          face: group(
            heroMask,
            pair(oval(23, -18, 13, 11.5, flat(paint.white))),
            scatter(eyes.open, [-21, -18, 0.9], [25, -18, 0.9]),
            at(0, 1, mouths.laugh),
          ),
          right: { x: 82, y: -36 },
          behind: shape(
            'M-50 -10 C-76 12 -96 4 -116 26 C-100 36 -112 56 -94 66 C-78 74 -82 94 -60 100 Q-30 72 10 60 Z',
            inked(paint.red),
          ),
          holding: at(0, 38, star(), 0.75),
        }),
        1,
        16,
      ),
      scatter(twinkle(), [104, -48, 1.2], [-66, -66], [78, 58, 0.8]),
    ],
  },
  {
    name: 'thank-you',
    emojis: ['💐', '🙏', '☺️'],
    accessibilityText: 'A grateful ghost offers a bunch of flowers.',
    parts: [
      at(0, 0, ghost({ face: faces.content, left: arms.hold, right: arms.tucked }), 1, -8),
      at(72, 34, bouquet, 1.1, 22),
      at(63, 52, paw),
      at(-72, -64, heart(), 0.55, -20),
    ],
  },
  {
    name: 'all-good',
    emojis: ['✅', '👍', '😉'],
    accessibilityText: 'A winking ghost holds up a big green tick.',
    parts: [
      at(
        0,
        0,
        ghost({ face: faces.winking, right: arms.out, behind: at(92, -62, tickSign, 1, 12) }),
        1,
        -4,
      ),
      scatter(twinkle(), [-70, -58, 1.1], [104, 44, 0.8]),
    ],
  },
];
