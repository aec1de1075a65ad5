import { ArraySchema, ObjectSchema, type Schema, ValidationError } from 'yup';

import { DATE_TEST_NAME } from '@/domain/fieldSchemas';
import { SCHEMA_VERSION } from '@/domain/schemas';

import { InvalidDataError, type InvalidDataReason } from './errors';

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Returns `value` with the fields of `schema` only, in the schema's order, and with its defaults.
 * Unlike yup's `cast`, it converts no types, so that `"minutes": "60"` stays invalid.
 */
export function pickFields(schema: unknown, value: unknown): unknown {
  if (schema instanceof ObjectSchema) {
    if (!isJsonObject(value)) return value;
    const picked: Record<string, unknown> = {};
    for (const fieldName in schema.fields) {
      picked[fieldName] = pickFields(schema.fields[fieldName], value[fieldName]);
    }
    return picked;
  }
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.map((item) => pickFields(schema.innerType, item));
  }
  return value === undefined ? (schema as Schema).getDefault() : value;
}

function getReason(error: ValidationError): InvalidDataReason {
  if (error.type === DATE_TEST_NAME) return 'impossibleDate';
  return error.type === 'optionality' ? 'missingField' : 'invalidField';
}

/** Returns the valid, normalized `value`, or throws an `InvalidDataError` that starts at `path`. */
export function parseValue<T>(schema: Schema<T>, value: unknown, path: string): T {
  if (value === undefined) throw new InvalidDataError('missingField', path);
  try {
    return schema.validateSync(pickFields(schema, value), { strict: true }) as T;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const separator = !path || !error.path || error.path.startsWith('[') ? '' : '.';
    const fieldPath = `${path}${separator}${error.path ?? ''}`;
    throw new InvalidDataError(getReason(error), fieldPath, { cause: error });
  }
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
