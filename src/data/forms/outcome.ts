import type { Outcome } from '../../types/forms';
import type { Entry, FieldRule } from '../../types/values';
import { readField } from '../values/entry';

/** Reads each ruled field. An empty optional field is left out of the values. */
export function readForm<Name extends string>(
  entries: Readonly<Record<NoInfer<Name>, Entry>>,
  rules: Readonly<Record<Name, FieldRule>>,
): Outcome<Record<Name, number>> {
  const values = {} as Record<Name, number>;
  let complete = true;
  for (const name of Object.keys(rules) as Name[]) {
    const reading = readField(entries[name], rules[name]);
    if (reading.kind === 'value') values[name] = reading.value;
    else if (reading.kind === 'empty') complete &&= rules[name].optional === true;
    else if (reading.problem.code === 'unfinished') complete = false;
    else return { kind: 'invalid' };
  }
  return complete ? { kind: 'ready', value: values } : { kind: 'incomplete' };
}

export const mapOutcome = <From, To>(outcome: Outcome<From>, convert: (value: From) => To): Outcome<To> =>
  outcome.kind === 'ready' ? { kind: 'ready', value: convert(outcome.value) } : outcome;
