import { Linking } from 'react-native';

import { nativePhone } from '../modules/touch-lock';
import type { Launcher } from '../src/ports/launcher';

export const launcher: Launcher = {
  listApps: () => nativePhone.listApps(),
  getAppIcon: (packageName) => nativePhone.getAppIcon(packageName),
  addTile: () => nativePhone.addTile(),
  addWidget: () => nativePhone.addWidget(),
  async openSubscriptions() {
    await Linking.openURL('https://play.google.com/store/account/subscriptions');
  },
};
