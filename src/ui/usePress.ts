import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';
import { toast } from 'sonner-native';

/** If it returns a promise, the control waits for it. */
export type PressHandler = () => unknown;

/** Ignores presses while an earlier one is still running, and shows a toast if it fails. */
export function usePress(onPress: PressHandler) {
  const { t } = useLingui();
  // State alone would let two presses through before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function handlePress() {
    if (running.current) return;
    running.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      console.warn(error);
      toast.error(t`That didn’t work. Check that the phone has free space, and try again.`);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, press: () => void handlePress() };
}
