import type { ReactNode } from 'react';
import { DIELECTRICS } from '../../data/saved/formats';
import type { Dielectric } from '../../types/saved';
import { Choice } from './Choice';
import { useWords } from './words';

interface DielectricChoiceProps {
  readonly value: Dielectric;
  readonly onChange: (dielectric: Dielectric) => void;
}

export function DielectricChoice(props: DielectricChoiceProps): ReactNode {
  const { t } = useWords();
  return (
    <Choice
      {...props}
      id="dielectric"
      label={t('dielectric.label')}
      options={DIELECTRICS}
      name={(option) => t(`dielectric.${option}`)}
    />
  );
}
