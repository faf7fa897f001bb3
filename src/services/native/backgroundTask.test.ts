import { BackgroundTaskResult } from 'expo-background-task';
import { backgroundSchedule, defineBackgroundTask } from './backgroundTask';

const mockRegistered = new Map();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  __esModule: true,
  default: Object.assign(new (require('expo').EventEmitter)(), {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => mockRegistered.has(name),
  }),
}));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void mockRegistered.set(name, options),
  unregisterTaskAsync: async (name) => void mockRegistered.delete(name),
}));

/** Wakes the registered task as the system does, and resolves with the result that it is given. */
function wake() {
  const manager = jest.requireMock('expo-task-manager/build/ExpoTaskManager').default;
  const [taskName] = mockRegistered.keys();
  return new Promise((resolve) => {
    manager.notifyTaskFinishedAsync = (_, { result }) => resolve(result);
    manager.emit(manager.EVENT_NAME, { executionInfo: { eventId: '1', taskName } });
  });
}

test('asks for a wake every 15 minutes, not the default 12 hours, until no longer wanted', async () => {
  defineBackgroundTask(async () => {});
  await backgroundSchedule.setWanted(true);
  expect([...mockRegistered.values()]).toEqual([{ minimumInterval: 15 }]);
  await backgroundSchedule.setWanted(false);
  expect(mockRegistered.size).toBe(0);
});

test('a wake runs the work and tells the system how it went', async () => {
  const work = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('offline'));
  defineBackgroundTask(work);
  await backgroundSchedule.setWanted(true);
  expect(await wake()).toBe(BackgroundTaskResult.Success);
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
});
