import { useLingui } from '@lingui/react/macro';
import { StackScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AddPackButton } from './AddPackButton';
import { StickerGrid } from './StickerGrid';

export function StickersScreen() {
  const { t } = useLingui();
  return (
    <StackScreen title={t`Stickers`} footer={<AddPackButton />}>
      <Text colour="inkSoft">{t`Tap one to send it, or add them all to WhatsApp.`}</Text>
      <StickerGrid />
    </StackScreen>
  );
}
