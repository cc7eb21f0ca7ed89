import { type ReactNode, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { partStyle } from '../../data/locales/names';
import { problemText } from '../../data/locales/problemText';
import type { Words } from '../../data/locales/words';
import { fromKeypad, readField, ruleFor, settledEntry, textUnder, typedEntry } from '../../data/values/entry';
import { formatPart } from '../../data/values/format';
import { numberIn } from '../../data/values/parse';
import { snap } from '../../data/values/series';
import type { Entry, FieldRule, ParseResult, Series, Unit } from '../../types/values';
import { Field, type FieldProps } from './Field';
import { useUnitKeys } from './UnitKeys';
import { useStable } from './useStable';
import { useWords } from './words';

export interface NumberFieldProps extends Pick<
  FieldProps,
  'id' | 'ref' | 'testID' | 'label' | 'placeholder' | 'aside' | 'after' | 'onEnter' | 'autoFocus'
> {
  readonly entry: Entry;
  readonly rule: FieldRule;
  readonly onChange: (entry: Entry) => void;
  readonly series?: Series;
  /** Whether an empty field is an error. */
  readonly required?: boolean;
}

/** How long text that may yet become valid keeps its error back. */
const PAUSE_MS = 1200;

/** A decimal keypad has no minus sign. */
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

/** How the text was read, where that is not plain from the text itself. */
function readAs(
  entry: Entry,
  parsed: ParseResult,
  rule: FieldRule,
  series: Series,
  { t, style }: Words,
): string {
  if (parsed.kind !== 'value') return '';
  const part = (value: number): string => formatPart(value, rule.quantity, partStyle(style));
  const [typed, used] = [part(parsed.value), part(snap(parsed.value, series))];
  if (entry.marking) return t('field.marking', { text: entry.marking });
  if (parsed.marking) return `${typed} · ${t('field.marking', { text: parsed.marking })}`;
  if (!entry.draft) return used === typed ? '' : `→ ${used}`;
  return used === typed ? typed : `${typed} → ${used}`;
}

/** At rest it shows its value as people write it. Only typing changes it, so a visit never does. */
export function NumberField({
  entry,
  rule,
  onChange,
  series = 'none',
  required,
  onEnter,
  ...field
}: NumberFieldProps): ReactNode {
  const words = useWords();
  const { mark } = words.style;
  const keys = useUnitKeys();
  const parsed = readField(entry, rule);
  const inForce = ruleFor(entry, rule);
  const text = textUnder(entry, mark);
  const waiting = entry.draft === 'waiting';
  const problem = parsed.kind === 'problem' ? parsed.problem : undefined;
  const wrong = !waiting && (problem || (required && parsed.kind === 'empty'));

  const settled = (typed: Entry): Entry => settledEntry(typed, rule, (value) => snap(value, series));
  // A key rewrites 4700 as 4.7 kΩ. A second key corrects the first, so it applies to 4700 too.
  const keyed = useRef<{ readonly number: string; readonly result: Entry }>(undefined);
  const onUnit = useStable(({ symbol }: Unit): void => {
    const number = keyed.current?.result === entry ? keyed.current.number : numberIn({ text, mark });
    if (!number) return;
    keyed.current = { number, result: settled({ text: `${number} ${symbol}`, mark }) };
    onChange(keyed.current.result);
  });
  const stopWaiting = useStable(() => onChange({ ...entry, draft: 'typed' }));
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(stopWaiting, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waiting, text, stopWaiting]);

  const leave = useStable((): void => {
    if (keys.getState()?.onUnit === onUnit) keys.setState(undefined, true);
    keyed.current = undefined;
    if (entry.draft) onChange(settled(entry));
  });
  // A field that is taken off the screen is never told that it lost focus.
  useEffect(() => leave, [leave]);

  return (
    <Field
      {...field}
      value={text}
      onChangeText={(typed) => onChange(typedEntry(fromKeypad(typed, words.region.mark, mark), mark, rule))}
      onEnter={() => {
        keys.setState({ units: rule.units ?? [], onUnit }, true);
        onEnter?.();
      }}
      onLeave={leave}
      error={wrong ? problemText(problem, inForce, words) : undefined}
      keyboardType={rule.min < 0 || rule.quantity === 'temperature' ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      selectTextOnFocus
      echo={readAs(entry, parsed, inForce, series, words)}
    />
  );
}
