import * as fc from 'fast-check';
import { array, number, object, type Schema, string } from 'yup';

import * as schemas from '@/domain/schemas';
import { PROPERTY_OPTIONS } from '@test/factories/arbitraries';
import { buildSession } from '@test/factories/records';
import backup from '@test/fixtures/backup-v1.json';

import { compileCheck, compileNormalizer } from './schemaCompiler';

const TIMESTAMP = '2027-01-06T10:00:00Z';

const EDGE_VALUES = [
  ...[undefined, null, true, false, {}, [], [6, 6], [1], ['a'], [null], [{}], [[]]],
  ...[NaN, Infinity, -241, -1, 0, 0.5, 1, 4, 7, 8, 112.5, 1440, 1441],
  ...['', ' ', '60', 'true', 'weekday', '#fff', '24:00', 'x'.repeat(31), 'x'.repeat(81)],
  ...['2027-02-28', '2027-02-29', TIMESTAMP, '2027-02-29T10:00:00Z', '2027-01-06T10:00:00'],
  [{ activityId: 'work', minutes: 0 }],
  [{ startedAt: TIMESTAMP, endedAt: null }],
];

describe('compileCheck', () => {
  test.each<[string, Schema, object | undefined]>([
    ['activity', schemas.activitySchema, backup.activities[0]],
    ['plan block', schemas.planBlockSchema, backup.planBlocks[0]],
    ['scenario', schemas.scenarioSchema, backup.scenarios[0]],
    ['goal', schemas.goalSchema, backup.goal],
    ['achievement', schemas.achievementSchema, backup.achievements[0]],
    ['settings', schemas.settingsSchema, backup.settings],
    ['counters', schemas.countersSchema, backup.counters],
    ['work deduction', schemas.workDeductionSchema, backup.workDeductions[0]],
    ['focus session', schemas.focusSessionSchema, buildSession()],
    ['log entry', schemas.logEntrySchema, backup.logEntries[0]],
    ['check-in', schemas.checkInSchema, backup.checkIns[0]],
    ['day type override', schemas.dayTypeOverrideSchema, backup.dayTypeOverrides[0]],
    ['plan revision', schemas.planRevisionSchema, backup.planRevisions[0]],
  ])('agrees with yup on each edge value in each field: %s', (_name, schema, record = {}) => {
    const isValid = compileCheck(schema);
    const candidates = Object.keys(record).flatMap((fieldName) =>
      EDGE_VALUES.map((value) => ({ ...record, [fieldName]: value })),
    );

    const disagreements = [record, ...candidates].filter(
      (candidate) => isValid(candidate) !== schema.isValidSync(candidate, { strict: true }),
    );

    expect(disagreements).toEqual([]);
  });

  test('agrees with yup on arbitrary JSON', () => {
    const schema = array(schemas.checkInSchema).defined();
    const isValid = compileCheck(schema);

    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(isValid(value)).toBe(schema.isValidSync(value, { strict: true }));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('applies a yup test that has no predicate', () => {
    const isValid = compileCheck(object({ count: number().max(3) }));

    expect([isValid({ count: 3 }), isValid({ count: 4 })]).toEqual([true, false]);
  });

  test('applies a list of forbidden values', () => {
    const isValid = compileCheck(string().notOneOf(['reserved']));

    expect([isValid('other'), isValid('reserved')]).toEqual([true, false]);
  });
});

describe('compileNormalizer', () => {
  const normalizeValue = compileNormalizer(
    object({ id: string(), items: array(object({ count: number().default(1) })) }),
  );

  test('orders the fields as the schema does', () => {
    expect(JSON.stringify(normalizeValue({ items: [], id: 'a' }))).toBe('{"id":"a","items":[]}');
  });

  test('drops unknown fields at every depth', () => {
    const value = { id: 'a', note: 'x', items: [{ count: 2, note: 'y' }] };

    expect(normalizeValue(value)).toEqual({ id: 'a', items: [{ count: 2 }] });
  });

  test('fills in defaults', () => {
    expect(normalizeValue({ id: 'a', items: [{}] })).toEqual({ id: 'a', items: [{ count: 1 }] });
  });

  test('converts no types', () => {
    const value = { id: 1, items: [{ count: '2' }] };

    expect(normalizeValue(value)).toEqual({ id: 1, items: [{ count: '2' }] });
  });
});
