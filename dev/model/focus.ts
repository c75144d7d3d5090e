import { foregroundOf, lockScreen } from './display';
import { activityOf, packages } from './packages';
import type { PhoneState } from './state';

const systemWindows: Partial<Record<string, [packageName: string, className: string]>> = {
  [lockScreen]: [packages.systemUi, 'android.widget.FrameLayout'],
  shade: [packages.systemUi, 'android.widget.FrameLayout'],
  volumePanel: [packages.systemUi, 'com.android.systemui.volume.VolumeDialogImpl$CustomDialog'],
  keyboard: [packages.keyboard, 'android.inputmethodservice.SoftInputWindow'],
};

/** A system window's key or an app's package. Null while the screen is off. */
export function focusOf(state: PhoneState) {
  if (!state.screenOn) return null;
  if (state.shadeOpen) return 'shade';
  return state.keyboardOpen ? 'keyboard' : foregroundOf(state);
}

/** How an accessibility event names that window. */
export const namesOf = (window: string) =>
  systemWindows[window] ?? ([window, activityOf(window)] as const);
