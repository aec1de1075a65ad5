import { useLocalSearchParams } from 'expo-router';

import type { DayKey } from '@/domain/plan';
import { parseDayKey } from '@/features/shared/navigation';

export function useDayParams(): DayKey {
  return parseDayKey(useLocalSearchParams<{ schedule?: string; dayType?: string }>());
}
