import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import { useQuery } from '../../data/react';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../../ui/routes';

/**
 * The weekly notification opens the Family tab, whose list of notes is off screen. This links to
 * the latest note from Sunday evening until the end of Monday.
 */
export function NewNoteBanner({ childId }: { childId: string }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const newNote = useQuery('newNote', childId).value;
  if (!newNote) return null;
  const { note, child } = newNote;
  return (
    <Banner
      icon={Mail}
      tone="good"
      title={t`Your weekly note is ready`}
      message={child.id === childId ? undefined : child.name}
      onPress={() => navigation.navigate('WeeklyCard', { noteId: note.id })}
    />
  );
}
