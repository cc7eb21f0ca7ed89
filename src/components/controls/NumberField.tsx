import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { partStyle } from '../../data/locales/names';
import { problemText } from '../../data/locales/problemText';
import type { Words } from '../../data/locales/words';
import { fromKeypad, readField, ruleFor, settledEntry, textUnder, typedEntry } from '../../data/values/entry';
import { formatPart } from '../../data/values/format';
import { snap } from '../../data/values/series';
import { type KeyPress, numberForKey, typedAfterKey } from '../../data/values/unitKey';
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
  /** `visit` is the same object until the user leaves the field. */
  readonly onChange: (entry: Entry, visit: object) => void;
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
  entry: held,
  rule,
  onChange,
  series = 'none',
  required,
  ref,
  onEnter,
  ...field
}: NumberFieldProps): ReactNode {
  const words = useWords();
  const { mark } = words.style;
  const keys = useUnitKeys();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!);
  // Text that was never left, as when the app was closed on it, gets its unit here.
  const entry = held.draft ? held : settledEntry(held, rule);
  const parsed = readField(entry, rule);
  const inForce = ruleFor(entry, rule);
  const text = textUnder(entry, mark);
  const waiting = entry.draft === 'waiting';
  const problem = parsed.kind === 'problem' ? parsed.problem : undefined;
  const wrong = !waiting && (problem || (required && parsed.kind === 'empty'));

  const visit = useRef<{ lastKey?: KeyPress }>({});
  const change = (changed: Entry): void => onChange(changed, visit.current);
  const onUnit = useStable((unit: Unit): void => {
    const number = numberForKey({ ...entry, text, mark }, unit, rule, visit.current.lastKey);
    if (!number) return;
    const keyed = settledEntry({ text: `${number} ${unit.symbol}`, mark }, rule, series);
    visit.current.lastKey = { number, symbol: unit.symbol, text: textUnder(keyed, mark) };
    change(keyed);
  });
  const onText = (typed: string): void => {
    const plain = { text: fromKeypad(typed, words.region.mark, mark), mark };
    change(typedEntry(typedAfterKey(plain, rule, visit.current.lastKey), mark, rule));
  };
  const stopWaiting = useStable(() => change({ ...entry, draft: 'typed' }));
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(stopWaiting, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waiting, text, stopWaiting]);

  const leave = useStable((): void => {
    if (keys.getState()?.onUnit === onUnit) keys.setState(undefined, true);
    if (entry.draft) change(settledEntry(entry, rule, series));
    visit.current = {};
  });
  // A field that is taken off the screen is never told that it lost focus.
  useEffect(() => leave, [leave]);

  const onDone = (): void => {
    input.current?.blur();
    // After a sheet has had the focus, Android sends this field no blur.
    if (keys.getState()?.onUnit === onUnit) leave();
  };

  return (
    <Field
      {...field}
      ref={input}
      value={text}
      onChangeText={onText}
      onEnter={() => {
        keys.setState({ units: rule.units ?? [], onUnit, onDone }, true);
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
