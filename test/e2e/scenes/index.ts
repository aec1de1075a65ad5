import { LOG_SCENES } from './logScenes';
import { PLAN_SCENES } from './planScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { pressButton, type Scene } from './steps';

export { openScene } from './steps';

export const SCENES = { ...PLAN_SCENES, ...LOG_SCENES, ...SETTINGS_SCENES };

/** It logs an error on purpose, so only the screenshots visit it. */
export const CRASH_SCENE: Scene = {
  route: '/log',
  fixture: 'picker-crash',
  prepare: pressButton('log.pickDate'),
};
