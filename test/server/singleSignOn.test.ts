import { PHONE_SSO_REDIRECT } from '@/models/protocol';
import { MINUTE, systemClock } from '@/models/time';
import { updateUser } from '@/server/src/accounts/users';
import { newSecret, sha256 } from '@/server/src/digest';
import { siteBrowser } from '@/test/support/siteBrowser';
import { generateLogin, type TestUser } from '@/test/support/siteControls';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import { rawClient } from './support/http';

const codeVerifier = newSecret();
const START = {
  redirectUri: PHONE_SSO_REDIRECT,
  state: 'a b&c',
  codeChallenge: sha256(codeVerifier),
};

let site: TestSite;
let user: TestUser;
let serverAhead = 0;

beforeAll(async () => {
  site = await startTestSite({
    singleSignOn: true,
    clock: { ...systemClock, now: () => Date.now() + serverAhead },
  });
  user = await site.addUser('Operator');
});
afterAll(() => site.close());

function newBrowser() {
  const visit = siteBrowser(site);
  const openLogin = () => visit(new URL(site.api.ssoAddress(START)));
  const logIn = async (form: object) =>
    Object.fromEntries((await visit(await openLogin(), { ...form })).searchParams);
  return { openLogin, logIn };
}

test('a login at the provider gives a code that works once', async () => {
  const { code, state } = await newBrowser().logIn(user);

  expect(state).toBe(START.state);
  expect((await site.api.signInWithCode({ code, codeVerifier })).user.id).toBe(user.id);
  await expect(site.api.signInWithCode({ code, codeVerifier })).rejects.toMatchObject({
    status: 401,
  });
});

test('the next person on the same phone is asked to log in afresh', async () => {
  const browser = newBrowser();
  await browser.logIn(user);

  expect((await browser.openLogin()).pathname).toMatch(/^\/login\//);
});

test('a code is no use without its verifier, or after two minutes', async () => {
  const [taken, late] = await Promise.all([newBrowser().logIn(user), newBrowser().logIn(user)]);

  await expect(
    site.api.signInWithCode({ code: taken.code, codeVerifier: newSecret() }),
  ).rejects.toMatchObject({ status: 401 });
  serverAhead += 2 * MINUTE;
  await expect(site.api.signInWithCode({ code: late.code, codeVerifier })).rejects.toMatchObject({
    status: 401,
  });
});

test('an identity needs an enabled account', async () => {
  const visitor = generateLogin('Visitor');
  site.identities.set(visitor.email, visitor.password);
  const leaver = await site.addUser('Leaver');
  const { code } = await newBrowser().logIn(leaver);
  await updateUser(site.data, leaver.email, { disabled: true });

  await expect(site.api.signInWithCode({ code, codeVerifier })).rejects.toMatchObject({
    status: 401,
  });
  for (const login of [visitor, leaver]) {
    expect(await newBrowser().logIn(login)).toEqual({ error: 'no_account', state: START.state });
  }
});

test('cancelling at the provider comes back as a refusal', async () => {
  expect(await newBrowser().logIn({ cancel: 'yes' })).toEqual({
    error: 'refused',
    state: START.state,
  });
});

test("the browser returns only to the app or to this server's web build", async () => {
  const statuses = [`${site.url}/app/`, `${site.url}/app/other`, 'other://sso'].map(
    async (redirectUri) =>
      (await rawClient(site).get('/sso/start', { params: { ...START, redirectUri } })).status,
  );

  expect(await Promise.all(statuses)).toEqual([302, 400, 400]);
});
