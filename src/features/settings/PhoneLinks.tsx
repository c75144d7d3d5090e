import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { mayLock } from '../../rules/permissions';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { usePermissions, type AllPermissions } from '../../ui/usePermissions';

function standingOf({ overlay, accessibility, notifications }: AllPermissions) {
  if (!overlay && accessibility === 'off') return msg`Setup incomplete: two are needed to lock.`;
  if (!overlay || accessibility === 'off')
    return msg`Setup incomplete: one more is needed to lock.`;
  if (accessibility === 'dead') return msg`The accessibility service has stopped.`;
  return notifications === 'granted'
    ? msg`All allowed.`
    : msg`Ready to lock. Notifications are off.`;
}

export function PhoneLinks() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { status } = usePermissions();
  return (
    <Section title={t`This phone`}>
      <Card rows>
        <Row
          icon={status && !mayLock(status) ? ShieldAlert : ShieldCheck}
          label={t`Permissions`}
          detail={status && t(standingOf(status))}
          onPress={() => navigation.navigate('Permissions')}
        />
        <Row
          icon={CirclePlay}
          label={t`Practice`}
          detail={t`Lock and unlock a pretend video.`}
          onPress={() => navigation.navigate('Practice')}
        />
        <Row
          icon={ListChecks}
          label={t`Check this phone`}
          detail={t`See in one minute what holds.`}
          onPress={() => navigation.navigate('PhoneCheck')}
        />
        <Row
          icon={ArrowLeftRight}
          label={t`Move to a new phone`}
          detail={t`Take your family’s history with you.`}
          onPress={() => navigation.navigate('Move')}
        />
        <Row
          icon={Info}
          label={t`Diagnostics`}
          detail={t`Versions, and what can be blocked.`}
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </Card>
    </Section>
  );
}
