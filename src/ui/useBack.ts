import { useEffect, useEffectEvent } from 'react';
import { usePorts } from './ports';

/** Takes over Android's Back while `enabled`. The latest caller to be enabled wins. */
export function useBack(onBack: () => void, enabled = true) {
  const { device } = usePorts();
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) return;
    return device.onBack(() => {
      handle();
      return true;
    });
  }, [device, enabled]);
}
