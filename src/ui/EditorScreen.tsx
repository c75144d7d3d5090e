import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { StackScreen } from './Screen';
import { useDiscardGuard } from './useDiscardGuard';
import { useOrPaywall } from './useOrPaywall';

export interface Deletion {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => Promise<unknown>;
}

interface Props<Draft extends FieldValues> {
  title: string;
  form: UseFormReturn<Draft>;
  onSave: (draft: Draft) => Promise<unknown>;
  deletion?: Deletion;
  children: ReactNode;
}

/** A form that closes once it is saved or deleted, and otherwise keeps what was typed. */
export function EditorScreen<Draft extends FieldValues>(props: Props<Draft>) {
  const { title, form, onSave, deletion, children } = props;
  const { t } = useLingui();
  const orPaywall = useOrPaywall();
  const { question, leave } = useDiscardGuard(form.formState.isDirty);
  const [confirming, setConfirming] = useState(false);
  // The screen can still be pressed while it slides away.
  const [finished, setFinished] = useState(false);

  async function finishWith(write: Promise<unknown>) {
    if (!(await orPaywall(write))) return;
    setConfirming(false);
    setFinished(true);
    leave();
  }

  const save = form.handleSubmit((draft) => finishWith(onSave(draft)));

  return (
    <StackScreen
      title={title}
      footer={<Button label={t`Save`} disabled={finished} onPress={save} />}
    >
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          kind="quietDanger"
          icon={Trash}
          disabled={finished}
          onPress={() => setConfirming(true)}
        />
      )}
      {deletion && confirming && (
        <ConfirmSheet
          title={deletion.question}
          message={deletion.consequence}
          confirmLabel={t`Delete`}
          danger
          onConfirm={() => finishWith(deletion.onDelete())}
          onClose={() => setConfirming(false)}
        />
      )}
      {question}
    </StackScreen>
  );
}
