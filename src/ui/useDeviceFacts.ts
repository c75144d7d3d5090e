import { useCallback } from 'react';
import { usePorts } from './ports';
import { useAnswer } from './useAnswer';

export function useDeviceFacts() {
  const { device } = usePorts();
  return useAnswer(useCallback(() => device.getFacts(), [device]));
}
