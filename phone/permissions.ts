import { nativePhone } from '../modules/touch-lock';
import type { Permissions } from '../src/ports/permissions';

export const permissions: Permissions = {
  getStatus: () => nativePhone.getPermissions(),
  openSettings: (page) => nativePhone.openSettings(page),
};
