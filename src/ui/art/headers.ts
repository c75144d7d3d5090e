import type { palettes } from '../palette';
import { nightcap } from './clothes';
import { at, type Drawing, group, picture, scatter } from './drawing';
import { faces } from './face';
import { arms, ghost, type Pose } from './figure';
import { cloud, heart, moon, sun, twinkle } from './ornaments';
import { cogFlower, house, kite, slide, tree } from './outdoors';
import { paint } from './paint';
import { box, disc, flat, inked, line, oval, shape, tube } from './shapes';

type Scheme = keyof typeof palettes;

const landscapes = {
  day: {
    sky: '#FFE8C7',
    farHill: '#DDD0FA',
    nearHill: '#B5E6CB',
    grass: '#8BD0AC',
    above: group(at(316, 38, sun, 0.9), scatter(cloud(), [42, 30, 0.7], [268, 24, 0.42])),
  },
  bedtime: {
    sky: paint.night,
    farHill: '#463F8C',
    nearHill: '#33707A',
    grass: '#285A66',
    above: group(
      at(318, 36, moon(), 0.85),
      scatter(
        twinkle(flat(paint.butter)),
        [26, 30, 0.5],
        [112, 18, 0.4],
        [272, 20, 0.5],
        [342, 70, 0.35],
      ),
      scatter(
        disc(0, 0, 1.3, flat(paint.lilac)),
        [58, 14],
        [14, 62],
        [150, 12],
        [236, 12],
        [290, 58],
      ),
    ),
  },
};

function landscape(scheme: Scheme, scene: Drawing[]) {
  const { sky, farHill, nearHill, grass, above } = landscapes[scheme];
  const view = group(
    box(180, 70, 360, 140, 0, flat(sky)),
    above,
    shape('M0 92 Q50 62 120 88 Q190 108 250 84 Q310 64 360 90 L360 140 L0 140 Z', flat(farHill)),
    shape('M0 116 Q90 94 190 110 Q280 122 360 104 L360 140 L0 140 Z', flat(nearHill)),
    scatter(
      line('M-4 0 L-6 -4 M0 0 L0 -6 M4 0 L6 -4', grass, 2),
      [26, 130],
      [122, 133],
      [330, 128],
    ),
    oval(180, 128, 34, 4.5, flat(grass)),
    ...scene,
  );
  return picture(360, 140, at(-180, -70, view));
}

/** One scene by day and at bedtime, when the ghost in its middle puts on a nightcap. */
function page(pose: Pose, ...setting: Drawing[]) {
  const scene = (dressed: Pose) => [...setting, at(180, 72, ghost(dressed), 0.64, -4)];
  return {
    day: landscape('day', scene(pose)),
    bedtime: landscape('bedtime', scene({ ...pose, face: faces.content, hat: nightcap })),
  };
}

const wateringCan = group(
  tube('M-16 -10 C-40 -14 -40 16 -16 12', paint.sky, 4),
  tube('M16 10 L42 -12', paint.sky, 7),
  tube('M38 -20 L49 -7', paint.gold, 5),
  box(0, 0, 42, 40, 8, inked(paint.sky)),
);

export const headerPictures = {
  home: page(
    { face: faces.eager, right: arms.up },
    at(78, 118, house, 0.78),
    at(274, 122, tree, 0.62),
  ),
  moments: page(
    { face: faces.joyful, left: arms.up, right: arms.out },
    line('M130 64 Q108 70 88 44', paint.lilac, 2),
    line('M84 62 C84 82 60 66 58 84 Q56 94 42 92', paint.red, 2.5),
    at(84, 62, kite, 0.9, -14),
    at(282, 124, slide, 0.62),
  ),
  family: page(
    { face: faces.kind, left: { x: 76, y: 30 } },
    at(96, 96, ghost({ face: faces.joyful, left: arms.up }), 0.4, 7),
    at(256, 96, ghost({ face: faces.eager, left: arms.up, right: arms.rest }), 0.32, -8),
    scatter(heart(flat(paint.red)), [104, 46, 0.36, -14], [242, 50, 0.28, 14]),
  ),
  settings: page(
    { face: faces.kind, right: arms.out, behind: at(110, 6, wateringCan, 0.9, 22) },
    at(62, 122, cogFlower(paint.lilac), 0.78, -5),
    at(106, 122, cogFlower(paint.gold), 0.54, 5),
    at(300, 132, cogFlower(paint.pink), 0.46, 4),
    line('M284 76 L289 78 M283 84 L286 88 M295 82 L298 86', paint.sky, 2.5),
  ),
};
