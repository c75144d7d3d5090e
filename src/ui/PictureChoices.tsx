import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers; it is not drawn. */
  label: string;
  /** Six fit the narrowest phone. Each picture is given a round place to fill. */
  choices: readonly { value: Value; label: string; picture: ReactNode }[];
  value: Value | null;
  /** `checkbox` where a second press takes the choice back. */
  role?: 'radio' | 'checkbox';
  onPress: (value: Value) => unknown;
}

export function PictureChoices<Value extends string>(props: Props<Value>) {
  const { label, choices, value, role = 'radio', onPress } = props;
  const palette = usePalette();
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role={role}
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onPress(choice.value)}
            style={[styles.ring, { borderColor: chosen ? palette.action : 'transparent' }]}
          >
            <View style={styles.picture}>{choice.picture}</View>
            {chosen && (
              <View style={[styles.tick, { backgroundColor: palette.action }]}>
                <Icon icon={Check} colour="onAction" size={14} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -4 },
  ring: { flex: 1, maxWidth: 72, padding: 2, borderWidth: 2, borderRadius: 36 },
  picture: { aspectRatio: 1, borderRadius: 36, overflow: 'hidden' },
  tick: { position: 'absolute', right: -2, bottom: -2, padding: 3, borderRadius: 10 },
});
