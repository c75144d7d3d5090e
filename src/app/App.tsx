import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useQuery } from '../data/react';
import { palettes } from '../ui/palette';
import { SchemeContext } from '../ui/theme';
import { CrashBoundary, CrashPage } from './CrashBoundary';
import { Navigation } from './Navigation';
import { Toasts } from './Toasts';

export function App() {
  const [fontsLoaded, fontError] = useFonts({
    Nunito_600SemiBold,
    Nunito_700Bold,
    Nunito_800ExtraBold,
  });
  const settings = useQuery('settings');
  const setup = useQuery('setup');

  // Drawing nothing keeps the splash screen up, so that cream never flashes in a dark bedroom.
  if (!fontsLoaded && !fontError) return null;
  if (settings.status === 'loading' || setup.status === 'loading') return null;

  const scheme = settings.value?.bedtime ? 'bedtime' : 'day';
  const retry = () => {
    for (const query of [settings, setup]) if (query.status === 'error') query.retry();
  };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].ground }}>
      <SafeAreaProvider>
        <SchemeContext value={scheme}>
          <StatusBar style={scheme === 'bedtime' ? 'light' : 'dark'} />
          <CrashBoundary>
            {settings.value && setup.value ? (
              <Navigation onboardingDone={setup.value.onboardingDone} />
            ) : (
              <CrashPage onRetry={retry} />
            )}
          </CrashBoundary>
          <Toasts />
        </SchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
