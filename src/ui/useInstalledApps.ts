import { useCallback } from 'react';
import { usePorts } from './ports';
import { useAnswer } from './useAnswer';

export function useInstalledApps() {
  const { launcher } = usePorts();
  return useAnswer(useCallback(() => launcher.listApps(), [launcher]));
}
