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
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (leaving.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  const leave = () => {
    leaving.current = true;
    navigation.goBack();
  };

  const question = pendingAction && (
    <ConfirmSheet
      title={t`Discard your changes?`}
      message={t`They have not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      danger
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onClose={() => setPendingAction(null)}
    />
  );

  return { question, leave };
}
