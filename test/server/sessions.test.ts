import { randomUUID } from 'node:crypto';
import { DAY } from '@/models/time';
import {
  authenticate,
  clearExpiredSessions,
  signIn,
  startSession,
} from '@/server/src/accounts/sessions';
import { updateUser } from '@/server/src/accounts/users';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import { rawClient } from './support/http';
import { memorySite } from './support/memorySite';

test('neither a token nor a password is stored', async () => {
  const { site, day } = await memorySite();
  const password = randomUUID();
  await updateUser(site, day.email, { password });
  const { token } = await signIn(site, { email: day.email, password });

  const stored = site.db.serialize();
  expect([day.email, token, password].map((text) => stored.includes(text))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a session outlasts 29 days offline, but not 31', async () => {
  const { site, day, wait } = await memorySite();
  const [used, idle] = [startSession(site, day), startSession(site, day)];
  wait(29 * DAY);
  authenticate(site, used.token);
  wait(2 * DAY);

  expect(() => authenticate(site, idle.token)).toThrow('Sign in again');
  expect(clearExpiredSessions(site)).toBe(1);
  expect(authenticate(site, used.token)).toEqual(day);
});

test('a session in steady use ends after 180 days', async () => {
  const { site, day, wait } = await memorySite();
  const { token } = startSession(site, day);
  for (let days = 0; days < 180; days += 20) {
    expect(authenticate(site, token)).toEqual(day);
    wait(20 * DAY);
  }
  expect(() => authenticate(site, token)).toThrow('Sign in again');
});

test.each([
  ['a new password', { password: randomUUID() }],
  ['being disabled', { disabled: true }],
])("%s ends a user's sessions for good", async (_name, change) => {
  const { site, day, night } = await memorySite();
  const [ended, other] = [startSession(site, day), startSession(site, night)];

  await updateUser(site, day.email, change);
  await updateUser(site, day.email, { disabled: false });

  expect(() => authenticate(site, ended.token)).toThrow('Sign in again');
  expect(authenticate(site, other.token)).toEqual(night);
});

test('a user disabled while their password is being checked gets no session', async () => {
  const { site, day } = await memorySite();
  const password = randomUUID();
  await updateUser(site, day.email, { password });

  const attempt = signIn(site, { email: day.email, password });
  await updateUser(site, day.email, { disabled: true });

  await expect(attempt).rejects.toThrow('disabled');
});

describe('from one address', () => {
  let site: TestSite;
  beforeAll(async () => void (site = await startTestSite()));
  afterAll(() => site.close());

  async function attempts(count: number, login: { email: string; password: string }) {
    const replies = Array.from({ length: count }, () =>
      rawClient(site).post('/v1/sessions', login),
    );
    return (await Promise.all(replies)).map(({ status }) => status);
  }

  test('wrong passwords stop one account, until its password is changed', async () => {
    const [forgetful, colleague] = await Promise.all([site.addUser('Day'), site.addUser('Night')]);

    expect(await attempts(10, { ...forgetful, password: 'wrong' })).toEqual(Array(10).fill(401));
    expect(await attempts(1, { ...forgetful, email: forgetful.email.toUpperCase() })).toEqual([
      429,
    ]);
    expect(await attempts(1, colleague)).toEqual([200]);

    const password = randomUUID();
    await updateUser(site.data, forgetful.email, { password });
    expect(await attempts(1, { ...forgetful, password })).toEqual([200]);
  });

  test('many right passwords at once all pass', async () => {
    expect(await attempts(14, await site.addUser('Shared'))).toEqual(Array(14).fill(200));
  });
});
