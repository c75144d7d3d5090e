import { useLingui } from '@lingui/react/macro';
import { useQuery } from '../../data/react';
import { sharedName } from '../../rules/children';
import type { ScreenProps } from '../../ui/routes';
import { CardOptions } from './CardOptions';
import { CardPage, PendingPage } from './CardPage';
import { milestoneCard } from './milestoneCard';

export function MilestoneCardScreen({ route, navigation }: ScreenProps<'MilestoneCard'>) {
  const { t, i18n } = useLingui();
  const settings = useQuery('settings');
  const children = useQuery('children');
  const title = t`A milestone!`;
  if (!settings.value || !children.value)
    return <PendingPage title={title} queries={[settings, children]} />;

  const child = children.value.active;
  const { showFirstName } = settings.value.chosen;
  return (
    <CardPage
      title={title}
      card={milestoneCard(i18n, route.params.taps, sharedName(child, showFirstName))}
      below={<CardOptions child={child} showFirstName={showFirstName} />}
      otherAction={{ label: t`Dismiss`, onPress: () => navigation.goBack() }}
    />
  );
}
