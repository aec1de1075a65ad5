import { createWidget } from 'expo-widgets';

import snapshot from '@/widgets/__fixtures__/snapshot.json';

import { createExpoWidgets } from './widgets.ios';

const mockWidget = { updateSnapshot: jest.fn() };

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => mockWidget) }));

test('registers the serialized layout before any update', () => {
  createExpoWidgets();

  expect(createWidget).toHaveBeenCalledWith('FreeTimeWidget', expect.stringMatching(/^function\(/));
});

test('writes the snapshot to the app group', async () => {
  await createExpoWidgets().update(snapshot);

  expect(mockWidget.updateSnapshot).toHaveBeenCalledWith(snapshot);
});
