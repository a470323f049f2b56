import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locate } from '@/device/phone/locate';
import { HOUR } from '@/models/time';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const servicesEnabled = Location.hasServicesEnabledAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const position = Location.getCurrentPositionAsync as jest.Mock;

const NOW = '2026-03-02T06:00:00.000Z';
const fix = (ageMs = 0) => ({
  coords: { latitude: 51.9, longitude: 4.4, accuracy: 12 },
  timestamp: Date.now() - ageMs,
});

async function locateWithin(ms: number, precise = false) {
  let answer: unknown = 'waiting';
  void locate({ precise }).then((result) => (answer = result));
  await jest.advanceTimersByTimeAsync(ms);
  return answer;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  servicesEnabled.mockResolvedValue(true);
  requestPermission.mockResolvedValue({ granted: true });
  position.mockReset().mockImplementation(async () => fix());
});
afterEach(() => jest.useRealTimers());

test.each([
  [false, Location.Accuracy.Balanced],
  [true, Location.Accuracy.High],
])('with precise %s, a new fix is asked for at accuracy %i', async (precise, accuracy) => {
  const expected = { lat: 51.9, lon: 4.4, accuracyM: 12, capturedAt: NOW };

  expect(await locateWithin(0, precise)).toEqual(expected);
  expect(position.mock.calls[0][0]).toMatchObject({ accuracy, timeInterval: 0 });
});

test('a refusal is told apart from location being switched off', async () => {
  requestPermission.mockResolvedValue({ granted: false });
  expect(await locateWithin(0)).toBe('denied');

  servicesEnabled.mockResolvedValue(false);
  expect(await locateWithin(0)).toBe('switchedOff');
});

test('the 10 s start once the permission prompt is answered', async () => {
  requestPermission.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 30_000, { granted: true })),
  );
  position.mockReturnValue(new Promise(() => undefined));

  expect(await locateWithin(39_999)).toBe('waiting');
  expect(await locateWithin(40_000)).toBe('timeout');
});

test('it asks again while there is no position, and stops at the limit', async () => {
  position.mockRejectedValueOnce(new Error('Current location is unavailable'));
  expect(await locateWithin(1000)).toMatchObject({ lat: 51.9 });

  position.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await locateWithin(11_000)).toBe('timeout');
  expect(jest.getTimerCount()).toBe(0);
});

test('an hour-old time is a remembered fix on iOS, and a wrong clock on Android', async () => {
  position.mockImplementation(async () => fix(HOUR));

  expect(await locateWithin(10_000)).toEqual(
    Platform.OS === 'ios' ? 'timeout' : expect.objectContaining({ lat: 51.9 }),
  );
});
