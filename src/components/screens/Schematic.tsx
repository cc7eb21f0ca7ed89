import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wiringOf } from '../../data/circuits/wiring';
import { LAYOUTS } from '../../data/drawings/layouts/table';
import { drawSchematic } from '../../data/drawings/schematic';
import { partValue, setupText } from '../../data/locales/names';
import { buildNotes } from '../../data/locales/resultText';
import type { Circuit } from '../../types/circuit';
import { HalfChoice } from '../circuit/HalfChoice';
import { FormScroll } from '../controls/FormScroll';
import { Plate } from '../controls/Plate';
import { Hint } from '../controls/Txt';
import { useWords } from '../controls/words';
import { CircuitPage } from '../frame/CircuitPage';

const STRETCH = 1.45;

function Diagram({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const parts = wiringOf(circuit)
    .parts.map((part) => `${part.ref} ${partValue(part, words)}`)
    .join(', ');
  return (
    <FormScroll typed={false} className="gap-3 pb-4">
      <View className="border-b border-line bg-panel py-3">
        <Plate
          testID="schematic"
          label={words.t('schematic.label', { setup: setupText(circuit, words), parts })}
          draw={(width) =>
            drawSchematic(
              circuit,
              { width: Math.min(width, 440), height: STRETCH * LAYOUTS[circuit.topology.id](circuit).height },
              words,
            )
          }
          maxWidth={620}
        />
      </View>
      <View className="gap-2 px-4">
        <HalfChoice />
        {buildNotes(circuit, words).map((note) => (
          <Hint key={note}>{note}</Hint>
        ))}
      </View>
    </FormScroll>
  );
}

export function Schematic(): ReactNode {
  return <CircuitPage name="schematic">{({ circuit }) => <Diagram circuit={circuit} />}</CircuitPage>;
}
