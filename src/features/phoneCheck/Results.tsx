import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Ghost } from '../../ui/art/Ghost';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { trials, verdictOf, type Observations, type Verdict } from './verdicts';
import { adviceFor, trialNames, verdictName } from './words';

const looks: Record<Verdict, { icon: LucideIcon; tone: Tone }> = {
  held: { icon: Check, tone: 'good' },
  undone: { icon: Undo, tone: 'action' },
  gotThrough: { icon: TriangleAlert, tone: 'attention' },
  notTried: { icon: CircleDashed, tone: 'plain' },
};

export function Results({ seen }: { seen: Observations }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const allHeld = trials.every((trial) => verdictOf(trial, seen) === 'held');
  return (
    <>
      <View style={styles.summary}>
        <Ghost pose={allHeld ? 'happy' : 'searching'} size={128} />
        <Text variant="title" centred>
          {allHeld ? t`Everything held` : t`What the ghost found`}
        </Text>
      </View>
      {seen.endReason === 'crash' && (
        <Banner
          icon={TriangleAlert}
          title={t`The lock stopped during the check`}
          message={t`Look over the permissions, then check again.`}
          onPress={() => navigation.navigate('Permissions')}
        />
      )}
      <Card role="list" style={styles.list}>
        {trials.map((trial) => {
          const verdict = verdictOf(trial, seen);
          const advice = adviceFor(trial, verdict);
          return (
            <View key={trial} role="listitem" style={styles.item}>
              <View style={styles.line}>
                <Text variant="label">{t(trialNames[trial])}</Text>
                <Badge label={t(verdictName(trial, verdict))} {...looks[verdict]} />
              </View>
              {advice && <Text variant="caption">{t(advice)}</Text>}
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  list: { gap: 20, paddingVertical: 20 },
  item: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
