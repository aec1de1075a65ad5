import sampleFile from '../fixtures/sample-backup.json';
import type { AppDriver } from './appDriver';

/** One state of one screen: a fixture, a route and the steps that lead from there to the state. */
export interface Scene {
  route: string;
  /** The default is `typical`. */
  fixture?: string;
  prepare?: (app: AppDriver) => Promise<unknown>;
}

type Step = NonNullable<Scene['prepare']>;

const pressButton =
  (key: string, options?: object): Step =>
  (app) =>
    app.pressButton(app.t(key, options));
const selectOption =
  (key: string): Step =>
  (app) =>
    app.selectOption(app.t(key));
const toggleSwitch =
  (key: string): Step =>
  (app) =>
    app.pressControl('switch', app.t(key));
const typeDuration =
  (minutes: number): Step =>
  (app) =>
    app.typeDuration(minutes);
const fillName =
  (key: string): Step =>
  (app) =>
    app.fillField(app.t('activity.name'), app.t(key));
const pressCommuteEntry: Step = (app) => app.pressButton(/8:00 – 0?9:20/);

function runSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

function repeatStep(step: Step, count: number): Step {
  return runSteps(...Array(count).fill(step));
}

const openTemplateStep = pressButton('common.continue');
const openSleepStep = runSteps(
  openTemplateStep,
  selectOption('templates.name.officeJob'),
  pressButton('onboarding.adjustFirst'),
);
const pressContinueAt =
  (key: string): Step =>
  async (app) => {
    await app.page.getByRole('heading', { name: app.t(key) }).waitFor();
    await app.pressButton(app.t('common.continue'));
  };
const openWeekdayStep = runSteps(openSleepStep, pressContinueAt('onboarding.sleepTitle'));
const openWeekendStep = runSteps(openWeekdayStep, pressContinueAt('onboarding.dayTitle.weekday'));
const pressStepper =
  (direction: string, key: string): Step =>
  (app) =>
    app.pressButton(app.t(`common.${direction}`, { name: app.t(key) }));
const importCalendar = runSteps(
  pressButton('common.menu'),
  pressButton('calendar.title'),
  pressButton('calendar.addToLog'),
  (app) => app.page.getByText(app.t('calendar.imported')).waitFor(),
);
const cancelPrompt: Step = async (app) => {
  await app.page.getByRole('alertdialog').waitFor();
  await app.pressButton(app.t('common.cancel'));
};
const waitForDialog: Step = (app) => app.page.getByRole('alertdialog').waitFor();

