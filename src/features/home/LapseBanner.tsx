import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { QueryValue } from '../../data/queries';
import type { UnlockGesture } from '../../ports/plan';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../../ui/routes';
import { useFormat } from '../../ui/useFormat';

const gestureChanges: Partial<Record<UnlockGesture, MessageDescriptor>> = {
  triple: msg`Double-tap will unlock instead of triple-tap.`,
  hold: msg`Double-tap will unlock instead of hold.`,
  slide: msg`Double-tap will unlock instead of slide.`,
  shake: msg`Double-tap will unlock instead of shake.`,
};

/** In the days of grace, so that no change to the lock takes a parent by surprise. */
export function LapseBanner({ at, changes, chosen }: NonNullable<QueryValue<'home'>['lapse']>) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const date = useFormat().date(at, { weekday: 'long', day: 'numeric', month: 'long' });
  const percent = chosen.volumeLimit ?? 100;
  const warnings = {
    unlockGesture: gestureChanges[chosen.unlockGesture],
    volumeLimit: msg`The ${percent}% volume limit will be lifted.`,
    rotationLock: msg`The screen will rotate again.`,
  };
  const sentences = [
    ...changes.flatMap((change) => warnings[change] ?? []),
    msg`Hand-overs will be counted again. Nothing is deleted.`,
  ];
  return (
    <Banner
      icon={Hourglass}
      title={t`Premium ends on ${date}`}
      message={sentences.map((sentence) => t(sentence)).join(' ')}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
