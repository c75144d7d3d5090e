import { useLingui } from '@lingui/react/macro';
import Timer from 'lucide-react-native/icons/timer';
import { useQuery } from '../../data/react';
import { Card } from '../../ui/Card';
import { useStartHandOver } from '../../ui/handOver';
import { Icon } from '../../ui/Icon';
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
  const targetApp = useTargetApps();
  const next = useNextActivity();

  return (
    <TabScreen
      tab="moments"
      title={t`Moments`}
      subtitle={t`Start the video, then tap a moment to lock.`}
      footer={moments.value && <NewMoment allowed={moments.value.canAdd} />}
    >
      <WhatsNext value={next.activity} onChange={next.choose} />
      <Loaded query={moments}>
        {({ all }) =>
          all.map((moment) => (
            <MomentCard
              key={moment.id}
              moment={moment}
              app={targetApp(moment.targetPackage)}
              onStart={(lockAtOnce) =>
                start({ momentId: moment.id, lockAtOnce, next: next.sendWith(moment) })
              }
              onEdit={() => navigation.navigate('MomentEditor', { momentId: moment.id })}
            />
          ))
        }
      </Loaded>
    </TabScreen>
  );
}

/** It names the timer, since a parent who is looking for one would not guess that it is here. */
function NewMoment({ allowed }: { allowed: boolean }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <Card tone="action" rows>
      <Row
        leading={<Icon icon={Timer} colour="action" size={28} />}
        label={t`New moment`}
        detail={t`Your own timer, 5 to 60 minutes`}
        premium={!allowed}
        onPress={() => navigation.navigate(allowed ? 'MomentEditor' : 'Premium')}
      />
    </Card>
  );
}
