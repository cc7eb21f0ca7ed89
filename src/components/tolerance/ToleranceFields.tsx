import type { ReactNode } from 'react';
import { circuitFormOf } from '../../data/forms/designer';
import { withDielectric, withOwn } from '../../data/forms/edits';
import { toleranceEntries, toleranceRules } from '../../data/forms/tolerance';
import { dielectricOf } from '../../data/timer/capacitors';
import type { Circuit } from '../../types/circuit';
import type { ToleranceField } from '../../types/forms';
import { DielectricChoice } from '../controls/DielectricChoice';
import { NumberField } from '../controls/NumberField';
import { Pair } from '../controls/Pair';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

export function ToleranceFields({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const entries = toleranceEntries(
    useDesigner((form) => circuitFormOf(form).tolerances),
    circuit,
  );
  const rules = toleranceRules(entries);
  const field = (name: ToleranceField, id: string): ReactNode => (
    <NumberField
      id={`tolerance-${id}`}
      testID={`tolerance-${id}`}
      label={t(`tolerance.${name}`)}
      entry={entries[name]}
      rule={rules[name]}
      onChange={(entry) =>
        designer.setState((form) =>
          withOwn(form, { tolerances: { ...circuitFormOf(form).tolerances, [name]: entry } }),
        )
      }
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
        id="kind"
        value={dielectricOf(circuit)}
        onChange={(kind) => designer.setState((form) => withDielectric(form, kind))}
      />
      <Pair>
        {field('tcRppm', 'tempco-r')}
        {field('tcCppm', 'tempco-c')}
      </Pair>
      <Pair>
        {field('runs', 'runs')}
        {circuit.pot > 0 && field('potTolPct', 'pot')}
      </Pair>
    </>
  );
}
