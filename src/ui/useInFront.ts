import { useCallback, useSyncExternalStore } from 'react';
import { usePorts } from './ports';

export function useInFront() {
  const { device } = usePorts();
  const subscribe = useCallback((changed: () => void) => device.onFrontChange(changed), [device]);
  return useSyncExternalStore(subscribe, () => device.isAppInFront());
}
