import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Topology } from '../../types/circuit';
import { DisplayKey } from '../controls/DisplayKey';
import { useIsEditing } from '../controls/UnitKeys';
import { useWords } from '../controls/words';
import { PlayKeys } from '../running/PlayKeys';
import { useAppState } from '../state/appState';
import { useIsRunning } from '../state/hooks';
import { useRoutes } from '../state/routes';

const SEVEN_KEYS = 350;

interface DisplayKeysProps {
  readonly width: number;
  readonly topology: Topology;
  readonly cramped: boolean;
  readonly drawable: boolean;
}

/** The row of keys along the foot of the display. When `cramped`, it makes way while a field is edited. */
export function DisplayKeys({ topology, width, cramped, drawable }: DisplayKeysProps): ReactNode {
  const { t } = useWords();
  const routes = useRoutes();
  const { store } = useAppState().view;
  const onGraph = useStore(store, ({ shows }) => shows === 'graph');

  const full = useIsRunning() && topology.oneShot && width < SEVEN_KEYS;
  if (useIsEditing() && cramped) return null;
  const pageKey = (page: 'working' | 'solve' | 'measured', label: string): ReactNode => (
    <DisplayKey testID={`open-${page}`} icon={page} label={label} onPress={() => routes.navigate(page)} />
  );
  return (
    <View className="flex-row border-t border-line">
      <PlayKeys topology={topology} disabled={!drawable} />
      {!full && pageKey('working', t('play.working'))}
      <DisplayKey
        testID="flip"
        icon="schematic"
        label={t('play.circuit')}
        open={!onGraph}
        onPress={() => store.setState({ shows: onGraph ? 'schematic' : 'graph' })}
      />
      {pageKey('solve', t('designer.solve'))}
      {pageKey('measured', t('play.measured'))}
    </View>
  );
}
