import { number, string } from 'yup';

import { isIsoDate } from './dates';

const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** The name of the yup test that fails for a malformed or impossible date. */
export const DATE_TEST_NAME = 'date';

function isTimestamp(value: string): boolean {
  return TIMESTAMP_PATTERN.test(value) && isIsoDate(value.slice(0, 10));
}

export const idSchema = string().required();

export const dateSchema = string()
  .defined()
  .test({ name: DATE_TEST_NAME, skipAbsent: true, test: isIsoDate });

export const timestampSchema = string()
  .defined()
  .test({ name: DATE_TEST_NAME, skipAbsent: true, test: isTimestamp });

export function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER) {
  return number()
    .defined()
    .test({
      name: 'integerRange',
      message: `\${path} must be an integer from ${min} to ${max}, received \${value}`,
      skipAbsent: true,
      test: (value) => Number.isInteger(value) && value >= min && value <= max,
    });
}

/** Accepts 1 to `maxLength` code points, of which at least one is not white space. */
export function createNameSchema(maxLength: number) {
  return string()
    .defined()
    .test({ name: 'blank', skipAbsent: true, test: (value) => value.trim() !== '' })
    .test({ name: 'length', skipAbsent: true, test: (value) => [...value].length <= maxLength });
}

export function createEnumSchema<Value extends string>(values: readonly Value[]) {
  return string<Value>().defined().oneOf(values);
}
