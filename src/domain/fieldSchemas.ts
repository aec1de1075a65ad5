import { number, string } from 'yup';

import { isIsoDate } from './dates';

const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** The name of the yup test that fails for a malformed or impossible date. */
export const DATE_TEST_NAME = 'date';

let lastValidDate: string | null = null;

/** `isIsoDate` with a cache of one date, because consecutive records mostly share their date. */
function isDate(value: string): boolean {
  if (value !== lastValidDate && !isIsoDate(value)) return false;
  lastValidDate = value;
  return true;
}

function isTimestamp(value: string): boolean {
  return TIMESTAMP_PATTERN.test(value) && isDate(value.slice(0, 10));
}

/**
 * Returns a yup test that lists `predicate` in its `params`, where `describe()` exposes it.
 * Persistence calls it directly, which is much faster than a yup validation of each field.
 */
function createTest<Value>(name: string, predicate: (value: Value) => boolean) {
  return { name, skipAbsent: true, params: { predicate }, test: predicate };
}

export const idSchema = string()
  .defined()
  .test(createTest('required', (value: string) => value !== ''));

export const dateSchema = string().defined().test(createTest(DATE_TEST_NAME, isDate));

export const timestampSchema = string().defined().test(createTest(DATE_TEST_NAME, isTimestamp));

export function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER) {
  const isInRange = (value: number) => Number.isInteger(value) && value >= min && value <= max;
  return number()
    .defined()
    .test({
      ...createTest('integerRange', isInRange),
      message: `\${path} must be an integer from ${min} to ${max}, received \${value}`,
    });
}

/** Accepts 1 to `maxLength` code points, of which at least one is not white space. */
export function createNameSchema(maxLength: number) {
  return string()
    .defined()
    .test(createTest('blank', (value: string) => value.trim() !== ''))
    .test(createTest('length', (value: string) => [...value].length <= maxLength));
}

export function createEnumSchema<Value extends string>(values: readonly Value[]) {
  return string<Value>().defined().oneOf(values);
}
