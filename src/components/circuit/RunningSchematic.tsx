import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { drawLitPaths } from '../../data/drawings/litPaths';
import { drawSchematic, type Schematic } from '../../data/drawings/schematic';
import { sheetFor } from '../../data/drawings/sheet';
import type { Circuit } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import type { Ref } from '../../types/wiring';
import { Picture } from '../controls/content/Picture';
import { useWords } from '../controls/words';
import { InPhase } from '../running/InPhase';
import { useIsRunning } from '../state/hooks';
import { useRoutes } from '../state/routes';

interface RunningSchematicProps extends Size {
  readonly circuit: Circuit;
  readonly ringed?: Ref;
  /** Laid over it, given where its parts are and the scale that it is shown at. */
  readonly children?: (parts: Schematic['parts'], scale: number) => ReactNode;
}

/** The circuit, with its currents while it runs. In too low a room it scrolls. A tap opens the full sheet. */
export function RunningSchematic({ circuit, ringed, children, ...room }: RunningSchematicProps): ReactNode {
  const words = useWords();
  const routes = useRoutes();
  const running = useIsRunning();
  const sheet = sheetFor(circuit, room);
  const drawing = drawSchematic(circuit, sheet, words, ringed);
  const width = sheet.width * sheet.scale;
  return (
    <View testID="live-schematic" style={room}>
      <ScrollView
        bounces={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        <View>
          <Pressable
            role="button"
            aria-label={words.t('designer.fullSheet')}
            onPress={() => routes.navigate('schematic')}
            className="active:opacity-70"
          >
            {running &&
              [true, false].map((isHigh) => (
                <InPhase key={`${isHigh}`} testID={isHigh ? 'lit-charge' : 'lit-discharge'} isHigh={isHigh}>
                  <Picture drawing={drawLitPaths(circuit, isHigh, sheet)} width={width} />
                </InPhase>
              ))}
            <View>
              <Picture drawing={drawing} width={width} />
            </View>
          </Pressable>
          {children?.(drawing.parts, sheet.scale)}
        </View>
      </ScrollView>
    </View>
  );
}
