import { at, group, pair, place, scatter } from '../../../src/ui/art/drawing';
import { eyes, face, faces, mouths, worriedBrows } from '../../../src/ui/art/face';
import { arms, ghost } from '../../../src/ui/art/figure';
import { stopwatch } from '../../../src/ui/art/household';
import { droplet } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { box, flat, inked, line, oval, tube } from '../../../src/ui/art/shapes';
import { bigEyes, littleGhost, scrunched } from './expressions';
import {
  car,
  fiveMinutes,
  leaf,
  popcorn,
  rucksack,
  speedLines,
  sunCap,
  trainer,
  umbrella,
  wellington,
} from './props/outings';
import type { Sticker } from './sticker';

export const outings: Sticker[] = [
  {
    name: 'on-our-way',
    emojis: ['🚗', '👋', '💨'],
    accessibilityText: 'A ghost drives a red car, with a little ghost cheering in the back.',
    parts: [
      at(-76, -26, littleGhost({ face: faces.joyful, left: arms.up }), 0.48, -16),
      at(
        -2,
        -42,
        ghost({ face: at(7, 0, faces.eager), left: arms.hold, right: { x: 80, y: -30 } }),
        0.78,
        -6,
      ),
      at(0, 0, car, 1.12, -6),
      line('M-96 92 L-56 88 M-32 85 L24 79 M48 77 L92 72', paint.lilac, 6),
    ],
  },
  {
    name: 'running-late',
    emojis: ['🏃', '⏰', '😰'],
    accessibilityText: 'A ghost in trainers and a rucksack races the clock.',
    parts: [
      at(-92, 40, speedLines, 0.8),
      at(-52, 74, trainer, 1, 66),
      at(36, 94, trainer, 1, -36),
      at(
        0,
        0,
        ghost({
          face: at(9, 0, group(face(eyes.open, mouths.yawn), worriedBrows)),
          left: arms.tucked,
          right: { x: 80, y: -4 },
          behind: at(-68, 4, rucksack),
          holding: tube('M-60 -14 C-36 -2 -38 26 -60 32', paint.green, 6),
        }),
        1,
        14,
      ),
      scatter(droplet, [-52, -70, 1, 130], [-28, -88, 0.7, 150]),
      at(90, -54, stopwatch, 1.05, 16),
    ],
  },
  {
    name: 'park',
    emojis: ['🌳', '🛝', '😆'],
    accessibilityText: 'A ghost in a cap squeals with joy on a swing under a tree.',
    parts: [
      place(
        { y: -110, turn: -14 },
        at(
          0,
          116,
          group(
            pair(tube('M66 -114 L76 66', paint.biscuit, 2.5)),
            box(0, 68, 178, 16, 8, inked(paint.red)),
            ghost({
              face: scrunched(at(0, 0, mouths.laugh, 1.3)),
              hat: sunCap,
              left: { x: 76, y: -4 },
            }),
          ),
        ),
      ),
      scatter(
        leaf,
        [-84, -88, 1, -50],
        [-52, -100, 1.1, -10],
        [-8, -106, 0.9, 10],
        [34, -118, 1.1, -6],
        [70, -126, 1, 40],
        [78, -124, 0.9, 140],
      ),
      tube('M-88 -86 Q-40 -102 0 -106 Q44 -114 84 -128', paint.cocoa, 11),
      line('M-62 50 Q-60 70 -50 84 M-80 52 Q-78 66 -72 76', paint.lilac, 5),
    ],
  },
  {
    name: 'puddles',
    emojis: ['☔', '🌧️', '💦'],
    accessibilityText: 'A ghost in yellow boots splashes in a puddle under an umbrella.',
    parts: [
      oval(0, 98, 86, 14, inked(paint.sky)),
      at(38, -94, umbrella, 1.12, -18),
      ghost({
        face: faces.joyful,
        hat: group(),
        left: arms.out,
        right: { x: 72, y: 10 },
        behind: pair(wellington),
      }),
      scatter(
        droplet,
        [-90, 70, 1, 140],
        [94, 72, 1, -140],
        [-88, -80],
        [-100, -38, 0.8],
        [116, -52, 0.9],
        [-72, -130, 0.8],
      ),
    ],
  },
  {
    name: 'five-more-minutes',
    emojis: ['🥺', '⏰', '🙏'],
    accessibilityText:
      'A ghost with huge pleading eyes begs for five more minutes beside an alarm clock.',
    parts: [
      at(
        0,
        0,
        ghost({
          face: group(
            face(bigEyes.pleading, at(0, 9, mouths.calm, 1, 180)),
            at(0, -4, worriedBrows),
          ),
          left: arms.hold,
          right: arms.tucked,
        }),
        1,
        -8,
      ),
      at(70, 40, fiveMinutes, 1.1, 8),
    ],
  },
  {
    name: 'cartoon-time',
    emojis: ['🍿', '📺', '😎'],
    accessibilityText: 'A ghost in cinema glasses sinks into an armchair with popcorn.',
    parts: [
      box(0, 16, 170, 116, 36, inked(paint.violet)),
      pair(box(64, 90, 16, 20, 5, inked(paint.biscuit))),
      box(0, 70, 160, 32, 12, inked(paint.lilac)),
      pair(box(84, 52, 34, 68, 16, inked(paint.lilac))),
      at(
        0,
        -8,
        ghost({
          face: group(
            line('M-60 -22 L60 -22', paint.ink, 5),
            box(-23, -19, 38, 28, 8, inked(paint.pink)),
            box(23, -19, 38, 28, 8, inked(paint.sky)),
            pair(oval(38, 4, 9, 5, flat(paint.apricot))),
            scatter(eyes.open, [-22, -18], [22, -18]),
            at(0, 1, mouths.laugh),
          ),
          right: arms.tucked,
        }),
      ),
      at(48, 48, popcorn, 1.1, 8),
    ],
  },
];
