import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import { useQuery } from '../../data/react';
import type { LocalDate } from '../../ports/plan';
import { addDays } from '../../rules/calendar';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../../ui/routes';

/**
 * The weekly notification opens the Family tab, whose list of notes is off screen. This links to
 * the latest note from Sunday evening until the end of Monday.
 */
export function NewNoteBanner({ childId, today }: { childId: string; today: LocalDate }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const latestNote = useQuery('notes', childId, 1).value?.notes[0];
  if (!latestNote || today > addDays(latestNote.weekStart, 7)) return null;
  return (
    <Banner
      icon={Mail}
      tone="good"
      title={t`Your weekly note is ready`}
      onPress={() => navigation.navigate('WeeklyCard', { noteId: latestNote.id })}
    />
  );
}
