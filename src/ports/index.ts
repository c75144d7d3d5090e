import type { Clock } from './clock';
import type { Device } from './device';
import type { EntitlementProvider } from './entitlementProvider';
import type { Launcher } from './launcher';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Sharer } from './sharer';
import type { Storage } from './storage';
import type { TouchLock } from './touchLock';

/** All that the app needs from the phone. An entry point hands it in. */
export interface Ports {
  clock: Clock;
  device: Device;
  entitlements: EntitlementProvider;
  launcher: Launcher;
  notifier: Notifier;
  permissions: Permissions;
  sharer: Sharer;
  storage: Storage;
  touchLock: TouchLock;
}
