import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { circuitFormOf } from '../../data/designer/form';
import { chosenParts, partChoices, problemIn } from '../../data/designer/solve';
import { refOf } from '../../data/parts/timingParts';
import type { Start } from '../../data/solving/problem';
import type { PartName, Topology } from '../../types/circuit';
import type { SolveForm } from '../../types/forms';
import { AimChoice } from '../circuit/SignalFields';
import { Choice } from '../controls/inputs/Choice';
import { useWords } from '../controls/words';
import { useDesigner } from '../state/hooks';

const GOALS = ['value', 'range'] as const;

export interface Asking {
  readonly ask: (changes: Partial<SolveForm>) => void;
}

export const useAsked = <Name extends keyof SolveForm>(name: Name): SolveForm[Name] =>
  useDesigner((form) => circuitFormOf(form).solve[name]);

export function GoalChoice({ ask }: Asking): ReactNode {
  const { t } = useWords();
  return (
    <Choice
      id="solve-goal"
      label={t('solve.goal')}
      hideLabel
      options={GOALS}
      value={useAsked('kind')}
      name={(goal) => t(`solve.${goal}`)}
      onChange={(kind) => ask({ kind })}
    />
  );
}

const useParts = (
  pick: (form: SolveForm, start: Start) => readonly PartName[] | undefined,
): readonly PartName[] | undefined =>
  useDesigner(
    useShallow((form) => {
      const problem = problemIn(form);
      return problem && pick(circuitFormOf(form).solve, problem);
    }),
  );

/** What may change, and the answer to aim at. Typing a target does not render these again. */
export function Options({ topology, ask }: Asking & { readonly topology: Topology }): ReactNode {
  const { t } = useWords();
  const [isRange, aim] = [useAsked('kind') === 'range', useAsked('aim')];
  const parts = useParts((form, start) => partChoices(form, start).flat()) ?? [];
  const chosen = useParts(chosenParts);
  const isFixed = isRange && topology.ownPot !== undefined;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {!isFixed && (
        <Choice<PartName | 'any'>
          id="solve"
          label={t(isRange ? 'designer.potOn' : 'solve.change')}
          options={isRange ? parts : ['any', ...parts]}
          value={chosen ?? 'any'}
          name={(part) => (part === 'any' ? t('solve.any') : refOf(part, topology))}
          onChange={(part) => ask({ part: part === 'any' ? undefined : part })}
          className="grow"
        />
      )}
      <AimChoice id="solve-aim" value={aim} onChange={(answer) => ask({ aim: answer })} />
    </View>
  );
}
