import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import {
  getApiLevel,
  getManufacturer,
  getModel,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import { nativePhone } from '../modules/touch-lock';
import type { Device } from '../src/ports/device';

export const device: Device = {
  getFacts: async () => ({
    appVersion: getVersion(),
    androidVersion: getSystemVersion(),
    apiLevel: await getApiLevel(),
    maker: await getManufacturer(),
    model: getModel(),
    gestureNavigation: await nativePhone.usesGestureNavigation(),
    hasAccelerometer: await nativePhone.hasAccelerometer(),
  }),
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  isAppInFront: () => AppState.currentState === 'active',
  onFrontChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  onBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
  setAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
