import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useController, type Control } from 'react-hook-form';
import { endActions, timerChoices, type MomentDraft } from '../../rules/moments';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { CheckRow, SwitchRow } from '../../ui/Row';
import { Section } from '../../ui/Section';

const endings = {
  screenOff: {
    icon: MoonStar,
    label: msg`Screen off`,
    detail: msg`The video fades and pauses, and the screen turns off.`,
  },
  restoreTouch: {
    icon: Hand,
    label: msg`Restore touch`,
    detail: msg`The video plays on, and touch simply returns.`,
  },
};

/** What a moment does to the lock: its timer, its ending, and what shows meanwhile. */
export function LockFields({ control }: { control: Control<MomentDraft> }) {
  const { t } = useLingui();
  const timer = useController({ control, name: 'timerMinutes' }).field;
  const ending = useController({ control, name: 'endAction' }).field;
  const dark = useController({ control, name: 'soundOnScreenOff' }).field;
  const hidden = useController({ control, name: 'hideGhost' }).field;

  return (
    <>
      <Section title={t`Timer`}>
        <Chips
          label={t`Timer`}
          choices={[
            { value: null, label: t`No timer` },
            ...timerChoices.map((minutes) => ({ value: minutes, label: t`${minutes} min` })),
          ]}
          value={timer.value}
          onChange={timer.onChange}
        />
      </Section>
      {timer.value !== null && (
        <Section title={t`When time is up`}>
          <Card rows role="radiogroup" aria-label={t`When time is up`}>
            {endActions.map((action) => (
              <CheckRow
                key={action}
                role="radio"
                icon={endings[action].icon}
                label={t(endings[action].label)}
                detail={t(endings[action].detail)}
                checked={action === ending.value}
                onPress={() => ending.onChange(action)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t`While locked`}>
        <Card rows>
          <SwitchRow
            icon={Headphones}
            label={t`Screen off with sound on`}
            detail={t`A black screen, for stories and songs.`}
            value={dark.value}
            onChange={dark.onChange}
          />
          <SwitchRow
            icon={EyeOff}
            label={t`Hide the ghost`}
            detail={t`You still unlock in its usual place.`}
            value={hidden.value}
            onChange={hidden.onChange}
          />
        </Card>
      </Section>
    </>
  );
}
