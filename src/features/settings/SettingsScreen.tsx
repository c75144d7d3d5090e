import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import { useQuery } from '../../data/react';
import { needsPremium } from '../../rules/limits';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../../ui/routes';
import { TabScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { Text } from '../../ui/Text';
import { BedtimeColours } from './BedtimeColours';
import { GestureChoice } from './GestureChoice';
import { GhostAppearance } from './GhostAppearance';
import { OneTap } from './OneTap';
import { PhoneLinks } from './PhoneLinks';
import { PremiumLink } from './PremiumLink';
import { ShareLinks } from './ShareLinks';
import { WhileLocked } from './WhileLocked';

export function SettingsScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const query = useQuery('settings');

  return (
    <TabScreen tab="settings" title={t`Settings`}>
      <Loaded query={query}>
        {(settings) => (
          <>
            {!settings.premium.active && needsPremium.settings(settings.chosen) && (
              <Banner
                icon={Star}
                title={t`Your Premium choices are kept`}
                message={t`They apply again as soon as you have Premium.`}
                onPress={() => navigation.navigate('Premium')}
              />
            )}
            <GhostAppearance {...settings.chosen} />
            <GestureChoice {...settings} />
            <WhileLocked {...settings} />
            <BedtimeColours mode={settings.chosen.bedtimeMode} />
            <OneTap />
            <ShareLinks />
            <PhoneLinks />
            <PremiumLink {...settings.premium} />
            <Text variant="caption" centred>
              {t`No ads and no accounts. Everything stays on this phone.`}
            </Text>
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}
