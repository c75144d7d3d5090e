import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useData } from '../../data/react';
import { Art } from '../../ui/art/Art';
import { onboardingPictures } from '../../ui/art/onboarding';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { StepScreen } from '../../ui/StepScreen';
import { StoryPage } from '../../ui/StoryPage';
import { useBack } from '../../ui/useBack';

const pages = [
  {
    picture: onboardingPictures.catching,
    title: msg`A ghost that catches little taps`,
    message: msg`It floats over any video or game. Small fingers can tap all they like, and the cartoon plays on.`,
  },
  {
    picture: onboardingPictures.locking,
    title: msg`Double-tap to lock and unlock`,
    message: msg`Place the ghost, start the video, then double-tap the ghost. Taps anywhere else never unlock.`,
  },
  {
    picture: onboardingPictures.resting,
    title: msg`Screen time that ends gently`,
    message: msg`With a timer, the ghost grows sleepy and the video fades. No ads, no account, and nothing leaves this phone.`,
  },
] as const;

export function OnboardingScreen() {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(0);
  const { picture, title, message } = pages[index] ?? pages[0];

  const goBack = () => setIndex(Math.max(0, index - 1));
  const goForward = () =>
    index + 1 < pages.length ? setIndex(index + 1) : navigation.navigate('Setup');
  useBack(goBack, useIsFocused() && index > 0);

  async function skipOnboarding() {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    await commands.changeSetup({ onboardingDone: true });
  }

  const createFling = (direction: number, onFling: () => void) =>
    Gesture.Fling().direction(direction).runOnJS(true).onStart(onFling);

  return (
    <StepScreen
      step={index + 1}
      onBack={index > 0 ? goBack : undefined}
      onSkip={skipOnboarding}
      footer={<Button label={t`Next`} onPress={goForward} />}
    >
      <GestureDetector
        touchAction="pan-y"
        gesture={Gesture.Race(
          createFling(Directions.LEFT, goForward),
          createFling(Directions.RIGHT, goBack),
        )}
      >
        <View collapsable={false} style={{ flexGrow: 1 }}>
          <StoryPage picture={<Art picture={picture} />} title={t(title)} message={t(message)} />
        </View>
      </GestureDetector>
    </StepScreen>
  );
}
