import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Art } from './art/Art';
import { headerPictures } from './art/headers';
import { IconButton } from './IconButton';
import { InputBlocker } from './InputBlocker';
import { useAppNavigation } from './routes';
import { Text } from './Text';
import { column, sizes, usePalette, useScheme } from './theme';
import { useCompactLayout } from './useCompactLayout';

interface Body {
  /** The screen's main action. It stays within a thumb's reach while the rest scrolls. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Identifies one page of a multi-page screen. A change resets the scroll and blocks touches briefly. */
  contentKey?: string | number;
  children: ReactNode;
}

interface Page extends Body {
  title: string;
  /** A small control beside the title. */
  trailing?: ReactNode;
}

interface TabPage extends Page {
  tab: keyof typeof headerPictures;
  subtitle?: string;
}

/** A footer taller than this fraction of the window scrolls with the content. */
const MAX_FIXED_FOOTER_RATIO = 0.45;

/** Layout for a bottom tab. A short window omits the header illustration. */
export function TabScreen({ tab, title, subtitle, trailing, children, ...body }: TabPage) {
  const scheme = useScheme();
  const { isShort } = useCompactLayout();
  return (
    <BareScreen {...body} aboveTabBar>
      {!isShort && (
        <View style={styles.illustration}>
          <Art picture={headerPictures[tab][scheme]} />
        </View>
      )}
      <View style={[styles.titleRow, isShort && { marginTop: 8 }]}>
        <View style={styles.fill}>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text colour="inkSoft">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {children}
    </BareScreen>
  );
}

/** A page above the tabs, with a way back. */
export function StackScreen({ title, trailing, ...body }: Page) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  return (
    <BareScreen
      {...body}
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

interface BarePage extends Body {
  header?: ReactNode;
  aboveTabBar?: boolean;
}

/** Base layout: safe-area insets, keyboard avoidance, scrolling, and an optional header and footer. */
export function BareScreen(props: BarePage) {
  const { header, footer, scrolls = true, aboveTabBar, contentKey, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  const contentOverflows = !scrolls || contentHeight - sizes.margin > viewportHeight;
  const footerScrolls = scrolls && footerHeight > windowHeight * MAX_FIXED_FOOTER_RATIO;
  const actions = footer && (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding must not be added twice.
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[styles.fill, { backgroundColor: palette.ground }]}
    >
      <View style={[styles.fill, safeArea]}>
        {header && <View style={styles.header}>{header}</View>}
        {scrolls ? (
          <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
          >
            <View style={styles.content}>{children}</View>
            {footerScrolls && actions}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.list]}>{children}</View>
        )}
        {!footerScrolls && actions && (
          <View
            style={{
              borderTopWidth: 1,
              borderTopColor: contentOverflows ? palette.line : palette.ground,
            }}
          >
            {actions}
          </View>
        )}
      </View>
      <InputBlocker contentKey={contentKey} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { ...column, flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  illustration: { marginTop: 4, borderRadius: sizes.radius, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { ...column, flexGrow: 1, padding: sizes.margin, paddingTop: 4, gap: sizes.gap },
  list: { flex: 1, paddingBottom: 0 },
  footer: { ...column, paddingHorizontal: sizes.margin, paddingTop: 8, paddingBottom: 12, gap: 8 },
});
