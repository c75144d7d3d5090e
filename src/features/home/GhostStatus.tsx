import { useLingui } from '@lingui/react/macro';
import { Duration } from 'luxon';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/react';
import { Ghost } from '../../ui/art/Ghost';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useLockStatus } from '../../ui/handOver';
import { usePorts } from '../../ui/ports';
import { Text } from '../../ui/Text';

/** What the ghost is doing, whenever it is out. */
export function GhostStatus() {
  const { t } = useLingui();
  const { touchLock } = usePorts();
  const { state, practice, momentId, secondsLeft, sleepy } = useLockStatus();
  const moment = useQuery('moments').value?.all.find(({ id }) => id === momentId);
  if (state === 'hidden' || practice) return null;

  const time = Duration.fromObject({ seconds: secondsLeft ?? 0 }).toFormat('m:ss');
  const { pose, title, detail } = (
    {
      placed: {
        pose: 'unlocked',
        title: t`The ghost is placed`,
        detail: t`Start a video, then double-tap the ghost.`,
      },
      locked: {
        pose: sleepy ? 'sleepy' : 'locked',
        title: t`Locked`,
        detail: secondsLeft === null ? t`The ghost is catching every tap.` : t`${time} left`,
      },
      ending: { pose: 'sleepy', title: t`Time is up`, detail: t`Ending gently.` },
    } as const
  )[state];

  return (
    <Card tone="action" style={styles.card}>
      <View style={styles.row}>
        <Ghost pose={pose} size={72} />
        <View style={styles.words}>
          <Text variant="large">{title}</Text>
          {moment && <Text variant="label">{`${moment.emoji} ${moment.name}`}</Text>}
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      {state === 'placed' && (
        <Button
          label={t`Remove the ghost`}
          kind="quiet"
          onPress={() => touchLock.removeOverlay()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  words: { flex: 1 },
});
