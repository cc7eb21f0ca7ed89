import Slider from '@react-native-community/slider';
import { type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { clamp } from '../../data/drawings/shapes';
import { usePalette } from './theme';

interface StopSliderProps {
  readonly testID: string;
  readonly label: string;
  readonly valueText: string;
  /** From 0 to `last`. */
  readonly stop: number;
  readonly last: number;
  readonly onChange: (stop: number) => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Readonly<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const TRACK = { height: 44 };

/** The wrapper speaks for the slider, which would otherwise announce a bare position, and on the web nothing. */
export function StopSlider({ testID, label, valueText, stop, last, onChange }: StopSliderProps): ReactNode {
  const palette = usePalette();
  // On the web the slider also reports positions that it was given, which must not overwrite a typed value.
  const held = useRef(false);
  const nudge = (name: string): void => {
    const step = STEPS[name];
    if (step) onChange(clamp(stop + step, 0, last));
  };
  const webKeys = { onKeyDown: ({ key }: { key: string }) => nudge(key) };

  return (
    <View
      {...webKeys}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={stop}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) => nudge(nativeEvent.actionName)}
      className="flex-1 web:touch-pan-y"
    >
      <View aria-hidden>
        <Slider
          testID={testID}
          value={stop}
          minimumValue={0}
          maximumValue={last}
          step={1}
          tapToSeek
          onSlidingStart={() => (held.current = true)}
          onValueChange={(moved) => held.current && onChange(moved)}
          onSlidingComplete={(moved) => {
            held.current = false;
            onChange(moved);
          }}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.edge}
          thumbTintColor={palette.accent}
          style={TRACK}
        />
      </View>
    </View>
  );
}
