import { screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { OpenDialog } from '@test/fakes/dialogs';

import { device } from './app';

export type Name = string | RegExp;

export function getButton(name: Name): ReactTestInstance {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): ReactTestInstance | null {
  return screen.queryByRole('button', { name });
}

export function getSwitch(name: Name): ReactTestInstance {
  return screen.getByRole('switch', { name });
}

export function getRadio(name: Name): ReactTestInstance {
  return screen.getByRole('radio', { name });
}

export function getHeading(name: Name): ReactTestInstance {
  return screen.getByRole('heading', { name });
}

/** Returns the error message or toast that has the text `name`. */
export function getAlert(name: Name): ReactTestInstance {
  return screen.getByRole('alert', { name });
}

function joinText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(joinText).join('');
}

/** Returns the texts in `element`, in reading order. */
export function listTexts(element: ReactTestInstance): string[] {
  if (String(element.type) === 'Text') return [joinText(element)];
  return element.children.flatMap((child) => (typeof child === 'string' ? [] : listTexts(child)));
}

function findGroup(element: ReactTestInstance | null): ReactTestInstance | null {
  if (!element) return null;
  const isGroup = String(element.type) === 'View' && element.props.accessible === true;
  return isGroup ? element : findGroup(element.parent);
}

/** Returns the texts that a screen reader announces together with `text`. */
export function listGroupTexts(text: Name): string[] {
  const groups = new Set(screen.getAllByText(text).map(findGroup));
  const [group, ...otherGroups] = [...groups].filter((element) => element !== null);
  if (!group || otherGroups.length > 0) {
    throw new Error(`Expected exactly one accessible group with text "${text}"`);
  }
  return listTexts(group);
}

/** Returns the texts of each button that contains `text`, in reading order. */
export function listRows(text: Name): string[][] {
  return screen
    .queryAllByRole('button')
    .filter((button) => within(button).queryAllByText(text).length > 0)
    .map(listTexts);
}

/** Returns the weekly figure of the Overview. */
export function getWeeklyFreeText(): string | undefined {
  return listGroupTexts('Free per week')[1];
}

/** Returns the accessible name of the chart of a day, such as "Weekday: 6 h free, Sleep 8 h". */
export function getChartLabel(title: string): string {
  const { props } = screen.getByRole('img', { name: new RegExp(`^${title}: `) });
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the entries and gaps of the Log. */
export function listTimelineRows(): string[][] {
  return listRows(/^\d+:\d\d – \d+:\d\d/);
}

export function getDialog(): OpenDialog {
  const { openDialog } = device.dialogs.store.getState();
  if (!openDialog) throw new Error('No dialog is open');
  return openDialog;
}
