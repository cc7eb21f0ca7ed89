import type { ReactNode } from 'react';
import { withOwn } from '../../data/designer/edits';
import { chipOf, circuitFormOf } from '../../data/designer/form';
import { HALVES } from '../../data/parts/chips';
import { Choice } from '../controls/inputs/Choice';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

/** Shown only for a dual timer. */
export function HalfChoice(): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const value = useDesigner((form) => (chipOf(form).dual ? circuitFormOf(form).half : undefined));
  return (
    value && (
      <Choice
        id="half"
        label={t('chip.half')}
        options={HALVES}
        value={value}
        onChange={(half) => designer.edit((form) => withOwn(form, { half }))}
      />
    )
  );
}
