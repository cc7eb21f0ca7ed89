import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { circuitFormOf } from '../../data/forms/designer';
import { checkedIn, withMeasuredC } from '../../data/forms/goal';
import { offText, suspectText } from '../../data/locales/findingText';
import { partText } from '../../data/locales/names';
import { diagnose } from '../../data/measuring/diagnose';
import { formatRough } from '../../data/values/format';
import type { Circuit } from '../../types/circuit';
import type { Diagnosis } from '../../types/measuring';
import type { Target } from '../../types/target';
import { Headline } from '../circuit/Headline';
import { Button } from '../controls/Button';
import { Caution } from '../controls/Caution';
import { Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';
import { goHome, useRoutes } from '../state/routes';
import { Ticks } from './Ticks';

function Implied({ circuit, farads }: { readonly circuit: Circuit; readonly farads: number }): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const app = useAppState();

  function takeIt(): void {
    replaceCircuit(app, 'measuredUsed', partText('c', farads, words), (form) => withMeasuredC(form, farads));
    goHome(routes);
    routes.navigate('solve');
  }

  return (
    <View className="gap-2 rounded border border-line bg-panel p-3">
      <Headline testID="measured-c" label={t('measured.implied')} figure={partText('c', farads, words)}>
        <Txt testID="measured-off" size="small">
          {offText(farads, circuit, words)}
        </Txt>
      </Headline>
      <Button testID="measured-use" look="primary" label={t('measured.use')} onPress={takeIt} />
      <Hint>{t('measured.useHint')}</Hint>
    </View>
  );
}

interface DiagnosisProps {
  readonly circuit: Circuit;
  readonly diagnosis: Diagnosis;
}

function Sound({ circuit, diagnosis: { within, suspects, notes } }: DiagnosisProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const cause = notes.length > 1 ? 'both' : notes[0]?.name === 'diode' ? 'diode' : 'swapped';
  return (
    <>
      <Txt testID="suspect-tolerance">
        {within === 'marked'
          ? suspectText(suspects[0]!, circuit, words)
          : t(within === 'match' && circuit.measuredC ? 'measured.matchMeasured' : `measured.${within!}`)}
      </Txt>
      {notes.length > 0 && (
        <Caution testID="measured-also" text={t('measured.alsoFits', { causes: t(`measured.${cause}`) })} />
      )}
    </>
  );
}

function Causes({
  circuit,
  diagnosis: { finding, objection, expectedDuty, suspects },
}: DiagnosisProps): ReactNode {
  const words = useWords();
  const { t, style } = words;
  return (
    <>
      {objection && (
        <Caution
          testID={`measured-objection-${objection}`}
          text={t(`measured.objection.${objection}`, { duty: formatRough(expectedDuty, 'percent', style) })}
        />
      )}
      {finding === 'check' && objection !== 'noCapacitor' && suspects[0]?.name === 'load' && (
        <Txt testID="no-suspect" size="small">
          {t('measured.none')}
        </Txt>
      )}
      {suspects.map((suspect, index) => (
        <View key={suspect.name} testID={`suspect-${suspect.name}`} accessible className="flex-row gap-1">
          <Txt size="small" bold ink="muted" figures>{`${index + 1}. `}</Txt>
          <Txt size="small" className="flex-1">
            {suspectText(suspect, circuit, words)}
          </Txt>
        </View>
      ))}
    </>
  );
}

/** What a reading says. The capacitance is offered for use only where nothing else is in doubt. */
export function Findings({
  circuit,
  reading,
}: {
  readonly circuit: Circuit;
  readonly reading: Target;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const checked = useDesigner(useShallow((form) => checkedIn(circuitFormOf(form))));
  const diagnosis = diagnose(circuit, reading, checked);
  const { finding, impliedC, objection, suspects, notes } = diagnosis;
  const isNewC = finding === 'capacitor' && suspects[0]?.name === 'replaced';
  const open = finding !== 'sound' && objection !== 'control' && objection !== 'trigger';
  return (
    <View testID={`finding-${finding}`} className="gap-2">
      <Txt role="heading" aria-level={2} size="title" bold>
        {t(`measured.${isNewC ? 'newCapacitor' : finding}`)}
      </Txt>
      {finding === 'sound' ? (
        <Sound circuit={circuit} diagnosis={diagnosis} />
      ) : (
        <Causes circuit={circuit} diagnosis={diagnosis} />
      )}
      {open && <Ticks circuit={circuit} checked={checked} />}
      {open && !reading.duty && circuit.topology.resistors.length > 1 && <Hint>{t('measured.addDuty')}</Hint>}
      {impliedC !== undefined &&
        (finding === 'check' ? (
          <Hint>
            {`${t('measured.otherwise')} `}
            <Hint testID="measured-c">{partText('c', impliedC, words)}</Hint>.
          </Hint>
        ) : (
          <Implied circuit={circuit} farads={impliedC} />
        ))}
      {open &&
        notes.map((note) => (
          <Hint key={note.name} testID={`note-${note.name}`}>
            {suspectText(note, circuit, words)}
          </Hint>
        ))}
    </View>
  );
}
