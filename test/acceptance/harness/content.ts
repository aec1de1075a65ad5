import type { History } from '@/domain/appData';
import type { DataAndHistory } from '@/store/appStore';
import {
  buildActivity,
  buildData,
  buildDay,
  buildHistory,
  type DataOverrides,
  type MinutesById,
} from '@test/factories/records';
import { loadSample } from '@test/factories/sample';
import sampleFile from '@test/fixtures/sample-backup.json';

export const SAMPLE_JSON = JSON.stringify(sampleFile);

/** The content of a user who finished onboarding without a plan. */
export function buildEmptyContent(): DataAndHistory {
  return { data: buildData(), history: buildHistory() };
}

/** Returns a Current plan. The key of each block is both the ID and the name of its activity. */
export function buildPlanContent(
  weekday: MinutesById,
  weekend: MinutesById = {},
  overrides: DataOverrides = {},
): DataAndHistory {
  const activities = Object.keys({ ...weekday, ...weekend }).map((id) => buildActivity({ id }));
  const planBlocks = [...buildDay('weekday', weekday), ...buildDay('weekend', weekend)];
  return { data: buildData({ activities, planBlocks, ...overrides }), history: buildHistory() };
}

/** Returns the sample week (31.5 h free, goal 35 h) without its log entries. */
export async function loadSamplePlan(
  { goal, settings, ...overrides }: DataOverrides = {},
  historyOverrides: Partial<History> = {},
): Promise<DataAndHistory> {
  const { data, history } = await loadSample();
  return {
    data: {
      ...data,
      ...overrides,
      goal: { ...data.goal, ...goal },
      settings: { ...data.settings, ...settings },
    },
    history: { ...history, logEntries: [], ...historyOverrides },
  };
}

export async function loadSamplePlanWithoutIdeal(): Promise<DataAndHistory> {
  const { planBlocks } = (await loadSample()).data;
  return loadSamplePlan({ planBlocks: planBlocks.filter((block) => block.schedule === 'current') });
}
