import { lockEventNames, nativeLock } from '../modules/touch-lock';
import type { TouchLock } from '../src/ports/touchLock';

export const touchLock: TouchLock = {
  placeOverlay: (config) => nativeLock.placeOverlay(JSON.stringify(config)),
  lock: () => nativeLock.lock(),
  unlock: () => nativeLock.unlock(),
  removeOverlay: () => nativeLock.removeOverlay(),
  subscribe(listener) {
    const subscriptions = lockEventNames.map((name) => nativeLock.addListener(name, listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  getStatus: () => nativeLock.getStatus(),
  setPlan: (plan) => nativeLock.setPlan(JSON.stringify(plan)),
  readJournal: () => nativeLock.readJournal(),
  acknowledge: (recordIds) => nativeLock.acknowledge(recordIds),
  takeRequest: () => nativeLock.takeRequest(),
};
