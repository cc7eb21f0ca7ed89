import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wiringOf } from '../../data/circuits/wiring';
import { GRID } from '../../data/drawings/layouts/layout';
import { LAYOUTS } from '../../data/drawings/layouts/table';
import { drawSchematic } from '../../data/drawings/schematic';
import { partValue, setupText } from '../../data/locales/names';
import { clamp } from '../../data/values/clamp';
import type { Circuit } from '../../types/circuit';
import { Plate } from '../controls/content/Plate';
import { useWords } from '../controls/words';

const STRETCH = 1.45;
/** Leaves the longest values clear of a dual timer's two-digit pin numbers. */
const LEAST_WIDTH = GRID.width + 24;

/** The whole schematic, across the screen. */
export function SchematicSheet({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const parts = wiringOf(circuit)
    .parts.map((part) => `${part.ref} ${partValue(part, words)}`)
    .join(', ');
  return (
    <View className="border-b border-line bg-panel py-3">
      <Plate
        testID="schematic"
        label={words.t('schematic.label', { setup: setupText(circuit, words), parts })}
        draw={(width) =>
          drawSchematic(
            circuit,
            {
              width: clamp(width, LEAST_WIDTH, 440),
              height: STRETCH * LAYOUTS[circuit.topology.id](circuit).height,
            },
            words,
          )
        }
        maxWidth={620}
      />
    </View>
  );
}
