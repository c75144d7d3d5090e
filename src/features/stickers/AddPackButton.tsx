import { useLingui } from '@lingui/react/macro';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import { useState } from 'react';
import { toast } from 'sonner-native';
import { Button } from '../../ui/Button';
import { usePorts } from '../../ui/ports';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function AddPackButton() {
  const { t } = useLingui();
  const { sharer } = usePorts();
  const [obstacle, setObstacle] = useState<{ title: string; cause: string } | null>(null);
  const close = () => setObstacle(null);

  async function add() {
    const result = await sharer.addStickerPack();
    switch (result.status) {
      case 'added':
        toast.success(t`Added. Look for the ghost among your chat app’s stickers.`);
        break;
      case 'alreadyAdded':
        toast.success(t`Your chat app already has these stickers.`);
        break;
      case 'cancelled':
        toast(t`The stickers weren’t added.`);
        break;
      case 'noChatApp':
        setObstacle({
          title: t`No chat app found`,
          cause: t`The whole pack can go into WhatsApp or WhatsApp Business, and neither is on this phone.`,
        });
        break;
      case 'refused': {
        const { detail } = result;
        setObstacle({ title: t`The chat app refused the pack`, cause: t`It said: “${detail}”` });
      }
    }
  }

  return (
    <>
      <Button label={t`Add to chat app`} icon={MessageCirclePlus} onPress={add} />
      {obstacle && (
        <Sheet title={obstacle.title} onClose={close}>
          <Text colour="inkSoft">{obstacle.cause}</Text>
          <Text>{t`You can still tap any sticker and send it with any app.`}</Text>
          <Button label={t`Choose a sticker`} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
