import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { drawSchematic, legible, type Schematic } from '../../data/drawings/schematic';
import type { Circuit } from '../../types/circuit';
import type { Size } from '../../types/drawing';
import type { Ref } from '../../types/wiring';
import { Picture } from '../controls/Picture';
import { useWords } from '../controls/words';
import { LitPaths } from '../running/LitPaths';
import { useIsRunning } from '../state/hooks';
import { useRoutes } from '../state/routes';

/** A wider sheet would be a few thin lines. */
const MOST_ASPECT = 2;

interface RunningSchematicProps extends Size {
  readonly circuit: Circuit;
  readonly ringed?: Ref;
  /** Laid over it, given where its parts are and the scale that it is shown at. */
  readonly children?: (parts: Schematic['parts'], scale: number) => ReactNode;
}

/** The circuit in whatever room there is, with its currents while it runs. A tap opens the full sheet. */
export function RunningSchematic({ circuit, ringed, children, ...room }: RunningSchematicProps): ReactNode {
  const words = useWords();
  const routes = useRoutes();
  const running = useIsRunning();
  const width = Math.min(room.width, MOST_ASPECT * room.height);
  const sheet = drawSchematic(circuit, { width, height: room.height }, words, ringed);
  const scale = width / sheet.width;
  return (
    <View testID="live-schematic" className="self-center" style={{ width, height: room.height }}>
      <Pressable
        role="button"
        aria-label={words.t('designer.fullSheet')}
        onPress={() => routes.navigate('schematic')}
        className="active:opacity-70"
      >
        {running &&
          [true, false].map((isHigh) => (
            <LitPaths key={`${isHigh}`} circuit={circuit} isHigh={isHigh} sheet={sheet} width={width} />
          ))}
        <View>
          <Picture drawing={legible(sheet, scale, circuit)} width={width} />
        </View>
      </Pressable>
      {children?.(sheet.parts, scale)}
    </View>
  );
}
