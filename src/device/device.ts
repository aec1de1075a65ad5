import type { Application } from './application';
import type { Authentication } from './authentication';
import type { Calendar } from './calendar';
import type { Clock } from './clock';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { LiveActivity } from './liveActivity';
import type { Locale } from './locale';
import type { Notifications } from './notifications';
import type { Pickers } from './pickers';
import type { Screen } from './screen';
import type { Sheets } from './sheets';
import type { KeyValueStorage } from './storage';
import type { Widgets } from './widgets';

/** Everything outside JavaScript. Production, the dev entry and the tests differ only in this value. */
export interface Device {
  application: Application;
  authentication: Authentication;
  calendar: Calendar;
  clock: Clock;
  createId: () => string;
  dialogs: Dialogs;
  files: Files;
  haptics: Haptics;
  liveActivity: LiveActivity;
  locale: Locale;
  notifications: Notifications;
  pickers: Pickers;
  screen: Screen;
  sheets: Sheets;
  storage: KeyValueStorage;
  widgets: Widgets;
}
