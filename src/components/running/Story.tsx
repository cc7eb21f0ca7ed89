import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { storyOf } from '../../data/circuits/story';
import { capacitorText, storyText } from '../../data/locales/storyText';
import { glows } from '../../data/timer/output';
import type { Circuit, LedColour } from '../../types/circuit';
import type { Frame, Scope } from '../../types/scope';
import { Txt } from '../controls/content/Txt';
import { Adjustable } from '../controls/inputs/Adjustable';
import { Pane } from '../controls/layout/Pane';
import { useSize } from '../controls/layout/useSize';
import { disc, OWN_LAYER, usePalette } from '../controls/theme';
import { useAnnouncement } from '../controls/useAnnouncement';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { pausedFrame } from '../state/player';
import { InPhase } from './InPhase';

const LAMP = 18;
const LED_PAINTS: Readonly<Record<LedColour, string>> = {
  red: '#FF4136',
  green: '#3DDC5A',
  white: '#FFFFFF',
};
const STEPS_PER_PERIOD = 12;
/** In points. A letter's is a little over these sentences' average. */
const [LETTER_WIDTH, LINE_INSETS] = [6.05, 12];

function Lamp({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const { frame } = useAppState().player;
  const { caution } = usePalette();
  const colour = circuit.led ? LED_PAINTS[circuit.led] : caution;
  const lights = glows(circuit);
  const shown = useAnimatedStyle(() => ({ opacity: lights ? frame.get().lamp : 0 }));
  return (
    <View className="rounded-full border border-edge p-px">
      <Animated.View testID="lamp" style={[disc(LAMP, colour), OWN_LAYER, shown]} />
    </View>
  );
}

/** One phase's sentence, lit in the colour of its path on the schematic. */
function Line({ isHigh, text }: { readonly isHigh: boolean; readonly text: string }): ReactNode {
  const phase = isHigh ? 'high' : 'low';
  return (
    <View className="h-4 max-w-full self-start px-1.5">
      <InPhase testID={`lit-${phase}`} isHigh={isHigh}>
        <View className={`flex-1 rounded opacity-30 ${isHigh ? 'bg-caution' : 'bg-accent'}`} />
      </InPhase>
      <Txt testID={`story-${phase}`} size="caption" numberOfLines={1} allowFontScaling={false}>
        {text}
      </Txt>
    </View>
  );
}

/** A screen reader steps through the cycle here, and is told the moment only while it is paused. */
function Lines({ scope, width }: { readonly scope: Scope; readonly width: number }): ReactNode {
  const words = useWords();
  const { store, frame, seek } = useAppState().player;
  const pausedAt = useStore(store, pausedFrame);
  const lineOf = (isHigh: boolean): string =>
    storyText(storyOf(scope, isHigh), words, (width - LINE_INSETS) / LETTER_WIDTH);
  const [high, low] = [lineOf(true), lineOf(false)];
  const spoken =
    pausedAt &&
    `${pausedAt.isHigh ? high : low}. ${words.t('story.now', { volts: capacitorText(pausedAt.capacitor, words) })}`;
  const stopOf = ({ position }: Frame): number => Math.round(STEPS_PER_PERIOD * position);
  useAnnouncement(spoken);
  return (
    <Adjustable
      testID="play-step"
      label={words.t('play.moment')}
      valueText={spoken ?? `${high}. ${low}`}
      stop={pausedAt ? stopOf(pausedAt) % STEPS_PER_PERIOD : 0}
      last={STEPS_PER_PERIOD}
      onStep={(steps) => seek(((stopOf(frame.get()) + steps) * scope.period) / STEPS_PER_PERIOD)}
    >
      <View testID="play-story">
        <Line isHigh text={high} />
        <Line isHigh={false} text={low} />
      </View>
    </Adjustable>
  );
}

/** The lamp, and a fixed sentence for each phase. It is 32 points high. */
export function Story({ scope }: { readonly scope: Scope }): ReactNode {
  const [{ width }, onLayout] = useSize((window) => window);
  return (
    <View className="h-8 flex-row items-center gap-1 pl-3 pr-1">
      <Lamp circuit={scope.circuit} />
      <Pane onLayout={onLayout} className="flex-1 self-stretch">
        <Lines scope={scope} width={width} />
      </Pane>
    </View>
  );
}
