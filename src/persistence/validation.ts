import { type Schema, ValidationError } from 'yup';

import { DATE_TEST_NAME } from '@/domain/fieldSchemas';
import { SCHEMA_VERSION } from '@/domain/schemas';

import { InvalidDataError, type InvalidDataReason } from './errors';
import { compileCheck, compileNormalizer } from './schemaCompiler';

/**
 * Returns a valid copy of `value` with the schema's fields, order and defaults, or throws an
 * `InvalidDataError` whose path starts with `path`.
 */
export type Parser<T> = (value: unknown, path: string) => T;

function getReason(error: ValidationError): InvalidDataReason {
  if (error.type === DATE_TEST_NAME) return 'impossibleDate';
  return error.type === 'optionality' ? 'missingField' : 'invalidField';
}

function validateValue<T>(schema: Schema<T>, value: unknown, path: string): T {
  if (value === undefined) throw new InvalidDataError('missingField', path);
  try {
    return schema.validateSync(value, { strict: true }) as T;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const separator = !error.path || error.path.startsWith('[') ? '' : '.';
    const fieldPath = `${path}${separator}${error.path ?? ''}`;
    throw new InvalidDataError(getReason(error), fieldPath, { cause: error });
  }
}

/** Creates a parser that runs the compiled check, and yup only to find the cause of a failure. */
export function createParser<T>(schema: Schema<T>): Parser<T> {
  const normalizeValue = compileNormalizer(schema);
  const isValid = compileCheck(schema);
  return (rawValue, path) => {
    const value = normalizeValue(rawValue);
    return isValid(value) ? (value as T) : validateValue(schema, value, path);
  };
}

export function assertArray(value: unknown, path: string): asserts value is unknown[] {
  if (Array.isArray(value)) return;
  throw new InvalidDataError(value === undefined ? 'missingField' : 'invalidField', path);
}

export function assertSupportedVersion(schemaVersion: unknown): void {
  if (schemaVersion === SCHEMA_VERSION) return;
  if (schemaVersion === undefined) throw new InvalidDataError('missingField', 'schemaVersion');
  const isNewer = typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
  throw new InvalidDataError(isNewer ? 'newerVersion' : 'invalidField', 'schemaVersion');
}
