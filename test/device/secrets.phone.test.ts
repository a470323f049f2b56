import * as SecureStore from 'expo-secure-store';
import { createSecrets } from '@/device/phone/secrets';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

/** Gives the way to launch a newly installed app. */
function install() {
  const settings = new Map<string, string>();
  return () =>
    createSecrets({
      get: async (key) => settings.get(key) ?? null,
      set: async (key, value) => void settings.set(key, value),
      remove: async (key) => void settings.delete(key),
    });
}

test('a token lasts across launches, bound to this phone, until it is removed', async () => {
  const launch = install();
  await launch().set('token.day', 'secret');

  expect(await launch().get('token.day')).toBe('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.day', 'secret', {
    keychainAccessible: 'this device only',
  });

  await launch().remove('token.day');
  expect(JSON.stringify([...mockKeychain])).not.toContain('token.day');
});

test('a new installation erases every token that the last one left', async () => {
  const earlier = install()();
  await Promise.all([earlier.set('token.day', 'one'), earlier.set('token.night', 'two')]);

  expect(await install()().get('token.day')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
