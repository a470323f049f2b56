import { existsSync, readdirSync, readFileSync, renameSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { ServerEntry } from '@/models/protocol';
import type { MediaItem } from '@/models/values';
import type { User } from '@/server/src/accounts/usersSql';
import { historyOf } from '@/server/src/entries/history';
import { lockDataDir } from '@/server/src/site/dataLock';
import { siteState } from '@/server/src/site/siteSql';
import { Desk, EXAMPLES } from './desk';

let desk: Desk;
let other: Desk;
let operator: User;
let photo: MediaItem;
let entry: ServerEntry;

const log = (photos: MediaItem[]) =>
  desk.send(operator, 'shift-log', { summary: 'Quiet', shift: 'Day', photos });

beforeEach(async () => {
  [desk, other] = [new Desk(), new Desk()];
  await desk.ok(['apps', 'apply', join(EXAMPLES, 'shift-log.yaml')]);
  await desk.ok('grant @crew shift-log view,create');
  operator = await desk.addUser('Operator', ['crew']);
  photo = desk.upload(operator, 'picture');
  entry = log([photo]);
});
afterEach(() => [desk, other].forEach((one) => one.remove()));

test('a backup taken during a write restores elsewhere, under a new epoch', async () => {
  desk.upload(operator, 'no entry holds this yet');
  const before = siteState(desk.site);
  const release = lockDataDir(desk.dataDir);
  desk.site.db.exec('BEGIN IMMEDIATE');
  log([]);
  expect(await desk.ok('backup copy')).toContain('1 entry and 1 media file');
  release();
  expect(statSync(desk.path('copy/gaugebook.db')).mode & 0o077).toBe(0);

  await other.ok(['restore', desk.path('copy')]);
  expect(historyOf(other.site, operator, entry.id).versions[0]?.values).toEqual(entry.values);
  expect(readdirSync(other.site.mediaDir)).toEqual([photo.remoteKey]);
  expect(readFileSync(join(other.site.mediaDir, photo.remoteKey), 'utf8')).toBe('picture');
  expect(siteState(other.site).instanceId).toBe(before.instanceId);
  expect(siteState(other.site).epoch).not.toBe(before.epoch);
});

test('restore refuses while the server runs', async () => {
  await desk.ok('backup copy');
  const release = lockDataDir(desk.dataDir);
  expect(await desk.refused('restore copy')).toContain('Stop it first');
  release();
});

test('a restore can be undone from what it set aside', async () => {
  await desk.ok('backup copy');
  log([desk.upload(operator, 'later')]);
  desk.closeSite();

  const report = await desk.ok('restore copy');
  expect(report).toContain('1 entry and 1 media file');
  const setAside = /as a backup, in (.+)\.$/m.exec(report)![1]!;
  expect(await desk.ok(['restore', setAside])).toContain('2 entries and 2 media files');
});

test('backup replaces only its own earlier backup, and only when asked', async () => {
  await desk.ok('backup copy');
  log([desk.upload(operator, 'later')]);
  expect(await desk.refused('backup copy')).toContain('is not empty');
  expect(await desk.refused('backup data --update')).toContain('is the site itself');
  expect(await desk.ok('backup copy --update')).toContain('2 entries and 2 media files');

  await other.addUser('Fitter', []);
  expect(await other.refused(['backup', desk.path('copy'), '--update'])).toContain('another site');
});

test('a backup that was cut short cannot be restored, and --update finishes it', async () => {
  await desk.ok('backup copy');
  renameSync(desk.path('copy/gaugebook.db'), desk.path('copy/gaugebook.db.partial'));
  expect(await other.refused(['restore', desk.path('copy')])).toContain('not a finished backup');
  await desk.ok('backup copy --update');
  expect(await other.ok(['restore', desk.path('copy')])).toContain('1 entry and 1 media file');
});

test.each<[string, (database: string) => void]>([
  ['is damaged', (database) => truncateSync(database, 10_000)],
  ['is damaged', (database) => truncateSync(database, 0)],
  ['a newer Gaugebook', (database) => new Sqlite(database).exec('PRAGMA user_version=99').close()],
  ['--skip-missing-media', () => truncateSync(desk.path(`copy/media/${photo.remoteKey}`), 3)],
])('a spoilt backup (%s) leaves the site as it was', async (message, spoil) => {
  await desk.ok('backup copy');
  log([]);
  const before = siteState(desk.site);
  desk.closeSite();
  spoil(desk.path('copy/gaugebook.db'));

  expect(await desk.refused('restore copy')).toContain(message);
  expect(siteState(desk.site)).toEqual(before);
  expect(await desk.ok('backup again')).toContain('2 entries and 1 media file');
});

test('entries can be restored without a lost photo', async () => {
  await desk.ok('backup copy');
  truncateSync(desk.path(`copy/media/${photo.remoteKey}`), 3);
  const report = await other.ok(['restore', desk.path('copy'), '--skip-missing-media']);
  expect(report).toContain('1 entry and 0 media files');
  expect(report).toContain(photo.remoteKey);
});

test('a wrong folder is never taken for an empty site or a backup', async () => {
  expect(await other.refused('backup copy')).toContain('There is no site in');
  expect(await other.refused('restore .')).toContain('is not a finished backup');
  expect(existsSync(other.dataDir)).toBe(false);
});
