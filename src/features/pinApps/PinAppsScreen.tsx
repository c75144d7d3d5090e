import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { useData, useQuery } from '../../data/react';
import type { InstalledApp } from '../../ports/launcher';
import { AppList } from '../../ui/AppList';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { useInstalledApps } from '../../ui/useInstalledApps';

export function PinAppsScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const installedApps = useInstalledApps();
  const pinnedApps = useQuery('pinnedApps');
  return (
    <StackScreen
      title={t`Pin apps`}
      scrolls={false}
      footer={<Button label={t`Done`} onPress={() => navigation.popTo('Tabs')} />}
    >
      <Loaded query={installedApps}>
        {(installed) => (
          <Loaded query={pinnedApps}>
            {(pinned) => <PinList installed={installed} pinned={pinned} />}
          </Loaded>
        )}
      </Loaded>
    </StackScreen>
  );
}

function PinList({ installed, pinned }: Record<'installed' | 'pinned', InstalledApp[]>) {
  const { t } = useLingui();
  const { commands } = useData();
  const [pinnedAtFirst] = useState(pinned);

  // An app that has gone stays in the list, or it could never be unpinned.
  const apps = useMemo(() => {
    const present = new Set(installed.map((app) => app.packageName));
    const detail = t`No longer on this phone`;
    const gone = pinnedAtFirst
      .filter((app) => !present.has(app.packageName))
      .map(({ packageName, label }) => ({ packageName, label, detail }));
    return [...installed, ...gone];
  }, [installed, pinnedAtFirst, t]);

  return (
    <AppList
      role="checkbox"
      apps={apps}
      chosen={pinned.map((app) => app.packageName)}
      onChange={commands.setPinned}
    />
  );
}
