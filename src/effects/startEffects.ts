import type { i18n as I18n } from 'i18next';

import type { Device } from '@/device/device';
import { createFormatters } from '@/i18n/formatters';
import { setLanguage } from '@/i18n/i18n';
import type { AppState, AppStore } from '@/store/appStore';

import { type Effect, type EffectContext, subscribeEffect } from './effect';
import { syncFocusTarget } from './syncFocusTarget';
import { syncLiveActivity } from './syncLiveActivity';
import { syncReminder } from './syncReminder';
import { syncScreenProtection } from './syncScreenProtection';
import { syncWidgets } from './syncWidgets';
import { watchClock } from './watchClock';
import { watchFocusTarget } from './watchFocusTarget';

export type EffectName =
  'widgets' | 'reminder' | 'liveActivity' | 'focusTarget' | 'screenProtection';

interface EffectDependencies {
  store: AppStore;
  device: Device;
  i18n: I18n;
  onError: (effectName: EffectName) => void;
}

/** Starts every store subscriber. Returns the function that stops them. */
export function startEffects({ store, device, i18n, onError }: EffectDependencies): () => void {
  let context: (EffectContext & { language: string }) | null = null;

  function getContext(): EffectContext {
    const { language } = store.getState().data.settings;
    if (context?.language !== language) {
      const t = i18n.getFixedT(language);
      const formatters = createFormatters(t, language, device.locale.getPreferences());
      context = { language, device, t, formatters };
    }
    return context;
  }

  function syncLanguage({ status, data }: AppState): void {
    if (status !== 'loading') setLanguage(i18n, data.settings.language);
  }

  const startEffect = <Value>(name: EffectName, effect: Effect<Value>) =>
    subscribeEffect(store, effect, getContext, () => onError(name));

  const stopFunctions = [
    store.subscribe(syncLanguage),
    startEffect('screenProtection', syncScreenProtection),
    startEffect('widgets', syncWidgets),
    startEffect('reminder', syncReminder),
    startEffect('liveActivity', syncLiveActivity),
    startEffect('focusTarget', syncFocusTarget),
    watchClock(store, device),
    watchFocusTarget(store, device),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
