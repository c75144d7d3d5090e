import { at, type Drawing, faded, group } from './drawing';
import { arms, ghost, type Pose } from './figure';
import { paint } from './paint';
import { box, disc, flat, inked, line, tube } from './shapes';

/** Each runs from 0 to 1. The shackle lifts out of the case, then swings round to the right. */
interface Shackle {
  lift: number;
  swing: number;
}

const lockCase = (colour: string, keyhole: string) =>
  group(
    box(0, 0, 68, 54, 15, inked(colour, 4.5)),
    disc(0, -5, 7.5, flat(keyhole)),
    line('M0 -2 L0 10', keyhole, 7),
  );

/** Open, it is pale mint and shut it is deep violet, so shape, hue and lightness all tell them apart. */
export function padlock({ lift, swing }: Shackle) {
  const hinge = 19;
  const tip = hinge - 38 * Math.cos(swing * Math.PI);
  const shoulder = -40 - 16 * lift;
  return group(
    tube(
      `M${hinge} -22 L${hinge} ${shoulder} C${hinge} ${shoulder - 26} ${tip} ${shoulder - 26} ` +
        `${tip} ${shoulder} L${tip} ${shoulder + 11}`,
      paint.gold,
      9,
    ),
    lockCase(paint.violet, paint.white),
    faded(Math.min(1, Math.max(0, swing)), lockCase(paint.mint, paint.ink)),
  );
}

export const padlocks = {
  open: padlock({ lift: 1, swing: 1 }),
  shut: padlock({ lift: 0, swing: 0 }),
};

/** The ghost as it floats over a video, filling a square of 200. */
export const ghostWithPadlock = (pose: Pose, lock: Drawing) =>
  group(at(-9, -6, ghost({ ...pose, right: arms.tucked }), 1, -7), at(28, 64, lock));
