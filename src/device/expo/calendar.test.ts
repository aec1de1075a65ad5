import { getCalendars, listEvents, requestCalendarPermissions } from 'expo-calendar';

import { createExpoCalendar } from './calendar';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const calendar = createExpoCalendar();

/** Like a native shared object, the result has no own properties. */
function buildNativeEvent({ attendees = [], ...overrides } = {}) {
  return Object.create({
    id: 'event',
    calendarId: 'work',
    title: 'Meeting',
    startDate: '1970-01-01T01:00:00.000Z',
    endDate: '1970-01-01T02:00:00.000Z',
    allDay: false,
    availability: 'busy',
    status: 'confirmed',
    getAttendees: async () => attendees,
    ...overrides,
  });
}

async function readEvent(overrides) {
  listEvents.mockResolvedValue([buildNativeEvent(overrides)]);
  const [event] = await calendar.listEvents(['work'], 0, 5_400_000);
  return event;
}

beforeEach(() => {
  jest.clearAllMocks();
  getCalendars.mockResolvedValue([
    { id: 'work', title: 'Work', color: '#2B86E0', ownerAccount: 'Ada@example.com' },
    { id: 'home', title: 'Home', isVisible: true },
    { id: 'hidden', title: 'Hidden', isVisible: false },
  ]);
});

test('returns the permission status', async () => {
  requestCalendarPermissions.mockResolvedValue({ status: 'denied' });

  expect(await calendar.requestPermission()).toBe('denied');
});

test('lists the visible calendars', async () => {
  expect(await calendar.listCalendars()).toEqual([
    { id: 'work', title: 'Work', color: '#2B86E0' },
    { id: 'home', title: 'Home', color: null },
  ]);
});

test('requests only event calendars, which needs no access to Reminders', async () => {
  await calendar.listCalendars();

  expect(getCalendars).toHaveBeenCalledWith('event');
});

test('queries the selected calendars in the range', async () => {
  await readEvent();

  expect(listEvents).toHaveBeenCalledWith(
    [expect.objectContaining({ id: 'work' })],
    new Date(0),
    new Date(5_400_000),
  );
});

test.each([[[]], [['deleted']]])('returns no events for the calendar IDs %j', async (ids) => {
  listEvents.mockResolvedValue([buildNativeEvent()]);

  expect(await calendar.listEvents(ids, 0, 1)).toEqual([]);
});

test('copies an event without clipping it', async () => {
  expect(await readEvent()).toEqual({
    id: 'event',
    title: 'Meeting',
    startTime: 3_600_000,
    endTime: 7_200_000,
    isAllDay: false,
    isFree: false,
    isCancelled: false,
    isDeclined: false,
  });
});

test('keeps occurrences that share an ID', async () => {
  listEvents.mockResolvedValue([buildNativeEvent(), buildNativeEvent()]);

  expect(await calendar.listEvents(['work'], 0, 1)).toHaveLength(2);
});

test('maps a missing end to NaN', async () => {
  expect((await readEvent({ endDate: null })).endTime).toBeNaN();
});

test('maps a missing title to an empty string', async () => {
  expect((await readEvent({ title: null })).title).toBe('');
});

test.each(['cancelled', 'canceled'])('treats the status %s as cancelled', async (status) => {
  expect((await readEvent({ status })).isCancelled).toBe(true);
});

test.each([
  ['free', true],
  ['tentative', false],
  ['unavailable', false],
  ['notSupported', false],
  [null, false],
])('maps the availability %s to isFree %s', async (availability, expectedIsFree) => {
  expect((await readEvent({ availability })).isFree).toBe(expectedIsFree);
});

test.each([
  [{ status: 'declined', isCurrentUser: true }, true],
  [{ status: 'declined', email: 'ada@EXAMPLE.com' }, true],
  [{ status: 'declined', email: 'bob@example.com' }, false],
  [{ status: 'declined', email: null }, false],
  [{ status: 'accepted', isCurrentUser: true }, false],
])('maps the attendee %j to isDeclined %s', async (attendee, expectedIsDeclined) => {
  expect((await readEvent({ attendees: [attendee] })).isDeclined).toBe(expectedIsDeclined);
});

test('does not match an attendee without an email to a calendar without an owner', async () => {
  const attendees = [{ status: 'declined', isCurrentUser: false }];
  listEvents.mockResolvedValue([buildNativeEvent({ calendarId: 'home', attendees })]);

  expect(await calendar.listEvents(['home'], 0, 1)).toMatchObject([{ isDeclined: false }]);
});
