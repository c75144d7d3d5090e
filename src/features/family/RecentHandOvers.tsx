import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { SessionView } from '../../data/queries/family';
import type { LocalDate } from '../../ports/plan';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { HandOverRow } from './HandOverRow';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_PRESS = 12;

export function RecentHandOvers(props: { sessions: SessionView[]; today?: LocalDate }) {
  const { sessions, today } = props;
  const { t } = useLingui();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const title = t`Recent hand-overs`;

  return (
    <Section title={title}>
      {sessions.length === 0 ? (
        <Text colour="inkSoft">{t`None in the last 7 days.`}</Text>
      ) : (
        <Card rows role="list" aria-label={title}>
          {sessions.slice(0, shown).map((session) => (
            <HandOverRow key={session.id} session={session} today={today} />
          ))}
        </Card>
      )}
      {sessions.length > shown && (
        <Button
          label={t`Show earlier hand-overs`}
          kind="quiet"
          onPress={() => setShown(shown + SHOWN_PER_PRESS)}
        />
      )}
    </Section>
  );
}
