import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withOwn } from '../../../data/designer/edits';
import { chipOf, topologyOf, typedSupplyOf } from '../../../data/designer/form';
import { resultsOf } from '../../../data/designer/results';
import { figureText } from '../../../data/locales/names';
import { CHIP_IDS, CHIPS } from '../../../data/parts/chips';
import { clamp } from '../../../data/values/clamp';
import { formatPart } from '../../../data/values/format';
import type { Chip, ChipId } from '../../../types/chip';
import { Icon } from '../../controls/content/Icon';
import { Hint, Txt } from '../../controls/content/Txt';
import { Row } from '../../controls/layout/Row';
import { type Closable, Sheet } from '../../controls/layout/Sheet';
import { useWords } from '../../controls/words';
import { useDesigner, useEditOwn } from '../../state/hooks';

/** What the present circuit does on a chip, or why it cannot run there. */
function OnChip({ chip }: { readonly chip: Chip }): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const form = useDesigner((state) => state);
  const { analysis, answers } = resultsOf(withOwn(form, { chipId: chip.id }));
  const vcc = typedSupplyOf(form) ?? chip.vccMin;
  const limit = clamp(vcc, chip.vccMin, chip.vccMax);
  const { oneShot } = topologyOf(form);
  const names = oneShot
    ? (['high', 'supplyDischarging', 'batteryLife'] as const)
    : (['frequency', 'supplyAverage', 'batteryLife'] as const);
  const real = answers?.real;
  const figures = real && names.map((name) => figureText(name, real[name], style)).join(' · ');
  const trouble =
    limit !== vcc
      ? t(vcc < limit ? 'chip.tooLow' : 'chip.tooHigh', { limit: formatPart(limit, 'voltage', style) })
      : analysis?.warnings[0] && t(`warningName.${analysis.warnings[0].code}`);
  return (
    <>
      {figures && (
        <Txt
          size="small"
          ink="real"
          bold
          figures
        >{`${oneShot ? t('chip.atRest', { figures }) : figures} `}</Txt>
      )}
      {trouble && (
        <Txt size="small" ink="caution">
          {trouble}
        </Txt>
      )}
    </>
  );
}

export function ChipSheet({ onClose }: Closable): ReactNode {
  const chosen = useDesigner(chipOf).id;
  const { t, style } = useWords();
  const editOwn = useEditOwn();
  const choose = (chipId: ChipId): void => {
    editOwn({ chipId });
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
              <OnChip chip={chip} />
            </View>
            {chip.id === chosen && <Icon name="check" ink="accent" />}
          </Row>
        ))}
      </View>
      <Hint className="px-4 py-2">{t('chip.hint')}</Hint>
    </Sheet>
  );
}
