import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import type { UnlockGesture } from '../../ports/plan';
import { Art } from '../../ui/art/Art';
import { gesturePictures } from '../../ui/art/gestures';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  gesture: UnlockGesture;
  how: string;
  onClose: () => void;
}

export function NewGestureSheet({ gesture, how, onClose }: Props) {
  const { t } = useLingui();
  const navigation = useAppNavigation();

  function leaveFor(screen: 'BabysitterCard' | 'Practice') {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Sheet title={t`Send the babysitter card again?`} onClose={onClose}>
      <View style={{ alignItems: 'center', gap: 4 }}>
        <Art picture={gesturePictures[gesture]} width={140} />
        <Text variant="label" centred>
          {how}
        </Text>
        <Text colour="inkSoft" centred>
          {t`A card that you sent before still shows the old way to unlock.`}
        </Text>
      </View>
      <Button label={t`Send the new card`} onPress={() => leaveFor('BabysitterCard')} />
      <Button label={t`Try it first`} kind="secondary" onPress={() => leaveFor('Practice')} />
      <Button label={t`Not now`} kind="quiet" onPress={onClose} />
    </Sheet>
  );
}
