import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { CHIPS, HALVES } from '../../data/timer/chips';
import { Choice } from '../controls/Choice';
import { useAppState } from '../state/appState';
import { useWords } from '../controls/words';

/** Shown only for a dual timer. */
export function HalfChoice(): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState();
  const value = useStore(designer, (form) => (CHIPS[form.chipId].dual ? form.half : undefined));
  return (
    value && (
      <Choice
        id="half"
        label={t('chip.half')}
        options={HALVES}
        value={value}
        onChange={(half) => designer.setState({ half })}
      />
    )
  );
}
