import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GhostSize } from '../../ports/plan';
import { ghostSizes, type Preferences } from '../../rules/settings';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { GhostPreview } from './GhostPreview';
import { useChangeSettings } from './useChangeSettings';

const sizeNames: Record<GhostSize, MessageDescriptor> = {
  s: msg`Small`,
  m: msg`Medium`,
  l: msg`Large`,
};

/** In dp at fontScale 1. With less space than this, the list wraps below the preview. */
const MIN_SIZE_LIST_WIDTH = 112;

export function GhostAppearance({ position, size }: Preferences) {
  const { t } = useLingui();
  const changeSettings = useChangeSettings();
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={t`Ghost position and size`}>
      <Card style={styles.card}>
        <GhostPreview
          position={position}
          size={size}
          onMove={(newPosition) => changeSettings({ position: newPosition })}
        />
        <View
          role="radiogroup"
          aria-label={t`Ghost size`}
          style={{ flexGrow: 1, flexBasis: MIN_SIZE_LIST_WIDTH * fontScale }}
        >
          {ghostSizes.map((sizeOption) => (
            <CheckRow
              key={sizeOption}
              role="radio"
              label={t(sizeNames[sizeOption])}
              checked={sizeOption === size}
              onPress={() => changeSettings({ size: sizeOption })}
            />
          ))}
        </View>
        <Text variant="caption" style={styles.hint}>
          {t`Tap a spot to move the ghost. Pick one away from little thumbs.`}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 16,
  },
  hint: { width: '100%' },
});
