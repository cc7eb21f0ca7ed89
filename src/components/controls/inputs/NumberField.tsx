import { type ReactNode, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { partStyle } from '../../../data/locales/names';
import { problemText } from '../../../data/locales/problemText';
import type { Words } from '../../../data/locales/words';
import {
  fromKeypad,
  readField,
  ruleFor,
  settledEntry,
  textUnder,
  typedEntry,
} from '../../../data/values/entry';
import { formatPart } from '../../../data/values/format';
import { numberIn } from '../../../data/values/parse';
import { snap } from '../../../data/values/series';
import type { Entry, FieldRule, ParseResult, Series, Unit } from '../../../types/values';
import { useStable } from '../useStable';
import { useWords } from '../words';
import { Field, type FieldProps } from './Field';
import { useUnitKeys } from './UnitKeys';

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
  /** Goes before a number that is typed with no sign. The box shows it once the entry ends. */
  readonly sign?: string;
}

/** A field that has the focus: what its box shows, and the entry's text that goes with that. */
interface Typing {
  readonly shown: string;
  readonly text: string;
}

/** How long to wait before showing an error for text that more typing could make valid. */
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
  if (parsed.kind !== 'value' || (rule.quantity === 'percent' && !rule.units)) return '';
  const part = (value: number): string => formatPart(value, rule.quantity, partStyle(style));
  const [typed, used] = [part(parsed.value), part(snap(parsed.value, series))];
  if (entry.marking) return t('field.marking', { text: entry.marking });
  if (parsed.marking) return `${typed} · ${t('field.marking', { text: parsed.marking })}`;
  if (!entry.draft) return used === typed ? '' : `→ ${used}`;
  return used === typed ? typed : `${typed} → ${used}`;
}

/**
 * At rest it shows its value as people write it. With the focus it shows only what the user left there, since a
 * phone misplaces the caret in rewritten text. Any other change to its text ends the entry first.
 */
export function NumberField({
  entry: held,
  rule,
  onChange,
  series = 'none',
  required,
  sign = '',
  ref,
  onEnter,
  ...field
}: NumberFieldProps): ReactNode {
  const words = useWords();
  const { mark } = words.style;
  const keys = useUnitKeys();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!);
  // Adds the unit to text whose edit never finished, as when the app was closed while typing.
  const entry = held.draft ? held : settledEntry(held, rule);
  const parsed = readField(entry, rule);
  const inForce = ruleFor(entry, rule);
  const text = textUnder(entry, mark);
  const waiting = entry.draft === 'waiting';
  const problem = parsed.kind === 'problem' ? parsed.problem : undefined;
  const wrong = !waiting && (problem || (required && parsed.kind === 'empty'));

  const visit = useRef<object>(undefined);
  const [typing, setTyping] = useState<Typing>();

  const change = (changed: Entry): void => visit.current && onChange(changed, visit.current);
  const stopWaiting = useStable(() => change({ ...entry, draft: 'typed' }));
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(stopWaiting, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waiting, text, stopWaiting]);

  const leave = useStable((unit?: Unit): void => {
    const number = unit && numberIn({ text, mark });
    const last = number ? { text: `${number} ${unit.symbol}`, mark } : entry.draft && entry;
    if (last) change(settledEntry(last, rule, series));
    if (keys.getState()?.field === input) keys.setState(undefined, true);
    visit.current = undefined;
    setTyping(undefined);
  });
  // A field that is taken off the screen is never told that it lost focus.
  useEffect(() => leave, [leave]);

  // Ends the edit without waiting for the blur event, which comes late on a phone, and on Android not at all after a sheet.
  const end = useStable((unit?: Unit): void => {
    leave(unit);
    input.current?.blur();
  });
  const rewritten = typing !== undefined && typing.text !== text;
  useLayoutEffect(() => {
    if (rewritten) end();
  }, [rewritten, end]);

  function enter(now: Typing): void {
    if (keys.getState()?.field !== input) keys.setState({ field: input, units: rule.units ?? [], end }, true);
    visit.current ??= {};
    setTyping(now);
  }

  function onText(shown: string): void {
    const signed = /^[\d.,]/.test(shown) ? sign + shown : shown;
    const typed = typedEntry(fromKeypad(signed, words.region.mark, mark), mark, rule);
    enter({ shown, text: typed.text });
    change(typed);
  }

  return (
    <Field
      {...field}
      ref={input}
      value={typing?.shown ?? text}
      onChangeText={onText}
      onEnter={() => {
        enter(typing ?? { shown: text, text });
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
