import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** In dp at fontScale 1. With less space than this, the value wraps below the label. */
const MIN_LABEL_WIDTH = 110;

/** A card of things to read, each a `Fact`. */
export function Facts({ children }: { children: ReactNode }) {
  return <Card role="list">{children}</Card>;
}

export function Fact({ label, children }: { label: string; children: string | ReactElement }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible role="listitem" style={styles.fact}>
      <Text colour="inkSoft" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="label" style={styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%', textAlign: 'right' },
});
