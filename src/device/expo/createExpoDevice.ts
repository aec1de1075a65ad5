import { randomUUID } from 'expo-crypto';

import type { Device } from '../device';
import { createExpoApplication } from './application';
import { createExpoAuthentication } from './authentication';
import { createExpoCalendar } from './calendar';
import { createSystemClock } from './clock';
import { createExpoDialogs } from './dialogs';
import { createExpoFiles } from './files';
import { createExpoHaptics } from './haptics';
import { createExpoLiveActivity } from './liveActivity';
import { createExpoLocale } from './locale';
import { createExpoNotifications } from './notifications';
import { createExpoPickers } from './pickers';
import { createExpoScreen } from './screen';
import { createExpoSheets } from './sheets';
import { createExpoStorage } from './storage';
import { createExpoWidgets } from './widgets';

/** Call it once, before the first render: some adapters register native handlers and layouts. */
export function createExpoDevice(): Device {
  return {
    application: createExpoApplication(),
    authentication: createExpoAuthentication(),
    calendar: createExpoCalendar(),
    clock: createSystemClock(),
    createId: randomUUID,
    dialogs: createExpoDialogs(),
    files: createExpoFiles(),
    haptics: createExpoHaptics(),
    liveActivity: createExpoLiveActivity(),
    locale: createExpoLocale(),
    notifications: createExpoNotifications(),
    pickers: createExpoPickers(),
    screen: createExpoScreen(),
    sheets: createExpoSheets(),
    storage: createExpoStorage(),
    widgets: createExpoWidgets(),
  };
}
