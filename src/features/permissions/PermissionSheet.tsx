import { useLingui } from '@lingui/react/macro';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../ui/Button';
import { usePorts } from '../../ui/ports';
import { Sheet } from '../../ui/Sheet';
import { ErrorState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { usePermissions } from '../../ui/usePermissions';
import { AccessibilitySheet } from './AccessibilitySheet';
import { SwitchPicture } from './SwitchPicture';

interface Props {
  onGranted: () => void;
  onClose: () => void;
}

/**
 * Asks for whichever permission a lock still lacks. It ends with a button of its own, so that the
 * phone never locks just because the parent came back from Android's settings.
 */
export function PermissionSheet({ onGranted, onClose }: Props) {
  const { t } = useLingui();
  const { permissions } = usePorts();
  const { status, failed, refresh } = usePermissions();

  if (failed) {
    return (
      <Sheet title={t`Permissions`} onClose={onClose}>
        <ErrorState onRetry={refresh} />
      </Sheet>
    );
  }
  if (!status) return null;
  if (!status.overlay) {
    return (
      <Sheet title={t`Let the ghost float`} onClose={onClose}>
        <SwitchPicture icon={Layers} on={false} ghostSize={128} />
        <Text colour="inkSoft" centred>
          {t`To sit above a video, the ghost needs the overlay permission, “Display over other apps”. Find Toddler Touch Lock in the list and switch it on.`}
        </Text>
        <Button label={t`Open settings`} onPress={() => permissions.openSettings('overlay')} />
        <Button label={t`Not now`} kind="quiet" onPress={onClose} />
      </Sheet>
    );
  }
  if (status.accessibility !== 'running') {
    return <AccessibilitySheet status={status} onClose={onClose} />;
  }
  return (
    <Sheet title={t`All set`} onClose={onClose}>
      <SwitchPicture icon={ShieldCheck} on ghostSize={128} />
      <Text colour="inkSoft" centred>{t`The ghost has everything it needs.`}</Text>
      <Button label={t`Continue`} onPress={onGranted} />
    </Sheet>
  );
}
