import { useEffect, useMemo } from 'react';

import type { DateRange } from '@/domain/dates';
import type { ReportSource } from '@/domain/dayReport';
import { getPlan } from '@/domain/plan';
import { selectHistory } from '@/store/history';

import { useAppState, useCollection, useServices, useToday } from './services';

/** Loads the history of a range on demand. Returns `null` until it is loaded. */
export function useReportSource({ from, to }: DateRange): ReportSource | null {
  const { store } = useServices();
  const cache = useAppState((state) => state.cache);
  const planBlocks = useCollection('planBlocks');
  const goal = useCollection('goal');
  const settings = useCollection('settings');
  const today = useToday();
  const history = useMemo(() => selectHistory(cache, { from, to }), [cache, from, to]);

  useEffect(() => {
    if (!history) void store.loadHistory({ from, to });
  }, [store, cache, history, from, to]);

  return history && { history, today, currentPlan: getPlan({ planBlocks, goal, settings }) };
}
