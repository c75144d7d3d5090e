import { nightcap } from '../../../src/ui/art/clothes';
import { at, group, mirrored, pair, place, scatter } from '../../../src/ui/art/drawing';
import { face, faces } from '../../../src/ui/art/face';
import { arms, ghost } from '../../../src/ui/art/figure';
import { cloud, moon, star, sun, twinkle, zed } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { box, disc, flat, inked, line, oval, shape } from '../../../src/ui/art/shapes';
import { duck } from '../../../src/ui/art/toys';
import { bedHair, bigEyes, bigMouths, littleGhost, paw } from './expressions';
import { alarmClock, battery, cradle, quilt } from './props/nights';
import type { Sticker } from './sticker';

export const nights: Sticker[] = [
  {
    name: 'good-morning',
    emojis: ['☀️', '👋', '😊'],
    accessibilityText:
      'A ghost pops out of a cloud and waves good morning, with the sun behind it.',
    parts: [
      at(66, -62, sun, 2.1, 10),
      at(-20, 0, ghost({ face: faces.eager, left: arms.up, right: arms.out }), 1, -8),
      at(36, 62, mirrored(cloud(inked(paint.mist, 2))), 2),
      at(-42, 70, cloud(inked(paint.ice, 2.2)), 1.8),
    ],
  },
  {
    name: 'story',
    emojis: ['📖', '📚', '🥰'],
    accessibilityText: 'A big ghost and a little ghost share a picture book.',
    parts: [
      at(-26, -16, ghost({ face: faces.content, left: arms.tucked }), 1, 5),
      at(54, 0, littleGhost({ face: faces.eager, left: arms.tucked }), 0.62, -8),
      pair(
        shape('M0 34 Q36 10 80 16 L80 30 L0 46 Z', inked(paint.cream)),
        shape('M0 42 L88 24 L84 92 L0 106 Z', inked(paint.red)),
      ),
      box(0, 74, 12, 68, 5, inked(paint.gold)),
      at(42, 72, duck, 0.8, -8),
      at(-44, 66, moon(), 0.8),
      scatter(paw, [-88, 56], [88, 56, 0.8]),
      scatter(twinkle(), [66, -72, 1.2], [92, -48, 0.7]),
    ],
  },
  {
    name: 'good-night',
    emojis: ['🌙', '😴', '💤'],
    accessibilityText: 'A ghost in a nightcap sleeps in the curve of the moon.',
    parts: [
      at(
        8,
        -14,
        ghost({ face: faces.calm, hat: mirrored(nightcap), left: arms.tucked }),
        0.92,
        -16,
      ),
      shape(
        'M-62 -84 C-126 -40 -112 84 -4 92 C50 94 94 62 104 8 C50 62 -98 52 -62 -84 Z',
        inked(paint.gold, 4.5),
      ),
      scatter(
        disc(0, 0, 7, flat(paint.butter)),
        [-76, 14],
        [-52, 54, 1.3],
        [-16, 70, 0.7],
        [40, 66, 0.9],
      ),
      scatter(paw, [-12, 30, 0.9, 20], [40, 34, 0.9]),
      scatter(zed(), [80, -88, 1, 10], [104, -112, 1.35, 10]),
      at(-94, -88, star(inked(paint.gold, 6)), 0.5, -12),
    ],
  },
  {
    name: 'finally-asleep',
    emojis: ['🤫', '👶', '💤'],
    accessibilityText:
      'A ghost with messy hair cheers silently over a baby ghost asleep in a cradle.',
    parts: [
      at(52, -58, ghost({ face: faces.content, hat: bedHair, left: arms.up }), 0.92, -8),
      at(-6, 30, cradle, 1.1),
      scatter(zed(), [-62, -60, 0.9, -10], [-72, -96, 1.3, -10]),
    ],
  },
  {
    name: 'three-am',
    emojis: ['😳', '🕒', '🛏️'],
    accessibilityText:
      'A ghost lies wide awake at three in the morning while a little ghost bounces on its head.',
    parts: [
      box(0, -6, 176, 76, 28, inked(paint.mist)),
      ghost({ face: face(bigEyes.staring, bigMouths.flat), hat: group(), left: arms.tucked }),
      at(-40, -94, littleGhost({ face: faces.joyful, left: arms.up }), 0.52, -20),
      at(0, 32, quilt),
      pair(at(38, 24, paw)),
      at(64, -92, alarmClock, 0.95, 9),
    ],
  },
  {
    name: 'flat-battery',
    emojis: ['🪫', '🫠', '😮‍💨'],
    accessibilityText: 'An exhausted ghost melts into a puddle under an empty battery.',
    parts: [
      shape(
        'M-70 34 C-112 32 -116 60 -82 62 C-84 82 -34 84 -16 74 C10 88 62 82 62 68 C116 72 118 34 70 34 Z',
        inked(paint.mist, 4.5),
      ),
      place(
        { y: 4, scaleX: 1.1, scaleY: 0.8 },
        ghost({ face: group(), hat: group(), left: arms.tucked }),
      ),
      shape(
        'M-80 42 Q-68 42 -66 34 Q-50 50 -34 42 Q-18 54 0 44 Q18 54 34 42 Q50 50 66 34 Q68 42 80 42 L74 63 L-76 63 Z',
        flat(paint.mist),
      ),
      oval(-8, 62, 62, 8, flat(paint.mist)),
      line('M-52 60 Q-38 66 -24 63 M16 66 Q32 68 44 62', paint.lilac),
      line('M0 -52 C4 -66 26 -64 28 -53'),
      at(0, 12, face(bigEyes.tired, at(0, 2, bigMouths.wobbly)), 1, 9),
      at(0, -102, battery, 1.1, -6),
    ],
  },
];
