import { createFakeDevice } from '@test/fakes/device';
import { randomUUID } from 'expo-crypto';

import type { Device } from '@/device/device';
import { createExpoApplication } from '@/device/expo/application';
import { createSystemClock } from '@/device/expo/clock';
import { createExpoLocale } from '@/device/expo/locale';

import { createDialogAuthentication } from './standIns/authentication';
import { createWeekEvents } from './standIns/calendarEvents';
import { DateTimePicker } from './standIns/DateTimePicker';
import { browserFiles } from './standIns/files';
import { browserSheets } from './standIns/sheets';
import { createBrowserStorage } from './standIns/storage';

export type DevDevice = ReturnType<typeof createDevDevice>;

/** The test fakes, with the host's clock and locale and with stand-ins that a person can operate. */
export function createDevDevice() {
  const fakes = createFakeDevice();
  const clock = createSystemClock();
  fakes.calendar.events = createWeekEvents(clock.getTime());

  async function openSystemSettings() {
    const message = 'On a phone, the settings of this app open here.';
    await fakes.dialogs.showDialog({
      title: 'System settings',
      message,
      actions: [],
      cancelLabel: 'OK',
    });
  }

  return {
    ...fakes,
    application: { ...createExpoApplication(), openSystemSettings },
    authentication: createDialogAuthentication(fakes.dialogs),
    clock,
    createId: () => randomUUID(),
    files: browserFiles,
    locale: createExpoLocale(),
    pickers: { DateTimePicker },
    sheets: browserSheets,
    storage: createBrowserStorage(),
  } satisfies Device;
}
