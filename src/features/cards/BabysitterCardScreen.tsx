import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { useQuery } from '../../data/react';
import { chooseLanguage, createI18n, languageNames, languages } from '../../locales/languages';
import { sharedName } from '../../rules/children';
import { Chips } from '../../ui/Chips';
import { createBabysitterCard } from './babysitter/card';
import { CardPage, PendingPage } from './CardPage';
import { NameSwitch } from './NameSwitch';

const choices = languages.map((value) => ({ value, label: languageNames[value] }));

export function BabysitterCardScreen() {
  const { t, i18n } = useLingui();
  const [language, setLanguage] = useState(chooseLanguage([i18n.locale]).language);
  const carersI18n = useMemo(() => createI18n(language), [language]);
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
      card={createBabysitterCard(carersI18n, {
        unlockGesture,
        position,
        name,
        onceMore: t`Once more`,
      })}
      above={
        <>
          <Chips
            label={t`The card’s language`}
            choices={choices}
            value={language}
            onChange={setLanguage}
          />
          <NameSwitch child={child} shown={showFirstName} />
        </>
      }
    />
  );
}
