import { useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { QueryValue } from '../../data/queries';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stepper } from '../../ui/Stepper';
import { useChangeSettings } from './useChangeSettings';

const volumeStops = Array.from({ length: 11 }, (_, step) => step * 10);
const FIRST_VOLUME_LIMIT = 50;

export function WhileLocked({ chosen, inForce, premium }: QueryValue<'settings'>) {
  const { t } = useLingui();
  const change = useChangeSettings();
  const { sparkles, volumeLimit, rotationLock } = chosen;
  const notApplied = t`Kept, but not applied.`;

  return (
    <Section title={t`While locked`}>
      <Card rows>
        <SwitchRow
          icon={Sparkles}
          label={t`Sparkles`}
          detail={t`Show where your child taps.`}
          value={sparkles}
          onChange={(on) => change({ sparkles: on })}
        />
        <SwitchRow
          icon={Volume2}
          label={t`Volume limit`}
          detail={volumeLimit === inForce.volumeLimit ? t`Keep the sound gentle.` : notApplied}
          premium={!premium.active}
          value={volumeLimit !== null}
          onChange={(on) => change({ volumeLimit: on ? FIRST_VOLUME_LIMIT : null })}
        />
        {volumeLimit !== null && (
          <Stepper
            label={t`Volume limit`}
            stops={volumeStops}
            value={volumeLimit}
            format={(percent) => t`${percent}%`}
            onChange={(percent) => change({ volumeLimit: percent })}
          />
        )}
        <SwitchRow
          icon={RotateCcw}
          label={t`Rotation lock`}
          detail={rotationLock === inForce.rotationLock ? t`Stop the picture turning.` : notApplied}
          premium={!premium.active}
          value={rotationLock}
          onChange={(on) => change({ rotationLock: on })}
        />
      </Card>
    </Section>
  );
}
