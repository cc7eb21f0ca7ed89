import type { ReactNode } from 'react';
import { circuitFormOf, rulesOf } from '../../data/forms/designer';
import { partText } from '../../data/locales/names';
import type { ResistorName } from '../../types/circuit';
import { Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { useDesigner } from '../state/hooks';
import { Bands } from './Bands';
import { CircuitField, useFieldState } from './CircuitField';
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

/** The kind and the measured value, once there is either. */
function CapacitorNote(): ReactNode {
  const words = useWords();
  const { t } = words;
  const dielectric = useDesigner((form) => circuitFormOf(form).dielectric);
  const measuredC = useDesigner((form) => circuitFormOf(form).measuredC);
  const notes = [
    dielectric && t(`dielectric.${dielectric}`),
    measuredC && t('designer.measuredC', { value: partText('c', measuredC, words) }),
  ];
  return (
    <Txt testID="capacitor-note" size="caption" ink={measuredC ? 'real' : 'muted'} className="ml-auto">
      {notes.filter(Boolean).join(' · ')}
    </Txt>
  );
}

export function CapacitorField(): ReactNode {
  return <CircuitField field="c" aside={<CapacitorNote />} after={<PartTuner part="c" />} />;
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
  return <CircuitField field="wiper" after={<LevelTuner field="wiper" />} />;
}
