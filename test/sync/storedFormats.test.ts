import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { searchAssets } from '@/db/assetSearch';
import { attachmentsByKeys } from '@/db/attachments';
import { FORMAT } from '@/db/migrations';
import { recentAssets } from '@/db/recentAssets';
import { mediaIn } from '@/models/media';
import { entries, save, setScene } from './scene';

const scene = setScene();
const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');
const columnsOf = (database: Database.Database) =>
  database
    .prepare(
      'SELECT s.name, c.name AS part, c.type FROM sqlite_schema s LEFT JOIN pragma_table_info(s.name) c ORDER BY 1, 2',
    )
    .all();

/** Replaces what the phone holds with what a release of that format stored. */
async function storeFormat(format: number) {
  const { phone } = scene;
  phone.setOnline(false);
  const settings = JSON.parse(fixture(`format${format}.json`));
  for (const [key, value] of Object.entries(settings))
    await phone.device.settings.set(key, JSON.stringify(value));
  const database = new Database(':memory:').exec(fixture(`format${format}.sql`));
  phone.databases.stored.set(settings['gaugebook.registry'].activeId, database);
  return database;
}

test.each(Array.from({ length: FORMAT }, (_, index) => index + 1))(
  'format %i opens with everything in it',
  async (format) => {
    const { phone } = scene;
    const fresh = phone.databases.stored.get(phone.workspace().profileId)!;
    const database = await storeFormat(format);
    await phone.launch();
    expect(columnsOf(database)).toEqual(columnsOf(fresh));

    const found = await entries(phone);
    expect(found).toMatchObject([
      { title: 'Draft', status: 'draft', values: { reading: '1,500' } },
      { title: 'With a photo', status: 'pending' },
      {
        title: 'Unanswered',
        item: { state: 'queued' },
        record: { inFlight: { operation: { op: 'create' } } },
      },
      { title: 'Refused', status: 'error', lastError: 'You may not create entries in Diary' },
      {
        title: 'Mine',
        status: 'conflict',
        record: { base: { values: { note: 'Shared' } }, server: { values: { note: 'Theirs' } } },
      },
      { title: 'Synced', status: 'synced', serverId: '1', values: { reading: 0 } },
    ]);
    const { db } = phone.workspace();
    const keys = mediaIn(found[1]!.values).map(({ remoteKey }) => remoteKey);
    expect(await db.read((sql) => attachmentsByKeys(sql, keys))).toMatchObject([
      { uploadState: 'pending', localUri: `${keys[0]}.jpg` },
    ]);
    expect((await db.read((sql) => searchAssets(sql, 'p3')))[0]).toMatchObject({ name: 'Pump 3' });
    expect(await db.read(recentAssets)).toMatchObject([{ code: 'P-1' }]);
    await save(phone, { reading: 1.5 }, { entryId: found[0]!.id });
  },
);

test('a newer format is refused untouched', async () => {
  const database = await storeFormat(1);
  database.pragma(`user_version = ${FORMAT + 1}`);
  const before = database.serialize();
  await scene.phone.launch();
  await expect(entries(scene.phone)).rejects.toThrow('This data is from a newer Gaugebook');
  expect(before.equals(database.serialize())).toBe(true);
});
