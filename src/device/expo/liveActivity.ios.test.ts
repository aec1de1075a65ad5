import content from '@/widgets/__fixtures__/focusContent.json';

import { createExpoLiveActivity } from './liveActivity.ios';

const mockFactory = { start: jest.fn(), getInstances: jest.fn() };

jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));

function addInstance() {
  const instance = { update: jest.fn(), end: jest.fn() };
  mockFactory.getInstances.mockReturnValue([instance]);
  return instance;
}

beforeEach(() => {
  mockFactory.start.mockReset();
  mockFactory.getInstances.mockReturnValue([]);
});

test('starts an activity that links to the focus screen', async () => {
  await createExpoLiveActivity().show(content);

  expect(mockFactory.start).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Study' }),
    'freetime:///focus',
  );
});

test('updates the activity that outlived a kill instead of starting another', async () => {
  const instance = addInstance();

  await createExpoLiveActivity().show({ ...content, state: 'paused', pausedAt: 2_000_000 });

  expect(instance.update).toHaveBeenCalledWith(expect.objectContaining({ pauseTime: 2_000_000 }));
  expect(mockFactory.start).not.toHaveBeenCalled();
});

test('rejects if the user has disabled live activities', async () => {
  mockFactory.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });

  await expect(createExpoLiveActivity().show(content)).rejects.toThrow('not supported');
});

test('ends the activity immediately', async () => {
  const instance = addInstance();

  await createExpoLiveActivity().end();

  expect(instance.end).toHaveBeenCalledWith('immediate');
});

test('resolves when ending an activity that was dismissed', async () => {
  addInstance().end.mockRejectedValue(new Error('Live Activity not found'));

  await expect(createExpoLiveActivity().end()).resolves.toBeUndefined();
});
