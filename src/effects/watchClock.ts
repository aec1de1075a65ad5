import type { Device } from '@/device/device';
import { MS_PER_MINUTE } from '@/domain/dates';
import type { AppStore } from '@/store/appStore';

/** Keeps `today` equal to the device's date, and reloads the app after a change of time zone. */
export function watchClock(store: AppStore, { application, clock, locale }: Device): () => void {
  const launchTimeZone = locale.getPreferences().timeZone;
  let timeoutId: ReturnType<typeof setTimeout>;

  // One timer until midnight would miss a change to the clock, so it fires at each full minute.
  function refreshEachMinute(): void {
    store.refreshToday();
    timeoutId = setTimeout(refreshEachMinute, MS_PER_MINUTE - (clock.getTime() % MS_PER_MINUTE));
  }
  refreshEachMinute();

  const unsubscribe = application.subscribeToStatus((status) => {
    if (status !== 'active') return;
    store.refreshToday();
    // Hermes caches the UTC offset until its runtime restarts.
    if (locale.getPreferences().timeZone !== launchTimeZone) {
      void store.waitForPendingTasks().then(() => application.reload());
    }
  });
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
