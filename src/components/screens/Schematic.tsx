import type { ReactNode } from 'react';
import { View } from 'react-native';
import { buildNotes } from '../../data/locales/resultText';
import type { Circuit } from '../../types/circuit';
import { HalfChoice } from '../circuit/HalfChoice';
import { Pinout } from '../circuit/Pinout';
import { SchematicSheet } from '../circuit/SchematicSheet';
import { Heading, Hint } from '../controls/content/Txt';
import { FormScroll } from '../controls/layout/FormScroll';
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
        <Heading>{words.t('schematic.pinout', { chip: circuit.chip.name })}</Heading>
        <Pinout dual={circuit.chip.dual} />
      </View>
    </FormScroll>
  );
}

export function Schematic(): ReactNode {
  return <CircuitPage name="schematic">{({ circuit }) => <Diagram circuit={circuit} />}</CircuitPage>;
}
