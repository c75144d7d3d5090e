import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Endless from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { HAND_OVERS_PER_DAY as perDay } from '../../rules/limits';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const features = [
  { icon: Endless, text: msg`Unlimited hand-overs, not ${perDay} a day` },
  { icon: Timer, text: msg`Your own moments and timers` },
  { icon: Users, text: msg`A profile for every child` },
  { icon: Headphones, text: msg`Screen off with sound on` },
  { icon: EyeOff, text: msg`A hidden ghost, 4 more ways to unlock` },
  { icon: Volume2, text: msg`Volume limit and rotation lock` },
];

export function Features() {
  const { t } = useLingui();
  return (
    <Card role="list">
      {features.map(({ icon, text }) => (
        <View key={text.id} role="listitem" style={styles.feature}>
          <Icon icon={icon} colour="action" />
          <Text style={styles.text}>{t(text)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
