import { useLingui } from '@lingui/react/macro';
import { Fragment, useState } from 'react';
import { useQuery } from '../../data/react';
import { Ghost } from '../../ui/art/Ghost';
import { useAppNavigation } from '../../ui/routes';
import { TabScreen } from '../../ui/Screen';
import { EmptyState, Loaded } from '../../ui/States';
import { ChildSelector } from './ChildSelector';
import { NewNoteBanner } from './NewNoteBanner';
import { RecentHandOvers } from './RecentHandOvers';
import { WeekCard } from './WeekCard';
import { WeeklyNotes } from './WeeklyNotes';
import { WeekTotals } from './WeekTotals';

export function FamilyScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  // Local state: viewing a child's history must not change `activeChildId`.
  const [childId, setChildId] = useState<string | null>(null);
  const family = useQuery('family', childId);

  return (
    <TabScreen tab="family" title={t`Family`}>
      <Loaded query={family}>
        {({ children, child, today, days, totals, sessions, hasHistory }) => (
          <>
            <ChildSelector {...children} selectedChild={child} onChange={setChildId} />
            <NewNoteBanner childId={child.id} />
            {hasHistory ? (
              <Fragment key={child.id}>
                <WeekCard days={days} totals={totals} goalMinutes={child.dailyGoalMinutes} />
                <WeekTotals {...totals} />
                <RecentHandOvers sessions={sessions} today={today} />
                <WeeklyNotes childId={child.id} />
              </Fragment>
            ) : (
              <EmptyState
                picture={<Ghost pose="searching" size={120} />}
                title={t`No hand-overs yet`}
                message={t`After the first one, you will see screen time, caught taps and calm endings here.`}
                action={{
                  label: t`Choose a moment`,
                  onPress: () => navigation.navigate('Tabs', { screen: 'Moments' }),
                }}
              />
            )}
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}
