import { createContext, use, useSyncExternalStore } from 'react';

import type { Desk } from '../desk/desk';

export const DeskContext = createContext<Desk | null>(null);

/** Draws the component again after every change on the pretend phone. */
export function useDesk() {
  const desk = use(DeskContext);
  if (!desk) throw new Error('The pretend phone needs a DeskContext.');
  useSyncExternalStore(desk.settled.subscribe, () => desk.revision);
  return desk;
}
