import { type ReactNode, useRef } from 'react';
import { withTolerance } from '../../data/designer/edits';
import { statedBothWays, toleranceEntries, toleranceRules, withSign } from '../../data/forms/tolerance';
import { dielectricOf } from '../../data/parts/capacitors';
import type { Circuit } from '../../types/circuit';
import type { ToleranceField } from '../../types/forms';
import type { Entry } from '../../types/values';
import { ToleranceInput } from '../circuit/ToleranceInput';
import { DielectricChoice } from '../controls/inputs/DielectricChoice';
import { Toggle } from '../controls/inputs/Toggle';
import { Pair } from '../controls/layout/Pair';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useEditOwn, useOwn } from '../state/hooks';

export function ToleranceFields({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const editOwn = useEditOwn();
  const entries = toleranceEntries(useOwn('tolerances'), circuit);
  const rules = toleranceRules(entries);
  const field = (name: ToleranceField, id: string): ReactNode => (
    <ToleranceInput field={name} id={id} entry={entries[name]} rule={rules[name]} />
  );

  // The ± takes the place of a minus, which comes back unless the figure has changed since.
  const oneWay = useRef<Entry>(undefined);
  function setBothWays(on: boolean): void {
    const [now, before] = [entries.tcCppm, oneWay.current];
    const off = before && withSign(before, '±').text === now.text ? before : withSign(now, '');
    oneWay.current = on ? now : undefined;
    designer.edit((form) => withTolerance(form, 'tcCppm', on ? withSign(now, '±') : off));
  }

  return (
    <>
      <DielectricChoice
        id="kind"
        value={dielectricOf(circuit)}
        onChange={(dielectric) => editOwn({ dielectric })}
      />
      <Pair>
        {field('rTolPct', 'r')}
        {field('cTolPct', 'c')}
      </Pair>
      <Pair>
        {field('tempMin', 'temp-min')}
        {field('tempMax', 'temp-max')}
      </Pair>
      <Pair>
        {field('tcRppm', 'tempco-r')}
        {field('tcCppm', 'tempco-c')}
      </Pair>
      <Toggle
        testID="tolerance-both-ways"
        label={t('tolerance.bothWays')}
        value={statedBothWays(entries.tcCppm) ?? entries.tcCppm.text.startsWith('±')}
        onChange={setBothWays}
      />
      <Pair>
        {field('runs', 'runs')}
        {circuit.pot > 0 && field('potTolPct', 'pot')}
      </Pair>
    </>
  );
}
