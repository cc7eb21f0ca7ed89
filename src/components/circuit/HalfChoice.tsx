import type { ReactNode } from 'react';
import { chipOf, circuitFormOf } from '../../data/designer/form';
import { HALVES } from '../../data/parts/chips';
import { Choice } from '../controls/inputs/Choice';
import { useWords } from '../controls/words';
import { useDesigner, useEditOwn } from '../state/hooks';

/** Shown only for a dual timer. */
export function HalfChoice(): ReactNode {
  const { t } = useWords();
  const editOwn = useEditOwn();
  const value = useDesigner((form) => (chipOf(form).dual ? circuitFormOf(form).half : undefined));
  return (
    value && (
      <Choice
        id="half"
        label={t('chip.half')}
        options={HALVES}
        value={value}
        onChange={(half) => editOwn({ half })}
      />
    )
  );
}
