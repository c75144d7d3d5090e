import type { TouchLock } from '../../src/ports/touchLock';
import { overBridge, type Link } from './link';

/** The real engine, where the phone has the Expo module. */
export const pretendTouchLock = ({ desk: { phone }, life }: Link): TouchLock => ({
  placeOverlay: (config) => overBridge(() => phone.engine.placeOverlay(config)),
  lock: () => overBridge(() => phone.engine.lock()),
  unlock: () => overBridge(() => phone.engine.unlock()),
  removeOverlay: () => overBridge(() => phone.engine.removeOverlay()),
  subscribe: life.lockEvents.subscribe,
  getStatus: () => overBridge(() => phone.engine.getStatus()),
  setPlan: (plan) => overBridge(() => phone.engine.setPlan(plan)),
  readJournal: () => overBridge(() => phone.engine.readJournal()),
  acknowledge: (recordIds) => overBridge(() => phone.engine.acknowledge(recordIds)),
  takeRequest: () => overBridge(() => phone.engine.takeRequest()),
});
