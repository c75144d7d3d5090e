import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  picture: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A picture over a few words, filling the screen. Screen readers hear the words as they change. */
export function StoryPage({ picture, title, message, children }: Props) {
  return (
    <View style={styles.page}>
      <View style={styles.picture}>{picture}</View>
      <View aria-live="polite" style={styles.words}>
        <Text variant="title" centred>
          {title}
        </Text>
        <Text colour="inkSoft" centred>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  picture: { width: '100%', maxWidth: 400, alignSelf: 'center', alignItems: 'center' },
  words: { gap: 8 },
});
