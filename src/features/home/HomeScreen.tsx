import { useLingui } from '@lingui/react/macro';
import { useQuery } from '../../data/react';
import { mayLock } from '../../rules/permissions';
import { TabScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { usePermissions } from '../../ui/usePermissions';
import { GhostStatus } from './GhostStatus';
import { GoalCard } from './GoalCard';
import { HandOverBar } from './HandOverBar';
import { LapseBanner } from './LapseBanner';
import { PinnedApps } from './PinnedApps';
import { SetupBanner } from './SetupBanner';
import { TapCounter } from './TapCounter';

export function HomeScreen() {
  const { t } = useLingui();
  const query = useQuery('home');
  const home = query.value;
  const permissions = usePermissions().status;
  const setupIncomplete = permissions !== undefined && !mayLock(permissions);
  return (
    <TabScreen
      tab="home"
      title={setupIncomplete ? t`Almost ready` : t`Ready when you are`}
      subtitle={t`Place the ghost, start a video, double-tap to lock.`}
      footer={home && <HandOverBar child={home.children.active} quota={home.quota} />}
    >
      {setupIncomplete && <SetupBanner status={permissions} />}
      <GhostStatus />
      <Loaded query={query}>
        {({ lapse, goal, pinnedApps, taps }) => (
          <>
            {lapse && <LapseBanner {...lapse} />}
            {goal && <GoalCard {...goal} />}
            <PinnedApps apps={pinnedApps} />
            <TapCounter {...taps} />
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}
