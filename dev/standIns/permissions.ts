import type { Permissions } from '../../src/ports/permissions';
import { packages } from '../model/packages';
import { overBridge, type Link } from './link';

export const pretendPermissions = ({ desk }: Link): Permissions => ({
  getStatus: () =>
    overBridge(() => {
      const { overlay, accessibility, advancedProtection, batteryOptimised, screenReaderOn } =
        desk.phone.state;
      return { overlay, accessibility, advancedProtection, batteryOptimised, screenReaderOn };
    }),
  openSettings: (settingsPage) =>
    overBridge(() => {
      desk.set({ settingsPage });
      desk.phone.apps.start(packages.settings);
    }),
});
