import './global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../types/services';
import { FONTS, usePalette } from './controls/theme';
import { Toasts } from './frame/Toasts';
import { Navigator } from './frame/Navigator';
import { AppStateContext, createAppState, useAppState } from './state/appState';
import { WordsProvider } from './state/WordsProvider';

/** Sits inside the providers, so that a toast can be shown as soon as loading starts. */
function Launch(): ReactNode {
  const { load, purchase } = useAppState();
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.bold]: Inter_600SemiBold,
  });
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void load().then(() => setLoaded(true)), [load]);
  useEffect(() => (loaded ? purchase.watch() : undefined), [loaded, purchase]);
  return loaded && (fontsLoaded || fontError) ? <Navigator /> : null;
}

export function App({ services }: { readonly services: Services }): ReactNode {
  const [state] = useState(() => createAppState(services));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().page }}>
      <SafeAreaProvider>
        <AppStateContext value={state}>
          <WordsProvider>
            <StatusBar style="auto" />
            <Launch />
            <Toasts />
          </WordsProvider>
        </AppStateContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
