import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { BareScreen } from './Screen';
import { Steps } from './Steps';
import type { PressHandler } from './usePress';

export const INTRO_STEP_COUNT = 3;
const PERMISSION_STEP_COUNT = 3;

/** The Onboarding and Setup routes share one progress indicator. */
const ONBOARDING_STEP_COUNT = INTRO_STEP_COUNT + PERMISSION_STEP_COUNT;

interface Props {
  /** From 1 to ONBOARDING_STEP_COUNT. */
  step: number;
  onBack?: () => void;
  onSkip: PressHandler;
  footer: ReactNode;
  children: ReactNode;
}

/** Layout for one onboarding step, with a progress indicator and a Skip button. */
export function StepScreen({ step, onBack, onSkip, footer, children }: Props) {
  const { t } = useLingui();
  return (
    <BareScreen
      contentKey={step}
      header={
        <>
          {onBack && <IconButton label={t`Back`} icon={ArrowLeft} onPress={onBack} />}
          <View style={{ flex: 1 }} />
          <Button label={t`Skip`} kind="quiet" onPress={onSkip} />
        </>
      }
      footer={
        <>
          <Steps step={step} total={ONBOARDING_STEP_COUNT} />
          {footer}
        </>
      }
    >
      {children}
    </BareScreen>
  );
}
