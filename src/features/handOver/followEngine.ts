import { fromCallback, type EventObject } from 'xstate';
import type { Ports } from '../../ports';
import type { AppRequest, LockStatus } from '../../ports/touchLock';

export type EngineNews =
  | { type: 'statusRead'; status: LockStatus }
  | { type: 'timerTick'; secondsLeft: number }
  | { type: 'appOpened'; reason: AppRequest };

/** Events are dropped while JavaScript sleeps, so it also asks whenever the app comes to the front. */
export const followEngine = fromCallback<EventObject, Pick<Ports, 'touchLock' | 'device'>>(
  ({ input: { touchLock, device }, sendBack }) => {
    const tell: (news: EngineNews) => void = sendBack;

    async function read() {
      tell({ type: 'statusRead', status: await touchLock.getStatus() });
      const reason = await touchLock.takeRequest();
      if (reason) tell({ type: 'appOpened', reason });
    }
    const refresh = () => void read().catch(console.warn);

    const subscriptions = [
      touchLock.subscribe((event) => {
        if (event.type === 'timerTick') tell(event);
        if (event.type === 'statusChanged') refresh();
      }),
      device.onFrontChange((inFront) => {
        if (inFront) refresh();
      }),
    ];
    refresh();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
);
