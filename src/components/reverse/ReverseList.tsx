import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { loadOf } from '../../data/designer/form';
import { withReverseRow } from '../../data/designer/rows';
import { achievedText, missText } from '../../data/locales/targetText';
import { dielectricOf } from '../../data/parts/capacitors';
import { fittedParts } from '../../data/parts/timingParts';
import { worstMiss } from '../../data/search/ranking';
import { reverseSearch } from '../../data/search/reverse';
import type { Circuit } from '../../types/circuit';
import type { ReverseQuery } from '../../types/reverse';
import { PartsRow } from '../circuit/PartsRow';
import { Caution } from '../controls/content/Caution';
import { Hint } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useTakeRow } from '../state/actions';
import { useAppState } from '../state/appState';
import { useDesigner } from '../state/hooks';

/** From here up, a capacitor's kind matters to whoever buys it. */
const NAMED_FROM_FARADS = 1e-6;

export function ReverseList({ query }: { readonly query: ReverseQuery }): ReactNode {
  const words = useWords();
  const { t } = words;
  const takeRow = useTakeRow();
  const app = useAppState();
  const { target, aim, series, setup } = query;
  const { rows, inWindow } = reverseSearch(query);
  // A row keeps the load, so the current that it gives counts it.
  const keptLoad = useDesigner(useShallow(loadOf));
  const addsDiode = ({ topology }: Circuit): boolean => topology !== setup.topology;
  const allAddDiode = rows.every(({ circuit }) => addsDiode(circuit));

  const load = (circuit: Circuit): void =>
    takeRow({ circuit, changed: fittedParts(circuit) }, (form) =>
      withReverseRow(form, circuit, series, app.forms.reverse.getState()),
    );

  if (rows.length === 0) return <Caution testID="reverse-none" text={t('reverse.noDuty')} />;
  return (
    <View className="gap-2">
      {!inWindow && <Caution testID="reverse-none" text={t('reverse.none')} />}
      <Hint testID="reverse-heading">{t(allAddDiode ? 'reverse.withDiode' : 'reverse.hint')}</Hint>
      {rows.map(({ circuit, times, warnings }, rank) => (
        <PartsRow
          key={rank}
          testID="reverse-row"
          circuit={{ ...circuit, ...keptLoad }}
          parts={fittedParts(circuit)}
          aim={aim}
          gives={achievedText(target, circuit.topology, times, words)}
          miss={missText(worstMiss(target, circuit.topology, times), target, circuit.topology, words)}
          notes={[
            (circuit.dielectric || circuit.c >= NAMED_FROM_FARADS) &&
              t(`dielectric.${dielectricOf(circuit)}`),
            addsDiode(circuit) && !allAddDiode && t('reverse.diode'),
          ]}
          caution={inWindow ? undefined : t('reverse.outOfTolerance')}
          warnings={warnings}
          onPress={() => load(circuit)}
        />
      ))}
    </View>
  );
}
