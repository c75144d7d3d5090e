import { useLingui } from '@lingui/react/macro';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteView } from '../../data/queries/family';
import { useQuery } from '../../data/react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { useAppNavigation } from '../../ui/routes';
import { Section } from '../../ui/Section';
import { Loaded } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

export function WeeklyNotes({ childId }: { childId: string }) {
  const { t } = useLingui();
  const [pages, setPages] = useState(1);
  const query = useQuery('notes', childId, pages);
  const title = t`Weekly notes`;

  return (
    <Section title={title}>
      <Loaded query={query}>
        {({ notes }) =>
          notes.length === 0 ? (
            <Text colour="inkSoft">{t`The first note arrives on Sunday evening.`}</Text>
          ) : (
            <View role="list" aria-label={title} style={styles.notes}>
              {notes.map((note) => (
                <Note key={note.id} {...note} />
              ))}
            </View>
          )
        }
      </Loaded>
      {query.value?.hasMore && (
        <Button label={t`Show earlier notes`} kind="quiet" onPress={() => setPages(pages + 1)} />
      )}
    </Section>
  );
}

function Note({ id, weekStart, text }: NoteView) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const date = useFormat().date(weekStart, { day: 'numeric', month: 'short', year: 'numeric' });
  return (
    <Card role="listitem" style={styles.note}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.week}>{t`Week of ${date}`}</Text>
        <IconButton
          label={t`Share the week of ${date}`}
          colour="action"
          icon={Share2}
          onPress={() => navigation.navigate('WeeklyCard', { noteId: id })}
        />
      </View>
      <Text colour="inkSoft">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 12 },
  note: { gap: 0, paddingTop: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  week: { flex: 1, paddingVertical: 8 },
});
