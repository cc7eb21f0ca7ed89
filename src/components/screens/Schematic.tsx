import type { ReactNode } from 'react';
import { View } from 'react-native';
import { buildNotes } from '../../data/locales/resultText';
import type { Circuit } from '../../types/circuit';
import { HalfChoice } from '../circuit/HalfChoice';
import { SchematicSheet } from '../circuit/SchematicSheet';
import { FormScroll } from '../controls/FormScroll';
import { Hint } from '../controls/Txt';
import { useWords } from '../controls/words';
import { CircuitPage } from '../frame/CircuitPage';

function Diagram({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const words = useWords();

  return (
    <FormScroll typed={false} className="gap-3 pb-4">
      <SchematicSheet circuit={circuit} />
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
