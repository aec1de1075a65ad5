import * as fc from 'fast-check';

import {
  assertValidPlan,
  createScenarioChangeArbitrary,
  dataArbitrary,
  PROPERTY_OPTIONS,
} from '@test/factories/arbitraries';
import {
  buildActivity,
  buildData,
  buildDay,
  buildScenario,
  createContext,
  type MinutesById,
  summarizeDay,
} from '@test/factories/records';

import { getPlan, getWeeklyFreeMinutes } from './plan';
import {
  applyScenario,
  deleteScenario,
  previewScenario,
  renameScenario,
  saveAndApplyScenario,
  saveScenario,
  type ScenarioInput,
} from './scenarios';
import type { ScenarioDayType } from './schemas';

function buildWeek(weekday: MinutesById, weekend: MinutesById = {}, weekendDays = [6, 7]) {
  return buildData({
    activities: [buildActivity({ id: 'social' })],
    planBlocks: [...buildDay('weekday', weekday), ...buildDay('weekend', weekend)],
    settings: { weekendDays },
  });
}

function buildInput(dayType: ScenarioDayType, deltaMinutesPerDay: number): ScenarioInput {
  return { name: 'Less scrolling', activityId: 'social', dayType, deltaMinutesPerDay };
}

const data = buildWeek({ social: 120 }, { social: 120 });

describe('previewScenario', () => {
  test.each([
    ['weekday', -30, 150],
    ['weekend', -30, 60],
    ['both', -30, 210],
    ['both', 30, -210],
    ['both', 0, 0],
  ] as const)('with %s and a delta of %d frees %d minutes', (dayType, deltaMinutes, expected) => {
    expect(previewScenario(data, buildInput(dayType, deltaMinutes)).freedMinutes).toBe(expected);
  });

  test('follows the number of weekend days', () => {
    const shiftData = buildWeek({ social: 120 }, {}, [5, 6, 7]);

    expect(previewScenario(shiftData, buildInput('weekday', -30)).freedMinutes).toBe(120);
  });

  test('clamps each day type separately', () => {
    const preview = previewScenario(
      buildWeek({ social: 120 }, { social: 20 }),
      buildInput('both', -60),
    );

    expect(preview).toEqual({
      days: [
        { dayType: 'weekday', minutesBefore: 120, minutesAfter: 60, clampReason: null },
        { dayType: 'weekend', minutesBefore: 20, minutesAfter: 0, clampReason: 'blockExhausted' },
      ],
      weeklyFreeMinutesBefore: 9440,
      weeklyFreeMinutesAfter: 9780,
      freedMinutes: 340,
    });
  });

  test.each([
    ['remainderRemoved', { social: 32 }, -30, 160],
    ['notPlanned', { sleep: 480 }, -30, 0],
    ['dayFull', { sleep: 1320, social: 100 }, 60, -100],
  ])('reports the clamp reason %s', (clampReason, weekday, deltaMinutes, freedMinutes) => {
    const preview = previewScenario(buildWeek(weekday), buildInput('weekday', deltaMinutes));

    expect(preview).toMatchObject({ days: [{ clampReason }], freedMinutes });
  });
});

describe('saveScenario', () => {
  const input = buildInput('weekday', -30);

  test('stores an unapplied scenario', () => {
    expect(saveScenario(data, input, createContext()).scenarios).toMatchObject([
      { id: 'id-1', name: 'Less scrolling', deltaMinutesPerDay: -30, appliedAt: null },
    ]);
  });

  test('leaves the Current plan unchanged', () => {
    const result = saveScenario(data, input, createContext());

    expect(summarizeDay(result, 'weekday')).toEqual([['social', 120]]);
  });

  test('does not store the same pending change twice', () => {
    const context = createContext();

    const result = saveScenario(saveScenario(data, input, context), input, context);

    expect(result.scenarios).toHaveLength(1);
  });

  test('stores a change again after it was applied', () => {
    const context = createContext();

    const result = saveScenario(saveAndApplyScenario(data, input, context), input, context);

    expect(result.scenarios).toHaveLength(2);
  });
});

describe('a saved scenario', () => {
  const savedData = {
    ...data,
    planBlocks: [...data.planBlocks, ...buildDay('weekday', { social: 45 }, 'ideal')],
    scenarios: [buildScenario({ activityId: 'social', deltaMinutesPerDay: -30 })],
  };
  const context = createContext({ now: Date.parse('2027-01-06T12:00:00Z') });
  const appliedData = applyScenario(savedData, 'scenario', context);

  test.each([
    ['current', 'weekday', 90],
    ['current', 'weekend', 120],
    ['ideal', 'weekday', 45],
  ] as const)('for weekdays leaves the %s %s at %d when applied', (schedule, dayType, minutes) => {
    expect(summarizeDay(appliedData, dayType, schedule)).toEqual([['social', minutes]]);
  });

  test('is marked when it is applied', () => {
    expect(appliedData.scenarios[0]?.appliedAt).toBe('2027-01-06T12:00:00.000Z');
  });

  test('cannot be applied twice', () => {
    const result = applyScenario(appliedData, 'scenario', context);

    expect(summarizeDay(result, 'weekday')).toEqual([['social', 90]]);
  });

  test('can be renamed', () => {
    const result = renameScenario(savedData, { scenarioId: 'scenario', name: ' No feed ' });

    expect(result.scenarios[0]?.name).toBe('No feed');
  });

  test('can be deleted', () => {
    expect(deleteScenario(savedData, 'scenario').scenarios).toEqual([]);
  });
});

describe('for any valid plan and scenario', () => {
  const caseArbitrary = dataArbitrary.chain((initialData) =>
    createScenarioChangeArbitrary(initialData).map((change) => ({
      preview: previewScenario(initialData, change),
      result: saveAndApplyScenario(initialData, { ...change, name: 'Change' }, createContext()),
    })),
  );

  test('the preview equals the applied result', () => {
    const property = fc.property(caseArbitrary, ({ preview, result }) => {
      expect(getWeeklyFreeMinutes(getPlan(result))).toBe(preview.weeklyFreeMinutesAfter);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the plan stays valid', () => {
    const property = fc.property(caseArbitrary, ({ result }) => {
      expect(() => assertValidPlan(result)).not.toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
