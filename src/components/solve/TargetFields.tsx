import { type ReactNode, useState } from 'react';
import { chosenParts, takesDuty } from '../../data/designer/solve';
import { dutyRule, mainField, mainRule } from '../../data/forms/signal';
import type { Words } from '../../data/locales/words';
import { ANY_DUTY, openDutyOf } from '../../data/solving/openDuty';
import type { Problem } from '../../data/solving/problem';
import { formatRough } from '../../data/values/format';
import type { SolveForm } from '../../types/forms';
import { DutyField, MainField } from '../circuit/SignalFields';
import { Hint } from '../controls/content/Txt';
import { NumberField } from '../controls/inputs/NumberField';
import { Pair } from '../controls/layout/Pair';
import { useWords } from '../controls/words';
import type { Asking } from './Options';

interface TargetFieldsProps extends Asking {
  readonly form: SolveForm;
  readonly problem: Problem;
}

/** What an empty duty means. */
function openDutyText(form: SolveForm, problem: Problem, { t, style }: Words): string {
  const { kept, ranges } = openDutyOf(problem);
  if (chosenParts(form, problem) || ranges === ANY_DUTY) return t('solve.anyDuty');
  return kept
    ? t('solve.keptDuty', { duty: formatRough(kept, 'percent', style) })
    : `${ranges.map(({ min, max }) => `${min}–${max}`).join(', ')} %`;
}

export function TargetFields({ form, problem, ask }: TargetFieldsProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { topology } = problem.circuit;
  const [startsEmpty] = useState(form[mainField(topology)].text === '');
  const isRange = form.kind === 'range';
  const ofDuties = isRange && topology.ownPot !== undefined;
  const end = (
    <NumberField
      id="solve-end"
      testID="solve-end"
      label={t(ofDuties ? 'solve.longest' : 'solve.to')}
      entry={form.end}
      rule={ofDuties ? dutyRule(form) : mainRule(topology)}
      onChange={(entry) => ask({ end: entry })}
    />
  );
  return (
    <>
      <Pair>
        <MainField
          id="solve-target"
          form={form}
          topology={topology}
          label={isRange && !ofDuties ? t('solve.from') : undefined}
          autoFocus={startsEmpty}
          onChange={ask}
        />
        {!isRange && takesDuty(form, topology) && (
          <DutyField
            id="solve-duty"
            form={form}
            placeholder={openDutyText(form, problem, words)}
            onChange={ask}
          />
        )}
        {isRange && !ofDuties && end}
      </Pair>
      {ofDuties && (
        <Pair>
          <DutyField id="solve-duty" form={form} label={t('solve.shortest')} placeholder="" onChange={ask} />
          {end}
        </Pair>
      )}
      {isRange && !topology.oneShot && <Hint>{t(ofDuties ? 'solve.pulses' : 'solve.ends')}</Hint>}
    </>
  );
}
