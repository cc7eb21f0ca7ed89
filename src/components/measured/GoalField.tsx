import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goalOf, withGoal } from '../../data/designer/goal';
import { takesDuty } from '../../data/designer/solve';
import { timesText } from '../../data/locales/names';
import { timesOf } from '../../data/timer/times';
import { textUnder } from '../../data/values/entry';
import type { Analysis } from '../../types/timer';
import { MainField } from '../circuit/SignalFields';
import { Hint, Txt } from '../controls/content/Txt';
import { Pair } from '../controls/layout/Pair';
import { useWords } from '../controls/words';
import { useAppState } from '../state/appState';
import { useDesigner, useTerms } from '../state/hooks';

/** The goal that advice will aim at, beside what real parts give. Its duty or far end is changed in Solve. */
export function GoalField({ analysis: { circuit, real } }: { readonly analysis: Analysis }): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const { designer } = useAppState().forms;
  const goal = goalOf(useDesigner((form) => form));
  const { topology } = circuit;
  const terms = useTerms();
  const rest = [
    takesDuty(goal, topology) &&
      goal.duty.text &&
      t('measured.goalDuty', { duty: textUnder(goal.duty, style.mark) }),
    goal.kind === 'range' && goal.end.text && t('measured.goalEnd', { end: textUnder(goal.end, style.mark) }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Pair>
      <MainField
        id="measured-goal"
        label={t('measured.goal')}
        form={goal}
        topology={topology}
        onChange={(changes) => designer.amend((form) => withGoal(form, { ...goalOf(form), ...changes }))}
      />
      <View className="grow justify-end pb-0.5">
        {rest !== '' && (
          <Txt testID="measured-goal-rest" size="small">
            {rest}
          </Txt>
        )}
        {real.kind === 'running' && (
          <Hint testID="measured-expected">
            {t('measured.expected', {
              times: timesText(topology, timesOf(real), words, terms),
            })}
          </Hint>
        )}
      </View>
    </Pair>
  );
}
