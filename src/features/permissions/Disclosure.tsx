import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { usePorts } from '../../ui/ports';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface Props {
  onAgreed?: () => void;
  onDeclined: () => void;
}

/**
 * Google Play requires this before the accessibility service is switched on. Its "Agree" is the
 * app's only way to Android's accessibility settings.
 */
export function Disclosure({ onAgreed, onDeclined }: Props) {
  const { t } = useLingui();
  const { permissions } = usePorts();

  async function agree() {
    await permissions.openSettings('accessibility');
    onAgreed?.();
  }

  return (
    <>
      <Text colour="inkSoft">
        {t`Toddler Touch Lock uses Android’s accessibility service to keep your child in the video.`}
      </Text>
      <Card rows>
        <Row
          icon={Lock}
          label={t`It acts only while locked`}
          detail={t`It blocks touches and buttons, closes the notification panel and brings the video back.`}
        />
        <Row
          icon={Smartphone}
          label={t`While the ghost is placed`}
          detail={t`It notes the name of the app in front, in memory only, to know which one to bring back.`}
        />
        <Row icon={Moon} label={t`With no ghost, it hears nothing`} />
        <Row
          icon={EyeOff}
          label={t`It never reads your screen`}
          detail={t`Nothing leaves this phone.`}
        />
      </Card>
      <Button label={t`Agree and open settings`} onPress={agree} />
      <Button label={t`No thanks`} kind="quiet" onPress={onDeclined} />
    </>
  );
}
