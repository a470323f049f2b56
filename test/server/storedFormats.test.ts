import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { mediaIn } from '@/models/media';
import { systemClock } from '@/models/time';
import { authenticate, signIn } from '@/server/src/accounts/sessions';
import { listUsers } from '@/server/src/accounts/usersSql';
import { listApplicationVersions } from '@/server/src/applications/applicationsSql';
import { assetPageFor } from '@/server/src/assets/assets';
import { applyBatch } from '@/server/src/entries/batch';
import { changesFor } from '@/server/src/entries/changes';
import { historyOf } from '@/server/src/entries/history';
import { licenceState } from '@/server/src/licence/licence';
import { entriesHolding } from '@/server/src/media/mediaSql';
import { MIGRATIONS } from '@/server/src/site/schema';
import { openSite, sitePaths } from '@/server/src/site/site';
import { updateOf } from '@/test/support/siteControls';

const FORMATS = MIGRATIONS.map((_migration, index) => index + 1);
const FIRST_PAGE = { cursor: '', limit: 100 };
const clock = { ...systemClock, now: () => Date.parse('2027-01-02T06:00:00Z') };
const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');

let dataDir: string;
beforeEach(() => void (dataDir = mkdtempSync(join(tmpdir(), 'gaugebook-format-'))));
afterEach(() => rmSync(dataDir, { recursive: true }));

const store = (sql: string) =>
  new Sqlite(sitePaths(dataDir).database).exec(`BEGIN; ${sql}; COMMIT`).close();
const open = () => openSite({ dataDir, clock, licenceKey: fixture('issuer.pub') });

test.each(FORMATS)('a database of format %i opens with everything in it', async (format) => {
  store(fixture(`format${format}.sql`));
  const site = open();

  expect(await licenceState(site)).toMatchObject({ licenceStatus: 'valid' });
  const [day, lead] = listUsers(site);
  expect([day, lead]).toMatchObject([{ areas: ['North'] }, { groups: ['staff', 'leads'] }]);
  // The fixture's hashes were made from this user's id.
  expect(authenticate(site, day.id)).toEqual(day);
  expect((await signIn(site, { email: day.email, password: day.id })).user.id).toBe(day.id);
  expect(listApplicationVersions(site, 'readings').map(({ name }) => name)).toEqual([
    'Readings',
    'Pump readings',
  ]);
  expect(JSON.parse(assetPageFor(site, day, FIRST_PAGE)).rows).toEqual([
    ['1', 'P-101', 'Feed pump', 'North', null, true],
    ['2', 'M-101', 'Motor', 'North', '1', false],
  ]);

  const { epoch, entries } = changesFor(site, day, FIRST_PAGE);
  const [reading, request] = entries;
  expect(historyOf(site, day, reading.id).versions.map(({ values }) => values.pressure)).toEqual([
    0, 7.5,
  ]);
  expect(historyOf(site, day, request.id).versions[1]).toMatchObject({
    workflowState: 'returned',
    transition: { comment: 'Which pump?' },
  });
  expect(entriesHolding(site, mediaIn(reading.values)[0].remoteKey)).toEqual([reading.id]);
  const operations = [{ opId: 'first-reading' }, updateOf(reading, reading.values)];
  expect(applyBatch(site, day, { epoch, operations }).results).toMatchObject([
    { status: 200, entry: { version: 1 } },
    { status: 200, entry: { version: 3 } },
  ]);
  site.close();
});

test('a database of a newer format is refused untouched', () => {
  store(`${fixture('format1.sql')} PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = readFileSync(sitePaths(dataDir).database);

  expect(open).toThrow('written by a newer Gaugebook server');
  expect(before.equals(readFileSync(sitePaths(dataDir).database))).toBe(true);
});

test('a database flushes each commit, also when it is opened again', () => {
  open().close();
  const { db } = open();

  expect(db.prepare('SELECT * FROM pragma_journal_mode, pragma_synchronous').raw().get()).toEqual([
    'wal',
    2,
  ]);
  db.close();
});
