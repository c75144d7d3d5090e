import { useEffect, useReducer, useState } from 'react';
import type { NotificationPermission } from '../ports/notifier';
import type { PermissionStatus } from '../ports/permissions';
import { usePorts } from './ports';
import { useInFront } from './useInFront';

export type AllPermissions = PermissionStatus & { notifications: NotificationPermission };

/** What Android allows us now. `status` is undefined until it has first answered. */
export function usePermissions() {
  const { permissions, notifier, touchLock } = usePorts();
  const inFront = useInFront();
  const [asked, refresh] = useReducer((times: number) => times + 1, 0);
  const [status, setStatus] = useState<AllPermissions>();
  const [failed, setFailed] = useState(false);

  useEffect(
    () =>
      touchLock.subscribe(({ type }) => {
        if (type === 'statusChanged') refresh();
      }),
    [touchLock],
  );

  useEffect(() => {
    let wanted = true;
    Promise.all([permissions.getStatus(), notifier.getPermission()]).then(
      ([lock, notifications]) => {
        if (wanted) setStatus({ ...lock, notifications });
      },
      () => setFailed(true),
    );
    return () => {
      wanted = false;
    };
  }, [permissions, notifier, inFront, asked]);

  return { status, failed: failed && !status, refresh };
}
