import * as v from 'valibot';
import type { Fields, Schema } from './schemas';

/** Any field may be absent, so that a bad one can be left out alone. Those in `defaults` are then filled in. */
export const sparse = <Shape>(fields: Fields<Shape>, defaults: Partial<Shape> = {}): Schema<Partial<Shape>> =>
  v.pipe(
    v.partial(v.looseObject(fields as v.ObjectEntries)),
    v.transform((stored) => ({ ...defaults, ...stored })),
  );

export const filled = <Shape>(fields: Fields<Shape>, defaults: Shape): Schema<Shape> =>
  sparse(fields, defaults) as Schema<Shape>;

/** Reads an object, taking out the innermost field of each fault until the rest is valid. It alters `json`. */
export function salvaged<Value>(schema: Schema<Value>, json: unknown): { value: Value; whole: boolean } {
  const isObject = typeof json === 'object' && json !== null && !Array.isArray(json);
  const stored = isObject ? json : {};
  for (let whole = isObject; ;) {
    const read = v.safeParse(schema, stored, { abortEarly: true });
    if (read.success) return { value: read.output, whole };
    const { input, key, value } = read.issues[0].path!.findLast((step) => step.value !== undefined)!;
    Reflect.deleteProperty(input as object, key as string);
    // A null only says that the field is absent.
    whole &&= value === null;
  }
}
