import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { dielectricFields, toleranceRules } from '../../data/forms/tolerance';
import type { Tolerances } from '../../types/tolerance';
import { DielectricChoice } from '../controls/DielectricChoice';
import { NumberField } from '../controls/NumberField';
import { Pair } from '../controls/Pair';
import { useAppState } from '../state/appState';
import { useWords } from '../controls/words';

export const ToleranceFields = memo(function ToleranceFields(): ReactNode {
  const { t } = useWords();
  const { tolerance } = useAppState();
  const form = useStore(tolerance);
  const rules = toleranceRules(form);
  const field = (name: keyof Tolerances, id: string): ReactNode => (
    <NumberField
      id={`tolerance-${id}`}
      testID={`tolerance-${id}`}
      label={t(`tolerance.${name}`)}
      entry={form[name]}
      rule={rules[name]}
      onChange={(entry) => tolerance.setState({ [name]: entry })}
      required
    />
  );
  return (
    <>
      <Pair>
        {field('rTolPct', 'r')}
        {field('cTolPct', 'c')}
      </Pair>
      <Pair>
        {field('tempMin', 'temp-min')}
        {field('tempMax', 'temp-max')}
      </Pair>
      <DielectricChoice
        value={form.dielectric}
        onChange={(dielectric) => tolerance.setState(dielectricFields(dielectric))}
      />
      <Pair>
        {field('tcRppm', 'tempco-r')}
        {field('tcCppm', 'tempco-c')}
      </Pair>
      {field('runs', 'runs')}
    </>
  );
});
