import type { FieldRule, TextProblem } from '../../types/values';
import { formatPart, withMark } from '../values/format';
import { MAX_TEXT_LENGTH } from '../values/parse';
import { partStyle } from './names';
import type { Words } from './words';

/** Names the cause, and the allowed range wherever that helps. */
export function problemText(problem: TextProblem | undefined, rule: FieldRule, { t, style }: Words): string {
  const part = (value: number): string => formatPart(value, rule.quantity, partStyle(style));
  const range = t('problem.range', { min: part(rule.min), max: part(rule.max) });
  switch (problem?.code) {
    case undefined:
      return `${t('problem.required')} ${range}`;
    case 'ambiguous':
      return t('problem.ambiguous', { first: part(problem.readings[0]), second: part(problem.readings[1]) });
    case 'unit':
      return `${t('problem.unit', { text: problem.text })} ${range}`;
    case 'tooLong':
      return t('problem.tooLong', { limit: MAX_TEXT_LENGTH });
    case 'separators':
      return `${t('problem.separators', { example: withMark('4.7', style.mark) })} ${range}`;
    default:
      return `${t(`problem.${problem!.code}`)} ${range}`;
  }
}
