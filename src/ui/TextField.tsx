import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { fonts, usePalette } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, onBlur, ...input }: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? palette.action : palette.inkSoft;
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.inkSoft}
        cursorColor={palette.action}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: palette.ink,
            backgroundColor: palette.surface,
            borderColor: error ? palette.alert : restingBorder,
            outlineColor: palette.action,
          },
        ]}
        {...input}
      />
      {error ? (
        <Text variant="caption" colour="alert" role="alert" accessibilityLiveRegion="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 16,
    borderWidth: 1.5,
    fontFamily: fonts.text,
    fontSize: 18,
  },
});
