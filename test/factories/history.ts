import type { AppData, History } from '@/domain/appData';
import { getIsoWeekday, type IsoDate, listDates, shiftDate, toLocalDate } from '@/domain/dates';
import { getDayType, getPlan } from '@/domain/plan';
import { toTimestamp } from '@/domain/zonedTime';

const ENTRIES_PER_DAY = 15;
const ENTRY_SPACING_MINUTES = 90;
const SOURCES = ['manual', 'focus'] as const;

/** Returns an ID with the length of a UUID, so that stored sizes are realistic. */
function createEntryId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/**
 * Generates `dayCount` days that end on `lastDate`, each with 15 entries and a check-in, and a plan
 * revision for each month. The result depends on the arguments alone.
 */
export function generateHistory(data: AppData, lastDate: IsoDate, dayCount: number): History {
  const plan = getPlan(data);
  const dates = listDates({ from: shiftDate(lastDate, 1 - dayCount), to: lastDate });
  const getPlannedDay = (date: IsoDate) => plan[getDayType(getIsoWeekday(date), plan.weekendDays)];

  const logEntries = dates.flatMap((date, dayIndex) => {
    const plannedDay = getPlannedDay(date);
    return Array.from({ length: ENTRIES_PER_DAY }, (_, entryIndex) => ({
      id: createEntryId(dayIndex * ENTRIES_PER_DAY + entryIndex),
      activityId: plannedDay[entryIndex % plannedDay.length]?.activityId ?? 'deleted',
      date,
      start: toTimestamp(toLocalDate(date, entryIndex * ENTRY_SPACING_MINUTES).getTime(), null),
      minutes: 10 + ((dayIndex + entryIndex * 7) % 20),
      source: SOURCES[entryIndex % SOURCES.length] ?? 'manual',
      calendarEventId: null,
    }));
  });
  const checkIns = dates.map((date, dayIndex) => ({
    date,
    activities: getPlannedDay(date).map(({ activityId, minutes }, index) => ({
      activityId,
      minutes: Math.max(5, minutes + 5 * (((Math.floor(dayIndex / 5) * (index + 3)) % 9) - 4)),
    })),
  }));
  const planRevisions = dates
    .filter((date, index) => index === 0 || date.endsWith('-01'))
    .map((date) => ({ date, ...plan }));
  return { logEntries, checkIns, dayTypeOverrides: [], planRevisions };
}
