import './global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../types/services';
import { UnitKeysProvider } from './controls/inputs/UnitKeys';
import { KeyboardProvider } from './controls/layout/keyboard';
import { Guarded, TapGuardProvider } from './controls/layout/TapGuard';
import { FONTS, usePalette } from './controls/theme';
import { Crash } from './frame/Crash';
import { Navigator } from './frame/Navigator';
import { Toasts } from './frame/Toasts';
import { AppStateContext, createAppState, useAppState } from './state/appState';
import { WordsProvider } from './state/WordsProvider';

/** Sits inside the providers, so that a toast can be shown as soon as loading starts. */
function Launch(): ReactNode {
  const { load, purchase, player } = useAppState();
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.bold]: Inter_600SemiBold,
  });
  const [loaded, setLoaded] = useState<{ writeAll: () => void }>();
  useEffect(() => void load().then((writeAll) => setLoaded({ writeAll })), [load]);

  useEffect(() => {
    if (!loaded) return undefined;
    const stopWatching = purchase.watch();
    purchase.refresh();
    // The system may kill a background app without notice, so everything is written on leaving.
    const changes = AppState.addEventListener('change', (state) => {
      player.store.setState({ inBackground: state === 'background' });
      if (state === 'active') return purchase.refresh();
      player.pause();
      loaded.writeAll();
    });
    return () => {
      stopWatching();
      changes?.remove();
      loaded.writeAll();
    };
  }, [loaded, purchase, player]);

  if (!loaded || !(fontsLoaded || fontError)) return null;
  return (
    <ErrorBoundary FallbackComponent={Crash}>
      <Navigator />
    </ErrorBoundary>
  );
}

export function App({ services }: { readonly services: Services }): ReactNode {
  const [state] = useState(() => createAppState(services));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppStateContext value={state}>
            <WordsProvider>
              <TapGuardProvider>
                <StatusBar style="auto" />
                <UnitKeysProvider>
                  <Guarded>
                    <Launch />
                    <Toasts />
                  </Guarded>
                </UnitKeysProvider>
              </TapGuardProvider>
            </WordsProvider>
          </AppStateContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
