import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { HandOver } from '../features/handOver/HandOver';
import { PermissionSheet } from '../features/permissions/PermissionSheet';
import { InputBlocker } from '../ui/InputBlocker';
import { usePorts } from '../ui/ports';
import type { StackRoutes, TabRoutes } from '../ui/routes';
import { SheetHost } from '../ui/SheetHost';
import { usePalette } from '../ui/theme';
import { CrashBoundary } from './CrashBoundary';
import { stackScreens, tabScreens } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      {tabScreens.map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigation({ onboardingDone }: { onboardingDone: boolean }) {
  const { device, notifier } = usePorts();
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [onTabs, setOnTabs] = useState(onboardingDone);
  const [routeKey, setRouteKey] = useState<string>();
  const goHome = () => navigation.resetRoot({ routes: [{ name: 'Tabs' }] });

  useEffect(
    () =>
      device.onBack(() => {
        if (!navigation.canGoBack()) return false;
        navigation.goBack();
        return true;
      }),
    [device, navigation],
  );

  useEffect(
    () =>
      notifier.onWeeklyOpened(() =>
        navigation.navigate('Tabs', { screen: 'Family' }, { pop: true }),
      ),
    [notifier, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.ground } }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => {
        setOnTabs(state?.routes[state.index]?.name === 'Tabs');
        setRouteKey(navigation.getCurrentRoute()?.key);
      }}
    >
      <SheetHost>
        <HandOver mayInterrupt={onTabs} PermissionSheet={PermissionSheet}>
          <Stack.Navigator
            initialRouteName={onboardingDone ? 'Tabs' : 'Onboarding'}
            screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
            screenLayout={({ children }) => (
              <CrashBoundary onLeave={goHome}>{children}</CrashBoundary>
            )}
          >
            <Stack.Screen name="Tabs" component={Tabs} />
            {stackScreens.map(([name, load]) => (
              <Stack.Screen key={name} name={name} getComponent={load} />
            ))}
          </Stack.Navigator>
          <InputBlocker contentKey={routeKey} />
        </HandOver>
      </SheetHost>
    </NavigationContainer>
  );
}
