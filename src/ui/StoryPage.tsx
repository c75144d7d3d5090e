import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LiveRegion } from './LiveRegion';
import { ScaleToFit } from './ScaleToFit';
import { Text } from './Text';

interface Props {
  picture: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** In dp at font scale 1. */
const MAX_TEXT_WIDTH = 360;

/** A centred illustration above a title and message, which form a live region. */
export function StoryPage({ picture, title, message, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <ScaleToFit>{picture}</ScaleToFit>
      <LiveRegion style={[styles.text, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text variant="title" centred>
          {title}
        </Text>
        <Text colour="inkSoft" centred>
          {message}
        </Text>
      </LiveRegion>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  text: { width: '100%', alignSelf: 'center', gap: 8 },
});
