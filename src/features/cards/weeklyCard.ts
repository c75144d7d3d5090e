import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { NoteFigures } from '../../rules/wording';
import { nightcap } from '../../ui/art/clothes';
import { at, type Drawing, group, scatter } from '../../ui/art/drawing';
import { faces } from '../../ui/art/face';
import { arms, ghost } from '../../ui/art/figure';
import { pointingHand, ripples } from '../../ui/art/handset';
import { stopwatch } from '../../ui/art/household';
import { cloud, heart, moon, twinkle } from '../../ui/art/ornaments';
import { paint } from '../../ui/art/paint';
import { box, disc, flat } from '../../ui/art/shapes';
import { palettes } from '../../ui/palette';
import { drawn, gap, layers, moved, stack } from './layout/block';
import { paragraph } from './layout/paragraph';
import { card, cloudBank, INNER, MARGIN, POSTCARD_HEIGHT, signed, wash, WIDTH } from './page';

const GUTTER = 8;
const SCENE_HEIGHT = 190;

/** Its origin is the middle of the horizon. */
const sundayEvening = group(
  disc(0, -40, 142, flat('#363175')),
  disc(0, -40, 108, flat('#433C8A')),
  scatter(cloud(flat('#554CA3')), [-140, -62, 0.9], [146, -58, 0.7]),
  at(132, -146, moon(), 1.1),
  scatter(
    twinkle(flat(paint.butter)),
    [-142, -146, 0.7],
    [-104, -122, 0.45],
    [84, -164, 0.4],
    [156, -98, 0.5],
  ),
  scatter(disc(0, 0, 1.4, flat(paint.lilac)), [-162, -108], [-84, -160], [96, -124], [166, -176]),
  at(-94, -68, ghost({ face: faces.joyful, left: arms.up }), 0.44, -10),
  at(
    6,
    -88,
    ghost({ face: faces.content, hat: nightcap, left: arms.out, right: arms.up }),
    0.84,
    4,
  ),
  scatter(heart(flat(paint.pink)), [96, -70, 0.4, 14], [110, -94, 0.26, -8]),
);

interface Figure {
  count: number;
  label: string;
  icon: Drawing;
  ground: string;
}

function figuresOf(i18n: I18n, { minutes, taps, calmEnds }: NoteFigures): Figure[] {
  const time = {
    count: minutes,
    label: i18n._(
      msg({
        message: plural(Math.max(1, minutes), {
          one: 'minute of screen time',
          other: 'minutes of screen time',
        }),
        comment: 'Under a large number, in two lines of 14 letters.',
      }),
    ),
    icon: at(0, 3, stopwatch, 0.52),
    ground: paint.mist,
  };
  const caught = {
    count: taps,
    label: i18n._(
      msg({
        message: plural(taps, {
          one: 'tap caught by the ghost',
          other: 'taps caught by the ghost',
        }),
        comment: 'Under a large number, in two lines of 14 letters.',
      }),
    ),
    icon: at(-9, -10, group(ripples(1), pointingHand), 0.33, -24),
    ground: palettes.day.apricot,
  };
  const calm = {
    count: calmEnds,
    label: i18n._(
      msg({
        message: plural(calmEnds, {
          one: 'screen time ended calmly',
          other: 'screen times ended calmly',
        }),
        comment: 'Under a large number, in two lines of 14 letters.',
      }),
    ),
    icon: at(0, 0, heart(), 0.7),
    ground: palettes.day.mint,
  };
  // As in the note's sentence, a nought is left out.
  return [time, ...[caught, calm].filter(({ count }) => count > 0)];
}

function tiles(i18n: I18n, figures: Figure[]) {
  const pitch = (INNER + GUTTER) / figures.length;
  const [width, padding] = [pitch - GUTTER, 6];
  const room = width - 2 * padding;
  const contents = figures.map(({ count, label, icon }, index) => {
    const figure = count === 0 ? '<1' : i18n.number(count);
    const content = stack(
      drawn(50, at(room / 2, 29, icon)),
      paragraph(figure, room, { size: 26, bold: true, centred: true }),
      paragraph(label, room, { size: 12, centred: true }),
      gap(12),
    );
    return moved(index * pitch + padding, 0, content);
  });
  const { height } = layers(...contents);
  const grounds = figures.map(({ ground }, index) =>
    box(index * pitch + width / 2, height / 2, width, height, 20, flat(ground)),
  );
  return layers(drawn(height, ...grounds), ...contents);
}

export function weeklyCard(i18n: I18n, note: NoteFigures, dates: string, name: string | null) {
  const title =
    name === null
      ? msg({ message: 'Our week', comment: 'The title of the weekly card.' })
      : msg({
          message: `${name}’s week`,
          comment: 'The title of the weekly card. The name is a child’s.',
        });
  const heading = stack(
    gap(MARGIN),
    paragraph(i18n._(title), INNER, { size: 30, bold: true, colour: paint.white, lines: 1 }),
    paragraph(dates, INNER, { size: 14, colour: paint.butter }),
  );
  const foot = signed(moved(MARGIN, 8, tiles(i18n, figuresOf(i18n, note))));
  const horizon = Math.max(heading.height + SCENE_HEIGHT, POSTCARD_HEIGHT - foot.height);
  const sky = drawn(
    horizon,
    wash(horizon, paint.night),
    at(WIDTH / 2, horizon, sundayEvening),
    cloudBank(horizon),
  );
  return card('weekly-note', name, stack(layers(sky, moved(MARGIN, 0, heading)), foot));
}
