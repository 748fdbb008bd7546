import BackgroundFetch from 'react-native-background-fetch';

import {
  backgroundTasks,
  registerHeadlessTask,
} from '../../../../src/services/platform/native/backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

const backgroundFetch = jest.mocked(BackgroundFetch);

beforeEach(() => jest.resetAllMocks());

test('finishes a fetch event whose task fails', async () => {
  await backgroundTasks.schedule(() => Promise.reject(new Error('timeout')));
  const [, onEvent] = backgroundFetch.configure.mock.calls[0]!;

  await expect(onEvent('task-1')).rejects.toThrow('timeout');

  expect(backgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a fetch event at its timeout', async () => {
  await backgroundTasks.schedule(jest.fn());
  const [, , onTimeout] = backgroundFetch.configure.mock.calls[0]!;

  onTimeout?.('task-1');

  expect(backgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('resolves when the user has turned background refresh off', async () => {
  backgroundFetch.configure.mockRejectedValue(new Error('1'));
  backgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await expect(backgroundTasks.schedule(jest.fn())).resolves.toBeUndefined();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout=%s runs the task %d times and finishes',
  async (timeout, runCount) => {
    const task = jest.fn();
    registerHeadlessTask(task);
    const [onEvent] = backgroundFetch.registerHeadlessTask.mock.calls[0]!;

    await onEvent({ taskId: 'task-1', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(backgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
