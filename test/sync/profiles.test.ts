import { randomBytes } from 'node:crypto';
import { assetByCode, countAssets } from '@/db/assets';
import { toProblem } from '@/models/problem';
import { MINUTE, SECOND } from '@/models/time';
import { importAssets } from '@/server/src/admin/assets/importAssets';
import { callsTo, entries, failOnce, fill, save, setScene } from './scene';

const ASSETS_IN_AN_AREA = 8000;
const scene = setScene(2 * ASSETS_IN_AN_AREA);
const assetCount = (user?: 'day') => scene.phone.workspace(user).db.read(countAssets);
const signIn = (user: 'night' | 'supervisor') => scene.world.finish(scene.phone.signIn(user));
const switchTo = (user: 'day' | 'supervisor') =>
  scene.world.finish(scene.phone.app.accounts.switchTo(scene.phone.profileOf(user).id));

test('A shared phone leaks: a reply on its way stays with its own profile', async () => {
  const { world, phone, wait } = scene;
  failOnce(phone, 'sendEntries', { replyDelay: 12 * SECOND });
  const { token } = callsTo(phone, 'changes')[0]!;
  await save(phone, { note: 'Private' }, { applicationId: 'diary' });
  await wait(SECOND);
  await save(phone, { note: 'Also private' }, { applicationId: 'diary' });
  await signIn('night');
  await wait(MINUTE);

  expect(await entries(phone)).toEqual([]);
  expect(callsTo(phone, 'sendEntries').map((call) => call.token)).toEqual([token, token]);
  expect(world.server.entriesFor('day')).toHaveLength(2);
});

test('A broken first download: a failed sign-in leaves nothing, and can be tried again', async () => {
  const { phone } = scene;
  failOnce(phone, 'assets', { failure: 'cut' }, 2);
  await expect(signIn('night')).rejects.toThrow('Server unreachable');
  expect([phone.user(), phone.profiles().profiles.length, phone.databases.stored.size]).toEqual([
    'day',
    1,
    1,
  ]);

  await signIn('night');
  expect([phone.user(), await assetCount()]).toEqual(['night', ASSETS_IN_AN_AREA]);
});

test('A broken first download: a cut, a full disk or Cancel at a switch changes nothing', async () => {
  const { phone } = scene;
  await signIn('night');
  const { assetDbDownloadedAt } = phone.profileOf('day');

  failOnce(phone, 'assets', { failure: 'cut' }, 2);
  await expect(switchTo('day')).rejects.toThrow('Server unreachable');
  phone.link.faultFor = (call) => void (call === 'assets' && (phone.disk.writesUntilFull = 0));
  expect((await switchTo('day').catch(toProblem)) as Error).toMatchObject({
    message: 'This phone is out of storage',
  });
  phone.disk.writesUntilFull = Infinity;
  phone.link.faultFor = (call) => void (call === 'assets' && phone.app.accounts.cancel());
  expect(await switchTo('day')).toBe('cancelled');
  expect([phone.user(), await assetCount('day')]).toEqual(['night', ASSETS_IN_AN_AREA]);
  expect(phone.profileOf('day')).toMatchObject({ assetDbDownloadedAt });

  phone.link.faultFor = () => undefined;
  expect(await switchTo('day')).toBe('done');
  expect(phone.profileOf('day').assetDbDownloadedAt! > assetDbDownloadedAt!).toBe(true);
});

test('A broken first download: a register that changes between pages is not mixed', async () => {
  const { world, phone, wait } = scene;
  failOnce(phone, 'assets', { requestDelay: 10 * SECOND }, 2);
  const signingIn = phone.signIn('night');
  await wait();
  await importAssets(world.server.site(), [{ code: 'P-0', name: 'Renamed' }]);
  await world.finish(signingIn);
  expect(await phone.workspace().db.read((sql) => assetByCode(sql, 'P-0'))).toMatchObject({
    name: 'Renamed',
  });
  expect(await assetCount()).toBe(ASSETS_IN_AN_AREA);
});

test('a switch needs a connection, and a protected profile needs Sign-in', async () => {
  const { phone } = scene;
  await phone.app.accounts.setProtected(true);
  await signIn('supervisor');
  await signIn('night');
  expect([await switchTo('day'), await switchTo('supervisor'), phone.user()]).toEqual([
    'needsSignIn',
    'needsSignIn',
    'night',
  ]);
  phone.setOnline(false);
  await expect(switchTo('day')).rejects.toThrow('Connect to switch profile');
});

test('signing out warns of unsent work, then removes everything and ends the session', async () => {
  const { world, phone, wait } = scene;
  const { id } = phone.profileOf('day');
  phone.setOnline(false);
  await save(phone, { files: [randomBytes(10)] });
  await fill(phone, { note: 'Still typing' });
  expect(await phone.app.accounts.signOut(id, { discard: false })).toEqual({
    queued: 1,
    drafts: 1,
  });

  phone.setOnline(true);
  await wait();
  expect(await world.finish(phone.app.accounts.signOut(id, { discard: true }))).toBe('done');
  await wait();
  await phone.launch();
  expect(phone.profiles()).toMatchObject({ profiles: [], activeId: null });
  expect([phone.databases.stored.size, phone.device.filesOf(id).size]).toEqual([0, 0]);
  expect(await phone.device.secrets.get(`token.${id}`)).toBeNull();
  expect(world.server.site().sql('SELECT * FROM sessions').all()).toEqual([]);
});

test('a sign-out that the app dies in is finished at the next launch', async () => {
  const { phone, wait } = scene;
  phone.life.writesUntilKilled = 1;
  void phone.app.accounts.signOut(phone.profileOf('day').id, { discard: false });
  await wait();
  expect(phone.databases.stored.size).toBe(1);
  await phone.launch();
  expect(phone.databases.stored.size).toBe(0);
});

test.each(['status', 'signIn'] as const)(
  'a sign-in that waits on %s gives neither password nor token to a server chosen meanwhile',
  async (call) => {
    const { world, wait } = scene;
    const phone = await world.addPhone();
    failOnce(phone, call, { replyDelay: 10 * SECOND });
    const signingIn = phone.signIn('night');
    await wait();
    await phone.app.connection.forgetServer();
    world.server.site().db.exec("UPDATE site SET instance_id = 'another'");
    phone.link.calls.length = 0;
    await world.finish(phone.app.connection.connect('another.test'));

    const outcome = await world.finish(signingIn);
    expect(phone.link.calls.filter((made) => made.call !== 'status')).toEqual([]);
    expect(outcome).toBe('cancelled');
  },
);
