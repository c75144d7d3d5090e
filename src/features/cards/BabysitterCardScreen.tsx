import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { useQuery } from '../../data/react';
import { chooseLanguage, createI18n } from '../../locales/languages';
import { sharedName } from '../../rules/children';
import { createBabysitterCard } from './babysitter/card';
import { CardOptions } from './CardOptions';
import { CardPage, PendingPage } from './CardPage';
import { LanguageRow } from './LanguageRow';

export function BabysitterCardScreen() {
  const { t, i18n } = useLingui();
  const [language, setLanguage] = useState(chooseLanguage([i18n.locale]).language);
  const cardI18n = useMemo(() => createI18n(language), [language]);
  const settings = useQuery('settings');
  const children = useQuery('children');
  const title = t`Babysitter card`;
  if (!settings.value || !children.value)
    return <PendingPage title={title} queries={[settings, children]} />;

  const child = children.value.active;
  const { showFirstName } = settings.value.chosen;
  const { unlockGesture, position } = settings.value.inForce;
  const name = sharedName(child, showFirstName);
  return (
    <CardPage
      title={title}
      card={createBabysitterCard(cardI18n, {
        unlockGesture,
        position,
        name,
        onceMore: t`Once more`,
      })}
      above={
        <CardOptions
          child={child}
          showFirstName={showFirstName}
          extraRow={<LanguageRow value={language} onChange={setLanguage} />}
        />
      }
    />
  );
}
