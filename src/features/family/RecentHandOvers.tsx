import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { SessionView } from '../../data/queries/family';
import type { LocalDate } from '../../ports/plan';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { HandOverRow } from './HandOverRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 12;

export function RecentHandOvers(props: { sessions: SessionView[]; today: LocalDate }) {
  const { sessions, today } = props;
  const { t } = useLingui();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const title = t`Recent hand-overs`;

  return (
    <Section title={title}>
      {sessions.length === 0 ? (
        <Text colour="inkSoft">{t`None in the last 7 days.`}</Text>
      ) : (
        <Card rows role="list" aria-label={title}>
          {sessions.slice(0, rowCount).map((session) => (
            <HandOverRow key={session.id} session={session} today={today} />
          ))}
        </Card>
      )}
      {sessions.length > rowCount && (
        <Button
          label={t`Show earlier hand-overs`}
          kind="quiet"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
