import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Location from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { registerBackgroundTask } from '@/services/device/backgroundTask';
import { watchConnectivity } from '@/services/device/connectivity';
import { getPosition } from '@/services/device/location';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 40.8, longitude: 29.4, accuracy: 8 } }),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('watchConnectivity', () => {
  const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

  it.each([
    ['ignores a repeated network state', WIFI, 1],
    ['reports another network type', { ...WIFI, type: 'CELLULAR' }, 2],
    ['reports a change of reachability', { ...WIFI, isInternetReachable: false }, 2],
  ])('%s', (_title, nextState, expectedCallCount) => {
    const listener = jest.fn();
    watchConnectivity(listener);
    const [emitState] = (addNetworkStateListener as jest.Mock).mock.lastCall;

    emitState(WIFI);
    emitState(nextState);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('reports a return to the foreground only', () => {
    const listener = jest.fn();
    watchConnectivity(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitState('background');
    emitState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('registerBackgroundTask', () => {
  it('defines the task before registering it', () => {
    registerBackgroundTask(async () => {});

    const [registrationIndex] = jest.mocked(registerTaskAsync).mock.invocationCallOrder;
    expect(jest.mocked(defineTask).mock.invocationCallOrder[0]).toBeLessThan(registrationIndex!);
  });

  it.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('The database is locked.'))],
  ] as const)('reports the result %s to the system', async (resultName, task) => {
    registerBackgroundTask(task);
    const [, executeTask] = (defineTask as jest.Mock).mock.lastCall;

    expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
  });
});

describe('getPosition', () => {
  it.each([
    [{ granted: true }, { lat: 40.8, lng: 29.4, accuracyMeters: 8 }],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('resolves with the permission %o to %o', async (permission, expected) => {
    (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce(permission);

    expect(await getPosition()).toEqual(expected);
  });
});