export const SCENES: Record<string, Scene> = {
  'onboarding-language': { route: '/', fixture: 'first-launch' },
  'onboarding-template': { route: '/', fixture: 'first-launch', prepare: openTemplateStep },
  'onboarding-template-selected': {
    route: '/',
    fixture: 'first-launch',
    prepare: runSteps(openTemplateStep, selectOption('templates.name.remoteWork')),
  },
  'onboarding-sleep': { route: '/', fixture: 'first-launch', prepare: openSleepStep },
  'onboarding-weekday': { route: '/', fixture: 'first-launch', prepare: openWeekdayStep },
  'onboarding-weekday-blank': {
    route: '/',
    fixture: 'first-launch',
    prepare: runSteps(
      openTemplateStep,
      pressButton('onboarding.startBlank'),
      pressContinueAt('onboarding.sleepTitle'),
    ),
  },
  'onboarding-weekend': { route: '/', fixture: 'first-launch', prepare: openWeekendStep },
  'onboarding-goal': {
    route: '/',
    fixture: 'first-launch',
    prepare: runSteps(openWeekendStep, pressContinueAt('onboarding.dayTitle.weekend')),
  },

  overview: { route: '/' },
  'overview-empty': { route: '/', fixture: 'no-plan' },
  'overview-no-goal': { route: '/', fixture: 'no-goal,no-ideal' },
  'overview-goal-met': { route: '/', fixture: 'goal-met,focus-running' },
  'overview-empty-weekend': { route: '/', fixture: 'no-weekend' },
  'overview-crowded': { route: '/', fixture: 'crowded' },
  activity: { route: '/', prepare: pressButton('builtIn.commute') },
  'activity-unplanned': { route: '/activities', prepare: pressButton('builtIn.study') },
  'activity-crowded': { route: '/activity?activityId=activity-1', fixture: 'crowded' },
  'activity-delete': {
    route: '/',
    prepare: runSteps(pressButton('builtIn.commute'), pressButton('activity.delete')),
  },
  'activity-missing': { route: '/activity?activityId=unknown' },
  'activity-form': {
    route: '/',
    prepare: runSteps(pressButton('builtIn.commute'), pressButton('common.edit')),
  },
  'activity-form-duplicate': { route: '/activity-form', prepare: fillName('builtIn.work') },
  activities: { route: '/activities' },
  'activities-empty': { route: '/activities', fixture: 'no-plan' },

  'day-editor': { route: '/day-editor' },
  'day-editor-weekend': { route: '/day-editor?dayType=weekend' },
  'day-editor-empty': { route: '/day-editor', fixture: 'no-plan' },
  'day-editor-empty-ideal': { route: '/day-editor?schedule=ideal', fixture: 'no-ideal' },
  'day-editor-crowded': { route: '/day-editor', fixture: 'crowded' },
  'day-editor-undo': {
    route: '/day-editor',
    prepare: runSteps(pressButton('builtIn.commute'), pressButton('common.delete')),
  },
  'day-menu': { route: '/day-editor', prepare: pressButton('common.menu') },
  'copy-day': {
    route: '/day-editor',
    prepare: runSteps(pressButton('common.menu'), pressButton('copyDay.title')),
  },
  'block-add': { route: '/day-editor', prepare: pressButton('dayEditor.addActivity') },
  'block-overflow': {
    route: '/day-editor',
    prepare: runSteps(
      pressButton('dayEditor.addActivity'),
      selectOption('builtIn.study'),
      typeDuration(240),
    ),
  },
  'block-new-activity': {
    route: '/day-editor',
    prepare: runSteps(pressButton('dayEditor.addActivity'), pressButton('activity.new')),
  },
  'block-edit': { route: '/day-editor', prepare: pressButton('builtIn.commute') },
  'block-crowded': {
    route: '/day-editor',
    fixture: 'crowded',
    prepare: runSteps(pressButton('dayEditor.addActivity'), pressButton('common.more')),
  },
  'block-write-failure': {
    route: '/day-editor',
    fixture: 'write-failure',
    prepare: runSteps(pressButton('builtIn.commute'), pressButton('common.save')),
  },
  'weekend-days': { route: '/weekend-days' },
  templates: { route: '/templates', prepare: selectOption('templates.name.student') },
  'templates-confirm': {
    route: '/templates',
    prepare: runSteps(
      selectOption('templates.name.student'),
      pressButton('templates.apply.current'),
    ),
  },

  compare: { route: '/compare' },
  'compare-no-ideal': { route: '/compare', fixture: 'no-ideal' },
  'compare-no-plan': { route: '/compare', fixture: 'no-plan' },
  'compare-crowded': { route: '/compare', fixture: 'crowded' },
  'what-if': { route: '/what-if' },
  'what-if-clamped': {
    route: '/what-if',
    prepare: runSteps(
      selectOption('builtIn.commute'),
      selectOption('scenarioDayType.both'),
      repeatStep(pressStepper('decrease', 'whatIf.changePerDay'), 7),
    ),
  },
  'what-if-increase': {
    route: '/what-if',
    prepare: repeatStep(pressStepper('increase', 'whatIf.changePerDay'), 10),
  },
  'what-if-applied': { route: '/what-if', prepare: pressButton('common.apply') },
  'what-if-no-plan': { route: '/what-if', fixture: 'no-plan' },
  'what-if-crowded': { route: '/what-if', fixture: 'crowded' },
  scenario: { route: '/what-if', prepare: (app) => app.pressButton('Cycle to work') },
  'suggested-cuts': { route: '/suggested-cuts' },
  'suggested-cuts-goal-missed': {
    route: '/suggested-cuts',
    fixture: 'high-goal',
    prepare: toggleSwitch('builtIn.commute'),
  },
  'suggested-cuts-empty': { route: '/suggested-cuts', fixture: 'no-cuts' },

  log: { route: '/log' },
  'log-empty': { route: '/log', fixture: 'first-week' },
  'log-confirmed': {
    route: '/log',
    fixture: 'first-week',
    prepare: pressButton('checkIn.todayAsPlanned'),
  },
  'log-past': { route: '/log?date=2027-01-11' },
  'log-future': { route: '/log?date=2027-01-15' },
  'log-no-plan': { route: '/log', fixture: 'no-plan' },
  'log-deleted-activity': { route: '/log', fixture: 'typical,no-plan' },
  'log-switched': {
    route: '/log',
    prepare: runSteps(pressButton('common.menu'), pressButton('log.switchTo.weekend')),
  },
  'log-focus-paused': { route: '/log', fixture: 'focus-paused' },
  'log-crowded': { route: '/log', fixture: 'crowded' },
  'log-menu': { route: '/log', prepare: pressButton('common.menu') },
  'entry-gap': { route: '/log', prepare: (app) => app.pressButton(/7:15 – 0?8:00/) },
  'entry-edit': { route: '/log', prepare: pressCommuteEntry },
  'entry-overlap': { route: '/log', prepare: runSteps(pressCommuteEntry, typeDuration(1020)) },
  'entry-invalid': { route: '/log', prepare: runSteps(pressCommuteEntry, typeDuration(1500)) },
  'entry-calendar': {
    route: '/log',
    prepare: runSteps(importCalendar, (app) => app.pressButton(/9:30 – 10:00/)),
  },
  'check-in': { route: '/log', prepare: pressButton('checkIn.confirm') },
  'check-in-edit': {
    route: '/check-in?date=2027-01-11',
    prepare: pressButton('checkIn.addUnplanned'),
  },
  'check-in-overflow': {
    route: '/check-in',
    prepare: repeatStep(pressStepper('increase', 'builtIn.work'), 40),
  },
  'check-in-crowded': { route: '/check-in', fixture: 'crowded' },

  'focus-setup': {
    route: '/log',
    prepare: runSteps(
      pressButton('focus.start'),
      selectOption('builtIn.study'),
      toggleSwitch('focus.target'),
    ),
  },
  'focus-running': { route: '/focus', fixture: 'focus-running' },
  'focus-paused': { route: '/focus', fixture: 'focus-paused' },
  'focus-refused': {
    route: '/log',
    fixture: 'live-activity-refused',
    prepare: (app) => app.pressButton(app.t('log.startActivity', { name: app.t('builtIn.work') })),
  },
  'focus-past-target': { route: '/focus', fixture: 'focus-forgotten' },
  'focus-end': { route: '/focus', fixture: 'focus-forgotten', prepare: pressButton('focus.stop') },

  calendar: { route: '/calendar-import' },
  'calendar-block': { route: '/calendar-import?target=block' },
  'calendar-work-question': {
    route: '/calendar-import?target=block',
    prepare: pressButton('calendar.addToPlan'),
  },
  'calendar-nothing-new': {
    route: '/log',
    prepare: runSteps(importCalendar, pressButton('common.menu'), pressButton('calendar.title')),
  },
  'calendar-removal': {
    route: '/log',
    prepare: runSteps(
      importCalendar,
      pressButton('common.menu'),
      pressButton('calendar.title'),
      (app) => app.pressControl('checkbox', 'Work'),
    ),
  },
  'calendar-denied': { route: '/calendar-import', fixture: 'calendar-denied' },
  'calendar-no-calendars': { route: '/calendar-import', fixture: 'no-calendars' },
  'calendar-no-events': { route: '/calendar-import', fixture: 'no-events' },
  'calendar-failure': { route: '/calendar-import', fixture: 'calendar-failure' },

  review: { route: '/review' },
  'review-past-week': {
    route: '/review',
    prepare: repeatStep(pressButton('review.previousWeek'), 2),
  },
  'review-no-data': { route: '/review', fixture: 'first-week' },
  'review-single-week': {
    route: '/log',
    fixture: 'first-week',
    prepare: runSteps(
      pressButton('checkIn.todayAsPlanned'),
      (app) => app.pressControl('tab', app.t('tabs.overview')),
      pressButton('review.title'),
    ),
  },
  'review-no-plan': { route: '/review', fixture: 'no-plan' },
  'review-crowded': { route: '/review', fixture: 'crowded' },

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

export async function openScene(app: AppDriver, { route, fixture = 'typical', prepare }: Scene) {
  await app.openApp(route, fixture);
  await prepare?.(app);
}
