import type { ReactNode } from 'react';
import { usualValuesText } from '../../../data/locales/names';
import { CAPACITOR_KINDS, DIELECTRICS } from '../../../data/parts/capacitors';
import type { Dielectric } from '../../../types/circuit';
import { useWords } from '../words';
import { Choice } from './Choice';

interface DielectricChoiceProps {
  readonly id: string;
  readonly value: Dielectric;
  readonly onChange: (dielectric: Dielectric) => void;
}

export function DielectricChoice(props: DielectricChoiceProps): ReactNode {
  const words = useWords();
  const { t } = words;
  return (
    <Choice
      {...props}
      label={t('dielectric.label')}
      options={DIELECTRICS}
      name={(option) => t(`dielectric.${option}`)}
      detail={(option) => usualValuesText(CAPACITOR_KINDS[option], words)}
    />
  );
}
