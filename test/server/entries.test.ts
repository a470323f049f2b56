import { LIMITS } from '@/models/protocol';
import { storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { findEntry } from '@/server/src/entries/entriesSql';
import { historyOf } from '@/server/src/entries/history';
import { takeTransition } from '@/server/src/entries/transitions';
import { createGroupCommit } from '@/server/src/site/groupCommit';
import { createOf, rightsIn, updateOf } from '@/test/support/siteControls';
import { READINGS } from './support/forms';
import { memorySite } from './support/memorySite';

const nested = (depth: number): unknown => JSON.parse(`${'['.repeat(depth)}1${']'.repeat(depth)}`);

test('a repeat gets its first answer, though the entry and the rights have changed', async () => {
  const { site, readings, day, night, send, write } = await memorySite();
  const create = createOf(readings, { pressure: 1 });
  const first = write(day, create);
  write(night, updateOf(first, { pressure: 2 }));
  setGrant(site, '@staff', readings.id, rightsIn('view'));

  expect(send(day, create)).toEqual([{ opId: create.opId, status: 200, entry: first }]);
  expect(findEntry(site, first.id)).toMatchObject({ version: 2, values: { pressure: 2 } });
});

test('values are stored once, however many answers have held them', async () => {
  const { site, readings, day, night, send, write } = await memorySite();
  const first = write(day, createOf(readings, { extra: 'Only once' }));
  const late = updateOf({ ...first, opId: 'older' }, {});
  const [conflict] = send(night, late);
  write(day, updateOf(first, {}));

  expect(conflict).toMatchObject({ status: 409, entry: first });
  expect(send(night, late)).toEqual([conflict]);
  expect(
    site.db
      .serialize()
      .toString('latin1')
      .match(/Only once/g),
  ).toHaveLength(1);
});

test("somebody else's opId or entry id reveals nothing", async () => {
  const { requests, readings, day, night, send, write } = await memorySite();
  const create = createOf(requests, { pressure: 1 });
  const entry = write(day, create);

  const results = send(night, create, updateOf(entry, {}), {
    ...updateOf(entry, {}),
    applicationId: readings.id,
  });

  expect(results.map((result) => [result.status, 'entry' in result])).toEqual(
    Array(3).fill([403, false]),
  );
});

test('a create cannot stand in for an edit', async () => {
  const { site, readings, day, send, write } = await memorySite();
  const entry = write(day, createOf(readings, { pressure: 1 }));
  setGrant(site, '@staff', readings.id, rightsIn('view,create'));

  expect(send(day, { ...updateOf(entry, { pressure: 2 }), op: 'create' })).toMatchObject([
    { status: 409, entry },
  ]);
});

test('the base is its opId, whatever its version number', async () => {
  const { readings, day, send, write } = await memorySite();
  const entry = write(day, createOf(readings, { pressure: 1 }));

  expect(
    send(
      day,
      updateOf({ ...entry, opId: 'lost-in-a-restore' }, {}),
      updateOf({ ...entry, version: 7 }, {}),
    ),
  ).toMatchObject([{ status: 409 }, { status: 200, entry: { version: 2 } }]);
});

test('an update of an unknown entry needs the right to create', async () => {
  const { site, readings, day, send } = await memorySite();
  setGrant(site, '@staff', readings.id, rightsIn('view,edit'));

  expect(send(day, { ...createOf(readings, {}), op: 'update' })).toMatchObject([{ status: 403 }]);
});

test('a retired option stays valid only where it is already used', async () => {
  const { site, readings, day, send, write } = await memorySite();
  const entry = write(day, createOf(readings, { state: 'Stopped', pressure: 5 }));
  const fieldDefs = [{ key: 'state', label: 'State', type: 'choice', options: ['Running'] }];
  const { application } = storeApplication(site, { ...READINGS, fieldDefs });

  expect(
    send(
      day,
      updateOf({ ...entry, configVersion: 2 }, entry.values),
      createOf(application, entry.values),
    ),
  ).toMatchObject([
    { status: 200, entry: { values: { state: 'Stopped', pressure: 5 } } },
    { status: 422, message: 'State: Choose from the options' },
  ]);
});

test('an unknown configVersion is judged by the current form', async () => {
  const { readings, day, send } = await memorySite();
  const unknown = { ...readings, configVersion: 9 };

  expect(
    send(day, createOf(unknown, { pressure: 1 }), createOf(unknown, { pressure: 150 })),
  ).toMatchObject([{ status: 200 }, { status: 422 }]);
});

test.each([
  ['values nested too deep', { values: { extra: nested(LIMITS.valueDepth) } }, /nested/],
  ['values nested past any stack', { values: { extra: nested(200_000) } }, /nested/],
  ['values too large', { values: { extra: 'x'.repeat(3_000_000) } }, /2 MB/],
  ['an unknown op', { op: 'delete' }, /^op:/],
  [
    'a time that leaves the calendar in UTC',
    { createdAt: '0000-01-01T00:00:00+10:00' },
    /^createdAt:/,
  ],
])('an operation with %s is refused alone', async (_name, fault, message) => {
  const { readings, day, send } = await memorySite();
  const deepest = { extra: nested(LIMITS.valueDepth - 1) };

  expect(
    send(day, { ...createOf(readings, {}), ...fault }, createOf(readings, deepest)),
  ).toMatchObject([
    { status: 422, message: expect.stringMatching(message) },
    { status: 200, entry: { values: deepest } },
  ]);
});

test('a batch whose reply would be huge is refused whole', async () => {
  const { site, readings, day, send, write } = await memorySite();
  const large = write(day, createOf(readings, { extra: 'x'.repeat(2_000_000) }));
  const small = createOf(readings, {});
  const conflicts = Array.from({ length: 20 }, () => updateOf({ ...large, opId: 'old' }, {}));

  expect(() => send(day, small, ...conflicts)).toThrow('fewer operations');
  expect(findEntry(site, small.id)).toBeUndefined();
});

test('the server keeps its own receipt time, and ignores a state that is sent', async () => {
  const { site, requests, day, send } = await memorySite();
  const operation = {
    ...createOf(requests, {}),
    createdAt: '1970-01-01T02:00:00+02:00',
    workflowState: 'approved',
  };
  send(day, operation);

  expect(findEntry(site, operation.id)).toMatchObject({
    workflowState: 'raised',
    createdAt: '1970-01-01T00:00:00.000Z',
    receivedAt: new Date(site.clock.now()).toISOString(),
  });
});

test('a transition applies once, and becomes the base of the next edit', async () => {
  const { site, requests, day, lead, send, write } = await memorySite();
  const raised = write(day, createOf(requests, { pressure: 1 }));
  const request = { opId: 'return-1', transition: 'return', version: 1, comment: 'Which pump?' };

  const reply = takeTransition(site, lead, raised.id, request);

  expect(takeTransition(site, lead, raised.id, request)).toEqual(reply);
  expect(historyOf(site, day, raised.id).versions).toMatchObject([
    { version: 1, transition: null },
    { version: 2, by: { id: lead.id }, transition: { label: 'Return', comment: 'Which pump?' } },
  ]);
  expect(send(day, updateOf(raised, {}), updateOf(reply.entry, {}))).toMatchObject([
    { status: 409, entry: { opId: 'return-1' } },
    { status: 200, entry: { workflowState: 'returned' } },
  ]);
});

test('a transition needs its comment, its state and the very version that was seen', async () => {
  const { site, requests, day, lead, move, write } = await memorySite();
  const raised = write(day, createOf(requests, {}));
  const beforeRestore = { opId: 'a', transition: 'approve', version: 1, baseOpId: 'another' };

  expect(() => move(lead, raised, 'return', '  ')).toThrow('needs a comment');
  expect(() => move(day, raised, 'resubmit')).toThrow('does not lead on');
  expect(() => move(lead, raised, 'shred')).toThrow('no such step');
  expect(() => takeTransition(site, lead, raised.id, beforeRestore)).toThrow('changed this entry');
  expect(findEntry(site, raised.id)).toEqual(raised);
});

test('a write that fails takes none of its group with it', async () => {
  const { site, readings, day, write } = await memorySite();
  const commit = createGroupCommit(site);
  const [kept, undone] = [createOf(readings, {}), createOf(readings, {})];

  const outcomes = await Promise.allSettled([
    commit(() => {
      write(day, undone);
      throw new Error('Half way');
    }),
    commit(() => write(day, kept)).then(() => site.db.inTransaction),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: false }]);
  expect([kept, undone].map(({ id }) => findEntry(site, id)?.version)).toEqual([1, undefined]);
});

test('on a full disk, only what is stored is acknowledged, and the rest can be sent again', async () => {
  const { site, readings, day, write } = await memorySite();
  const commit = createGroupCommit(site);
  const operations = [{}, { extra: 'x'.repeat(100_000) }, {}].map((values) =>
    createOf(readings, values),
  );
  site.db.pragma('max_page_count = 1');

  const outcomes = await Promise.allSettled(
    operations.map((operation) => commit(() => write(day, operation))),
  );

  expect(outcomes[1]).toMatchObject({ reason: { code: 'SQLITE_FULL' } });
  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual(
    operations.map(({ id }) => findEntry(site, id) !== undefined),
  );
  site.db.pragma('max_page_count = 10000');
  expect(operations.map((operation) => write(day, operation).version)).toEqual([1, 1, 1]);
});
