import type { ReactNode } from 'react';
import { View } from 'react-native';
import { drawSchematic } from '../../data/drawings/schematic';
import { buildNotes, partValue, setupText } from '../../data/locales/messages';
import { wiringOf } from '../../data/timer/wiring';
import type { Circuit } from '../../types/timer';
import { FormScroll } from '../controls/FormScroll';
import { Plate } from '../controls/Plate';
import { Heading, Hint } from '../controls/Txt';
import { CircuitPage } from '../frame/CircuitPage';
import { HalfChoice } from '../circuit/HalfChoice';
import { useWords } from '../controls/words';

function Sheet({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const setup = setupText(circuit, words);
  const parts = wiringOf(circuit)
    .parts.map((part) => `${part.ref} ${partValue(part, words.style)}`)
    .join(', ');
  return (
    <FormScroll className="gap-3 py-4">
      <View className="px-4">
        <Heading>{setup}</Heading>
      </View>
      <View className="border-y border-line bg-panel py-3">
        <Plate
          testID="schematic"
          label={words.t('schematic.label', { setup, parts })}
          draw={() => drawSchematic(circuit, words)}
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
  return <CircuitPage name="schematic">{({ circuit }) => <Sheet circuit={circuit} />}</CircuitPage>;
}
