import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../../data/values/clamp';
import { useSize } from '../layout/useSize';
import { useStable } from '../useStable';
import { Adjustable, type Adjusted, sidewaysDrag } from './Adjustable';
import { useEndEntry } from './UnitKeys';

const THUMB = 22;

/** `drag` is the same object for all the moves of one drag. */
type OnMove = (to: number, drag?: object) => void;

function sliding(testID: string, seek: OnMove): ReturnType<typeof Gesture.Race> {
  let drag = {};
  return Gesture.Race(
    sidewaysDrag(testID)
      .onStart(() => void (drag = {}))
      .onUpdate(({ x }) => seek(x, drag)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(8)
      .onStart(({ x }) => seek(x)),
  );
}

/** A thumb on a track, for something with two ends. A sideways drag or a tap moves it. */
export function Slider({ onChange, ...adjusted }: Adjusted & { readonly onChange: OnMove }): ReactNode {
  const { testID, stop, last } = adjusted;
  const [{ width }, onLayout] = useSize((window) => ({ width: window.width / 2, height: 0 }));
  const endEntry = useEndEntry();
  const moveTo: OnMove = (wanted, drag) => {
    endEntry();
    onChange(clamp(Math.round(wanted), 0, last), drag);
  };
  const seek = useStable((x: number, drag?: object) =>
    moveTo((last * (x - THUMB / 2)) / (width - THUMB), drag),
  );
  const gesture = useMemo(() => sliding(testID, seek), [testID, seek]);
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
