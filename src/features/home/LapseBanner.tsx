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

type Props = NonNullable<QueryValue<'home'>['lapse']>;

/** Lists what changes when the grace period ends. */
export function LapseBanner({ at, changes, chosen, fallbackChildName }: Props) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const date = useFormat().date(at, { weekday: 'long', day: 'numeric', month: 'long' });
  const percent = chosen.volumeLimit ?? 100;
  const warnings = {
    unlockGesture: gestureChanges[chosen.unlockGesture],
    volumeLimit: msg`The ${percent}% volume limit will be lifted.`,
    rotationLock: msg`The screen will rotate again.`,
  };
  const messages = changes.flatMap((change) => warnings[change] ?? []);
  if (fallbackChildName) messages.push(msg`New screen time will count for ${fallbackChildName}.`);
  messages.push(msg`Hand-overs will be counted again. Nothing is deleted.`);
  return (
    <Banner
      icon={Hourglass}
      title={t`Premium ends on ${date}`}
      message={messages.map((message) => t(message)).join(' ')}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
