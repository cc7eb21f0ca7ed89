import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withSolved } from '../../data/forms/goal';
import { namedPartsText, partStyle, partText } from '../../data/locales/names';
import { achievedText, diodeAdvice, mainText, missText, obstacleText } from '../../data/locales/targetText';
import { closestOffer } from '../../data/solving/remedy';
import { refOf } from '../../data/timer/parts';
import { formatRough, formatRounded } from '../../data/values/format';
import type { Circuit } from '../../types/circuit';
import type { Offer, Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Answer } from '../../types/timer';
import { PartsRow } from '../circuit/PartsRow';
import { Caution } from '../controls/Caution';
import { Heading, Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { replaceCircuit } from '../state/actions';
import { useAppState } from '../state/appState';
import { goHome, useRoutes } from '../state/routes';

interface Asked {
  readonly target: Target;
  readonly aim: Answer;
}

function OfferRow({
  testID,
  offer,
  withMiss,
  target,
  aim,
}: Asked & { readonly testID: string; readonly offer: Offer; readonly withMiss?: boolean }): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const routes = useRoutes();
  const app = useAppState();
  const { circuit, changed, times, warnings, wastedPct } = offer;
  const { topology } = circuit;

  function apply(): void {
    replaceCircuit(app, 'applied', namedPartsText(circuit, changed, words), (form) =>
      withSolved(form, circuit),
    );
    goHome(routes);
  }

  const [from = '', to = ''] = times.map((each) => mainText(target, topology, each, words));
  const told =
    wastedPct === undefined
      ? {
          gives: achievedText(target, topology, times[0]!, words),
          miss: withMiss ? missText(target, topology, times[0]!, words) : undefined,
        }
      : {
          gives: t('solve.span', { from, to }),
          notes: [t('solve.wasted', { pct: formatRough(Math.round(wastedPct), 'percent', style) })],
        };
  return (
    <PartsRow
      {...told}
      testID={testID}
      circuit={circuit}
      parts={changed}
      aim={aim}
      warnings={warnings}
      onPress={apply}
    />
  );
}

/** The nearest standard value of a single part, in a sentence. */
function Advice({
  standard,
  target,
}: {
  readonly standard: readonly Offer[];
  readonly target: Target;
}): ReactNode {
  const words = useWords();
  const best = closestOffer(standard, target);
  if (best?.changed.length !== 1) return null;
  const [{ circuit }, part] = [best, best.changed[0]!];
  return (
    <Txt testID="solve-advice">
      {words.t('solve.advice', {
        target: formatRounded(target.value, target.quantity, partStyle(words.style), target.unit),
        part: refOf(part, circuit.topology),
        value: partText(part, circuit[part], words),
      })}
    </Txt>
  );
}

export function Offers({
  solution,
  circuit,
  ...asked
}: Asked & { readonly solution: Solution; readonly circuit: Circuit }): ReactNode {
  const words = useWords();
  const { t } = words;
  const diode = diodeAdvice(asked.target, circuit, words);
  const remedy = solution.remedy && (
    <>
      <Heading>{t(solution.kind === 'solved' ? 'solve.clean' : 'solve.remedy')}</Heading>
      <OfferRow {...asked} testID="solve-remedy" offer={solution.remedy} />
    </>
  );
  if (solution.kind === 'unreachable') {
    const { obstacle } = solution;
    const next = diode ?? (!remedy && 'nearest' in obstacle ? t('solve.obstacle.noRemedy') : '');
    return (
      <View className="gap-2">
        <Caution
          testID="solve-unreachable"
          text={`${obstacleText(obstacle, asked.target, circuit, words)} ${next}`.trim()}
        />
        {remedy}
      </View>
    );
  }
  const { exact, standard } = solution;
  return (
    <View className="gap-2">
      {diode && exact?.warnings[0] && <Caution testID="solve-diode" text={diode} />}
      {remedy ?? <Advice standard={standard} target={asked.target} />}
      {exact && (
        <>
          <Heading>{t('solve.exact')}</Heading>
          <OfferRow {...asked} testID="solve-exact" offer={exact} />
        </>
      )}
      {standard.length > 0 && <Heading>{t('solve.standard')}</Heading>}
      {standard.map((offer, index) => (
        <OfferRow key={index} {...asked} testID="solve-standard" offer={offer} withMiss />
      ))}
      <Hint>{t('solve.hint')}</Hint>
    </View>
  );
}
