import { least } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withSolved } from '../../data/designer/rows';
import { ANSWER_INKS } from '../../data/drawings/traceKey';
import { namedPartsText } from '../../data/locales/names';
import {
  achievedText,
  adviceText,
  endsText,
  inSeriesText,
  missText,
  obstacleText,
} from '../../data/locales/targetText';
import { refOf } from '../../data/parts/timingParts';
import { worstMiss } from '../../data/search/ranking';
import { keepsRange } from '../../data/solving/dimmerRange';
import { changesSomething, missPct, type Problem, seriesPairs } from '../../data/solving/problem';
import { otherAnswer } from '../../data/timer/times';
import { withCures } from '../../data/warnings/cures';
import { kindOfWarning } from '../../data/warnings/warnings';
import type { Offer, Solution } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Warning } from '../../types/timer';
import { PartsRow } from '../circuit/PartsRow';
import { WarningNote } from '../circuit/WarningNote';
import { Caution } from '../controls/content/Caution';
import { Heading, Txt } from '../controls/content/Txt';
import { useWords } from '../controls/words';
import { useTakeRow } from '../state/actions';

interface Asked {
  readonly target: Target;
  readonly problem: Problem;
  readonly isRange: boolean;
}

interface OfferRowProps extends Asked {
  readonly offer: Offer;
  readonly isExact?: boolean;
  /** The warnings that stand above all the rows. */
  readonly said: readonly Warning[];
}

function OfferRow({ offer, isExact, target, problem, isRange, said }: OfferRowProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const takeRow = useTakeRow();
  const { circuit, changed, times, ends, warnings } = offer;
  const { topology } = circuit;

  return (
    <PartsRow
      testID={isExact ? 'solve-exact' : 'solve-row'}
      circuit={circuit}
      parts={changed}
      aim={problem.aim}
      gives={isRange ? endsText(target, offer, words) : achievedText(target, topology, times, words)}
      miss={
        isRange
          ? t('solve.covers')
          : isExact
            ? undefined
            : missText(worstMiss(target, topology, times), target, topology, words)
      }
      notes={[
        topology !== problem.circuit.topology && t('solve.toDiode'),
        problem.measured && changed.includes('c') && t('solve.newC'),
        ...seriesPairs(offer, problem.series).map((pair) => inSeriesText(pair, topology, words)),
        isRange &&
          circuit.potOn !== problem.circuit.potOn &&
          t('solve.potOn', { part: refOf(circuit.potOn, topology) }),
        !isRange && ends.length > 0 && t('solve.potGives', { ends: endsText(target, offer, words) }),
      ]}
      caution={
        topology.ownPot && !isRange && !keepsRange(problem.circuit, circuit)
          ? t('solve.movesRange')
          : undefined
      }
      warnings={warnings.filter(({ code }) => !said.some((warning) => warning.code === code))}
      onPress={() => takeRow(offer, (form) => withSolved(form, circuit))}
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
}

export function Offers(props: OffersProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { solution, target, problem, isRange } = props;
  const { obstacle, rows, exact, otherExact, standard } = solution;
  const [first, ...others] = [...rows, ...(exact ? [exact] : []), ...standard];
  const said = (first ? withCures(first.circuit, first.warnings) : []).filter(({ code }) =>
    others.every(({ warnings }) => warnings.some((warning) => warning.code === code)),
  );
  const asked = { target, problem, isRange, said };
  const other = otherAnswer(problem.aim);
  const chosen = exact !== undefined || standard.length > 0;
  return (
    <View className="gap-2">
      <Advice {...props} />
      {said.map((warning) => (
        <WarningNote
          key={kindOfWarning(warning)}
          testID="solve-standing"
          warning={warning}
          circuit={first!.circuit}
        />
      ))}
      {obstacle && <Caution testID="solve-unreachable" text={obstacleText(obstacle, target, words)} />}
      {chosen && rows.length > 0 && <Heading>{t('solve.remedy')}</Heading>}
      {rows.map((offer, index) => (
        <OfferRow key={index} {...asked} offer={offer} />
      ))}
      {(exact || otherExact) && <Heading>{t('solve.exact')}</Heading>}
      {exact && <OfferRow {...asked} offer={exact} isExact />}
      {otherExact && changesSomething(otherExact) && (
        <Txt testID="solve-exact-other" size="small" ink={ANSWER_INKS[other]} figures>
          {`${t(`answer.${other}`)}: ${namedPartsText(otherExact.circuit, otherExact.changed, words)}`}
        </Txt>
      )}
      {standard.length > 0 && <Heading>{t('solve.standard')}</Heading>}
      {standard.map((offer, index) => (
        <View key={index} testID="solve-standard">
          <OfferRow {...asked} offer={offer} />
        </View>
      ))}
    </View>
  );
}
