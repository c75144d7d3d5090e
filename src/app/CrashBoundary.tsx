import { useLingui } from '@lingui/react/macro';
import { Component, type ReactNode } from 'react';
import { Ghost } from '../ui/art/Ghost';
import { Button } from '../ui/Button';
import { BareScreen } from '../ui/Screen';
import { StoryPage } from '../ui/StoryPage';
import type { PressHandler } from '../ui/usePress';

interface Props {
  /** Leaves the broken screen, where there is somewhere else to go. */
  onLeave?: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    const { onLeave, children } = this.props;
    if (!this.state.crashed) return children;
    return <CrashPage onRetry={() => this.setState({ crashed: false })} onLeave={onLeave} />;
  }
}

export function CrashPage({ onRetry, onLeave }: { onRetry: PressHandler; onLeave?: () => void }) {
  const { t } = useLingui();
  return (
    <BareScreen
      footer={
        <>
          <Button label={t`Try again`} onPress={onRetry} />
          {onLeave && <Button label={t`Back to Home`} kind="quiet" onPress={onLeave} />}
        </>
      }
    >
      <StoryPage
        picture={<Ghost pose="sorry" size={200} />}
        title={t`Something went wrong`}
        message={t`This page could not be shown. Everything you saved is still on the phone.`}
      />
    </BareScreen>
  );
}
