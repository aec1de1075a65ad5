import type { AppDriver } from '../appDriver';

/** One state of one screen: a fixture, a route and the steps that lead from there to the state. */
export interface Scene {
  route: string;
  /** The default is `typical`. */
  fixture?: string;
  prepare?: (app: AppDriver) => Promise<unknown>;
}

type Step = NonNullable<Scene['prepare']>;

export const pressButton =
  (key: string, options?: object): Step =>
  (app) =>
    app.pressButton(app.t(key, options));
export const selectOption =
  (key: string): Step =>
  (app) =>
    app.selectOption(app.t(key));
export const toggleSwitch =
  (key: string): Step =>
  (app) =>
    app.pressControl('switch', app.t(key));
export const typeDuration =
  (minutes: number): Step =>
  (app) =>
    app.typeDuration(minutes);
export const fillName =
  (key: string): Step =>
  (app) =>
    app.fillField(app.t('activity.name'), app.t(key));
export const pressCommuteEntry: Step = (app) => app.pressButton(/8:00 – 0?9:20/);

export function runSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

export function repeatStep(step: Step, count: number): Step {
  return runSteps(...Array(count).fill(step));
}

export const openTemplateStep = pressButton('common.continue');
export const openSleepStep = runSteps(
  openTemplateStep,
  selectOption('templates.name.officeJob'),
  pressButton('onboarding.adjustFirst'),
);
export const pressContinueAt =
  (key: string): Step =>
  async (app) => {
    await app.page.getByRole('heading', { name: app.t(key) }).waitFor();
    await app.pressButton(app.t('common.continue'));
  };
export const openWeekdayStep = runSteps(openSleepStep, pressContinueAt('onboarding.sleepTitle'));
export const openWeekendStep = runSteps(
  openWeekdayStep,
  pressContinueAt('onboarding.dayTitle.weekday'),
);
export const pressStepper =
  (direction: string, key: string): Step =>
  (app) =>
    app.pressButton(app.t(`common.${direction}`, { name: app.t(key) }));
export const importCalendar = runSteps(
  pressButton('common.menu'),
  pressButton('calendar.title'),
  pressButton('calendar.addToLog'),
  (app) => app.page.getByText(app.t('calendar.imported')).waitFor(),
);
export const cancelPrompt: Step = async (app) => {
  await app.page.getByRole('alertdialog').waitFor();
  await app.pressButton(app.t('common.cancel'));
};
export const waitForDialog: Step = (app) => app.page.getByRole('alertdialog').waitFor();

export async function openScene(app: AppDriver, { route, fixture = 'typical', prepare }: Scene) {
  await app.openApp(route, fixture);
  await prepare?.(app);
}
