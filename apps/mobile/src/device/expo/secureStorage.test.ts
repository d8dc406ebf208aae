import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => AsyncStorage.clear());

test('a value is read back before the app has stored anything else', async () => {
  await expoSecureStorage.setItem('token', 'secret');

  expect(await expoSecureStorage.getItem('token')).toBe('secret');
});

test('a value that the keychain kept through a reinstallation is deleted', async () => {
  await expoSecureStorage.setItem('token', 'secret');
  await AsyncStorage.clear();

  expect(await expoSecureStorage.getItem('token')).toBeNull();
});

test('the token of release 0.1.0, which stored no marker, stays', async () => {
  await setItemAsync('token', 'secret');
  await AsyncStorage.setItem('account', '{}');

  expect(await expoSecureStorage.getItem('token')).toBe('secret');
});
