import { toLottie } from '../lottie/toLottie';
import { celebration, sparkle } from './bursts';
import { floating, lifting, locked, locking, unlocking } from './guard';
import { pretendVideo } from './pretendVideo';
import { sleepy } from './sleepy';

const overlayAnimations = {
  'ghost-floating': floating,
  'ghost-locking': locking,
  'ghost-locked': locked,
  'ghost-lifting': lifting,
  'ghost-unlocking': unlocking,
  'ghost-sleepy': sleepy,
  sparkle,
};

export const animations = { ...overlayAnimations, celebration, 'pretend-video': pretendVideo };

/** Metro inlines a .json import in the bundle, so those that screens import use Lottie's own extension. */
export const getAnimationFileName = (name: string) =>
  name in overlayAnimations ? `${name}.json` : `${name}.lot`;

export const buildAnimationFiles = () =>
  Object.fromEntries(
    Object.entries(animations).map(([name, animation]) => [
      getAnimationFileName(name),
      JSON.stringify(toLottie(name, animation)),
    ]),
  );
