import { listAssets } from '@/db/assets';
import { type EntrySelection, listEntries } from '@/db/entries';
import { readOverview } from '@/db/overview';
import { listQueue } from '@/db/queue';
import { DAY } from '@/models/time';
import { updateUser } from '@/server/src/accounts/users';
import { importAssets } from '@/server/src/admin/assets/importAssets';
import { storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { APPLICATIONS, emailOf } from '@/test/simulation/plant';
import { entries, entry, fill, save, setScene, statuses } from './scene';

const scene = setScene();
const site = () => scene.world.server.site();
const sync = () => scene.world.finish(scene.phone.workspace().syncNow());
const titles = async (selection: EntrySelection = {}) =>
  (await scene.phone.workspace().db.read((sql) => listEntries(sql, selection, 50))).map(
    ({ title }) => title,
  );

test('The form changes under a draft: every value survives, and the queued entry is accepted', async () => {
  const { world, phone } = scene;
  const values = { note: 'Before', reading: 0, seal: 'Weeping' };
  phone.setOnline(false);
  const queued = await save(phone, values);
  const draft = await fill(phone, values);
  await draft.close();
  const fieldDefs = [
    { key: 'note', label: 'Note', type: 'text' },
    { key: 'seal', label: 'Seal', type: 'choice', options: ['Dry'] },
    { key: 'permit', label: 'Permit', type: 'text', required: true },
  ];
  storeApplication(site(), { ...APPLICATIONS.log, fieldDefs, titleField: 'seal' });
  phone.setOnline(true);
  await sync();
  expect(await entry(phone, queued)).toMatchObject({ status: 'synced', values, title: 'Weeping' });
  expect((await fill(phone, {}, { entryId: draft.entryId })).values).toEqual(values);

  await save(phone, { permit: 'A1' }, { entryId: queued });
  await sync();
  expect(world.server.entriesFor('day')).toMatchObject([
    { configVersion: 2, values: { ...values, permit: 'A1' } },
  ]);
});

test('typing is a draft within a second, and an untouched or reverted form leaves nothing', async () => {
  const { phone, wait } = scene;
  await (await fill(phone, {})).close();
  const editor = await fill(phone, { reading: '1,500' });
  await wait(1000);
  expect(await entries(phone)).toMatchObject([
    { status: 'draft', values: { reading: '1,500' }, item: null },
  ]);
  editor.form.set('reading', ' ');
  await editor.close();
  expect(await entries(phone)).toEqual([]);
});

test('losing the right to view drops synced entries, and keeps unsent ones readable', async () => {
  const { phone } = scene;
  await save(phone, { note: 'Synced' });
  await sync();
  await (await fill(phone, { note: 'Draft' })).close();
  setGrant(site(), emailOf('day'), 'log', { canView: false, canEdit: false, canCreate: false });
  await save(phone, { note: 'Unsent' });
  await sync();

  const { db } = phone.workspace();
  expect(await entries(phone)).toEqual([]);
  expect(
    (await db.read(readOverview)).applications.map(({ application }) => application.id),
  ).toEqual(['diary', 'request']);
  expect(await db.read((sql) => listQueue(sql, 10))).toMatchObject([
    { title: 'Unsent', status: 'error' },
    { title: 'Draft', status: 'draft' },
  ]);
});

test('a changed register or changed areas bring fresh assets', async () => {
  const codes = async () =>
    (await scene.phone.workspace().db.read((sql) => listAssets(sql, 10))).map(({ code }) => code);
  await importAssets(site(), [{ code: 'P-7', area: 'North' }]);
  await sync();
  expect(await codes()).toEqual(['P-1', 'P-3', 'P-5', 'P-7']);
  await updateUser(site(), emailOf('day'), { areas: ['South'] });
  await sync();
  expect(await codes()).toEqual(['P-0', 'P-2', 'P-4']);
});

test('old entries leave the phone and load on demand; drafts and open workflow entries stay', async () => {
  const { world, phone } = scene;
  for (const application of Object.values(APPLICATIONS))
    storeApplication(site(), { ...application, keepDays: 7 });
  await save(phone, { note: 'Old' });
  await save(phone, { note: 'Open' }, { applicationId: 'request' });
  await (await fill(phone, { note: 'Draft' })).close();
  await sync();
  phone.clockError = 365 * DAY;
  await phone.launch();
  await sync();
  expect(await statuses(phone)).toHaveLength(3);

  phone.clockError = 0;
  world.clock.set(world.clock.now() + 8 * DAY);
  await sync();
  expect(await titles()).toEqual(['Draft', 'Open']);
  expect(await world.finish(phone.workspace().loadOlder('log', ''))).toBeNull();
  expect(await titles()).toContain('Old');
});

test('Accents in search: entries are found by title or asset, and typed text stays text', async () => {
  const { phone } = scene;
  const fieldDefs = [
    ...APPLICATIONS.log.fieldDefs,
    { key: 'asset', label: 'Asset', type: 'asset' },
  ];
  storeApplication(site(), { ...APPLICATIONS.log, fieldDefs });
  await sync();
  await save(phone, { note: 'Visit to Naâma' });
  await save(phone, { note: 'Noisy', asset: { id: '1', code: '10-P-1042A', name: 'Feed pump' } });

  expect(await titles({ search: 'naama' })).toEqual(['Visit to Naâma']);
  for (const search of ['p1042', '10-p-1042a', 'pump FEED'])
    expect(await titles({ search })).toEqual(['Noisy']);
  expect(await titles({ search: "x%' OR 1=1" })).toEqual([]);
  expect(await titles({ search: 'noisy', filter: 'conflict' })).toEqual([]);
});
