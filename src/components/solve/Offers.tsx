import { least } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withSolved } from '../../data/forms/rows';
import {
  achievedText,
  adviceText,
  endsText,
  inSeriesTexts,
  missText,
  obstacleText,
} from '../../data/locales/targetText';
import { warningText } from '../../data/locales/warningText';
import { missPct } from '../../data/solving/anyPart';
import type { Problem } from '../../data/solving/problem';
import { keepsRange } from '../../data/solving/scaled';
import { refOf } from '../../data/timer/parts';
import { formatRough } from '../../data/values/format';
import type { Offer, Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import { PartsRow } from '../circuit/PartsRow';
import { Caution } from '../controls/Caution';
import { Heading, Hint, Txt } from '../controls/Txt';
import { useWords } from '../controls/words';
import { takeRow } from '../state/actions';
import { useAppState } from '../state/appState';
import { goHome, useRoutes } from '../state/routes';

interface Asked {
  readonly target: Target;
  readonly problem: Problem;
}

function OfferRow({
  offer,
  isExact,
  target,
  problem,
}: Asked & { readonly offer: Offer; readonly isExact?: boolean }): ReactNode {
  const words = useWords();
  const { t, style } = words;
  const routes = useRoutes();
  const app = useAppState();
  const { circuit, changed, times, ends, warnings, wastedPct } = offer;
  const { topology } = circuit;

  function apply(): void {
    takeRow(app, offer, words, (form) => withSolved(form, circuit));
    goHome(routes);
  }

  const isRange = wastedPct !== undefined;
  return (
    <PartsRow
      testID={isExact ? 'solve-exact' : 'solve-row'}
      circuit={circuit}
      parts={changed}
      aim={problem.aim}
      gives={isRange ? endsText(target, offer, words) : achievedText(target, topology, times, words)}
      miss={isRange || isExact ? undefined : missText(target, topology, times, words)}
      notes={[
        topology !== problem.circuit.topology && t('solve.toDiode'),
        problem.measured && changed.includes('c') && t('solve.newC'),
        ...inSeriesTexts(offer, problem.series, words),
        isRange &&
          circuit.potOn !== problem.circuit.potOn &&
          t('solve.potOn', { part: refOf(circuit.potOn, topology) }),
        isRange
          ? t('solve.wasted', { pct: formatRough(Math.round(wastedPct), 'percent', style) })
          : ends.length > 0 && `P: ${endsText(target, offer, words)}`,
      ]}
      caution={
        topology.ownPot && !isRange && !keepsRange(problem.circuit, circuit)
          ? t('solve.movesRange')
          : undefined
      }
      warnings={warnings}
      onPress={apply}
    />
  );
}

/** Says that nothing needs to change, or else the one change that does it. */
function Advice({
  solution: { already, rows, standard, obstacle },
  target,
  problem,
  isRange,
}: OffersProps): ReactNode {
  const words = useWords();
  if (already) {
    const gives = isRange
      ? endsText(target, already, words)
      : achievedText(target, already.circuit.topology, already.times, words);
    return (
      <Txt testID="solve-already">
        {words.t(isRange ? 'solve.alreadyCovers' : 'solve.already', { gives })}
      </Txt>
    );
  }
  const best = rows[0] ?? least(standard, (offer) => missPct(target, offer));
  // The nearest standard value may be the fitted one, and then the next is no advice.
  const helps =
    best && (problem.empty.length > 0 || missPct(target, best) < missPct(target, problem.fitted()));
  return (
    helps &&
    !isRange &&
    !obstacle &&
    best.changed.length === 1 && (
      <Txt testID="solve-advice">{adviceText(target, best, problem.circuit, words)}</Txt>
    )
  );
}

interface OffersProps extends Asked {
  readonly solution: Solution;
  readonly isRange: boolean;
}

export function Offers(props: OffersProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { solution, target, problem } = props;
  const { standing, obstacle, rows, exact, standard } = solution;
  const asked = { target, problem };
  const chosen = exact !== undefined || standard.length > 0;
  return (
    <View className="gap-2">
      <Advice {...props} />
      {standing.map((warning) => (
        <Caution
          key={warning.code}
          testID="solve-standing"
          text={warningText(warning, problem.circuit, words)}
        />
      ))}
      {obstacle && <Caution testID="solve-unreachable" text={obstacleText(obstacle, target, words)} />}
      {chosen && rows.length > 0 && <Heading>{t('solve.remedy')}</Heading>}
      {rows.map((offer, index) => (
        <OfferRow key={index} {...asked} offer={offer} />
      ))}
      {exact && (
        <>
          <Heading>{t('solve.exact')}</Heading>
          <OfferRow {...asked} offer={exact} isExact />
        </>
      )}
      {standard.length > 0 && <Heading>{t('solve.standard')}</Heading>}
      {standard.map((offer, index) => (
        <View key={index} testID="solve-standard">
          <OfferRow {...asked} offer={offer} />
        </View>
      ))}
      {(chosen || rows.length > 0) && <Hint>{t('solve.hint')}</Hint>}
    </View>
  );
}
