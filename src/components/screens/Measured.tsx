import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { withOwn } from '../../data/designer/edits';
import { withReading } from '../../data/designer/goal';
import { mainField, mainRule, readMeasured } from '../../data/forms/signal';
import { partText } from '../../data/locales/names';
import { ruleFor, valueOf } from '../../data/values/entry';
import { parseEntry } from '../../data/values/parse';
import type { SignalForm } from '../../types/forms';
import type { Analysis } from '../../types/timer';
import { DutyField, MainField } from '../circuit/SignalFields';
import { Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { Link } from '../controls/keys/Link';
import { FormScroll } from '../controls/layout/FormScroll';
import { Pair } from '../controls/layout/Pair';
import { useWords } from '../controls/words';
import { Findings } from '../measured/Findings';
import { GoalField } from '../measured/GoalField';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { useOwn } from '../state/hooks';
import { useRoutes } from '../state/routes';

function InUse({ farads }: { readonly farads: number }): ReactNode {
  const words = useWords();
  const app = useAppState();
  const value = partText('c', farads, words);
  return (
    <View className="gap-2 border-t border-line pt-3">
      <Txt size="small" ink="real">
        {words.t('measured.inUse', { value })}
      </Txt>
      <Button
        testID="measured-forget"
        label={words.t('measured.forget')}
        onPress={() =>
          replaceCircuit(app, 'measuredEnded', value, (form) => withOwn(form, { measuredC: undefined }))
        }
      />
    </View>
  );
}

export function Measured({ analysis }: { readonly analysis: Analysis }): ReactNode {
  const { circuit } = analysis;
  const routes = useRoutes();
  const { t } = useWords();
  const { designer } = useAppState().forms;
  const form = useOwn('reading');
  const onChange = (changes: Partial<SignalForm>): void =>
    designer.amend((state) => withReading(state, changes));
  const { topology, measuredC } = circuit;
  const main = form[mainField(topology)];
  const { text } = main;
  const isZero = valueOf(parseEntry(main, ruleFor(main, mainRule(topology)).quantity)) === 0;
  const [startsEmpty] = useState(text === '');
  const outcome = readMeasured(form, topology);
  const toChecklist = {
    testID: 'not-running',
    label: t('screen.notRunning'),
    onPress: () => routes.navigate('notRunning'),
  };

  return (
    <FormScroll className="gap-2 px-3 pt-2">
      <Pair>
        <MainField
          id="measured-value"
          form={form}
          topology={topology}
          keepsDigits
          autoFocus={startsEmpty}
          label={t('measured.reading')}
          required={text !== '' && !isZero}
          onChange={onChange}
        />
        {!topology.oneShot && <DutyField id="measured-duty" form={form} keepsDigits onChange={onChange} />}
      </Pair>
      <GoalField analysis={analysis} />
      {outcome.kind === 'ready' ? (
        <Findings circuit={circuit} reading={outcome.value} />
      ) : (
        <>
          <Txt>
            {t(isZero ? 'measured.zero' : topology.oneShot ? 'measured.emptyPulse' : 'measured.empty')}
          </Txt>
          {isZero ? <Button {...toChecklist} look="primary" /> : <Link {...toChecklist} />}
        </>
      )}
      {measuredC !== undefined && <InUse farads={measuredC} />}
    </FormScroll>
  );
}
