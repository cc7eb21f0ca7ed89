import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rulesOf } from '../../../data/designer/form';
import type { ResistorName } from '../../../types/circuit';
import { Bands } from '../../circuit/Bands';
import { useWords } from '../../controls/words';
import { useDesigner } from '../../state/hooks';
import { CircuitField, useFieldState } from './CircuitField';
import { SliderEnds } from './SliderEnds';
import { LevelTuner, PartTuner } from './Tuners';

function ResistorBands({ part }: { readonly part: ResistorName }): ReactNode {
  const { value, series } = useFieldState(part);
  return value !== undefined && <Bands id={part} ohms={value} series={series} />;
}

export function ResistorField({ part }: { readonly part: ResistorName }): ReactNode {
  const { t } = useWords();
  const optional = useDesigner((form) => rulesOf(form)[part]?.optional);
  return (
    <CircuitField
      field={part}
      placeholder={optional ? t('field.none') : undefined}
      aside={<ResistorBands part={part} />}
      after={<PartTuner part={part} />}
    />
  );
}

export function PotField({ optional }: { readonly optional?: boolean }): ReactNode {
  const { t } = useWords();
  return (
    <CircuitField
      field="pot"
      label={`P, ${t('field.pot').toLowerCase()}`}
      placeholder={optional ? t('field.none') : undefined}
      after={<PartTuner part="pot" />}
    />
  );
}

export function WiperField(): ReactNode {
  return (
    <View>
      <CircuitField field="wiper" after={<LevelTuner field="wiper" restsAt={() => 50} />} />
      <SliderEnds field="wiper" />
    </View>
  );
}
