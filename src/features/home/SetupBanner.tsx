import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { PermissionStatus } from '../../ports/permissions';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../../ui/routes';

export function SetupBanner({ status }: { status: PermissionStatus }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const openPermissions = () => navigation.navigate('Permissions');
  return status.overlay && status.accessibility === 'dead' ? (
    <Banner
      icon={RotateCw}
      title={t`The service has stopped`}
      message={t`In Android’s accessibility settings, switch Toddler Touch Lock off and on again.`}
      onPress={openPermissions}
    />
  ) : (
    <Banner
      icon={Wrench}
      title={t`Setup incomplete`}
      message={t`The ghost needs your permission before it can lock.`}
      onPress={openPermissions}
    />
  );
}
