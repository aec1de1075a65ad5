import {
  importCalendar,
  pressButton,
  pressCommuteEntry,
  pressStepper,
  repeatStep,
  runSteps,
  type Scene,
  selectOption,
  toggleSwitch,
  typeDuration,
} from './steps';

export const LOG_SCENES: Record<string, Scene> = {
  log: { route: '/log' },
  'log-empty': { route: '/log', fixture: 'first-week' },
  'log-confirmed': {
    route: '/log',
    fixture: 'first-week',
    prepare: pressButton('checkIn.todayAsPlanned'),
  },
  'log-loading': { route: '/log', fixture: 'stalled-log' },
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
  'check-in-typing': { route: '/check-in', prepare: typeDuration(400) },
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
  'review-loading': { route: '/review', fixture: 'stalled-log' },
  'review-no-plan': { route: '/review', fixture: 'no-plan' },
  'review-crowded': { route: '/review', fixture: 'crowded' },
};
