import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share-2';
import { Ghost } from '../../ui/art/Ghost';
import { Button } from '../../ui/Button';
import { usePorts } from '../../ui/ports';
import { BareScreen, StackScreen } from '../../ui/Screen';
import { Steps } from '../../ui/Steps';
import { StoryPage } from '../../ui/StoryPage';
import { Text } from '../../ui/Text';
import { currentTrial } from './checkMachine';
import { Results } from './Results';
import { TrialPicture } from './TrialPicture';
import { usePhoneCheck } from './usePhoneCheck';
import { trials, type Trial } from './verdicts';
import { prompts, reportText } from './words';

export function PhoneCheckScreen() {
  const { t, i18n } = useLingui();
  const { device, sharer } = usePorts();
  const { check, start, answerShade } = usePhoneCheck();
  const title = t`Check this phone`;

  if (check.matches('running')) {
    return (
      <TrialPage
        trial={currentTrial(check.context)}
        attempted={check.matches({ running: 'noted' })}
      />
    );
  }

  if (check.matches('askingAboutShade')) {
    return (
      <StackScreen
        title={title}
        contentKey="shadeQuestion"
        footer={
          <>
            <Button label={t`Yes, it closed`} onPress={() => answerShade(true)} />
            <Button
              label={t`No, it stayed open`}
              kind="secondary"
              onPress={() => answerShade(false)}
            />
          </>
        }
      >
        <StoryPage
          picture={<TrialPicture trial="shade" />}
          title={t`Did it close by itself?`}
          message={t`The notification panel opened, and the ghost asked Android to close it. Only you could see whether it did.`}
        />
      </StackScreen>
    );
  }

  if (check.matches('done')) {
    const shareReport = async () =>
      sharer.shareText(reportText(i18n, await device.getFacts(), check.context));
    return (
      <StackScreen
        title={title}
        footer={
          <>
            <Button label={t`Share the result`} icon={Share} onPress={shareReport} />
            <Button label={t`Check again`} kind="quiet" onPress={start} />
          </>
        }
      >
        <Results seen={check.context} />
        <Text variant="caption" centred>
          {t`A shared result names the phone’s model and Android version, and nothing personal.`}
        </Text>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={title} footer={<Button label={t`Lock and start`} onPress={start} />}>
      <StoryPage
        picture={<Ghost pose="searching" size={220} />}
        title={t`Be the toddler for a minute`}
        message={t`Every phone is a little different. The ghost locks this screen and asks you to try four ways out. It lets go by itself after a minute, and uses no hand-over.`}
      />
    </StackScreen>
  );
}

function TrialPage({ trial, attempted }: { trial: Trial; attempted: boolean }) {
  const { t } = useLingui();
  return (
    <BareScreen footer={<Steps step={trials.indexOf(trial) + 1} total={trials.length} />}>
      <StoryPage
        picture={attempted ? <Ghost pose="searching" size={240} /> : <TrialPicture trial={trial} />}
        title={attempted ? t`Noted` : t(prompts[trial].title)}
        message={attempted ? t`Hands off for a moment.` : t(prompts[trial].how)}
      />
    </BareScreen>
  );
}
