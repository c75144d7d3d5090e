import { useLingui } from '@lingui/react/macro';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { PressHandler } from './usePress';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet stays open, so close it here once the work is done. */
  onConfirm: PressHandler;
  onClose: () => void;
}

export function ConfirmSheet(props: Props) {
  const { title, message, confirmLabel, cancelLabel, danger, onConfirm, onClose } = props;
  const { t } = useLingui();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text colour="inkSoft">{message}</Text>
      <Button label={confirmLabel} kind={danger ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel ?? t`Cancel`} kind="quiet" onPress={onClose} />
    </Sheet>
  );
}
