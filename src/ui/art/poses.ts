import { at, type Drawing, picture } from './drawing';
import { faces } from './face';
import { arms, ghost } from './figure';
import { ghostWithPadlock, padlocks } from './padlock';

const square = (...parts: Drawing[]) => picture(200, 200, ...parts);

export const poses = {
  hello: square(at(0, 4, ghost({ face: faces.eager, right: arms.up }), 1.05, -5)),
  happy: square(at(0, 4, ghost({ face: faces.joyful, left: arms.up }))),
  unlocked: square(ghostWithPadlock({}, padlocks.open)),
  locked: square(ghostWithPadlock({ face: faces.calm }, padlocks.shut)),
  sleepy: square(ghost({ face: faces.yawning, left: arms.hold })),
  searching: square(ghost({ face: faces.curious, left: arms.hold, right: arms.out })),
  sorry: square(ghost({ face: faces.curious, left: arms.hold })),
  premium: square(ghost({ face: faces.winking, left: arms.out })),
};

export type GhostPose = keyof typeof poses;
