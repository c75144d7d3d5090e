import type { Unsubscribe } from '../../ports/subscription';
import { nextChangeByClock } from '../../rules/nextChange';
import type { DataPorts, Store } from '../store';
import type { OnProblem, Sync } from '.';

/** Syncs now, and whenever the app comes to the front, the engine reports or time changes something. */
export function follow(
  store: Store,
  sync: Sync,
  { clock, device, touchLock }: DataPorts,
  onProblem: OnProblem,
) {
  let following = true;
  let cancelAlarm: Unsubscribe | undefined;
  const catchUp = () => void sync.catchUp().catch(onProblem);
  const syncEverything = () => void sync.everything().catch(onProblem);

  async function setAlarm() {
    const due = await store.read(async ({ db, now, zone }) =>
      nextChangeByClock(await db.single('entitlement'), now, zone),
    );
    cancelAlarm?.();
    if (following) cancelAlarm = clock.after(Math.max(0, due - clock.now()), syncEverything);
  }

  const subscriptions = [
    sync.onChange(() => void setAlarm().catch(onProblem)),
    device.onFrontChange((inFront) => {
      if (inFront) syncEverything();
    }),
    touchLock.subscribe(({ type }) => {
      if (type === 'ended') syncEverything();
      else if (type === 'statusChanged') catchUp();
    }),
  ];
  syncEverything();

  return () => {
    following = false;
    cancelAlarm?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
