import { useLingui } from '@lingui/react/macro';
import { useQuery } from '../../data/react';
import { addDays } from '../../rules/calendar';
import { sharedName } from '../../rules/children';
import { noteText } from '../../rules/wording';
import { Ghost } from '../../ui/art/Ghost';
import { usePorts } from '../../ui/ports';
import type { ScreenProps } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { useFormat } from '../../ui/useFormat';
import { CardOptions } from './CardOptions';
import { CardPage, PendingPage } from './CardPage';
import { weeklyCard } from './weeklyCard';

export function WeeklyCardScreen({ route }: ScreenProps<'WeeklyCard'>) {
  const { t, i18n } = useLingui();
  const { sharer } = usePorts();
  const format = useFormat();
  const settings = useQuery('settings');
  const found = useQuery('note', route.params.noteId);
  const title = t`Weekly note`;
  if (found.value === null) {
    return (
      <StackScreen title={title}>
        <EmptyState
          picture={<Ghost pose="searching" size={120} />}
          title={t`This note is gone`}
          message={t`Go back to Family to see the others.`}
        />
      </StackScreen>
    );
  }
  if (!settings.value || !found.value)
    return <PendingPage title={title} queries={[settings, found]} />;

  const { note, child } = found.value;
  const { showFirstName } = settings.value.chosen;
  const name = sharedName(child, showFirstName);
  const monday = format.date(note.weekStart, { day: 'numeric', month: 'long' });
  const sunday = format.date(addDays(note.weekStart, 6), {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return (
    <CardPage
      title={title}
      card={weeklyCard(i18n, note, `${monday} – ${sunday}`, name)}
      below={<CardOptions child={child} showFirstName={showFirstName} />}
      otherAction={{
        label: t`Send as text`,
        onPress: () => sharer.shareText(noteText(i18n, note, name)),
      }}
    />
  );
}
