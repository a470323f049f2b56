import { randomBytes } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { Agent } from 'node:https';
import { pino } from 'pino';
import { httpServerAt } from '@/api/httpServer';
import { entryById } from '@/db/entries';
import { listenHttps } from '@/dev/httpsListener';
import { systemClock } from '@/models/time';
import { createHttpApp } from '@/server/src/http/app';
import { createGaugebook } from '@/services/gaugebook';
import { createStores } from '@/store/createStores';
import { APPLICATIONS } from '@/test/simulation/plant';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { startTestSite } from '@/test/support/testSite';

/** Answers a request in the server's place, if it gives a truthy value. */
type Middlebox = (...exchange: Parameters<RequestListener>) => unknown;

const HTML = { 'Content-Type': 'text/html' };
let cleanUp: () => Promise<unknown>;
afterEach(() => cleanUp());

/** The app on its real HTTP client, signed in to the real server through a middlebox. */
async function signedInBehind(middlebox: Middlebox) {
  const site = await startTestSite();
  const front = await listenHttps(site.certificate);
  const server = createHttpApp(site.data, { logger: pino({ level: 'silent' }) });
  const network = { meddles: false };
  front.server.on(
    'request',
    (request, response) =>
      (network.meddles && middlebox(request, response)) || server(request, response),
  );
  const user = await site.addUser('Operator');
  site.applyApplication(APPLICATIONS.log);
  site.grant(user, 'log', 'view,edit,create');

  const device = createFakeDevice();
  const serverAt = httpServerAt(systemClock, {
    httpsAgent: new Agent({ ca: site.certificate.authority }),
    proxy: false,
  });
  const app = createGaugebook({ device, clock: systemClock, serverAt, stores: createStores() });
  cleanUp = () => app.stop().then(() => Promise.all([front.close(), site.close()]));
  await app.start();
  await app.connection.connect(` LOCALHOST:${front.port}/some/page `);
  await app.accounts.signIn(user);
  const workspace = app.workspace(app.stores.profiles.getState().activeId!);
  await workspace.syncNow();
  network.meddles = true;

  async function saveAndSync(photo?: Uint8Array) {
    const editor = await workspace.openEntry({ applicationId: 'log' });
    if (photo) await editor.keep('photos', device.captureOf(photo));
    await editor.save();
    await workspace.syncNow();
    return () => workspace.db.read((sql) => entryById(sql, editor.entryId));
  }
  return { app, workspace, device, network, saveAndSync };
}

test.each<[string, Middlebox]>([
  ['200 with a page', (_, response) => response.writeHead(200, HTML).end('<h1>Welcome</h1>')],
  ['401 with a page', (_, response) => response.writeHead(401, HTML).end('<h1>Log in</h1>')],
  ['a redirect', (_, response) => response.writeHead(302, { Location: '/portal' }).end()],
])(
  'A captive portal: %s syncs nothing, signs nobody out and costs no attempt',
  async (_name, portal) => {
    const { app, workspace, network, saveAndSync } = await signedInBehind(portal);
    const entry = await saveAndSync();
    expect(await entry()).toMatchObject({ status: 'pending', item: { attempts: 0 } });
    expect(app.stores.connection.getState().online).toBe(false);
    expect(app.stores.profiles.getState().endedSessions).toEqual([]);

    network.meddles = false;
    await workspace.syncNow();
    expect(await entry()).toMatchObject({ status: 'synced' });
  },
);

test.each(['{}', 'null', '{"results":[]}', '{"results":[{"opId":1}]}', '{"resu'])(
  'the malformed reply %s leaves the entry queued, with the reason',
  async (body) => {
    const { saveAndSync } = await signedInBehind(
      ({ url }, response) =>
        url !== '/' && response.writeHead(200, { 'Content-Type': 'application/json' }).end(body),
    );
    const entry = await saveAndSync();
    expect(await entry()).toMatchObject({
      status: 'pending',
      lastError: expect.stringContaining('could not be read'),
    });
  },
);

describe("A proxy's size limit", () => {
  const limitOf =
    (bytes: number): Middlebox =>
    (request, response) =>
      Number(request.headers['content-length']) > bytes &&
      request.resume().on('end', () => response.writeHead(413, HTML).end('<h1>Too large</h1>'));

  test('is met with smaller pieces', async () => {
    const { saveAndSync } = await signedInBehind(limitOf(50_000));
    expect(await (await saveAndSync(randomBytes(400_000)))()).toMatchObject({ status: 'synced' });
  });

  test('below the smallest piece gives a plain message, keeps the file and holds nothing back', async () => {
    const { workspace, device, saveAndSync } = await signedInBehind(limitOf(5000));
    const withPhoto = await saveAndSync(randomBytes(400_000));
    const plain = await saveAndSync();
    expect(await withPhoto()).toMatchObject({
      status: 'pending',
      lastError: 'This is larger than the server accepts.',
    });
    expect(await plain()).toMatchObject({ status: 'synced' });
    expect(device.filesOf(workspace.profileId).size).toBe(1);
  });
});
