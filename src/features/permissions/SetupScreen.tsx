import { useLingui } from '@lingui/react/macro';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useData } from '../../data/react';
import { mayLock } from '../../rules/permissions';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { ErrorState, LoadingState } from '../../ui/States';
import { INTRO_STEP_COUNT, StepScreen } from '../../ui/StepScreen';
import { StoryPage } from '../../ui/StoryPage';
import { useBack } from '../../ui/useBack';
import { usePermissions, type AllPermissions } from '../../ui/usePermissions';
import { Help } from './Help';
import { ServiceTrouble } from './ServiceTrouble';
import { Standing } from './Standing';
import { SwitchPicture } from './SwitchPicture';
import { useAsks } from './useAsks';

/** The second half of onboarding: one permission a page. */
export function SetupScreen() {
  const { t } = useLingui();
  const { status, failed, refresh } = usePermissions();
  if (status) return <SetupSteps status={status} refresh={refresh} />;
  return (
    <StackScreen title={t`Permissions`}>
      {failed ? <ErrorState onRetry={refresh} /> : <LoadingState />}
    </StackScreen>
  );
}

function SetupSteps({ status, refresh }: { status: AllPermissions; refresh: () => void }) {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  const { asks, sheet } = useAsks(status, refresh);
  const [index, setIndex] = useState(0);
  const [helpVisible, setHelpVisible] = useState(false);
  const [overlay, accessibility, notifications] = asks;
  const ask = asks[index] ?? overlay;

  async function finishSetup() {
    // Practice requires both lock permissions. Without them, Home shows the setup banner.
    navigation.reset({
      routes: [{ name: 'Tabs' }, ...(mayLock(status) ? [{ name: 'Practice' } as const] : [])],
    });
    await commands.changeSetup({ onboardingDone: true });
  }

  const goBack = () => (index > 0 ? setIndex(index - 1) : navigation.goBack());
  const goForward = ask === notifications ? finishSetup : () => setIndex(index + 1);
  useBack(goBack);

  return (
    <StepScreen
      step={INTRO_STEP_COUNT + index + 1}
      onBack={goBack}
      onSkip={finishSetup}
      footer={
        ask.granted ? (
          <Button label={t`Next`} onPress={goForward} />
        ) : (
          <>
            <Button {...ask.button} />
            <Button label={t`Not now`} kind="quiet" onPress={goForward} />
          </>
        )
      }
    >
      <StoryPage
        picture={<SwitchPicture icon={ask.icon} on={ask.granted} ghostSize={190} />}
        title={ask.name}
        message={ask.why}
      >
        <Standing ask={ask} centred />
        {ask === accessibility && <ServiceTrouble status={status} />}
        {ask !== notifications && !ask.granted && (
          <Button
            label={t`If you get stuck`}
            kind="quiet"
            icon={CircleHelp}
            onPress={() => setHelpVisible(true)}
          />
        )}
      </StoryPage>
      {sheet}
      {helpVisible && (
        <Sheet title={t`If you get stuck`} onClose={() => setHelpVisible(false)}>
          <Help status={status} />
        </Sheet>
      )}
    </StepScreen>
  );
}
