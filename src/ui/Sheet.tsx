import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { SheetLayer } from './SheetHost';
import { Text } from './Text';
import { column, sizes, usePalette } from './theme';
import { useBack } from './useBack';

interface Props {
  title: string;
  /** Called for "Close", Android's Back and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A short question over the screen. It is open for as long as it is rendered. */
export function Sheet(props: Props) {
  return (
    <SheetLayer>
      <Panel {...props} />
    </SheetLayer>
  );
}

function Panel({ title, onClose, children }: Props) {
  const { t } = useLingui();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(48);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    drop.set(withTiming(0, { duration: 180 }));
  }, [drop]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { backgroundColor: palette.ground }, rising]}
      >
        <View style={styles.header}>
          <Text variant="heading" aria-live="polite" style={styles.title}>
            {title}
          </Text>
          <IconButton label={t`Close`} icon={X} colour="inkSoft" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + sizes.margin }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: '#0E0A22A6',
  },
  panel: {
    ...column,
    flexShrink: 1,
    marginTop: sizes.margin,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingLeft: sizes.margin,
    paddingRight: 8,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: sizes.margin, paddingTop: 4, gap: 12 },
});
