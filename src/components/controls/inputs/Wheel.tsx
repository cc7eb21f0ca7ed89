import { range } from 'd3-array';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { line } from '../../../data/drawings/shapes';
import type { Drawing } from '../../../types/drawing';
import { Picture } from '../content/Picture';
import { useStable } from '../useStable';
import { Adjustable, type Adjusted, sidewaysDrag } from './Adjustable';

/** The drag for one step: wide enough for a thumb to land on any one value. */
const PITCH = 12;
const LONG_EVERY = 4;
const RIDGES = 32;

const RIDGED: Drawing = {
  width: RIDGES * PITCH,
  height: 20,
  labels: [],
  strokes: [
    {
      stroke: 'edge',
      width: 1.5,
      d: range(RIDGES)
        .map((ridge) =>
          line(ridge * PITCH, ridge % LONG_EVERY ? 6 : 1, ridge * PITCH, ridge % LONG_EVERY ? 14 : 19),
        )
        .join(''),
    },
  ],
};
const FACE = <Picture drawing={RIDGED} />;

/** `drag` is the same object for all the steps of one turn. */
type OnStep = (steps: number, drag?: object) => void;

function turning(testID: string, onStep: OnStep): ReturnType<typeof sidewaysDrag> {
  let drag = { turned: 0 };
  return sidewaysDrag(testID)
    .onStart(() => void (drag = { turned: 0 }))
    .onUpdate(({ translationX }) => {
      const steps = Math.round(translationX / PITCH) - drag.turned;
      drag.turned += steps;
      if (steps !== 0) onStep(steps, drag);
    });
}

/** A thumbwheel. It turns by the distance dragged, so touching it never makes a value jump. */
export function Wheel({ onStep, ...adjusted }: Adjusted & { readonly onStep: OnStep }): ReactNode {
  const step = useStable(onStep);
  const gesture = useMemo(() => turning(adjusted.testID, step), [adjusted.testID, step]);
  return (
    <Adjustable
      {...adjusted}
      gesture={gesture}
      onStep={step}
      className="min-w-11 flex-1 justify-center overflow-hidden"
    >
      <View className="absolute" style={{ left: ((adjusted.stop % LONG_EVERY) - LONG_EVERY) * PITCH }}>
        {FACE}
      </View>
    </Adjustable>
  );
}
