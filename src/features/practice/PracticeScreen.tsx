import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import celebration from '../../../assets/animations/celebration.lot';
import type { EndReason } from '../../ports/journal';
import { Animation } from '../../ui/Animation';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { StoryPage } from '../../ui/StoryPage';
import { Text } from '../../ui/Text';
import { usePracticeLock } from '../../ui/usePracticeLock';
import { PretendVideo } from './PretendVideo';
import { Prompt, type Stage } from './Prompt';

export function PracticeScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const [paused, setPaused] = useState(false);
  const [rehearsing, setRehearsing] = useState(false);
  const [endReason, setEndReason] = useState<EndReason | null>(null);
  const { placed, locked, tally, place, lock } = usePracticeLock({ onEnded: setEndReason });

  const placeOnMount = useEffectEvent(place);
  useEffect(() => placeOnMount(), []);

  function startRehearsal() {
    setRehearsing(true);
    setPaused(false);
    lock();
  }

  if (!locked && (endReason === 'unlock' || endReason === 'emergency')) {
    const rehearsed = endReason === 'emergency';
    return (
      <StackScreen
        title={t`Practice`}
        footer={
          <>
            <Button label={t`Done`} onPress={() => navigation.popToTop()} />
            {!rehearsed && (
              <Button
                label={t`Try the emergency unlock`}
                kind="secondary"
                onPress={startRehearsal}
              />
            )}
            <Button
              label={t`Check this phone`}
              kind="quiet"
              onPress={() => navigation.replace('PhoneCheck')}
            />
          </>
        }
      >
        <StoryPage
          picture={<Animation source={celebration} style={{ width: '85%', aspectRatio: 1 }} />}
          title={rehearsed ? t`You can always get out` : t`You did it!`}
          message={
            rehearsed
              ? t`Volume-down for 5 seconds ends any lock, whatever the gesture.`
              : t`It works just the same over any app. If small fingers have poked the ghost, it asks you to unlock once more.`
          }
        />
      </StackScreen>
    );
  }

  function getStage(): Stage {
    if (locked) return rehearsing ? 'rehearsing' : 'locked';
    if (placed) return 'placed';
    return endReason === 'timer' ? 'timedOut' : 'noGhost';
  }

  return (
    <StackScreen
      title={t`Practice`}
      footer={!placed && !locked && <Button label={t`Place the ghost`} onPress={place} />}
    >
      <PretendVideo paused={paused} onPress={() => setPaused(!paused)} />
      <Prompt stage={getStage()} tapCount={tally.absorbed} />
      {/* Scrolling is blocked while locked, so the unlock instructions get the space. */}
      {!locked && (
        <Text variant="caption" centred>
          {t`A practice lock lets go by itself after a minute, and uses no hand-over.`}
        </Text>
      )}
    </StackScreen>
  );
}
