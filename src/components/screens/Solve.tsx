import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { withTopology } from '../../data/designer/edits';
import { topologyOf } from '../../data/designer/form';
import { withAsked } from '../../data/designer/goal';
import { problemIn, solveForm } from '../../data/designer/solve';
import { partText, setupText } from '../../data/locales/names';
import type { Topology } from '../../types/circuit';
import type { SolveForm } from '../../types/forms';
import { Hint, Txt } from '../controls/content/Txt';
import { Link } from '../controls/keys/Link';
import { FormScroll } from '../controls/layout/FormScroll';
import { useWords } from '../controls/words';
import { ToDesigner } from '../frame/CircuitPage';
import { Page } from '../frame/Page';
import { Offers } from '../solve/Offers';
import { type Asking, GoalChoice, Options, useAsked } from '../solve/Options';
import { TargetFields } from '../solve/TargetFields';
import { useAppState } from '../state/appState';
import { useDesigner, useOwn } from '../state/hooks';

/** The parts of the screen that follow each keystroke, with `children` between them. */
function Asked({ ask, children }: PropsWithChildren<Asking>): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useOwn('solve');
  const problem = useDesigner(problemIn);
  if (!problem) return null;
  const outcome = solveForm(form, problem);
  return (
    <>
      <TargetFields form={form} problem={problem} ask={ask} />
      {children}
      {problem.measured && (
        <Txt testID="solve-measured" size="small" ink="real">
          {t('measured.inUse', { value: partText('c', problem.circuit.measuredC!, words) })}
        </Txt>
      )}
      <View className="pt-1">
        {outcome.kind === 'ready' ? (
          <Offers {...outcome.value} problem={problem} isRange={form.kind === 'range'} />
        ) : (
          <Hint>{t('solve.empty')}</Hint>
        )}
      </View>
    </>
  );
}

function Solver({ topology }: { readonly topology: Topology }): ReactNode {
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const isRange = useAsked('kind') === 'range';
  // A field commits its text on unmount. Ignore that if a chosen row has since changed the circuit.
  const ask = (changes: Partial<SolveForm>): void =>
    designer.amend((state) => (topologyOf(state) === topology ? withAsked(state, changes) : state));
  return (
    <FormScroll className="gap-2 px-3 pt-2">
      <GoalChoice ask={ask} />
      <Asked ask={ask}>
        <Options topology={topology} ask={ask} />
      </Asked>
      {isRange && !topology.ownPot && (
        <Link
          testID="solve-dimmer"
          label={t('solve.toDimmer')}
          onPress={() =>
            designer.edit((state) => withAsked(withTopology(state, 'dimmer'), { kind: 'range' }))
          }
        />
      )}
    </FormScroll>
  );
}

export function Solve(): ReactNode {
  const words = useWords();
  const topology = useDesigner(topologyOf);
  const subtitle = useDesigner((form) => {
    const problem = problemIn(form);
    return problem && setupText(problem.circuit, words);
  });
  return (
    <Page name="solve" subtitle={subtitle}>
      {subtitle ? <Solver key={topology.id} topology={topology} /> : <ToDesigner />}
    </Page>
  );
}
