import type { ReactNode } from 'react';
import { View } from 'react-native';
import { circuitFormOf, topologyOf } from '../../data/forms/designer';
import { showing } from '../../data/forms/edits';
import { withAsked } from '../../data/forms/goal';
import { chosenParts, partChoices, solveForm, startOf } from '../../data/forms/solve';
import { partText, setupText } from '../../data/locales/names';
import { problemOf, type Start } from '../../data/solving/problem';
import { refOf } from '../../data/timer/parts';
import { orE24 } from '../../data/values/series';
import type { PartName } from '../../types/circuit';
import type { SolveForm } from '../../types/forms';
import { AimChoice } from '../circuit/SignalFields';
import { Choice } from '../controls/Choice';
import { FormScroll } from '../controls/FormScroll';
import { Link } from '../controls/Link';
import { Toggle } from '../controls/Toggle';
import { Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { ToDesigner } from '../frame/CircuitPage';
import { Page } from '../frame/Page';
import { Offers } from '../solve/Offers';
import { TargetFields } from '../solve/TargetFields';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

const GOALS = ['value', 'range'] as const;

function Solver({ start }: { readonly start: Start }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { designer } = useAppState().forms;
  const { solve: form, series } = useDesigner(circuitFormOf);
  const { topology, measuredC } = start.circuit;
  // A field settles as it leaves the screen, by when a row may have moved the design to another circuit.
  const ask = (changes: Partial<SolveForm>): void =>
    designer.amend((state) => (topologyOf(state) === topology ? withAsked(state, changes) : state));
  const problem = problemOf(start, form.aim, orE24(series));
  const isRange = form.kind === 'range';
  const choices = [...(isRange ? [] : (['any'] as const)), ...partChoices(form, start).flat()];
  const outcome = solveForm(form, problem);

  return (
    <FormScroll className="gap-2 px-3 pt-2">
      <Choice
        id="solve-goal"
        label={t('solve.goal')}
        hideLabel
        options={GOALS}
        value={form.kind}
        name={(goal) => t(`solve.${goal}`)}
        onChange={(kind) => ask({ kind })}
      />
      <TargetFields form={form} problem={problem} ask={ask} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {choices.length > Number(isRange) && (
          <View className="grow">
            <Choice<PartName | 'any'>
              id="solve"
              label={t(isRange ? 'designer.potOn' : 'solve.change')}
              options={choices}
              value={chosenParts(form, start) ?? 'any'}
              name={(part) => (part === 'any' ? t('solve.any') : refOf(part, topology))}
              onChange={(part) => ask({ part: part === 'any' ? undefined : part })}
            />
          </View>
        )}
        <AimChoice id="solve-aim" value={form.aim} onChange={(aim) => ask({ aim })} />
      </View>
      {isRange && !topology.ownPot && (
        <Toggle
          testID="solve-c"
          label={t('solve.changesC')}
          value={form.changesC}
          onChange={(changesC) => ask({ changesC })}
        />
      )}
      {problem.measured && (
        <Txt testID="solve-measured" size="small" ink="real">
          {t('measured.inUse', { value: partText('c', measuredC!, words) })}
        </Txt>
      )}
      <View className="pt-1">
        {outcome.kind === 'ready' ? (
          <Offers {...outcome.value} problem={problem} isRange={isRange} />
        ) : (
          <Hint>{t('solve.empty')}</Hint>
        )}
      </View>
      {isRange && !topology.ownPot && (
        <Link
          testID="solve-dimmer"
          label={t('solve.toDimmer')}
          onPress={() => designer.edit((state) => withAsked(showing(state, 'dimmer'), { kind: 'range' }))}
        />
      )}
    </FormScroll>
  );
}

export function Solve(): ReactNode {
  const words = useWords();
  const start = startOf(useDesigner((form) => form));
  return (
    <Page name="solve" subtitle={start && setupText(start.circuit, words)}>
      {start ? <Solver key={start.circuit.topology.id} start={start} /> : <ToDesigner />}
    </Page>
  );
}
