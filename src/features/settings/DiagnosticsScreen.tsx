import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback } from 'react';
import type { DeviceFacts } from '../../ports/device';
import type { PermissionStatus } from '../../ports/permissions';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Fact, Facts } from '../../ui/Facts';
import { usePorts } from '../../ui/ports';
import { useAppNavigation } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Loaded } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useAnswer } from '../../ui/useAnswer';
import { protectionOn, type Reach } from './protection';

type Phone = DeviceFacts & PermissionStatus;

const reaches = {
  blocked: { label: msg`Blocked`, icon: Check, tone: 'good' },
  undone: { label: msg`Undone afterwards`, icon: Undo2, tone: 'attention' },
  never: { label: msg`Cannot be blocked`, icon: Minus, tone: 'action' },
} as const;

const serviceStates = { off: msg`Off`, dead: msg`On, but stopped`, running: msg`Running` };

export function DiagnosticsScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { device, permissions } = usePorts();
  const answer = useAnswer(
    useCallback(
      async () => ({ ...(await device.getFacts()), ...(await permissions.getStatus()) }),
      [device, permissions],
    ),
  );

  return (
    <StackScreen
      title={t`Diagnostics`}
      footer={
        <Button label={t`Check this phone`} onPress={() => navigation.navigate('PhoneCheck')} />
      }
    >
      <Loaded query={answer}>
        {(phone) => (
          <>
            <WhatIsBlocked {...phone} />
            <PhoneDetails {...phone} />
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}

function WhatIsBlocked(phone: Phone) {
  const { t } = useLingui();
  const { androidVersion } = phone;
  const { back, home, shade, summary } = protectionOn(phone, phone.screenReaderOn);
  const badge = (reach: Reach) => <Badge {...reaches[reach]} label={t(reaches[reach].label)} />;
  return (
    <Section title={t`What Android ${androidVersion} lets us block`}>
      <Text colour="inkSoft">{t(summary)}</Text>
      <Facts>
        <Fact label={t`Taps and swipes`}>{badge('blocked')}</Fact>
        <Fact label={t({ message: 'Back', context: 'Android’s button or swipe' })}>
          {badge(back)}
        </Fact>
        <Fact label={t`Home and Recents`}>{badge(home)}</Fact>
        <Fact label={t`Notification panel`}>{badge(shade)}</Fact>
        <Fact label={t`Power button`}>{badge('never')}</Fact>
      </Facts>
    </Section>
  );
}

function PhoneDetails(phone: Phone) {
  const { t } = useLingui();
  const onOrOff = (on: boolean) => (on ? t`On` : t`Off`);
  return (
    <Section title={t`This phone`}>
      <Facts>
        <Fact label={t`App version`}>{phone.appVersion}</Fact>
        <Fact label={t`Android version`}>{`${phone.androidVersion} (API ${phone.apiLevel})`}</Fact>
        <Fact label={t`Model`}>{`${phone.maker} ${phone.model}`}</Fact>
        <Fact label={t`Navigation`}>{phone.gestureNavigation ? t`Gestures` : t`Buttons`}</Fact>
        <Fact label={t`Motion sensor`}>{phone.hasAccelerometer ? t`Yes` : t`No`}</Fact>
        <Fact label={t`Display over other apps`}>{onOrOff(phone.overlay)}</Fact>
        <Fact label={t`Accessibility service`}>{t(serviceStates[phone.accessibility])}</Fact>
        <Fact label={t`Screen reader`}>{onOrOff(phone.screenReaderOn)}</Fact>
        <Fact label={t`Battery optimisation`}>{onOrOff(phone.batteryOptimised)}</Fact>
        <Fact label={t`Advanced Protection`}>{onOrOff(phone.advancedProtection)}</Fact>
      </Facts>
    </Section>
  );
}
