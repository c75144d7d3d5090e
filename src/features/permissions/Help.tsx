import { useLingui } from '@lingui/react/macro';
import type { PermissionStatus } from '../../ports/permissions';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { usePorts } from '../../ui/ports';
import { Text } from '../../ui/Text';

export function Help({ status }: { status: PermissionStatus }) {
  const { t } = useLingui();
  const { permissions } = usePorts();
  return (
    <>
      <Tip
        title={t`The switch is greyed out`}
        advice={t`Android restricts apps from outside Google Play. Try the switch once, then open App info, tap the three dots and choose “Allow restricted settings”.`}
        button={{ label: t`Open App info`, onPress: () => permissions.openSettings('appInfo') }}
      />
      <Tip
        title={t`Leave the Shortcut switch off`}
        advice={t`With Android’s accessibility shortcut on, a child who squeezes both volume buttons can switch the lock off.`}
      />
      <Tip
        title={t`The lock keeps stopping`}
        advice={
          status.batteryOptimised
            ? t`A battery saver may be closing it. Set this app’s battery use to Unrestricted, and allow autostart if your phone has it.`
            : t`Battery use is already unrestricted. If your phone has an autostart setting, allow this app there too.`
        }
        button={{
          label: t`Open battery settings`,
          onPress: () => permissions.openSettings('battery'),
        }}
      />
      <Tip
        title={t`You use Advanced Protection`}
        advice={t`From Android 17 it blocks every accessibility service that is not a disability aid, this one included. The ghost can lock only while it is off.`}
      />
    </>
  );
}

function Tip({ title, advice, button }: { title: string; advice: string; button?: ButtonProps }) {
  return (
    <Card style={{ gap: 8 }}>
      <Text variant="label">{title}</Text>
      <Text variant="caption">{advice}</Text>
      {button && <Button kind="secondary" {...button} />}
    </Card>
  );
}
