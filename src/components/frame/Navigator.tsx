import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { circuitIdOf } from '../../data/designer/form';
import { usePalette } from '../controls/theme';
import { Designer } from '../screens/Designer';
import { Export } from '../screens/Export';
import { Guide } from '../screens/Guide';
import { History } from '../screens/History';
import { Junkbox } from '../screens/Junkbox';
import { Measured } from '../screens/Measured';
import { NotRunning } from '../screens/NotRunning';
import { Privacy } from '../screens/Privacy';
import { Reverse } from '../screens/Reverse';
import { Schematic } from '../screens/Schematic';
import { Settings } from '../screens/Settings';
import { Solve } from '../screens/Solve';
import { Tolerance } from '../screens/Tolerance';
import { Upgrade } from '../screens/Upgrade';
import { Waveform } from '../screens/Waveform';
import { Working } from '../screens/Working';
import { useAppState } from '../state/appState';
import type { Routes } from '../state/routes';
import { CircuitPage } from './CircuitPage';
import { ModeTabs } from './ModeTabs';

const Tabs = createBottomTabNavigator<Routes>();

const SCREENS: Readonly<Record<keyof Routes, ReactNode>> = {
  designer: <Designer />,
  waveform: <CircuitPage name="waveform" content={Waveform} />,
  schematic: <CircuitPage name="schematic" content={Schematic} />,
  solve: <Solve />,
  measured: <CircuitPage name="measured" content={Measured} />,
  working: <CircuitPage name="working" content={Working} />,
  notRunning: <NotRunning />,
  privacy: <Privacy />,
  reverse: <Reverse />,
  tolerance: <Tolerance />,
  export: <CircuitPage name="export" content={Export} />,
  history: <History />,
  junkbox: <Junkbox />,
  guide: <Guide />,
  settings: <Settings />,
  upgrade: <Upgrade />,
  historyFull: <Upgrade historyFull />,
};

/** A run carries on between these. Any other screen, or another circuit, stops it. */
const RUNS_ON: readonly string[] = ['designer', 'waveform'];

/** Tab screens stay mounted by default. Hidden ones must not recompute, so they are emptied. */
function WhileFocused({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null;
}

export function Navigator(): ReactNode {
  const sceneStyle = { backgroundColor: usePalette().page };
  const { forms, player } = useAppState();
  useEffect(
    () =>
      forms.designer.subscribe((form, before) => circuitIdOf(form) !== circuitIdOf(before) && player.stop()),
    [forms, player],
  );
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, sceneStyle }}
        screenListeners={({ route }) => ({ focus: () => RUNS_ON.includes(route.name) || player.stop() })}
        tabBar={(props) => <ModeTabs {...props} />}
      >
        {(Object.keys(SCREENS) as (keyof Routes)[]).map((name) => (
          <Tabs.Screen key={name} name={name}>
            {() => <WhileFocused>{SCREENS[name]}</WhileFocused>}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
