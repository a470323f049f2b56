import type { EntryPage } from '@/models/protocol';
import { DAY } from '@/models/time';
import { updateUser } from '@/server/src/accounts/users';
import { storeApplication } from '@/server/src/applications/applications';
import { configFor } from '@/server/src/applications/config';
import { setGrant } from '@/server/src/applications/grants';
import { changesFor, olderEntriesFor } from '@/server/src/entries/changes';
import { startNewEpoch } from '@/server/src/site/siteSql';
import { allPages, createOf, rightsIn, updateOf } from '@/test/support/siteControls';
import { READINGS } from './support/forms';
import { memorySite } from './support/memorySite';

const FIRST_PAGE = { cursor: '', limit: 100 };
const entriesOf = (pages: EntryPage[]) => pages.flatMap(({ entries }) => entries);

test('a first download has recent and open entries, and the rest come on demand', async () => {
  const { site, readings, requests, day, night, lead, write, move, wait } = await memorySite();
  const old = [1, 2, 3].map((pressure) => write(day, createOf(readings, { pressure })));
  const open = write(day, createOf(requests, {}));
  const closed = move(lead, write(day, createOf(requests, {})), 'approve');
  write(night, createOf(requests, {}));
  wait(31 * DAY);
  const recent = [readings, requests, readings].map((form) => write(day, createOf(form, {})));

  const older = (id: string) =>
    allPages(async (cursor) => olderEntriesFor(site, day, id, { cursor, limit: 2 }));
  const pages = await allPages(async (cursor) => changesFor(site, day, { cursor, limit: 1 }));

  expect(entriesOf(pages)).toEqual([open, ...recent]);
  expect(entriesOf(await older(readings.id))).toEqual(old.reverse());
  expect(entriesOf(await older(requests.id))).toEqual([closed, open]);
});

test('every later change arrives, however long the phone was away', async () => {
  const { site, readings, requests, day, lead, write, move, wait } = await memorySite();
  const open = write(day, createOf(requests, {}));
  const unread = write(day, createOf(readings, {}));
  const { cursor } = changesFor(site, day, { cursor: '', limit: 1 });
  const approved = move(lead, open, 'approve');
  wait(400 * DAY);

  expect(changesFor(site, day, { cursor, limit: 100 }).entries).toEqual([unread, approved]);
});

test("a change arrives though the server's clock has gone back", async () => {
  const { site, readings, day, write, wait } = await memorySite();
  const entry = write(day, createOf(readings, {}));
  const { cursor } = changesFor(site, day, FIRST_PAGE);
  wait(-400 * DAY);
  const edited = write(day, updateOf(entry, { pressure: 1 }));

  expect(changesFor(site, day, { cursor, limit: 100 }).entries).toEqual([edited]);
});

test('a page of large entries is cut short, and nothing is skipped', async () => {
  const { site, readings, day, write } = await memorySite();
  const ids = Array.from(
    { length: 5 },
    () => write(day, createOf(readings, { extra: 'x'.repeat(600_000) })).id,
  );

  const pages = await allPages(async (cursor) => changesFor(site, day, { cursor, limit: 100 }));

  expect(pages.map(({ entries }) => entries.length)).toEqual([2, 2, 1]);
  expect(entriesOf(pages).map(({ id }) => id)).toEqual(ids);
});

type Plant = Awaited<ReturnType<typeof memorySite>>;
const redefine =
  (changes: object) =>
  ({ site }: Plant) =>
    storeApplication(site, { ...READINGS, ...changes });
const regrant =
  (rights: string) =>
  ({ site }: Plant) =>
    setGrant(site, '@staff', 'requests', rightsIn(rights));
const reassign = (changes: object) => async (plant: Plant) => {
  plant.day = await updateUser(plant.site, plant.day.email, changes);
};

test.each([
  ['the same definition', [], redefine({})],
  ['a new name', ['configTag'], redefine({ name: 'Gauges' })],
  ['a new group', ['configTag'], reassign({ groups: ['staff', 'fitters'] })],
  ['a lost edit right', ['configTag'], regrant('view')],
  ['a lost view right', ['configTag', 'scope'], regrant('none')],
  ['becoming an approver', ['configTag', 'scope'], reassign({ groups: ['staff', 'leads'] })],
  ['another keepDays', ['configTag', 'scope'], redefine({ keepDays: 60 })],
  ['another visibility', ['configTag', 'scope'], redefine({ visibility: 'own' })],
  ['a new area', ['scope'], reassign({ areas: ['North'] })],
  ['a restore', ['epoch'], ({ site }: Plant) => startNewEpoch(site)],
])('%s changes %j', async (_name, expected, change) => {
  const plant = await memorySite();
  const entry = plant.write(plant.day, createOf(plant.readings, {}));
  const before = changesFor(plant.site, plant.day, FIRST_PAGE);

  await change(plant);

  const after = changesFor(plant.site, plant.day, { ...FIRST_PAGE, cursor: before.cursor });
  const changed = (['configTag', 'scope', 'epoch'] as const).filter(
    (key) => before[key] !== after[key],
  );
  expect(changed).toEqual(expected);
  expect(after.configTag).toBe(configFor(plant.site, plant.day).configTag);
  expect(after.entries).toEqual(changed.some((key) => key !== 'configTag') ? [entry] : []);
});

test("a user has their own rights plus their groups'", async () => {
  const { site, day } = await memorySite();
  setGrant(site, '@Staff', 'readings', rightsIn('view'));
  setGrant(site, day.email, 'readings', rightsIn('create'));

  expect(configFor(site, day).permissions[0]).toEqual({
    applicationId: 'readings',
    ...rightsIn('view,create'),
  });
});
