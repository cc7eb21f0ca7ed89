import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { circuitFormOf } from '../../data/forms/designer';
import { withOwn } from '../../data/forms/edits';
import { withReading } from '../../data/forms/goal';
import { mainField, readSignal } from '../../data/forms/signal';
import { partText, timesText } from '../../data/locales/names';
import { analyse } from '../../data/timer/analyse';
import { timesOf } from '../../data/timer/times';
import { formatRough } from '../../data/values/format';
import type { Circuit } from '../../types/circuit';
import type { SignalForm } from '../../types/forms';
import { DutyField, MainField } from '../circuit/SignalFields';
import { Button } from '../controls/Button';
import { FormScroll } from '../controls/FormScroll';
import { Pair } from '../controls/Pair';
import { Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { CircuitPage } from '../frame/CircuitPage';
import { Findings } from '../measured/Findings';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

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

function Bench({ circuit }: { readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { designer } = useAppState().forms;
  const form = useDesigner((state) => circuitFormOf(state).reading);
  const onChange = (changes: Partial<SignalForm>): void =>
    designer.amend((state) => withReading(state, changes));
  const { topology, measuredC } = circuit;
  const { text } = form[mainField(topology)];
  const [startsEmpty] = useState(text === '');
  const outcome = readSignal(form, topology);
  const { real } = useMemo(() => analyse({ ...circuit, measuredC: undefined }), [circuit]);

  return (
    <FormScroll className="gap-3 px-3 pt-2">
      <Pair>
        <MainField
          id="measured-value"
          form={form}
          topology={topology}
          autoFocus={startsEmpty}
          required={text !== ''}
          onChange={onChange}
        />
        {!topology.oneShot && <DutyField id="measured-duty" form={form} onChange={onChange} />}
      </Pair>
      {real.kind === 'running' && (
        <Hint>{t('measured.expected', { times: timesText(topology, timesOf(real), words) })}</Hint>
      )}
      {circuit.pot > 0 && (
        <Txt testID="measured-wiper" size="small" bold>
          {t('measured.wiper', { wiper: formatRough(100 * circuit.wiper, 'percent', words.style) })}
        </Txt>
      )}
      {outcome.kind === 'ready' ? (
        <Findings circuit={circuit} reading={outcome.value} />
      ) : (
        <Txt>{t(topology.oneShot ? 'measured.emptyPulse' : 'measured.empty')}</Txt>
      )}
      {measuredC !== undefined && <InUse farads={measuredC} />}
    </FormScroll>
  );
}

export function Measured(): ReactNode {
  return <CircuitPage name="measured">{({ circuit }) => <Bench circuit={circuit} />}</CircuitPage>;
}
