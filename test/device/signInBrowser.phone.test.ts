import { getInitialURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createSignInBrowser } from '@/device/phone/signInBrowser';

const mockLinkListeners = new Set<(event: { url: string }) => void>();
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener(_type: string, listener: () => void) {
    mockLinkListeners.add(listener);
    return { remove: () => mockLinkListeners.delete(listener) };
  },
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const START = 'https://forms.example/sso/start';
const REDIRECT = 'gaugebook://sso?state=s&code=c';
const session = openAuthSessionAsync as jest.Mock;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('signing in shares no login with the next person, and gives the redirect', async () => {
  session.mockResolvedValue({ type: 'success', url: REDIRECT });

  expect(await createSignInBrowser().open(START)).toBe(REDIRECT);
  expect(session).toHaveBeenCalledWith(START, 'gaugebook://sso', { preferEphemeralSession: true });
  expect(mockLinkListeners.size).toBe(0);
});

test('cancelling gives nothing', async () => {
  session.mockResolvedValue({ type: 'cancel' });

  expect(await createSignInBrowser().open(START)).toBeNull();
});

test.each([
  [REDIRECT, REDIRECT],
  ['gaugebook://other', null],
])('the link %s, just after a dismissal, gives %s', async (url, expected) => {
  session.mockResolvedValue({ type: 'dismiss' });
  const answer = createSignInBrowser().open(START);
  await jest.advanceTimersByTimeAsync(200);
  mockLinkListeners.forEach((listener) => listener({ url }));
  await jest.runAllTimersAsync();

  expect(await answer).toBe(expected);
});

test.each([
  [REDIRECT, REDIRECT],
  ['gaugebook://other', null],
  [null, null],
])('a launch from %s gives %s, once', async (launchedFrom, expected) => {
  jest.mocked(getInitialURL).mockResolvedValue(launchedFrom);
  const browser = createSignInBrowser();

  expect(await browser.takeLaunchRedirect()).toBe(expected);
  expect(await browser.takeLaunchRedirect()).toBeNull();
});
