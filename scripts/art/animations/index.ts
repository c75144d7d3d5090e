import { toLottie } from '../lottie/toLottie';
import { celebration, sparkle } from './bursts';
import { floating, lifting, locked, locking, unlocking } from './guard';
import { pretendVideo } from './pretendVideo';
import { sleepy } from './sleepy';

export const animations = {
  'ghost-floating': floating,
  'ghost-locking': locking,
  'ghost-locked': locked,
  'ghost-lifting': lifting,
  'ghost-unlocking': unlocking,
  'ghost-sleepy': sleepy,
  sparkle,
  celebration,
  'pretend-video': pretendVideo,
};

export const animationFiles = () =>
  Object.fromEntries(
    Object.entries(animations).map(([name, animation]) => [
      `${name}.json`,
      JSON.stringify(toLottie(name, animation)),
    ]),
  );
