import type { Display } from '../engine/types';
import { isUrgent, packages } from './packages';
import type { PhoneState } from './state';

const statusBarHeight = 32;
const navigationBarHeight = 48;

/** Turned sideways, the navigation bar lies along the right edge. */
export function displayOf({ size, landscape, largeText }: PhoneState): Display {
  const width = landscape ? size.height : size.width;
  const height = landscape ? size.width : size.height;
  return {
    width,
    height,
    safeArea: {
      left: 0,
      top: statusBarHeight,
      width: width - (landscape ? navigationBarHeight : 0),
      height: height - statusBarHeight - (landscape ? 0 : navigationBarHeight),
    },
    fontScale: largeText ? 2 : 1,
  };
}

export const lockScreen = 'lockScreen';

/** The package of the app in front, or `lockScreen`. Recents is the launcher's. */
export function foregroundOf(state: PhoneState): string {
  const top = (state.recentsOpen ? undefined : state.stack.at(-1)) ?? packages.launcher;
  const showsWhenLocked = isUrgent(top) || (top === packages.camera && state.secureCamera);
  return state.keyguardLocked && !showsWhenLocked ? lockScreen : top;
}
