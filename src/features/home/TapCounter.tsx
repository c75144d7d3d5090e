import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Award from 'lucide-react-native/icons/award';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import type { QueryValue } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { useAppNavigation } from '../../ui/routes';
import { Text } from '../../ui/Text';

export function TapCounter({ total, next, reached }: QueryValue<'home'>['taps']) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Pointer} colour="action" />
        <Text variant="large" style={styles.total}>
          {t`${plural(total, { one: '# tap caught', other: '# taps caught' })}`}
        </Text>
      </View>
      {next && <ProgressBar value={total} max={next} />}
      <Text variant="caption">
        {next
          ? t`Next milestone card at ${plural(next, { one: '# tap', other: '# taps' })}.`
          : t`You have every milestone card.`}
      </Text>
      {reached.length > 0 && (
        <View role="group" aria-label={t`Your milestone cards`} style={styles.cards}>
          {reached.map((taps) => (
            <Button
              key={taps}
              kind="secondary"
              icon={Award}
              label={t`${plural(taps, { one: '# tap', other: '# taps' })}`}
              onPress={() => navigation.navigate('MilestoneCard', { taps })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  total: { flex: 1 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
