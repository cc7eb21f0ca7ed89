import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { namedPartText } from '../../../data/locales/names';
import { fittedParts, refOf } from '../../../data/parts/timingParts';
import type { Circuit } from '../../../types/circuit';
import type { Size } from '../../../types/drawing';
import { RunningSchematic } from '../../circuit/RunningSchematic';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useView } from '../../state/hooks';
import { askFor } from '../fields/askFor';

const TARGET = 44;

/** The circuit as it stands. The part being edited is ringed, and a tap on a part edits it. */
export function LiveSchematic({ circuit, ...room }: Size & { readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const app = useAppState();
  const active = useView((state) => (state.active === 'wiper' ? 'pot' : state.active));
  const parts = fittedParts(circuit);
  const ringed = parts.find((part) => part === active);
  return (
    <RunningSchematic {...room} circuit={circuit} ringed={ringed && refOf(ringed, circuit.topology)}>
      {(places, scale) =>
        parts.map((part) => {
          const [x, y] = places[refOf(part, circuit.topology)]!;
          return (
            <Pressable
              key={part}
              testID={`part-${part}`}
              role="button"
              aria-label={words.t('designer.edit', { field: namedPartText(circuit, part, words) })}
              onPress={() => askFor(app, part)}
              className="absolute rounded active:bg-tint active:opacity-60"
              style={{
                left: Math.max(x * scale - 1.4 * TARGET, 0),
                top: y * scale - TARGET / 2,
                width: 1.8 * TARGET,
                height: TARGET,
              }}
            />
          );
        })
      }
    </RunningSchematic>
  );
}
