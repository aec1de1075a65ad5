import {
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import content from '@/widgets/__fixtures__/focusContent.json';

import { createExpoLiveActivity } from './liveActivity.android';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', HIGH: 'high' },
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

/** What Android 13 reports before the first prompt, and also after the first denial. */
const UNDETERMINED = { status: 'denied', canAskAgain: true };

let liveActivity;

beforeEach(() => {
  jest.resetAllMocks();
  getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  liveActivity = createExpoLiveActivity();
});

test('shows a silent ongoing notification that opens the focus screen', async () => {
  await liveActivity.show(content);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'focusSession',
    content: {
      title: 'Study',
      subtitle: 'Focus · 50 min',
      body: 'Started at 9:09',
      color: '#9455D8',
      data: { path: '/focus' },
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
    trigger: { channelId: 'focusSession' },
  });
});

test('shows the notification after the user grants an undetermined permission', async () => {
  getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await liveActivity.show(content);

  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('rejects without a prompt if the permission is denied', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await expect(liveActivity.show(content)).rejects.toThrow('received denied');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('prompts only once per launch', async () => {
  getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  requestPermissionsAsync.mockResolvedValue(UNDETERMINED);

  await Promise.allSettled([liveActivity.show(content), liveActivity.show(content)]);

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('dismisses the notification after a pending show', async () => {
  await Promise.all([liveActivity.show(content), liveActivity.end()]);

  expect(dismissNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    scheduleNotificationAsync.mock.invocationCallOrder[0],
  );
});

test('dismisses the notification after a rejected show', async () => {
  scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule the notification'));

  await Promise.allSettled([liveActivity.show(content), liveActivity.end()]);

  expect(dismissNotificationAsync).toHaveBeenCalledWith('focusSession');
});
