import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

import { endSession, useSession } from '@/auth/session';

import { fakeApi } from './fakeApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

// On Android it asks for its native module as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

// Tests play the server's events on `liveEvents`.
jest.mock('@/realtime/socket', () => ({ useSocketConnection() {}, connectedSocket: jest.fn() }));

beforeEach(() => fakeApi.reset());

afterEach(async () => {
  cleanup();
  await endSession();
  useSession.setState(useSession.getInitialState());
  onlineManager.setOnline(true);
});
