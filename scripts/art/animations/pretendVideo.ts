import {
  at,
  type Drawing,
  group,
  picture,
  place,
  radial,
  scatter,
} from '../../../src/ui/art/drawing';
import { eyes } from '../../../src/ui/art/face';
import { cloud, sunFace, sunRays } from '../../../src/ui/art/ornaments';
import { house, tree } from '../../../src/ui/art/outdoors';
import { paint } from '../../../src/ui/art/paint';
import { box, disc, flat, inked, line, oval, shape } from '../../../src/ui/art/shapes';
import { ball, blocks, duck, teddyHead } from '../../../src/ui/art/toys';
import type { Animation } from '../lottie/toLottie';
import { sway } from './timing';

const width = 480;

/** Copies of scenery one screen wide, which slide left until the last stands where the first did. */
const passing = (time: number, screens: number, scenery: Drawing) =>
  place(
    { x: -width * screens * time },
    ...Array.from({ length: screens + 1 }, (_, i) => at(i * width, 0, scenery)),
  );

const distance = group(
  scatter(cloud(), [-150, -92, 1], [20, -70, 0.7], [150, -104, 0.8]),
  shape(
    'M-241 30 C-180 30 -170 -24 -110 -24 C-50 -24 -40 24 20 24 C70 24 80 -6 130 -6 C180 -6 190 30 241 30 L241 80 L-241 80 Z',
    flat(paint.lilac),
  ),
);

const sleepers = Array.from({ length: 12 }, (_, i) => `M${i * 40 - 227} 110 L${i * 40 - 213} 110`);

const trackside = group(
  scatter(tree, [-200, 52, 0.95], [-40, 50, 0.75]),
  at(150, 50, house, 0.7),
  line(sleepers.join(' '), paint.biscuit, 7),
);

const engine = group(
  shape('M34 -56 L29 -84 L57 -84 L52 -56 Z', inked(paint.gold)),
  box(26, -38, 88, 44, 20, inked(paint.red)),
  box(-28, -54, 60, 80, 7, inked(paint.violet)),
  box(-28, -64, 44, 40, 9, inked(paint.ice)),
  at(-28, -60, teddyHead(eyes.open), 0.72),
  box(-28, -96, 74, 12, 6, inked(paint.gold)),
  oval(71, -42, 5, 9, inked(paint.butter)),
  box(8, -16, 140, 12, 6, inked(paint.gold)),
);

const wheel = group(
  disc(0, 0, 14, inked(paint.white)),
  radial(3, line('M0 0 L0 -13', paint.ink, 3)),
);

function puff(age: number) {
  return at(
    152 - 110 * age,
    -98 - 62 * Math.sqrt(age),
    cloud(),
    0.01 + 0.62 * Math.sin(Math.PI * age),
  );
}

function train(time: number) {
  const rattle = (lag: number) => 1.5 * sway(time, 8, lag);
  const wagon = (colour: string) => box(0, -28, 92, 36, 8, inked(colour));
  const turning = at(0, 0, wheel, 1, 2880 * time);
  return group(
    ...[0, 1, 2].map((i) => puff((time * 4 + i / 3) % 1)),
    line('M-130 -18 L60 -18', paint.ink, 5),
    at(-148, -58 + rattle(0.6), blocks.star, 0.9, -8),
    at(-108, -56 - 50 * Math.abs(sway(time, 3)), ball, 0.8, 720 * time),
    at(-128, rattle(0.6), wagon(paint.orange)),
    at(-22, -56, duck, 1.25, 7 * sway(time, 4)),
    at(-18, rattle(0.3), wagon(paint.sky)),
    at(108, rattle(0), engine),
    scatter(
      turning,
      [-152, -6],
      [-104, -6],
      [-42, -6],
      [6, -6],
      [80, -11, 1.35],
      [126, -6],
      [160, -6],
    ),
  );
}

export const pretendVideo: Animation = {
  ms: 6000,
  loops: true,
  at: (time) =>
    picture(
      width,
      270,
      box(0, 0, width, 270, 0, flat('#BDE6FF')),
      at(-188, -88, group(at(0, 0, sunRays, 1, 144 * time), sunFace), 1.3),
      passing(time, 1, distance),
      box(0, 90, width, 90, 0, flat(paint.mint)),
      passing(time, 2, trackside),
      box(0, 105, width, 4, 0, flat(paint.cocoa)),
      at(0, 94, train(time)),
    ),
};
