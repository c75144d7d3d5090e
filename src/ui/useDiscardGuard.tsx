import { useLingui } from '@lingui/react/macro';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useAppNavigation } from './routes';

/**
 * Asks before a screen with unsaved changes is left. Render `question` anywhere in the screen, and
 * call `leave` after saving or deleting, to go back without being asked.
 */
export function useDiscardGuard(unsaved: boolean) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const leaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (leaving.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const leave = () => {
    leaving.current = true;
    navigation.goBack();
  };

  const question = held && (
    <ConfirmSheet
      title={t`Discard what you typed?`}
      message={t`Your changes have not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      danger
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
      onClose={() => setHeld(null)}
    />
  );

  return { question, leave };
}
