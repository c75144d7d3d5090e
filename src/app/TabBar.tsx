import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import type { TabRoutes } from '../ui/routes';
import { Text } from '../ui/Text';
import { column, fonts, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const tabs: { route: keyof TabRoutes; name: MessageDescriptor; icon: LucideIcon }[] = [
  { route: 'Home', name: msg`Home`, icon: House },
  { route: 'Moments', name: msg`Moments`, icon: Sparkles },
  { route: 'Family', name: msg`Family`, icon: Heart },
  { route: 'Settings', name: msg`Settings`, icon: Settings },
];

/** Unlike the stock bar, it has no fixed height and so grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLingui();
  const palette = usePalette();
  return (
    <View
      style={{
        backgroundColor: palette.surface,
        borderTopColor: palette.line,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              label={t(name)}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: palette[selected ? 'actionSoft' : 'surface'] },
                ]}
              >
                <Icon icon={icon} colour={selected ? 'action' : 'inkSoft'} />
              </View>
              <Text
                variant="caption"
                colour={selected ? 'ink' : 'inkSoft'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.name}
              >
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...column, flexDirection: 'row', paddingHorizontal: 4 },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: { paddingHorizontal: 20, paddingVertical: 5, borderRadius: 16 },
  name: { fontFamily: fonts.control },
});
