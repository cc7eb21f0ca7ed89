import type { ReactNode } from 'react';
import { View } from 'react-native';
import { circuitFormOf, supplyOf, typedSupplyOf } from '../../../data/designer/form';
import { CHIP_IDS, CHIPS, runsOn } from '../../../data/parts/chips';
import { formatPart } from '../../../data/values/format';
import { FieldLabel } from '../../controls/inputs/FieldLabel';
import { Button } from '../../controls/keys/Button';
import { useWords } from '../../controls/words';
import { useDesigner, useEditOwn } from '../../state/hooks';

/** Where the supply is outside the chip's range, the chips that run there. */
export function ChipOffer(): ReactNode {
  const { t, style } = useWords();
  const editOwn = useEditOwn();
  const vcc = useDesigner((form) =>
    supplyOf(form) === undefined && circuitFormOf(form).vcc.draft !== 'waiting'
      ? typedSupplyOf(form)
      : undefined,
  );
  const chips = CHIP_IDS.filter((id) => vcc && runsOn(id, vcc));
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
              onPress={() => editOwn({ chipId })}
            />
          ))}
        </View>
      </View>
    )
  );
}
