import { at, mirrored, scatter } from '../../../src/ui/art/drawing';
import { eyes, face, faces, mouths } from '../../../src/ui/art/face';
import { arms, ghost } from '../../../src/ui/art/figure';
import { bathtub, bubble } from '../../../src/ui/art/household';
import { twinkle } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { inked, line } from '../../../src/ui/art/shapes';
import { duck } from '../../../src/ui/art/toys';
import { embolden } from '../restyle';
import { bigEyes, bigMouths, scrunched } from './expressions';
import { basket, nappy, peg, shirt, sock, toothbrush, towelTurban, trolley } from './props/chores';
import type { Sticker } from './sticker';

export const chores: Sticker[] = [
  {
    name: 'bath',
    emojis: ['🛁', '🧼', '🦆'],
    accessibilityText: 'A happy ghost soaks in a bubble bath with a rubber duck on its head.',
    parts: [
      at(
        0,
        -36,
        ghost({ face: faces.joyful, hat: at(0, -82, duck, 1, 4), left: arms.up }),
        0.86,
        -3,
      ),
      at(0, 18, embolden(bathtub, 0.76), 1.35),
      scatter(bubble, [-78, -84, 1.3], [-52, -108, 0.8], [70, -86, 1.1], [92, -60, 0.7]),
    ],
  },
  {
    name: 'brush-teeth',
    emojis: ['🪥', '🦷', '😁'],
    accessibilityText:
      'A ghost with a towel round its head shows its toothbrush and its gleaming teeth.',
    parts: [
      ghost({
        face: face(eyes.happy, at(0, 1, bigMouths.toothy, 1.25)),
        hat: towelTurban,
        left: arms.hold,
        right: { x: 84, y: 16 },
        behind: at(88, 12, toothbrush, 1, 24),
        holding: at(21, 17, twinkle(inked(paint.gold, 2)), 1.1),
      }),
      scatter(bubble, [-82, -8], [-80, -72, 0.8], [112, 44, 0.9]),
    ],
  },
  {
    name: 'nappy',
    emojis: ['💩', '🤢', '👶'],
    accessibilityText: 'A ghost with a peg on its nose holds a smelly nappy at arm’s length.',
    parts: [
      at(108, 20, nappy, 1.2, 8),
      at(
        0,
        0,
        ghost({
          face: scrunched(at(0, 7, bigMouths.wobbly)),
          left: arms.hold,
          right: { x: 88, y: 8 },
          holding: at(0, -14, peg),
        }),
        1,
        -12,
      ),
      scatter(
        line('M0 0 C-12 -10 12 -18 0 -28 Q-6 -34 -1 -42', paint.green, 5),
        [86, -32],
        [110, -26, 1.2, 6],
        [134, -16, 0.9, 14],
      ),
    ],
  },
  {
    name: 'laundry',
    emojis: ['🧺', '🧦', '😩'],
    accessibilityText: 'A weary ghost is buried in a basket of laundry, with a sock on its head.',
    parts: [
      at(92, -52, shirt, 1, 22),
      ghost({
        face: face(bigEyes.tired, mouths.oh),
        hat: at(-20, -68, sock(paint.red), 1.2, 72),
        left: arms.tucked,
        right: arms.up,
      }),
      at(0, 36, basket),
      at(-52, 60, mirrored(sock(paint.violet)), 0.95, 4),
    ],
  },
  {
    name: 'shopping',
    emojis: ['🛒', '🥕', '🛍️'],
    accessibilityText: 'A ghost rides in a shopping trolley with an apple and a carrot.',
    parts: [at(0, 0, trolley, 1.25, -6), line('M-66 26 L-92 29 M-62 46 L-80 48', paint.lilac, 5)],
  },
];
