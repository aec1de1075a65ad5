import type { Device } from '@/device/device';

import { createFakeApplication, createFakeLocale } from './application';
import { createFakeAuthentication } from './authentication';
import { createFakeCalendar } from './calendar';
import { createFakeClock, createIdGenerator } from './clock';
import { createFakeDialogs } from './dialogs';
import { createFakeFiles } from './files';
import { createFakeNotifications } from './notifications';
import {
  createFakeHaptics,
  createFakeLiveActivity,
  createFakeScreen,
  createFakeWidgets,
} from './outputs';
import { fakePickers, fakeSheets } from './presentation';
import { createFakeStorage } from './storage';

export function createFakeDevice() {
  const application = createFakeApplication();
  return {
    application,
    authentication: createFakeAuthentication(application.setStatus),
    calendar: createFakeCalendar(),
    clock: createFakeClock(),
    createId: createIdGenerator(),
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    liveActivity: createFakeLiveActivity(),
    locale: createFakeLocale(),
    notifications: createFakeNotifications(),
    pickers: fakePickers,
    screen: createFakeScreen(),
    sheets: fakeSheets,
    storage: createFakeStorage(),
    widgets: createFakeWidgets(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
