import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { storyText } from '../../data/locales/storyText';
import { drivenAmps } from '../../data/timer/output';
import type { Circuit, LedColour } from '../../types/circuit';
import type { Scope } from '../../types/scope';
import { Adjustable } from '../controls/Adjustable';
import { IconButton } from '../controls/Button';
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
  const shown = useAnimatedStyle(() => ({ opacity: glows && frame.get()!.lamp ? 1 : 0 }));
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

/** A screen reader steps through the cycle here, and is told the line only while it is paused. */
function Line({ scope }: { readonly scope: Scope }): ReactNode {
  const words = useWords();
  const { store, seek } = useAppState().player;
  const { status, told } = useStore(store);
  const text = storyText(scope, told!, words);
  const paused = status === 'paused';
  const stop = Math.round(STEPS_PER_PERIOD * told!.position);
  useAnnouncement(paused ? text : undefined);
  return (
    <Adjustable
      testID="play-step"
      label={words.t('play.moment')}
      valueText={paused ? text : ''}
      stop={paused ? stop % STEPS_PER_PERIOD : 0}
      last={STEPS_PER_PERIOD}
      onStep={(steps) => seek(((stop + steps) * scope.period) / STEPS_PER_PERIOD)}
      className="flex-1 justify-center"
    >
      <Txt
        testID="play-story"
        size="caption"
        allowFontScaling={false}
        figures
        aria-live={paused ? 'polite' : 'off'}
      >
        {text}
      </Txt>
    </Adjustable>
  );
}

/** The lamp, and what is happening in words. */
export function Story({ scope }: { readonly scope: Scope }): ReactNode {
  const { t } = useWords();
  const { stop } = useAppState().player;
  return (
    <View className="h-12 flex-row items-center gap-2 pl-3">
      <Lamp circuit={scope.circuit} />
      <Pane className="flex-1 self-stretch">
        <Line scope={scope} />
      </Pane>
      <IconButton testID="play-stop" icon="close" ink="muted" label={t('play.stop')} onPress={stop} />
    </View>
  );
}
