import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { speedText } from '../../data/locales/storyText';
import type { Topology } from '../../types/circuit';
import { DisplayKey } from '../controls/DisplayKey';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

/** Play or pause, a monostable's trigger, and the speed while it runs. */
export function PlayKeys({
  topology,
  disabled,
}: {
  readonly topology: Topology;
  readonly disabled?: boolean;
}): ReactNode {
  const { t } = useWords();
  const { store, toggle, fire, stepSpeed } = useAppState().player;
  const status = useStore(store, (state) => state.status);
  const speed = speedText(useStore(store, (state) => state.speed));
  const next = status === 'playing' ? 'pause' : 'play';
  return (
    <>
      <DisplayKey testID="play" icon={next} label={t(`play.${next}`)} disabled={disabled} onPress={toggle} />
      {topology.oneShot && (
        <DisplayKey testID="fire" icon="fire" label={t('play.fire')} disabled={disabled} onPress={fire} />
      )}
      {status !== 'off' && (
        <DisplayKey
          testID="play-speed"
          icon="speed"
          label={speed}
          aria-label={`${t('play.speed')} ${speed}`}
          onPress={stepSpeed}
        />
      )}
    </>
  );
}
