import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import { mayLock } from '../../rules/permissions';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../../ui/routes';
import { usePermissions } from '../../ui/usePermissions';

export function SetupBanner() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { status } = usePermissions();
  if (!status || mayLock(status)) return null;

  const open = () => navigation.navigate('Permissions');
  return status.overlay && status.accessibility === 'dead' ? (
    <Banner
      icon={RotateCw}
      title={t`The service has stopped`}
      message={t`In Android’s accessibility settings, switch Toddler Touch Lock off and on again.`}
      onPress={open}
    />
  ) : (
    <Banner
      icon={Wrench}
      title={t`Setup incomplete`}
      message={t`The ghost needs your permission before it can lock.`}
      onPress={open}
    />
  );
}
