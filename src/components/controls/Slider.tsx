import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../data/values/clamp';
import { Adjustable, type Adjusted, sidewaysDrag } from './Adjustable';
import { useSize } from './useSize';
import { useStable } from './useStable';

const THUMB = 22;

/** A thumb on a track, for something with two ends. A sideways drag or a tap moves it. */
export function Slider({
  onChange,
  ...adjusted
}: Adjusted & { readonly onChange: (stop: number) => void }): ReactNode {
  const { testID, stop, last } = adjusted;
  const [{ width }, onLayout] = useSize((window) => ({ width: window.width / 2, height: 0 }));
  const moveTo = (wanted: number): void => onChange(clamp(Math.round(wanted), 0, last));
  const seek = useStable(({ x }: { x: number }) => moveTo((last * (x - THUMB / 2)) / (width - THUMB)));
  const gesture = useMemo(
    () =>
      Gesture.Race(
        sidewaysDrag(testID).onUpdate(seek),
        Gesture.Tap().runOnJS(true).maxDistance(8).onStart(seek),
      ),
    [testID, seek],
  );
  return (
    <Adjustable
      {...adjusted}
      gesture={gesture}
      onStep={(steps) => moveTo(stop + steps)}
      onLayout={onLayout}
      className="min-h-11 flex-[1.8] justify-center"
    >
      <View pointerEvents="none" className="h-1 rounded-full bg-edge" />
      <View
        pointerEvents="none"
        className="absolute rounded-full bg-accent"
        style={{ width: THUMB, height: THUMB, left: ((width - THUMB) * clamp(stop, 0, last)) / last }}
      />
    </Adjustable>
  );
}
