import type { Ports } from '../../src/ports';
import { pretendClock } from './clock';
import { pretendDevice } from './device';
import { pretendLauncher } from './launcher';
import type { Link } from './link';
import { pretendNotifier } from './notifier';
import { pretendPermissions } from './permissions';
import { pretendSharer } from './sharer';
import { pretendStorage } from './storage';
import { simulatedStore } from './store';
import { pretendTouchLock } from './touchLock';

export const createStandIns = (link: Link): Ports => ({
  clock: pretendClock(link),
  device: pretendDevice(link),
  entitlements: simulatedStore(link),
  launcher: pretendLauncher(link),
  notifier: pretendNotifier(link),
  permissions: pretendPermissions(link),
  sharer: pretendSharer(link),
  storage: pretendStorage(link),
  touchLock: pretendTouchLock(link),
});
