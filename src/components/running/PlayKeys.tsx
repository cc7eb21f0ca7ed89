import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { speedText } from '../../data/locales/storyText';
import type { Topology } from '../../types/circuit';
import { DisplayKey } from '../controls/keys/DisplayKey';
import { useShield } from '../controls/layout/TapGuard';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { isPlaying } from '../state/player';
import { useRoutes } from '../state/routes';

interface PlayKeysProps {
  readonly topology: Topology;
  readonly disabled?: boolean;
  readonly withSchematic: boolean;
  /** Takes the place of changing the stored choice. */
  readonly onFlip?: () => void;
}

/** The five keys under a display. During a run, Speed and Stop replace two of them. */
export function PlayKeys({ topology, disabled, withSchematic, onFlip }: PlayKeysProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const { player, forms } = useAppState();
  const { store, toggle, fire, stepSpeed, stop } = player;
  const isOff = useStore(store, ({ status }) => status === 'off');
  const speed = speedText(
    useStore(store, (state) => state.speed),
    words,
  );
  const next = useStore(store, isPlaying) ? 'pause' : 'play';
  const shield = useShield();
  // Another key takes Stop's place under the finger.
  const stopOnce = (): void => {
    shield();
    stop();
  };
  const pageKey = (page: 'working' | 'solve' | 'measured', label: string): ReactNode => (
    <DisplayKey testID={`open-${page}`} icon={page} label={label} onPress={() => routes.navigate(page)} />
  );
  return (
    <View className="flex-row border-t border-line">
      {topology.oneShot ? (
        <DisplayKey testID="fire" icon="fire" label={t('play.fire')} disabled={disabled} onPress={fire} />
      ) : (
        <DisplayKey
          testID="play"
          icon={next}
          label={t(`play.${next}`)}
          disabled={disabled}
          onPress={toggle}
        />
      )}
      <DisplayKey
        testID="flip"
        icon="schematic"
        label={t('play.circuit')}
        open={withSchematic}
        onPress={
          onFlip ?? (() => forms.designer.amend((form) => ({ ...form, withSchematic: !withSchematic })))
        }
      />
      {isOff ? (
        pageKey('working', t('play.working'))
      ) : (
        <DisplayKey
          testID="play-speed"
          icon="speed"
          {...speed}
          aria-label={`${t('play.speed')}: ${[speed.figure, speed.label].join(' ').trim()}`}
          onPress={stepSpeed}
        />
      )}
      {pageKey('solve', t('designer.solve'))}
      {isOff ? (
        pageKey('measured', t('play.measured'))
      ) : (
        <DisplayKey testID="play-stop" icon="stop" label={t('play.stop')} onPress={stopOnce} />
      )}
    </View>
  );
}
