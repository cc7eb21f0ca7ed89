import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withMeasuredC } from '../../data/forms/goal';
import { partText } from '../../data/locales/names';
import { suspectText } from '../../data/locales/targetText';
import { diagnose } from '../../data/measuring/diagnose';
import { formatChange, formatRough } from '../../data/values/format';
import type { Circuit } from '../../types/circuit';
import type { Target } from '../../types/target';
import { Headline } from '../circuit/Headline';
import { Button } from '../controls/Button';
import { Caution } from '../controls/Caution';
import { Heading, Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { goHome, useRoutes } from '../state/routes';

function Implied({ circuit, farads }: { readonly circuit: Circuit; readonly farads: number }): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const routes = useRoutes();
  const app = useAppState();
  const [factor, marked] = [farads / circuit.c, partText('c', circuit.c, words)];

  function takeIt(): void {
    replaceCircuit(app, 'measuredUsed', partText('c', farads, words), (form) => withMeasuredC(form, farads));
    goHome(routes);
    routes.navigate('solve');
  }

  return (
    <View className="gap-2 rounded border border-line bg-panel p-3">
      <Headline testID="measured-c" label={t('measured.implied')} figure={partText('c', farads, words)}>
        <Txt testID="measured-off" size="small">
          {factor < 2
            ? t('measured.off', {
                change: formatChange(Number((100 * (factor - 1)).toFixed(1)), style),
                marked,
              })
            : t('measured.times', { factor: formatRough(factor, 'count', style), marked })}
        </Txt>
      </Headline>
      <Button testID="measured-use" look="primary" label={t('measured.use')} onPress={takeIt} />
      <Hint>{t('measured.useHint')}</Hint>
    </View>
  );
}

/** What a reading says. A reason not to blame C comes first, and then nothing is offered for use. */
export function Findings({
  circuit,
  reading,
}: {
  readonly circuit: Circuit;
  readonly reading: Target;
}): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const { impliedC, objection, expectedDuty, suspects } = diagnose(circuit, reading);
  return (
    <View className="gap-3">
      {objection ? (
        <Caution
          testID={`measured-objection-${objection}`}
          text={t(`measured.objection.${objection}`, { duty: formatRough(expectedDuty, 'percent', style) })}
        />
      ) : (
        <Implied circuit={circuit} farads={impliedC!} />
      )}
      {objection !== 'control' && <Heading>{t('measured.suspects')}</Heading>}
      {objection !== 'control' && suspects.length === 0 && (
        <Hint testID="no-suspect">{t('measured.none')}</Hint>
      )}
      {suspects.map((suspect, index) => (
        <View key={suspect.name} testID={`suspect-${suspect.name}`} accessible className="flex-row gap-2">
          <Txt bold ink="muted" figures>{`${index + 1}. `}</Txt>
          <Txt className="flex-1">{suspectText(suspect, circuit, words)}</Txt>
        </View>
      ))}
      {objection && impliedC !== undefined && (
        <Hint>
          {`${t('measured.otherwise')} `}
          <Hint testID="measured-c">{partText('c', impliedC, words)}</Hint>.
        </Hint>
      )}
    </View>
  );
}
