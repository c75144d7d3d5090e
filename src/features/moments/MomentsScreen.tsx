import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/react';
import { Card } from '../../ui/Card';
import { useStartHandOver } from '../../ui/handOver';
import { useAppNavigation } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { TabScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { MomentCard } from './MomentCard';
import { useNextActivity } from './useNextActivity';
import { useTargetApps } from './useTargetApps';
import { WhatsNext } from './WhatsNext';

export function MomentsScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const start = useStartHandOver();
  const moments = useQuery('moments');
  const getTargetApp = useTargetApps();
  const next = useNextActivity();
  const needsPremium = moments.value?.canAdd === false;

  return (
    <TabScreen
      tab="moments"
      title={t`Moments`}
      subtitle={t`Start the video, then tap a moment to lock.`}
    >
      <WhatsNext value={next.activity} onChange={next.choose} />
      <Loaded query={moments}>
        {({ all }) => (
          <View style={styles.grid}>
            {all.map((moment) => (
              <MomentCard
                key={moment.id}
                moment={moment}
                app={getTargetApp(moment.targetPackage)}
                onStart={(lockAtOnce) =>
                  start({ momentId: moment.id, lockAtOnce, next: next.sendWith(moment) })
                }
                onEdit={() => navigation.navigate('MomentEditor', { momentId: moment.id })}
              />
            ))}
          </View>
        )}
      </Loaded>
      <Card tone="action" rows>
        <Row
          icon={Plus}
          label={t`New moment`}
          detail={t`Your own timer, 5 to 60 minutes`}
          premium={needsPremium}
          onPress={() => navigation.navigate(needsPremium ? 'Premium' : 'MomentEditor')}
        />
      </Card>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
