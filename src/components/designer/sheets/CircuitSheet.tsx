import type { ReactNode } from 'react';
import { View } from 'react-native';
import { circuitsOn } from '../../../data/circuits/table';
import { withTopology } from '../../../data/designer/edits';
import { topologyOf } from '../../../data/designer/form';
import { GRID } from '../../../data/drawings/layouts/layout';
import { drawSchematic } from '../../../data/drawings/schematic';
import { CHIPS } from '../../../data/parts/chips';
import type { Topology } from '../../../types/circuit';
import { Icon } from '../../controls/content/Icon';
import { Picture } from '../../controls/content/Picture';
import { Hint, Txt } from '../../controls/content/Txt';
import { Row } from '../../controls/layout/Row';
import { type Closable, Sheet } from '../../controls/layout/Sheet';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useDesigner } from '../../state/hooks';

function Thumbnail({ topology }: { readonly topology: Topology }): ReactNode {
  const circuit = { ...topology.defaults, topology, chip: CHIPS.NE555, half: 'A', vcc: 9 } as const;
  const { strokes, ...size } = drawSchematic(circuit, GRID, useWords());
  const bold = strokes.map((stroke) => ({ ...stroke, width: stroke.width && 2.5 }));
  return <Picture drawing={{ ...size, strokes: bold, labels: [] }} width={136} />;
}

export function CircuitSheet({ onClose }: Closable): ReactNode {
  const chosen = useDesigner(topologyOf);
  const { t } = useWords();
  const { designer } = useAppState().forms;
  return (
    <Sheet title={t('designer.circuit')} onClose={onClose}>
      <Txt testID="circuit-about" size="small" className="px-4 py-2">
        {t(`modeAbout.${chosen.mode}`)}
      </Txt>
      <View role="radiogroup" aria-label={t('designer.circuit')}>
        {circuitsOn(chosen.mode).map((topology) => (
          <Row
            key={topology.id}
            testID={`circuit-${topology.id}`}
            role="radio"
            aria-checked={topology === chosen}
            onPress={() => {
              designer.edit((form) => withTopology(form, topology.id));
              onClose();
            }}
          >
            <Thumbnail topology={topology} />
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Txt bold>{t(`circuit.${topology.id}.name`)}</Txt>
                {topology === chosen && <Icon name="check" ink="accent" />}
              </View>
              <Hint>{t(`circuit.${topology.id}.about`)}</Hint>
            </View>
          </Row>
        ))}
      </View>
    </Sheet>
  );
}
