import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Milestone } from '../../rules/milestones';
import { at, radial } from '../../ui/art/drawing';
import { milestonePictures } from '../../ui/art/milestones';
import { paint } from '../../ui/art/paint';
import { flat, shape } from '../../ui/art/shapes';
import { palettes } from '../../ui/palette';
import { drawn, gap, layers, moved, pictured, stack } from './layout/block';
import { paragraph } from './layout/paragraph';
import { card, cloudBank, INNER, MARGIN, POSTCARD_HEIGHT, signed, wash, WIDTH } from './page';

const occasions = {
  100: {
    sky: '#FFDC82',
    rays: paint.butter,
    cheer: msg`Little fingers tapped, and the cartoon played on.`,
  },
  1000: {
    sky: '#A9DDFA',
    rays: '#C9EBFD',
    cheer: msg`Such busy little fingers. Such a patient ghost.`,
  },
  10000: {
    sky: paint.violet,
    rays: '#8A70DB',
    cheer: msg`A champion tapper has met a champion catcher.`,
  },
};

const PICTURE_SIDE = 244;

export function milestoneCard(i18n: I18n, taps: Milestone, name: string | null) {
  const { sky, rays, cheer } = occasions[taps];
  const centred = { centred: true, lines: 1 };
  const caught = msg({
    message: 'little taps caught',
    comment: 'Under a large 100, 1,000 or 10,000: a child’s touches that the lock absorbed.',
  });
  // The total is the whole family's, so the child signs the card and is not credited with the taps.
  const from =
    name === null
      ? msg({ message: 'Love from the ghost who guards our screen', comment: 'Signs a card.' })
      : msg({ message: `Love from ${name} and the ghost`, comment: 'Signs a card.' });
  const words = stack(
    paragraph(i18n.number(taps), INNER, { ...centred, size: 62, bold: true, colour: paint.violet }),
    moved(0, -5, paragraph(i18n._(caught), INNER, { ...centred, size: 23, bold: true })),
    gap(6),
    paragraph(i18n._(cheer), INNER, { size: 13, centred: true, colour: palettes.day.inkSoft }),
    gap(2),
    paragraph(i18n._(from), INNER, { size: 13, centred: true, bold: true }),
  );
  const foot = signed(moved(MARGIN, 0, words));
  const horizon = Math.max(PICTURE_SIDE, POSTCARD_HEIGHT - foot.height);
  const [x, y] = [WIDTH / 2, horizon / 2 + 16];
  const backdrop = drawn(
    horizon,
    wash(horizon, sky),
    at(x, y, radial(14, shape('M0 0 L-28 -250 L28 -250 Z', flat(rays)))),
    cloudBank(horizon),
  );
  const ghost = pictured(milestonePictures[taps], PICTURE_SIDE);
  const scene = layers(backdrop, moved(x - PICTURE_SIDE / 2, (horizon - PICTURE_SIDE) / 3, ghost));
  return card(`${taps}-taps`, name, stack(scene, foot));
}
