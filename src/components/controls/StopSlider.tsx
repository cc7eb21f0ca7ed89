import Slider from '@react-native-community/slider';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { clamp } from '../../data/drawings/shapes';
import { usePalette } from './theme';
import { useStable } from './useStable';

interface TrackProps {
  readonly testID: string;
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

const Track = memo(function Track({ testID, stop, last, onChange }: TrackProps): ReactNode {
  const palette = usePalette();
  // Under a finger the thumb moves itself, and a late `stop` must not pull it back.
  const [grabbedAt, setGrabbedAt] = useState<number>();
  return (
    <View aria-hidden>
      <Slider
        testID={testID}
        value={grabbedAt ?? stop}
        minimumValue={0}
        maximumValue={last}
        step={1}
        tapToSeek
        onSlidingStart={() => setGrabbedAt(stop)}
        onValueChange={onChange}
        onSlidingComplete={(moved) => {
          setGrabbedAt(undefined);
          onChange(moved);
        }}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.edge}
        thumbTintColor={palette.accent}
        style={{ height: 44 }}
      />
    </View>
  );
});

interface StopSliderProps extends TrackProps {
  readonly label: string;
  readonly valueText: string;
}

/** The wrapper speaks for the slider, which would otherwise announce a bare position, and on the web nothing. */
export function StopSlider({ testID, label, valueText, stop, last, onChange }: StopSliderProps): ReactNode {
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
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      className="flex-1 web:touch-pan-y"
    >
      {/* The graph is drawn first, and the thumb follows it. */}
      <Track testID={testID} stop={useDeferredValue(stop)} last={last} onChange={useStable(onChange)} />
    </View>
  );
}
