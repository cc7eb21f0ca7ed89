import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { circuitFormOf } from '../../data/forms/designer';
import { withAsked } from '../../data/forms/goal';
import { mainField, mainRule } from '../../data/forms/signal';
import {
  chosenPart,
  circuitToSolve,
  kindOfGoal,
  partChoices,
  solveForm,
  takesDuty,
} from '../../data/forms/solve';
import { partText, setupText } from '../../data/locales/names';
import { refOf } from '../../data/timer/parts';
import type { Circuit, PartName } from '../../types/circuit';
import type { SolveForm } from '../../types/forms';
import { AimChoice, DutyField, MainField } from '../circuit/SignalFields';
import { Choice } from '../controls/Choice';
import { FormScroll } from '../controls/FormScroll';
import { NumberField } from '../controls/NumberField';
import { Pair } from '../controls/Pair';
import { Toggle } from '../controls/Toggle';
import { Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { ToDesigner } from '../frame/CircuitPage';
import { Page } from '../frame/Page';
import { Offers } from '../solve/Offers';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

const GOALS = ['value', 'range'] as const;

/** `blank` is a part that the Designer has no value for, which is then the one to find. */
function Solver({ circuit, blank }: { readonly circuit: Circuit; readonly blank?: PartName }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { designer } = useAppState().forms;
  const typed = useDesigner((state) => circuitFormOf(state).solve);
  const ask = (changes: Partial<SolveForm>): void => designer.amend((state) => withAsked(state, changes));
  const form = blank ? { ...typed, part: blank } : typed;
  const series = useDesigner((state) => circuitFormOf(state).series);
  const { topology, measuredC } = circuit;
  const [startsEmpty] = useState(form[mainField(topology)].text === '');
  const isRange = kindOfGoal(form, circuit) === 'range';
  const bothResistors = takesDuty(form, circuit) && form.duty.text.trim() !== '';
  const outcome = solveForm(form, circuit, series);

  return (
    <FormScroll className="gap-2 px-3 pt-2">
      {!topology.ownPot && (
        <Choice
          id="solve-goal"
          label={t('solve.goal')}
          hideLabel
          options={GOALS}
          value={form.kind}
          name={(goal) => t(`solve.${goal}`)}
          onChange={(kind) => ask({ kind })}
        />
      )}
      <Pair>
        <MainField
          id="solve-target"
          form={form}
          topology={topology}
          label={isRange ? t('solve.from') : undefined}
          autoFocus={startsEmpty}
          onChange={ask}
        />
        {takesDuty(form, circuit) && <DutyField id="solve-duty" form={form} onChange={ask} />}
        {isRange && (
          <NumberField
            id="solve-end"
            testID="solve-end"
            label={t('solve.to')}
            entry={form.end}
            rule={mainRule(topology)}
            onChange={(end) => ask({ end })}
          />
        )}
      </Pair>
      {isRange && !topology.oneShot && <Hint>{t('solve.ends')}</Hint>}
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <View className="grow">
          <Choice<PartName>
            id="solve"
            label={t(isRange ? 'designer.potOn' : 'solve.change')}
            options={bothResistors ? topology.resistors : blank ? [blank] : partChoices(form, circuit)}
            value={bothResistors ? topology.resistors : chosenPart(form, circuit)}
            name={(part) => refOf(part, topology)}
            onChange={(part) => ask({ part })}
          />
        </View>
        <AimChoice id="solve-aim" value={form.aim} onChange={(aim) => ask({ aim })} />
      </View>
      {isRange && (
        <Toggle
          testID="solve-c"
          label={t('solve.changesC')}
          value={form.changesC}
          onChange={(changesC) => ask({ changesC })}
        />
      )}
      {measuredC !== undefined && form.aim === 'real' && (
        <Txt testID="solve-measured" size="small" ink="real">
          {t('measured.inUse', { value: partText('c', measuredC, words) })}
        </Txt>
      )}
      <View className="pt-1">
        {outcome.kind === 'ready' ? (
          <Offers {...outcome.value} circuit={circuit} aim={form.aim} />
        ) : (
          <Hint>{t('solve.empty')}</Hint>
        )}
      </View>
    </FormScroll>
  );
}

export function Solve(): ReactNode {
  const words = useWords();
  const start = circuitToSolve(useDesigner((form) => form));
  return (
    <Page name="solve" subtitle={start && setupText(start.circuit, words)}>
      {start ? <Solver {...start} /> : <ToDesigner />}
    </Page>
  );
}
