import { partyHat } from '../../../src/ui/art/clothes';
import { at, group, scatter } from '../../../src/ui/art/drawing';
import { face, faces, mouths } from '../../../src/ui/art/face';
import { arms, ghost } from '../../../src/ui/art/figure';
import { apple, biscuit } from '../../../src/ui/art/household';
import { confetti, droplet } from '../../../src/ui/art/ornaments';
import { paint } from '../../../src/ui/art/paint';
import { disc, flat, inked, line } from '../../../src/ui/art/shapes';
import { embolden, recolour } from '../restyle';
import { bedHair, bigEyes, bigMouths, paw } from './expressions';
import {
  apron,
  bib,
  cake,
  chefsHat,
  mug,
  pan,
  pancake,
  spaghettiBowl,
  spoon,
  steam,
} from './props/meals';
import type { Sticker } from './sticker';

export const meals: Sticker[] = [
  {
    name: 'coffee',
    emojis: ['☕', '🥱', '😑'],
    accessibilityText: 'A bleary ghost with messy hair clings to an enormous mug of coffee.',
    parts: [
      at(
        0,
        0,
        ghost({
          face: face(bigEyes.tired, bigMouths.flat),
          hat: bedHair,
          left: { x: 64, y: 38 },
          right: arms.tucked,
        }),
        1,
        6,
      ),
      at(52, 52, mug, 1.05, -4),
      at(12, 48, paw),
      scatter(steam, [74, -6], [92, -2, 0.85]),
    ],
  },
  {
    name: 'snack',
    emojis: ['🍪', '🍎', '😋'],
    accessibilityText: 'A starry-eyed ghost holds up a bitten biscuit, with an apple on its head.',
    parts: [
      at(
        0,
        0,
        ghost({
          face: group(
            face(bigEyes.dazzled, mouths.laugh),
            scatter(disc(0, 0, 2.2, flat(paint.cocoa)), [-15, 9], [15, 12], [20, 6, 0.7]),
          ),
          hat: at(-8, -84, apple, 0.66, -10),
          left: arms.hold,
          right: arms.out,
          behind: at(98, -28, embolden(biscuit, 0.75), 1.4),
        }),
        1,
        -5,
      ),
      scatter(disc(0, 0, 4, inked(paint.biscuit, 2.5)), [100, 26], [88, 44, 0.8], [108, 52]),
    ],
  },
  {
    name: 'messy-dinner',
    emojis: ['🍝', '🙈', '😅'],
    accessibilityText: 'A delighted ghost in a stained bib wears its bowl of spaghetti as a hat.',
    parts: [
      ghost({
        face: faces.eager,
        hat: spaghettiBowl,
        left: arms.out,
        holding: bib,
        behind: at(78, 4, spoon, 1, 16),
      }),
      scatter(
        recolour(droplet, { [paint.sky]: paint.orange }),
        [-82, -50, 0.9, 130],
        [-90, -24, 0.6, 100],
        [86, 46, 0.7, -40],
      ),
    ],
  },
  {
    name: 'cooking',
    emojis: ['🥞', '🍳', '🍽️'],
    accessibilityText: 'A winking ghost in a chef’s hat and apron flips a pancake.',
    parts: [
      at(126, -2, pan, 0.9, -12),
      at(
        0,
        0,
        ghost({
          face: faces.winking,
          hat: chefsHat,
          left: arms.out,
          right: { x: 72, y: 20 },
          holding: apron,
        }),
        1,
        -3,
      ),
      at(112, -72, pancake, 1, 22),
      line('M106 -22 Q101 -32 103 -42 M126 -26 Q124 -33 126 -39', paint.lilac),
    ],
  },
  {
    name: 'birthday',
    emojis: ['🎂', '🥳', '🎉'],
    accessibilityText: 'A ghost in a party hat cheers beside a birthday cake with three candles.',
    parts: [
      at(
        -18,
        -22,
        ghost({ face: faces.joyful, hat: partyHat, left: arms.up, right: arms.tucked }),
        1,
        -8,
      ),
      at(76, 28, cake),
      confetti([-84, -86], [-54, -116], [36, -118], [68, -86], [112, -72], [-106, 22], [90, -118]),
    ],
  },
];
