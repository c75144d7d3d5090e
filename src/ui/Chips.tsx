import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
  /** Marks it with the Premium star. It can still be pressed, so that the paywall can open. */
  premium?: boolean;
}

interface Props<Value> {
  /** Names the group for screen readers; it is not drawn. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice among a few. */
export function Chips<Value extends string | number | null>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) {
  const { t } = useLingui();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const ink = chosen ? 'onAction' : 'ink';
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            label={choice.premium ? `${choice.label}, ${t`Premium`}` : choice.label}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              {
                backgroundColor: chosen ? palette.action : palette.surface,
                borderColor: chosen ? palette.action : palette.line,
              },
            ]}
          >
            {choice.leading ?? (chosen && <Icon icon={Check} colour={ink} size={16} />)}
            <Text variant="label" colour={ink} style={styles.label}>
              {choice.label}
            </Text>
            {choice.premium && <Icon icon={Star} colour={chosen ? ink : 'onApricot'} size={14} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 24,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
