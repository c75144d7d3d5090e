import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useData, useQuery } from '../../data/react';
import { childColours, childSchema, type Child, type ChildDraft } from '../../rules/children';
import { EditorScreen } from '../../ui/EditorScreen';
import type { ScreenProps } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { ChildFields } from './ChildFields';

function newChild(family: Child[]): ChildDraft {
  const taken = family.map((child) => child.colour);
  const free = Object.values(childColours).find((colour) => !taken.includes(colour));
  return { name: '', colour: free ?? childColours.lavender, dailyGoalMinutes: null };
}

export function ChildEditorScreen() {
  const { t } = useLingui();
  const childId = useRoute<ScreenProps<'ChildEditor'>['route']>().params?.childId;
  const children = useQuery('children');
  const title = childId ? t`Edit child` : t`Add child`;

  return children.value ? (
    <ChildForm title={title} childId={childId} family={children.value.all} />
  ) : (
    <StackScreen title={title}>
      <Loaded query={children}>{() => null}</Loaded>
    </StackScreen>
  );
}

interface FormProps {
  title: string;
  childId: string | undefined;
  family: Child[];
}

function ChildForm({ title, childId, family }: FormProps) {
  const { t } = useLingui();
  const { commands } = useData();
  // Deleting takes the stored child away a little before this screen has gone.
  const [child] = useState(family.find(({ id }) => id === childId));
  const form = useForm<ChildDraft>({
    resolver: valibotResolver(childSchema),
    defaultValues: child ?? newChild(family),
  });

  const deletionOf = ({ id, name }: Child) => ({
    label: t`Delete this profile`,
    question: t`Delete the profile of ${name}?`,
    consequence: t`Their hand-overs and weekly notes are deleted too. This cannot be undone.`,
    onDelete: () => commands.deleteChild(id),
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={(draft) => (child ? commands.updateChild(child.id, draft) : commands.addChild(draft))}
      deletion={child && deletionOf(child)}
    >
      <ChildFields control={form.control} unnamed={child?.isDefault ?? false} />
    </EditorScreen>
  );
}
