import type { TFunction } from 'i18next';

import type { Device } from '@/device/device';
import type { AppData } from '@/domain/appData';
import type { Formatters } from '@/i18n/formatters';
import type { AppStore } from '@/store/appStore';
import { createQueue } from '@/store/queue';

export interface EffectContext {
  device: Device;
  t: TFunction;
  formatters: Formatters;
}

/** Keeps something outside the app equal to a value that is derived from the data. */
export interface Effect<Value> {
  /** Returns JSON data. */
  select(data: AppData, context: EffectContext): Value;
  /** Must be idempotent. */
  apply(value: Value, device: Device): Promise<void>;
}

/**
 * Applies `effect` at launch and whenever its value changes, one call at a time. After a failure,
 * the next commit retries, and `onError` is called again only after a success in between.
 */
export function subscribeEffect<Value>(
  store: AppStore,
  effect: Effect<Value>,
  getContext: () => EffectContext,
  onError: () => void,
): () => void {
  const enqueue = createQueue();
  let appliedJson: string | null = null;
  let isFailing = false;

  async function applyLatestValue(): Promise<void> {
    const { status, data } = store.getState();
    if (status !== 'ready') return;
    const context = getContext();
    const value = effect.select(data, context);
    const json = JSON.stringify(value);
    if (json === appliedJson) return;
    await effect.apply(value, context.device);
    appliedJson = json;
    isFailing = false;
  }

  function handleFailure(): void {
    if (!isFailing) onError();
    appliedJson = null;
    isFailing = true;
  }

  const runEffect = () => void enqueue(() => applyLatestValue().catch(handleFailure));
  runEffect();
  return store.subscribe((state, previous) => {
    if (state.data !== previous.data || state.status !== previous.status) runEffect();
  });
}
