import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { defineTask } from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';

import { simulateFullDisk } from '../../../test/native/expoFileSystem';
import { createExpoDevice } from './createExpoDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.test' } },
}));
jest.mock('expo-secure-store', () => {
  const entries = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => entries.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void entries.set(key, value),
    deleteItemAsync: async (key: string) => void entries.delete(key),
  };
});
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-background-task');
jest.mock('expo-haptics');
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linking');
jest.mock('expo-task-manager');

function collect<Value>(source: { subscribe(listener: (value: Value) => void): unknown }): Value[] {
  const values: Value[] = [];
  source.subscribe((value) => values.push(value));
  return values;
}

describe('the Expo device', () => {
  it('takes the API URL and the version from the app config', () => {
    expect(createExpoDevice()).toMatchObject({ apiUrl: 'https://api.test', appVersion: '1.2.3' });
  });

  it('names the missing setting in a build without an API URL', () => {
    const replaced = jest.replaceProperty(Constants, 'expoConfig', null);

    expect(createExpoDevice).toThrow('API_URL');
    replaced.restore();
  });

  it('keeps secrets out of the plain storage', async () => {
    const { storage, secureStorage } = createExpoDevice();

    await secureStorage.setItem('token', 'secret');

    expect([await secureStorage.getItem('token'), await storage.getItem('token')]).toEqual([
      'secret',
      null,
    ]);
  });

  it('reports a storage write that fails on a full disk as storageFull', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Failed to write value.'));
    simulateFullDisk();

    const writing = createExpoDevice().storage.setItem('key', 'value');

    await expect(writing).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('treats an unknown network state as connected', () => {
    const changes = collect(createExpoDevice().network);
    const notify = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

    [null, false, true].forEach((isConnected) => notify?.({ isConnected } as NetInfoState));

    expect(changes).toEqual([true, false, true]);
  });

  it('does not take a system prompt for leaving the app', () => {
    const changes = collect(createExpoDevice().appState);
    const notify = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    (['inactive', 'background', 'active'] as AppStateStatus[]).forEach((state) => notify?.(state));

    expect(changes).toEqual([false, true]);
  });

  it('reports a link opened while the app runs', () => {
    const urls = collect(createExpoDevice().deepLinks);

    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'snaglens://sign-in?token=a' });

    expect(urls).toEqual(['snaglens://sign-in?token=a']);
  });

  it('survives a phone without haptics', () => {
    jest.mocked(Haptics.selectionAsync).mockRejectedValue(new Error('Unavailable'));

    expect(() => createExpoDevice().playHaptic('selection')).not.toThrow();
  });

  it.each([
    [BackgroundTaskResult.Success, () => Promise.resolve()],
    [BackgroundTaskResult.Failed, () => Promise.reject(new Error('Locked'))],
  ])('ends the background task with result %d of its handler', async (expectedResult, handler) => {
    jest.mocked(registerTaskAsync).mockResolvedValue();
    createExpoDevice().backgroundTask.register(handler);
    const [taskName = '', runTask] = jest.mocked(defineTask).mock.lastCall ?? [];

    const result = await runTask?.({
      data: {},
      error: null,
      executionInfo: { eventId: '1', taskName },
    });

    expect(result).toBe(expectedResult);
  });
});
