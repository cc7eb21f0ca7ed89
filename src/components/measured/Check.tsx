import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { withMeasuredC } from '../../data/designer/goal';
import { asTwoText, partText } from '../../data/locales/names';
import { usableC } from '../../data/measuring/diagnose';
import { refOf } from '../../data/parts/timingParts';
import { formatRough } from '../../data/values/format';
import { leakMatters } from '../../data/warnings/leakage';
import type { Circuit } from '../../types/circuit';
import type { Diagnosis } from '../../types/measuring';
import { Bands } from '../circuit/Bands';
import { Icon } from '../controls/content/Icon';
import { Hint, Txt } from '../controls/content/Txt';
import { Button } from '../controls/keys/Button';
import { useWords } from '../controls/words';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { useOwn } from '../state/hooks';
import { goHome, useRoutes } from '../state/routes';

interface CheckProps {
  readonly circuit: Circuit;
  readonly diagnosis: Diagnosis;
}

/** Offers to use the measured C, and lists the causes that inspecting the board cannot rule out. */
function UseIt({ circuit, diagnosis }: CheckProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const app = useAppState();
  const farads = usableC(diagnosis);
  if (farads === undefined) return <Hint testID="measured-no-use">{t('measured.nothingToUse')}</Hint>;
  const value = partText('c', farads, words);

  function takeIt(): void {
    replaceCircuit(app, 'measuredUsed', value, (form) => withMeasuredC(form, farads!));
    goHome(routes);
    routes.navigate('solve');
  }

  return (
    <>
      {diagnosis.suspects.map(
        ({ name }) =>
          (name === 'chip' || name === 'load') && (
            <Txt key={name} testID={`note-${name}`} size="small">
              {t(`measured.still.${name}`, { chip: circuit.chip.name })}
            </Txt>
          ),
      )}
      {leakMatters(circuit) && (
        <Txt testID="note-leak" size="small">
          {t('measured.still.leak')}
        </Txt>
      )}
      <Button testID="measured-use" look="primary" label={t('measured.use')} onPress={takeIt} />
    </>
  );
}

/** What should be on the board. Rounded bands would make a correct pair of resistors look wrong. */
function Expected({ id, ohms }: { readonly id: string; readonly ohms: number }): ReactNode {
  const [pair, series] = [asTwoText(ohms, useWords()), useOwn('series')];
  return pair ? (
    <Txt size="caption" ink="muted" className="flex-1 text-right">
      {pair}
    </Txt>
  ) : (
    <Bands id={id} ohms={ohms} series={series} />
  );
}

/** A reading cannot tell a wrong resistor from a wrong C, so the user confirms the other parts. The tick is not saved. */
export function Check({ circuit, diagnosis }: CheckProps): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const [ticked, setTicked] = useState(false);
  const { topology, pot, wiper } = circuit;
  return (
    <View testID="measured-check" className="gap-2 rounded border border-line bg-panel p-3">
      <Txt size="small">{t('measured.compare')}</Txt>
      {topology.resistors
        .filter((part) => circuit[part] > 0)
        .map((part) => (
          <View key={part} testID={`check-${part}`} className="flex-row items-center gap-2">
            <Txt size="small" bold figures>
              {`${refOf(part, topology)} ${partText(part, circuit[part], words)} `}
            </Txt>
            <Expected id={part} ohms={circuit[part]} />
          </View>
        ))}
      {pot > 0 && (
        <Txt testID="measured-wiper" size="small">
          {t('measured.wiper', {
            pot: partText('pot', pot, words),
            wiper: formatRough(100 * wiper, 'percent', style),
          })}
        </Txt>
      )}
      <Pressable
        testID="checked"
        role="checkbox"
        aria-checked={ticked}
        onPress={() => setTicked(!ticked)}
        className={`min-h-11 flex-row items-center gap-2 rounded border px-2.5 py-1 active:opacity-60 ${ticked ? 'border-accent bg-tint' : 'border-edge'}`}
      >
        <View className="h-5 w-5 items-center justify-center rounded-sm border border-edge">
          {ticked && <Icon name="check" ink="accent" size={16} />}
        </View>
        <Txt size="small" className="flex-1">
          {t(topology.oneShot ? 'measured.checkedTrigger' : 'measured.checked')}
        </Txt>
      </Pressable>
      {ticked && <UseIt circuit={circuit} diagnosis={diagnosis} />}
    </View>
  );
}
