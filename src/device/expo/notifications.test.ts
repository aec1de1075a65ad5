import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', HIGH: 'high' },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Your week', body: 'Review it', channelName: 'Reminder', path: '/review' };
const WEEKLY_TIME = { isoWeekday: 7, hour: 18, minute: 30 };

const getRequest = () => ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications = createExpoNotifications();
});

test('shows notifications in the foreground', async () => {
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: true, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });

  test('reports a refused prompt as denied although Android allows another', async () => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });

    expect(await notifications.requestPermission('reminder', 'Reminder')).toBe('denied');
  });

  test('creates the Android channel before the prompt', async () => {
    const { requestPermissionsAsync, setNotificationChannelAsync } = ExpoNotifications;
    requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await notifications.requestPermission('reminder', 'Reminder');

    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('scheduling', () => {
  test('schedules a silent weekly reminder under a fixed identifier', async () => {
    await notifications.scheduleReminder(WEEKLY_TIME, CONTENT);

    expect(getRequest()).toEqual({
      identifier: 'reminder',
      content: { title: 'Your week', body: 'Review it', data: { path: '/review' }, sound: false },
      trigger: { type: 'weekly', weekday: 1, hour: 18, minute: 30, channelId: 'reminder' },
    });
  });

  test.each([
    [1, 2],
    [6, 7],
  ])('converts the ISO weekday %d to %d', async (isoWeekday, expectedWeekday) => {
    await notifications.scheduleReminder({ ...WEEKLY_TIME, isoWeekday }, CONTENT);

    expect(getRequest().trigger.weekday).toBe(expectedWeekday);
  });

  test('names the silent Android channel in the current language', async () => {
    await notifications.scheduleReminder(WEEKLY_TIME, { ...CONTENT, channelName: 'Erinnerung' });

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'reminder',
      expect.objectContaining({ name: 'Erinnerung', importance: 'low' }),
    );
  });

  test('creates no channel on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifications.scheduleReminder(WEEKLY_TIME, CONTENT);

    expect(ExpoNotifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('schedules the focus target with a sound', async () => {
    await notifications.scheduleFocusTarget(5000, CONTENT);

    expect(getRequest()).toMatchObject({
      identifier: 'focusTarget',
      content: { sound: true },
      trigger: { type: 'date', date: 5000, channelId: 'focusTarget' },
    });
  });

  test('cancels the scheduled and the delivered notification', async () => {
    await notifications.cancel('focusTarget');

    expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('focusTarget');
    expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('focusTarget');
  });
});

describe('taps', () => {
  const listener = jest.fn();
  let lastResponse;
  let nativeListeners;

  function tapNotification(data) {
    lastResponse = buildResponse(data);
    nativeListeners.forEach((nativeListener) => nativeListener(buildResponse(data)));
  }

  beforeEach(() => {
    lastResponse = null;
    nativeListeners = new Set();
    ExpoNotifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    ExpoNotifications.addNotificationResponseReceivedListener.mockImplementation((callback) => {
      nativeListeners.add(callback);
      return { remove: () => nativeListeners.delete(callback) };
    });
  });

  test('reports the tap that launched the app once', () => {
    tapNotification({ path: '/review' });

    notifications.subscribeToTaps(listener)();
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/review']]);
  });

  test('reports a later tap once', () => {
    const unsubscribe = notifications.subscribeToTaps(listener);
    tapNotification({ path: '/focus' });

    unsubscribe();
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/focus']]);
  });

  test('reports nothing after unsubscribing', () => {
    notifications.subscribeToTaps(listener)();

    tapNotification({ path: '/focus' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a notification without a path', () => {
    notifications.subscribeToTaps(listener);

    tapNotification(null);

    expect(listener).not.toHaveBeenCalled();
  });
});
