import {
  getActivityMinutes,
  getDayCount,
  getPlan,
  getWeeklyActivityMinutes,
  getWeeklyFreeMinutes,
  hasSchedule,
  listActivityIds,
  type Plan,
  sumMinutes,
} from './plan';
import type { ActivityMinutes, DayType } from './schemas';
import { type CutData, listCutsAtLimit } from './suggestedCuts';

export interface ActivityDifference {
  activityId: string;
  currentMinutes: number;
  idealMinutes: number;
  /** Ideal minus Current. */
  dailyDeltaMinutes: number;
  weeklyDeltaMinutes: number;
}

export interface RecoverableTime {
  source: 'ideal' | 'cuts';
  minutes: number;
  /** The activity that frees the most time. */
  largestActivityId: string | null;
}

/** Returns the difference of each activity on either side, largest first. */
export function compareDay(current: Plan, ideal: Plan, dayType: DayType): ActivityDifference[] {
  return listActivityIds([...current[dayType], ...ideal[dayType]])
    .map((activityId) => {
      const currentMinutes = getActivityMinutes(current[dayType], activityId);
      const idealMinutes = getActivityMinutes(ideal[dayType], activityId);
      const dailyDeltaMinutes = idealMinutes - currentMinutes;
      const weeklyDeltaMinutes = dailyDeltaMinutes * getDayCount(dayType, current.weekendDays);
      return { activityId, currentMinutes, idealMinutes, dailyDeltaMinutes, weeklyDeltaMinutes };
    })
    .sort((a, b) => Math.abs(b.dailyDeltaMinutes) - Math.abs(a.dailyDeltaMinutes));
}

function findLargestActivityId(savings: readonly ActivityMinutes[]): string | null {
  const [largest] = [...savings].sort((a, b) => b.minutes - a.minutes);
  return largest && largest.minutes > 0 ? largest.activityId : null;
}

/** Returns Ideal minus Current free time or, with no Ideal plan, the cuts at their limits. */
export function getRecoverableTime(data: CutData): RecoverableTime {
  if (!hasSchedule(data.planBlocks, 'ideal')) {
    const savings = listCutsAtLimit(data).map(({ activityId, freedMinutes }) => ({
      activityId,
      minutes: freedMinutes,
    }));
    return {
      source: 'cuts',
      minutes: sumMinutes(savings),
      largestActivityId: findLargestActivityId(savings),
    };
  }
  const current = getPlan(data, 'current');
  const ideal = getPlan(data, 'ideal');
  const savings = listActivityIds([...current.weekday, ...current.weekend]).map((activityId) => ({
    activityId,
    minutes:
      getWeeklyActivityMinutes(current, activityId) - getWeeklyActivityMinutes(ideal, activityId),
  }));
  return {
    source: 'ideal',
    minutes: Math.max(0, getWeeklyFreeMinutes(ideal) - getWeeklyFreeMinutes(current)),
    largestActivityId: findLargestActivityId(savings),
  };
}
