import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { PermissionStatus } from '../../ports/permissions';
import { Banner } from '../../ui/Banner';

/** Shown when simply switching the service on will not be enough. */
export function ServiceTrouble({ status }: { status: PermissionStatus }) {
  const { t } = useLingui();
  if (status.accessibility !== 'running' && status.advancedProtection) {
    return (
      <Banner
        icon={ShieldAlert}
        title={t`Advanced Protection is on`}
        message={t`While it is on, Android can refuse this service, and then the ghost cannot lock. You will find it under Security and privacy.`}
      />
    );
  }
  if (status.accessibility === 'dead') {
    return (
      <Banner
        icon={RotateCw}
        title={t`The service has stopped`}
        message={t`In Android’s accessibility settings, switch Toddler Touch Lock off and on again.`}
      />
    );
  }
  return null;
}
