import type { Outcome } from '../../types/forms';
import type { Entry, FieldRule } from '../../types/values';
import { readField } from '../values/entry';

/** Reads each ruled field. An empty optional field is left out of the values. An error outranks a gap. */
export function readForm<Name extends string>(
  entries: Readonly<Record<NoInfer<Name>, Entry>>,
  rules: Readonly<Partial<Record<Name, FieldRule>>>,
): Outcome<Record<Name, number>, Name> {
  const values = {} as Record<Name, number>;
  let gap: Outcome<never, Name> | undefined;
  for (const [field, rule] of Object.entries(rules) as [Name, FieldRule | undefined][]) {
    if (!rule) continue;
    const parsed = readField(entries[field], rule);
    if (parsed.kind === 'value') values[field] = parsed.value;
    else if (entries[field].draft === 'waiting') gap ??= { kind: 'waiting', field };
    else if (parsed.kind === 'problem') return { kind: 'invalid', field };
    else if (!rule.optional) gap ??= { kind: 'incomplete', field };
  }
  return gap ?? { kind: 'ready', value: values };
}

export const mapOutcome = <From, To, Name extends string>(
  outcome: Outcome<From, Name>,
  convert: (value: From) => To,
): Outcome<To, Name> =>
  outcome.kind === 'ready' ? { kind: 'ready', value: convert(outcome.value) } : outcome;

export const readyValue = <Value>(outcome: Outcome<Value>): Value | undefined =>
  outcome.kind === 'ready' ? outcome.value : undefined;
