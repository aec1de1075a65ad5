import { type AnyObject, ArraySchema, ObjectSchema, type Schema } from 'yup';

// yup takes about 15 µs per field without a JIT compiler, which is 60 ms for one month of entries.
// These functions traverse a schema once and return closures that do the same work per value.

type Check = (value: unknown) => boolean;
type Normalize = (value: unknown) => unknown;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function compileFields<T>(schema: ObjectSchema<AnyObject>, compileField: (field: Schema) => T) {
  return Object.entries(schema.fields).map(([name, field]) => ({
    name,
    processValue: compileField(field as Schema),
  }));
}

/**
 * Returns a function that copies a value with the fields of `schema` only, in the schema's order,
 * and with its defaults. Unlike yup's `cast`, it converts no types: `"minutes": "60"` stays invalid.
 */
export function compileNormalizer(schema: Schema): Normalize {
  if (schema instanceof ObjectSchema) {
    const fields = compileFields(schema, compileNormalizer);
    return (value) => {
      if (!isJsonObject(value)) return value;
      const copy: Record<string, unknown> = {};
      for (const { name, processValue } of fields) copy[name] = processValue(value[name]);
      return copy;
    };
  }
  const applyDefault: Normalize = (value) => (value === undefined ? schema.getDefault() : value);
  if (!(schema instanceof ArraySchema)) return applyDefault;
  const normalizeItem = compileNormalizer(schema.innerType as Schema);
  return (value) => (Array.isArray(value) ? value.map(normalizeItem) : applyDefault(value));
}

function compileTypeCheck(schema: Schema): Check {
  if (schema instanceof ObjectSchema) {
    const fields = compileFields(schema, compileCheck);
    return (value) =>
      isJsonObject(value) && fields.every((field) => field.processValue(value[field.name]));
  }
  if (schema instanceof ArraySchema) {
    const checkItem = compileCheck(schema.innerType as Schema);
    return (value) => Array.isArray(value) && value.every(checkItem);
  }
  return (value) => schema.isType(value);
}

/**
 * Returns the equivalent of a strict `schema.isValidSync` for a value that is not `undefined`.
 * yup itself checks each schema with a test that has no `predicate` in its `params`.
 */
export function compileCheck(schema: Schema): Check {
  const { nullable, oneOf, notOneOf, tests } = schema.describe();
  const predicates = tests.map((test) => test.params?.predicate);
  if (notOneOf.length > 0 || !predicates.every((item): item is Check => item instanceof Function)) {
    return (value) => schema.isValidSync(value, { strict: true });
  }
  const checks = oneOf.length > 0 ? [(value: unknown) => oneOf.includes(value)] : [];
  const checkValue = [...checks, ...predicates].reduce(
    (checkPrevious, checkNext) => (value) => checkPrevious(value) && checkNext(value),
    compileTypeCheck(schema),
  );
  return (value) => (value === null ? nullable : value !== undefined && checkValue(value));
}
