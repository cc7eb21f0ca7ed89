import type { ReactNode } from 'react';
import { View } from 'react-native';
import { buildNotes } from '../../data/locales/resultText';
import type { Analysis } from '../../types/timer';
import { HalfChoice } from '../circuit/HalfChoice';
import { Pinout } from '../circuit/Pinout';
import { SchematicSheet } from '../circuit/SchematicSheet';
import { Heading, Hint } from '../controls/content/Txt';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';

export function Schematic({ analysis: { circuit } }: { readonly analysis: Analysis }): ReactNode {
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
