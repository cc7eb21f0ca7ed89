import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHIP_IDS, CHIPS } from '../../data/timer/chips';
import { formatPart } from '../../data/values/format';
import type { ChipId } from '../../types/chip';
import { Icon } from '../controls/Icon';
import { Row } from '../controls/Row';
import { Sheet } from '../controls/Sheet';
import { Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';

export function ChipSheet({
  chosen,
  onClose,
}: {
  readonly chosen: ChipId;
  readonly onClose: () => void;
}): ReactNode {
  const { t, style } = useWords();
  const { designer } = useAppState().forms;
  const choose = (chipId: ChipId): void => {
    designer.edit((form) => ({ ...form, chipId }));
    onClose();
  };
  return (
    <Sheet title={t('chip.label')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('chip.label')}>
        {CHIP_IDS.map((id) => CHIPS[id]).map((chip) => (
          <Row
            key={chip.id}
            testID={`chip-${chip.id}`}
            role="radio"
            aria-checked={chip.id === chosen}
            onPress={() => choose(chip.id)}
          >
            <View className="flex-1">
              <Txt bold>
                {chip.name}
                <Hint>{`  ${t(`chip.${chip.dual ? 'dual' : chip.process}`)}`}</Hint>
              </Txt>
              <Hint>
                {t('chip.limits', {
                  min: formatPart(chip.vccMin, 'voltage', style),
                  max: formatPart(chip.vccMax, 'voltage', style),
                  frequency: formatPart(chip.maxFreqHz, 'frequency', style),
                })}
              </Hint>
            </View>
            {chip.id === chosen && <Icon name="check" ink="accent" />}
          </Row>
        ))}
      </View>
    </Sheet>
  );
}
