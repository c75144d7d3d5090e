import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { BareScreen } from './Screen';
import { Steps } from './Steps';
import type { PressHandler } from './usePress';

interface Props {
  step: number;
  total: number;
  onBack?: () => void;
  onSkip: PressHandler;
  footer: ReactNode;
  children: ReactNode;
}

/** One page of a short sequence that the parent may skip. */
export function StepScreen({ step, total, onBack, onSkip, footer, children }: Props) {
  const { t } = useLingui();
  return (
    <BareScreen
      header={
        <>
          {onBack && <IconButton label={t`Back`} icon={ArrowLeft} onPress={onBack} />}
          <View style={{ flex: 1 }} />
          <Button label={t`Skip`} kind="quiet" onPress={onSkip} />
        </>
      }
      footer={
        <>
          <Steps step={step} total={total} />
          {footer}
        </>
      }
    >
      {children}
    </BareScreen>
  );
}
