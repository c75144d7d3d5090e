import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useCompactLayout } from './useCompactLayout';
import type { PressHandler } from './usePress';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a button. */
  onPress?: PressHandler;
}

export function Banner({ icon, title, message, tone = 'attention', onPress }: Props) {
  const { ink } = tones[tone];
  const { isNarrow } = useCompactLayout();
  const card = (
    <Card tone={tone} style={styles.banner}>
      {!isNarrow && <Icon icon={icon} colour={ink} size={24} />}
      <View style={styles.text}>
        <Text variant="label" colour={ink}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" colour={ink}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} colour={ink} />}
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable label={message ? `${title}. ${message}` : title} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
