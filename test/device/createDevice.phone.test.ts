import NetInfo from '@react-native-community/netinfo';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { createDevice } from '@/device/createDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto');
jest.mock('expo-haptics');
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));

const device = createDevice();

test('settings are stored and removed', async () => {
  await device.settings.set('theme', 'dark');
  expect(await device.settings.get('theme')).toBe('dark');

  await device.settings.remove('theme');
  expect(await device.settings.get('theme')).toBeNull();
});

test('Wi-Fi with no internet is a link, and no other host is probed', () => {
  const listener = jest.fn();
  device.watchLink(listener);
  const [report] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  for (const isConnected of [null, true, false, false, true]) {
    report({ isConnected, isInternetReachable: false });
  }

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('a system prompt is not a move to the background', () => {
  const listener = jest.fn();
  device.watchForeground(listener);
  const [, report] = (AppState.addEventListener as jest.Mock).mock.lastCall;
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(report);

  expect(listener.mock.calls.flat()).toEqual([false, true]);
});

test("random bytes and hashes come from the system's cryptography", async () => {
  jest.mocked(Crypto.getRandomValues).mockImplementation((bytes) => bytes.fill(7));
  expect([...device.randomBytes(2)]).toEqual([7, 7]);

  await device.sha256Base64('abc');
  expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'abc', { encoding: 'base64' });
});

test('success and failure feel different', () => {
  const buzz = jest.mocked(Haptics.notificationAsync).mockResolvedValue();
  device.vibrate('success');
  device.vibrate('error');

  expect(buzz.mock.calls.flat()).toEqual(['success', 'error']);
});

test("the settings button opens the system's settings", async () => {
  await device.openSettings?.();

  expect(Linking.openSettings).toHaveBeenCalled();
});
