import sampleFile from '../../fixtures/sample-backup.json';
import {
  cancelPrompt,
  pressButton,
  runSteps,
  type Scene,
  toggleSwitch,
  waitForDialog,
} from './steps';

export const SETTINGS_SCENES: Record<string, Scene> = {
  settings: { route: '/settings' },
  'settings-android': { route: '/settings', fixture: 'android,no-biometrics,privacy-cover' },
  goal: { route: '/settings', prepare: pressButton('goal.title') },
  reminder: { route: '/reminder', prepare: toggleSwitch('reminder.toggle') },
  'reminder-denied': {
    route: '/reminder',
    fixture: 'notifications-denied',
    prepare: toggleSwitch('reminder.toggle'),
  },
  'week-start': { route: '/week-start' },
  language: { route: '/settings/language' },
  achievements: { route: '/settings/achievements' },
  'widget-help': { route: '/settings/widgets' },
  'widget-help-empty': { route: '/settings/widgets', fixture: 'no-plan,android' },
  'import-confirm': {
    route: '/settings',
    prepare: runSteps(
      (app) => app.chooseFile(app.t('backup.import'), JSON.stringify(sampleFile)),
      waitForDialog,
    ),
  },
  'import-progress': {
    route: '/settings',
    fixture: 'first-week,stalled-log',
    prepare: runSteps(
      (app) => app.chooseFile(app.t('backup.import'), JSON.stringify(sampleFile)),
      waitForDialog,
      pressButton('backup.confirm'),
    ),
  },
  'import-rejected': {
    route: '/settings',
    prepare: runSteps((app) => app.chooseFile(app.t('backup.import'), '{}'), waitForDialog),
  },
  'delete-all': { route: '/settings', prepare: pressButton('deleteAll.row') },
  locked: { route: '/', fixture: 'locked', prepare: cancelPrompt },
  'lock-no-passcode': { route: '/', fixture: 'locked,no-passcode' },
  'privacy-cover': {
    route: '/',
    fixture: 'privacy-cover',
    prepare: (app) => app.setAppVisible(false),
  },
  recovery: { route: '/', fixture: 'unreadable' },
  'recovery-newer-version': { route: '/', fixture: 'newer-version' },
};
