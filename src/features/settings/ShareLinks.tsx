import { useLingui } from '@lingui/react/macro';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sticker from 'lucide-react-native/icons/sticker';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function ShareLinks() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <Section title={t`For family and friends`}>
      <Card rows>
        <Row
          icon={HeartHandshake}
          label={t`Babysitter card`}
          detail={t`A picture guide to unlocking.`}
          onPress={() => navigation.navigate('BabysitterCard')}
        />
        <Row
          icon={Sticker}
          label={t`Stickers`}
          detail={t`30 ghosts for your chats.`}
          onPress={() => navigation.navigate('Stickers')}
        />
      </Card>
    </Section>
  );
}
