import { Alert } from 'react-native';

import { createExpoDialogs } from './dialogs';

function showDialog() {
  const alert = jest.spyOn(Alert, 'alert');
  const result = createExpoDialogs().showDialog({
    title: 'Delete all data?',
    message: 'This cannot be undone.',
    actions: [
      { id: 'export', label: 'Export' },
      { id: 'delete', label: 'Delete', isDestructive: true },
    ],
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

test('lists the cancel button before the actions', () => {
  expect(showDialog().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Export', style: 'default' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test.each([
  [0, null],
  [1, 'export'],
  [2, 'delete'],
])('resolves button %d to %s', async (index, expectedId) => {
  const { result, buttons } = showDialog();

  buttons[index].onPress();

  expect(await result).toBe(expectedId);
});

test('resolves to null when Android Back dismisses it', async () => {
  const { result, options } = showDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await result).toBeNull();
});
