import { once } from 'node:events';
import { Agent, request } from 'node:https';
import { json } from 'node:stream/consumers';
import { updateUser } from '@/server/src/accounts/users';
import { siteState } from '@/server/src/site/siteSql';
import { createOf } from '@/test/support/siteControls';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import { killServers, launchServer, startServer } from './support/builtServer';
import { addOperator, photoOf, sendPartOfPiece } from './support/http';

let site: TestSite;
beforeEach(async () => void (site = await startTestSite()));
afterEach(() => killServers().then(site.close));

test.each([
  [{ GAUGEBOOK_TLS_CERT: '' }, 'GAUGEBOOK_TLS_CERT is not set'],
  [{ GAUGEBOOK_TLS_KEY: 'gone.pem' }, 'GAUGEBOOK_TLS_KEY names a file that cannot be read'],
  [{ GAUGEBOOK_TLS_KEY: 'tls.crt' }, 'are not a PEM certificate and its unencrypted key'],
  [{ GAUGEBOOK_LICENCE_KEY: 'tls.key' }, "is not an issuer's public key"],
  [{ GAUGEBOOK_PORT: 'https' }, 'GAUGEBOOK_PORT must be a whole number'],
  [{ GAUGEBOOK_OIDC_CLIENT_ID: 'gaugebook' }, 'GAUGEBOOK_OIDC_ISSUER is not set'],
  [{ GAUGEBOOK_OIDC_ISSUER: 'login' }, 'GAUGEBOOK_OIDC_ISSUER must be an https:// address'],
])('with %j the server says why it cannot start', async (settings, reason) => {
  const { code, output } = await launchServer(site, settings).ended;

  expect(code).toBe(1);
  expect(output.trim().split('\n')).toEqual([expect.stringContaining(reason)]);
});

test('a second server takes neither the same data nor the same port', async () => {
  const { port } = new URL((await startServer(site)).url);

  expect((await launchServer(site).ended).output).toContain('A Gaugebook server is running');
  expect(
    await launchServer(site, { GAUGEBOOK_DATA_DIR: 'other', GAUGEBOOK_PORT: port }).ended,
  ).toEqual({
    code: 1,
    output: expect.stringContaining(`Cannot listen on port ${port}`),
  });
});

test("another process's changes apply at once, and the log holds no secret", async () => {
  const server = await startServer(site);
  const { user, application } = await addOperator(site);
  const { token } = await server.api.signIn(user);
  const session = server.api.session(token);

  expect((await session.config()).applications).toEqual([application]);
  site.grant(user, application.id, 'none');
  expect((await session.config()).applications).toEqual([]);
  await site.expireLicence();
  await expect(server.api.signIn(user)).rejects.toMatchObject({ status: 402 });
  await updateUser(site.data, user.email, { disabled: true });
  await expect(session.config()).rejects.toMatchObject({ status: 401 });

  server.signal('SIGTERM');
  const { output } = await server.ended;
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(expect.objectContaining({ path: '/v1/config', status: 200, user: user.email }));
  expect(output).not.toContain(token);
  expect(output).not.toContain(user.password);
});

test('SIGTERM lets a request in flight finish', async () => {
  const { token, application } = await addOperator(site);
  const server = await startServer(site);
  const sending = request(`${server.url}/v1/entries`, {
    method: 'POST',
    agent: new Agent({ ca: site.certificate.authority, keepAlive: true }),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(sending, 'continue');

  server.signal('SIGTERM');
  await server.printed(/Finishing/);
  const operations = [createOf(application, { pressure: 1 })];
  sending.end(JSON.stringify({ epoch: siteState(site.data).epoch, operations }));

  const [response] = await once(sending, 'response');
  expect(await json(response)).toMatchObject({ results: [{ status: 200 }] });
  expect((await server.ended).code).toBe(0);
});

test('a phone that drops mid-upload leaves the server running, with no error logged', async () => {
  const { token } = await addOperator(site);
  const server = await startServer(site);
  const session = server.api.session(token);
  const photo = photoOf(2000);
  await session.beginUpload(photo);

  const piece = await sendPartOfPiece(
    { ...site, url: server.url },
    token,
    photo,
    Buffer.alloc(500),
  );
  piece.destroy();

  expect(await session.uploadOffset(photo.remoteKey)).toBe(500);
  server.signal('SIGTERM');
  expect(await server.ended).toEqual({
    code: 0,
    output: expect.not.stringContaining('"level":50'),
  });
});
