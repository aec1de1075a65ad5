import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

/** It lacks the persistence prefix, so cleanup keeps it. Raise the version if the type changes. */
const SNAPSHOT_KEY = 'widgetSnapshot:v1';

export function writeWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Resolves to `null` before the first launch of the app. */
export async function readWidgetSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return json === null ? null : (JSON.parse(json) as WidgetSnapshot);
}
