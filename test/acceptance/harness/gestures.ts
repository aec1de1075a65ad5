import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { getLocalTime } from '@test/factories/records';
import { createPickedFile } from '@test/fakes/files';

import { device, runEvent } from './app';
import { getButton, getDialog, getRadio, getSwitch, type Name } from './queries';

export async function pressElement(element: ReactTestInstance): Promise<void> {
  expect(element).toBeEnabled();
  await runEvent(() => fireEvent.press(element));
}

export async function pressButton(name: Name, pressCount = 1): Promise<void> {
  for (let index = 0; index < pressCount; index += 1) await pressElement(getButton(name));
}

export function selectOption(name: Name): Promise<void> {
  return pressElement(getRadio(name));
}

export function toggleSwitch(name: Name): Promise<void> {
  return pressElement(getSwitch(name));
}

export function toggleCheckbox(name: Name): Promise<void> {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function selectTab(name: string): Promise<void> {
  return pressElement(
    within(screen.UNSAFE_getByProps({ accessibilityRole: 'tabbar' })).getByRole('button', { name }),
  );
}

export function typeText(label: string, text: string): Promise<void> {
  return runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function typeDuration(hours: number, minutes: number, label = 'Duration') {
  await pressButton(new RegExp(`^${label}: .*Tap to type$`));
  await typeText('Hours', String(hours));
  await typeText('Minutes', String(minutes));
}

/** Opens the time field called `label` and selects `clockTime`, given as `HH:mm`. */
export async function pickTime(label: string, clockTime: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  const value = new Date(getLocalTime(clockTime));
  await runEvent(() => fireEvent(screen.getByTestId('time-picker'), 'change', value));
}

export function answerDialog(label: string): Promise<void> {
  const { actions, cancelLabel, close } = getDialog();
  const action = actions.find((candidate) => candidate.label === label);
  if (!action && label !== cancelLabel) throw new Error(`The dialog has no button "${label}"`);
  return runEvent(() => close(action?.id ?? null));
}

/** Presses `buttonName` and answers the file picker with a file that contains `content`. */
export function pickFile(buttonName: string, content: string): Promise<void> {
  device.files.fileToPick = createPickedFile(content);
  return pressButton(buttonName);
}

/** Fills in the block sheet of the visible day, and leaves it open. */
export async function fillNewBlock(activityName: string, hours: number, minutes = 0) {
  await pressButton('Add activity');
  await selectOption(activityName);
  await typeDuration(hours, minutes);
}

export async function addBlock(activityName: string, hours: number, minutes = 0) {
  await fillNewBlock(activityName, hours, minutes);
  await pressButton('Save');
}

/** Confirms the deletion of the activity called `name`, starting from the Overview's legend. */
export async function deleteActivity(name: string): Promise<void> {
  await pressButton(name);
  await pressButton('Delete activity');
  await answerDialog('Delete');
}

/** Imports a backup file with `content`, starting from Settings. */
export async function importBackup(content: string): Promise<void> {
  await pickFile('Import backup', content);
  await answerDialog('Import');
}
