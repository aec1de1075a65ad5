import type { Application, AppStatus } from '@/device/application';
import type { Locale, LocalePreferences } from '@/device/locale';

export function createFakeApplication() {
  const listeners = new Set<(status: AppStatus) => void>();
  let status: AppStatus = 'active';
  const application = {
    platform: 'ios' as Application['platform'],
    version: '1.0.0',
    isSplashScreenVisible: true,
    openedSettingsCount: 0,
    reloadCount: 0,

    getStatus: () => status,
    subscribeToStatus(listener: (status: AppStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hideSplashScreen() {
      application.isSplashScreenVisible = false;
    },
    async openSystemSettings() {
      application.openedSettingsCount += 1;
    },
    async reload() {
      application.reloadCount += 1;
    },
    setStatus(nextStatus: AppStatus) {
      status = nextStatus;
      for (const listener of [...listeners]) listener(status);
    },
  };
  return application satisfies Application;
}

export function createFakeLocale() {
  const preferences: LocalePreferences = {
    languageTags: ['en-GB'],
    uses24HourClock: true,
    firstIsoWeekday: 1,
    timeZone: 'Europe/Berlin',
  };
  const locale: Locale = { getPreferences: () => ({ ...preferences }) };
  return { ...locale, preferences };
}
