import { ERROR_CODES, serverEntrySchema } from '@/models/protocol';
import { allPages, createOf, send, updateOf, write } from '@/test/support/siteControls';
import { bothServers, expectRefusal, READINGS } from './servers';

const FIRST_PAGE = { cursor: '', limit: 10 };

bothServers('creates an entry, then replaces its values', async ({ readings, operator, join }) => {
  const colleague = await join('Colleague');
  const create = createOf(readings, { pressure: 0, notes: 'Stopped' });

  const first = serverEntrySchema.parse(await write(operator, create));
  const second = await write(colleague, updateOf(first, { pressure: 7, removedField: 'kept' }));

  const { id, opId, values, createdAt } = create;
  expect(first).toMatchObject({ id, opId, values, createdAt, version: 1 });
  expect(second.values).toEqual({ pressure: 7, removedField: 'kept' });
  expect(second).toMatchObject({
    serverId: first.serverId,
    version: 2,
    createdBy: { id: operator.id, displayName: 'Operator' },
    updatedBy: { id: colleague.id, displayName: 'Colleague' },
  });
});

bothServers('applies a repeated operation once', async ({ readings, operator }) => {
  const create = createOf(readings, { pressure: 7 });

  const entry = await write(operator, create);

  expect(await write(operator, create)).toEqual(entry);
  expect((await operator.changes(FIRST_PAGE)).entries).toEqual([entry]);
});

bothServers('repeats a refusal until the opId is new', async ({ site, readings, operator }) => {
  const create = createOf(readings, { pressure: 7 });
  site.grant(operator, 'readings', 'view');
  expect(await send(operator, create)).toMatchObject([{ status: 403 }]);

  site.grant(operator, 'readings');

  expect(await send(operator, create)).toMatchObject([{ status: 403 }]);
  expect(await send(operator, { ...create, opId: 'again' })).toMatchObject([{ status: 200 }]);
});

bothServers('answers each operation of a batch alone', async ({ readings, operator }) => {
  const batch = [7, 150, 8].map((pressure) => createOf(readings, { pressure }));

  const results = await send(operator, ...batch);

  expect(results.map(({ opId }) => opId)).toEqual(batch.map(({ opId }) => opId));
  expect(results.map(({ status }) => status)).toEqual([200, 422, 200]);
  expect(results[1]?.message).toContain('100');
});

bothServers('checks rights, then the base, then values', async ({ site, readings, operator }) => {
  const first = await write(operator, createOf(readings, { pressure: 7 }));
  const second = await write(operator, updateOf(first, { pressure: 8 }));
  const staleAndInvalid = () => send(operator, updateOf(first, { pressure: 150 }));

  expect(await staleAndInvalid()).toMatchObject([{ status: 409, entry: second }]);

  site.grant(operator, 'readings', 'view,create');
  expect(await staleAndInvalid()).toMatchObject([{ status: 403, message: expect.any(String) }]);
});

bothServers('validates by the form that was filled in', async ({ site, readings, operator }) => {
  const stricter = site.applyApplication({
    ...READINGS,
    fieldDefs: READINGS.fieldDefs.map((field) => ({ ...field, required: true })),
  });

  const results = await send(
    operator,
    createOf(readings, { pressure: 7 }),
    createOf(stricter, { pressure: 7 }),
  );

  expect(results.map(({ status }) => status)).toEqual([200, 422]);
});

bothServers('refuses a batch from another epoch', async ({ readings, operator }) => {
  const batch = { epoch: 'earlier', operations: [createOf(readings, { pressure: 7 })] };

  await expectRefusal(operator.sendEntries(batch), 409, ERROR_CODES.epochChanged);
  expect((await operator.changes(FIRST_PAGE)).entries).toEqual([]);
});

bothServers('creates an entry that an update finds missing', async ({ readings, operator }) => {
  const known = await write(operator, createOf(readings, { pressure: 7 }));

  const entry = await write(operator, updateOf({ ...known, id: 'lost' }, { pressure: 8 }));

  expect(entry).toMatchObject({ id: 'lost', version: 1, values: { pressure: 8 } });
});

bothServers('gives each change once, in order', async ({ readings, operator }) => {
  await send(operator, ...[1, 2, 3].map((pressure) => createOf(readings, { pressure })));

  const pages = await allPages((cursor) => operator.changes({ cursor, limit: 2 }));
  const entries = pages.flatMap((page) => page.entries);
  expect(entries.map(({ values }) => values.pressure)).toEqual([1, 2, 3]);

  const edited = await write(operator, updateOf(entries[0]!, { pressure: 4 }));
  const later = await operator.changes({ cursor: pages.at(-1)!.cursor, limit: 2 });
  expect(later).toMatchObject({ entries: [edited], more: false });
  expect((await operator.olderEntries('readings', FIRST_PAGE)).entries).toEqual([]);
});

bothServers("hides others' entries under `visibility: own`", async ({ site, operator, join }) => {
  const personal = site.applyApplication({ ...READINGS, visibility: 'own' });
  const colleague = await join('Colleague');
  const entry = await write(operator, createOf(personal, { pressure: 7 }));

  expect((await colleague.changes(FIRST_PAGE)).entries).toEqual([]);
  expect(await send(colleague, updateOf(entry, { pressure: 8 }))).toMatchObject([{ status: 403 }]);
  await expectRefusal(colleague.history(entry.id), 403);
});
