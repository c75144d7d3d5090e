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

  const back = () => setIndex(Math.max(0, index - 1));
  const next = () =>
    index + 1 < pages.length ? setIndex(index + 1) : navigation.navigate('Setup');
  useBack(back, useIsFocused() && index > 0);

  async function skip() {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    await commands.changeSetup({ onboardingDone: true });
  }

  const swipe = (direction: number, turn: () => void) =>
    Gesture.Fling().direction(direction).runOnJS(true).onStart(turn);

  return (
    <StepScreen
      step={index + 1}
      total={pages.length}
      onBack={index > 0 ? back : undefined}
      onSkip={skip}
      footer={<Button label={t`Next`} onPress={next} />}
    >
      <GestureDetector
        touchAction="pan-y"
        gesture={Gesture.Race(swipe(Directions.LEFT, next), swipe(Directions.RIGHT, back))}
      >
        <View collapsable={false} style={{ flexGrow: 1 }}>
          <StoryPage picture={<Art picture={picture} />} title={t(title)} message={t(message)} />
        </View>
      </GestureDetector>
    </StepScreen>
  );
}
