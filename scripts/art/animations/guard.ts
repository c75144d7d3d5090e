// The ghost over the video. Each animation starts on the picture that the one before it ends on.
import { at, faded, group, picture, place } from '../../../src/ui/art/drawing';
import { eyes, face, mouths } from '../../../src/ui/art/face';
import { arms } from '../../../src/ui/art/figure';
import { ghostWithPadlock, padlock } from '../../../src/ui/art/padlock';
import type { Animation } from '../lottie/toLottie';
import { halo } from '../restyle';
import { ease, fling, progress, sway, swell } from './timing';

/** With nothing given it is locked. `bob` and `jolt` are distances, and the rest run from 0 to 1. */
function guard({ lift = 0, swing = 0, awake = 0, wave = 0, bob = 0, jolt = 0 }) {
  const isOpen = Number(awake > 0.3);
  const eye = group(
    place({ scaleY: Math.max(awake, 0.3), opacity: isOpen }, eyes.open),
    faded(1 - isOpen, eyes.shut),
  );
  const left = { x: arms.rest.x + 3 * wave, y: arms.rest.y - 30 * wave };
  const lock = at(0, jolt, padlock({ lift, swing }));
  const smiling = Number(swing > 0.5);
  const expression = face(
    eye,
    group(faded(1 - smiling, mouths.calm), faded(smiling, mouths.smile)),
  );
  return picture(
    200,
    200,
    place(
      { x: -1, y: bob + 1.5, scale: 0.96 },
      halo(ghostWithPadlock({ face: group(), left }, lock), 3),
      ghostWithPadlock({ face: expression, left }, lock),
    ),
  );
}

export const floating: Animation = {
  ms: 4000,
  loops: true,
  at: (time) =>
    guard({
      lift: 1,
      swing: 1,
      awake: 1 - swell(time, 0.76, 0.84),
      wave: swell(time, 0.15, 0.4) + swell(time, 0.35, 0.6),
      bob: -3.5 * sway(time),
    }),
};

export const locking: Animation = {
  ms: 700,
  loops: false,
  at: (time) =>
    guard({
      swing: 1 - ease(time, 0, 0.35),
      lift: 1 - progress(time, 0.35, 0.5) ** 2,
      jolt: 3 * swell(time, 0.42, 0.7),
      bob: 2 * swell(time, 0.45, 0.9),
      awake: 1 - ease(time, 0.5, 0.85),
    }),
};

export const locked: Animation = { ms: 100, loops: false, at: () => guard({}) };

export const lifting: Animation = {
  ms: 400,
  loops: false,
  at: (time) => guard({ lift: fling(time, 0, 1) }),
};

export const unlocking: Animation = {
  ms: 700,
  loops: false,
  at: (time) =>
    guard({
      lift: 1,
      swing: ease(time, 0, 0.5),
      awake: ease(time, 0, 0.3),
      wave: swell(time, 0.1, 1),
      bob: -4 * swell(time, 0, 1),
      jolt: -5 * swell(time, 0, 0.7),
    }),
};
