import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useAppNavigation } from './routes';
import { Text } from './Text';
import { column, sizes, usePalette } from './theme';

interface Page {
  title: string;
  /** The screen's main action. It stays within a thumb's reach while the rest scrolls. */
  footer?: ReactNode;
  /** A small control beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
}

interface TabPage extends Page {
  tab: 'home' | 'moments' | 'family' | 'settings';
  subtitle?: string;
}

/** One of the four tabs. It opens with a scene, like a page of a picture book. */
export function TabScreen({ title, subtitle, trailing, footer, children }: TabPage) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.ground,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.fill}>
            <Text variant="title">{title}</Text>
            {subtitle ? <Text colour="inkSoft">{subtitle}</Text> : null}
          </View>
          {trailing}
        </View>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

interface StackedPage extends Page {
  /** Pass false when the content is a list that scrolls by itself. */
  scrolls?: boolean;
}

/** A page above the tabs, with a way back. */
export function StackScreen({ title, trailing, ...frame }: StackedPage) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <BareScreen
      {...frame}
      header={
        <>
          <IconButton label={t`Back`} icon={ArrowLeft} onPress={() => navigation.goBack()} />
          <Text variant="heading" style={styles.fill}>
            {title}
          </Text>
          {trailing}
        </>
      }
    />
  );
}

type BarePage = Omit<StackedPage, 'title' | 'trailing'> & { header?: ReactNode };

/** Safe areas, the keyboard, scrolling and a footer, under a header of the caller's own. */
export function BareScreen({ header, footer, scrolls = true, children }: BarePage) {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.ground }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header && <View style={styles.header}>{header}</View>}
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.list]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...column, flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { ...column, flexGrow: 1, padding: sizes.margin, paddingTop: 4, gap: sizes.gap },
  list: { flex: 1, paddingBottom: 0 },
  footer: { ...column, paddingHorizontal: sizes.margin, paddingTop: 8, paddingBottom: 12, gap: 8 },
});
