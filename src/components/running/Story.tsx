import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { storyText } from '../../data/locales/storyText';
import { drivenAmps } from '../../data/timer/output';
import { unbroken } from '../../data/values/format';
import type { Circuit, LedColour } from '../../types/circuit';
import type { Frame, Scope } from '../../types/scope';
import { Adjustable } from '../controls/Adjustable';
import { Pane } from '../controls/Pane';
import { OWN_LAYER, usePalette } from '../controls/theme';
import { Txt } from '../controls/Txt';
import { useAnnouncement } from '../controls/useAnnouncement';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

const LAMP = 18;
const LED_PAINTS: Readonly<Record<LedColour, string>> = {
  red: '#FF4136',
  green: '#3DDC5A',
  white: '#FFFFFF',
};
/** Under this an LED is dark. */
const LEAST_GLOW_AMPS = 50e-6;
const STEPS_PER_PERIOD = 12;

function Lamp({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const { frame } = useAppState().player;
  const { caution } = usePalette();
  const glows = !circuit.led || drivenAmps(circuit) > LEAST_GLOW_AMPS;
  const shown = useAnimatedStyle(() => ({ opacity: glows && frame.get().lamp ? 1 : 0 }));
  return (
    <View className="rounded-full border border-edge p-px">
      <Animated.View
        testID="lamp"
        style={[
          {
            width: LAMP,
            height: LAMP,
            borderRadius: LAMP,
            backgroundColor: circuit.led ? LED_PAINTS[circuit.led] : caution,
          },
          OWN_LAYER,
          shown,
        ]}
      />
    </View>
  );
}

/** Bare text, so that ten changes a second render nothing around it. */
function Told({ scope }: { readonly scope: Scope }): string {
  const words = useWords();
  return unbroken(
    storyText(
      scope,
      useStore(useAppState().player.store, ({ told }) => told),
      words,
    ),
  );
}

/** A screen reader steps through the cycle here, and is told the line only while it is paused. */
function Line({ scope }: { readonly scope: Scope }): ReactNode {
  const words = useWords();
  const { store, seek } = useAppState().player;
  const pausedAt = useStore(store, ({ status, told }) => (status === 'paused' ? told : undefined));
  const spoken = pausedAt && storyText(scope, pausedAt, words);
  const stopOf = ({ position }: Frame): number => Math.round(STEPS_PER_PERIOD * position);
  useAnnouncement(spoken);
  return (
    <Adjustable
      testID="play-step"
      label={words.t('play.moment')}
      valueText={spoken ?? ''}
      stop={pausedAt ? stopOf(pausedAt) % STEPS_PER_PERIOD : 0}
      last={STEPS_PER_PERIOD}
      onStep={(steps) => seek(((stopOf(store.getState().told) + steps) * scope.period) / STEPS_PER_PERIOD)}
      className="flex-1 justify-center"
    >
      <Txt
        testID="play-story"
        size="caption"
        allowFontScaling={false}
        figures
        aria-live={pausedAt ? 'polite' : 'off'}
      >
        <Told scope={scope} />
      </Txt>
    </Adjustable>
  );
}

/** The lamp, and what is happening in words. */
export function Story({ scope }: { readonly scope: Scope }): ReactNode {
  return (
    <View className="h-8 flex-row items-center gap-2 px-3">
      <Lamp circuit={scope.circuit} />
      <Pane className="flex-1 self-stretch">
        <Line scope={scope} />
      </Pane>
    </View>
  );
}
