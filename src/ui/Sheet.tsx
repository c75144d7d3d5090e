import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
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
import { usePorts } from './ports';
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

const SLIDE_DURATION_MS = 180;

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
  const { device } = usePorts();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(48);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const titleRef = useRef<View>(null);
  useBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    offsetY.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offsetY]);

  // SheetHost hides the previously focused control. A new `title` means new content in the same sheet.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) device.setAccessibilityFocus(titleRef.current);
    }, SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, title]);

  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, safeArea]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.panel,
          {
            backgroundColor: palette.ground,
            borderColor: palette.line,
            paddingBottom: insets.bottom,
          },
          slideStyle,
        ]}
      >
        <View style={styles.header}>
          <View ref={titleRef} accessible style={styles.title}>
            <Text variant="heading">{title}</Text>
          </View>
          <IconButton label={t`Close`} icon={X} colour="inkSoft" onPress={onClose} />
        </View>
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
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
    backgroundColor: '#070514B3',
  },
  panel: {
    ...column,
    flexShrink: 1,
    marginTop: sizes.margin,
    borderTopWidth: 1,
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
  body: { padding: sizes.margin, paddingTop: 4, gap: 12 },
});
