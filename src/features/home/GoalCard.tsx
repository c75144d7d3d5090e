import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { QueryValue } from '../../data/queries';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function GoalCard({ minutes, watched, left }: NonNullable<QueryValue<'home'>['goal']>) {
  const { t } = useLingui();
  return (
    <Card style={{ gap: 8 }}>
      <Text variant="label">
        {left > 0
          ? t`${plural(left, { one: '# minute', other: '# minutes' })} left of today’s ${minutes}`
          : t`That’s today’s ${plural(minutes, { one: '# minute', other: '# minutes' })}. More is up to you.`}
      </Text>
      <ProgressBar value={watched} max={minutes} />
    </Card>
  );
}
