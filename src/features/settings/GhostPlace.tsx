import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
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

export function GhostPlace({ position, size }: Preferences) {
  const { t } = useLingui();
  const change = useChangeSettings();
  return (
    <Section title={t`Ghost position and size`}>
      <Card style={styles.card}>
        <GhostPreview position={position} size={size} onMove={(to) => change({ position: to })} />
        <View role="radiogroup" aria-label={t`Ghost size`} style={styles.sizes}>
          {ghostSizes.map((each) => (
            <CheckRow
              key={each}
              role="radio"
              label={t(sizeNames[each])}
              checked={each === size}
              onPress={() => change({ size: each })}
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
  sizes: { flexGrow: 1 },
  hint: { width: '100%' },
});
