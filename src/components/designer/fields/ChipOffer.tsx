import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withOwn } from '../../../data/designer/edits';
import { circuitFormOf, supplyOf, typedSupplyOf } from '../../../data/designer/form';
import { CHIP_IDS, CHIPS } from '../../../data/parts/chips';
import { formatPart } from '../../../data/values/format';
import { FieldLabel } from '../../controls/inputs/FieldLabel';
import { Button } from '../../controls/keys/Button';
import { useWords } from '../../controls/words';
import { useAppState } from '../../state/appState';
import { useDesigner } from '../../state/hooks';

/** Where the supply is outside the chip's range, the chips that run there. */
export function ChipOffer(): ReactNode {
  const { t, style } = useWords();
  const { designer } = useAppState().forms;
  const vcc = useDesigner((form) =>
    supplyOf(form) === undefined && circuitFormOf(form).vcc.draft !== 'waiting'
      ? typedSupplyOf(form)
      : undefined,
  );
  const chips = CHIP_IDS.filter((id) => vcc && vcc >= CHIPS[id].vccMin && vcc <= CHIPS[id].vccMax);
  return (
    chips.length > 0 && (
      <View>
        <FieldLabel label={t('designer.chipsThatRun', { vcc: formatPart(vcc, 'voltage', style) })} />
        <View className="flex-row flex-wrap gap-1">
          {chips.map((chipId) => (
            <Button
              key={chipId}
              testID={`use-${chipId}`}
              label={CHIPS[chipId].name}
              className="grow"
              onPress={() => designer.edit((form) => withOwn(form, { chipId }))}
            />
          ))}
        </View>
      </View>
    )
  );
}
