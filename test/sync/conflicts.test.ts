import { randomBytes } from 'node:crypto';
import { MINUTE } from '@/models/time';
import { storeApplication } from '@/server/src/applications/applications';
import { APPLICATIONS } from '@/test/simulation/plant';
import { entry, failOnce, fill, save, setScene, statuses } from './scene';

const scene = setScene();

async function sharedEntry() {
  const entryId = await save(scene.phone, { note: 'First', reading: 1 });
  await scene.wait();
  const other = await scene.world.addPhone('night');
  const editThere = (note: string) => save(other, { note }, { entryId }).then(() => scene.wait());
  return { entryId, other, editThere };
}

test('A silent overwrite: Keep mine asks again about a newer edit', async () => {
  const { world, phone, wait } = scene;
  const { entryId, editThere } = await sharedEntry();
  await editThere('Second');
  await save(phone, { note: 'Mine' }, { entryId });
  await wait();
  const shown = (await entry(phone, entryId)).record.server!;
  await editThere('Third');
  await world.finish(phone.workspace().syncNow());
  await phone.workspace().keepMine(shown);
  await wait();

  const { status, record } = await entry(phone, entryId);
  expect([status, record.saved?.values.note, record.server?.values.note]).toEqual([
    'conflict',
    'Mine',
    'Third',
  ]);
  await phone.workspace().keepMine(record.server!);
  await wait();
  expect(await entry(phone, entryId)).toMatchObject({
    status: 'synced',
    version: 4,
    values: { note: 'Mine' },
  });
});

test('a download under an open form does not move its base', async () => {
  const { world, phone, wait } = scene;
  const { entryId, editThere } = await sharedEntry();
  const editor = await fill(phone, {}, { entryId });
  await editThere('Second');
  await world.finish(phone.workspace().syncNow());
  editor.form.set('reading', 2);
  await editor.save();
  await wait();
  expect(await statuses(phone)).toEqual(['conflict']);
});

test('a draft on a combined entry keeps its typing without undoing the other side', async () => {
  const { phone, wait } = scene;
  const { entryId, editThere } = await sharedEntry();
  await editThere('Second');
  await save(phone, { reading: 2 }, { entryId });
  const editor = await fill(phone, { seal: 'Dry' }, { entryId });
  await editor.close();
  await wait();
  const shown = (await entry(phone, entryId)).record.server!;
  const { combine } = phone.workspace();
  expect(await combine(shown, editor.application, { seal: 'Wet' })).toEqual({
    seal: 'Choose from the options',
  });
  await combine(shown, editor.application, { note: 'Second', reading: 2 });
  await wait();
  expect(await entry(phone, entryId)).toMatchObject({
    status: 'draft',
    version: 3,
    values: { note: 'Second', reading: 2, seal: 'Dry' },
  });
});

test("a draft's new photo joins the other side's when the entry is combined", async () => {
  const { phone, wait } = scene;
  const { entryId, other } = await sharedEntry();
  await save(other, { files: [Buffer.alloc(1)] }, { entryId });
  await wait();
  await save(phone, { reading: 2 }, { entryId });
  const editor = await fill(phone, { files: [Buffer.alloc(2)] }, { entryId });
  await editor.close();
  await wait();
  const shown = (await entry(phone, entryId)).record.server!;
  await phone.workspace().combine(shown, editor.application, { ...shown.values, reading: 2 });
  expect((await entry(phone, entryId)).values.photos).toMatchObject([
    { sizeBytes: 1 },
    { sizeBytes: 2 },
  ]);
});

test('Combine says so where the other side’s answer would hide what I entered', async () => {
  const { world, phone, wait } = scene;
  const showWhen = { field: 'seal', in: ['Weeping'] };
  const drips = { key: 'drips', label: 'Drips', type: 'number', showWhen };
  const fieldDefs = [...APPLICATIONS.log.fieldDefs, drips];
  const { application } = storeApplication(world.server.site(), { ...APPLICATIONS.log, fieldDefs });
  const entryId = await save(phone, { seal: 'Weeping' });
  await wait();
  await save(await world.addPhone('night'), { seal: 'Dry' }, { entryId });
  await wait();
  await save(phone, { drips: 5 }, { entryId });
  await wait();

  const shown = (await entry(phone, entryId)).record.server!;
  const { combine } = phone.workspace();
  expect(await combine(shown, application, { seal: 'Dry', drips: 5 })).toEqual({
    drips: 'Another answer hides this field, so it would be lost',
  });
  expect(await combine(shown, application, { seal: 'Dry' })).toBeNull();
});

test('an edit after one’s own unanswered transition is no conflict', async () => {
  const { world, phone, wait } = scene;
  const entryId = await save(phone, { note: 'Leak' }, { applicationId: 'request' });
  await wait();
  failOnce(phone, 'transition', { failure: 'cut', arrives: true });
  const shown = (await entry(phone, entryId)).record.server!;
  await expect(world.finish(phone.workspace().transition(shown, 'withdraw', ''))).rejects.toThrow();
  await save(phone, { note: 'Small leak' }, { applicationId: 'request', entryId });
  await wait();
  expect(await entry(phone, entryId)).toMatchObject({
    status: 'synced',
    version: 3,
    workflowState: 'returned',
  });
});

test('The server is restored: lost writes are sent again or conflict, and later changes arrive', async () => {
  const { world, phone, wait } = scene;
  const editedOnce = await save(phone, { reading: 1 });
  const editedTwice = await save(phone, { reading: 10 });
  await wait();
  const backup = world.server.backUp();
  const photo = randomBytes(100);
  const created = await save(phone, { files: [photo] });
  await save(phone, { reading: 2 }, { entryId: editedOnce });
  for (const reading of [11, 12])
    await save(phone, { reading }, { entryId: editedTwice }).then(() => wait());

  world.server.restore(backup);
  const later = await save(await world.addPhone('night'), { note: 'After the restore' });
  await wait(6 * MINUTE);

  const onServer = Object.fromEntries(
    world.server.entriesFor('day').map(({ id, values }) => [id, values]),
  );
  expect(onServer).toMatchObject({
    [editedOnce]: { reading: 2 },
    [created]: { photos: [{ sizeBytes: 100 }] },
  });
  expect([...world.server.files().values()]).toEqual([photo]);
  expect(await entry(phone, editedTwice)).toMatchObject({
    status: 'conflict',
    record: { saved: { values: { reading: 12 } }, server: { values: { reading: 10 } } },
  });
  expect(await entry(phone, later)).toMatchObject({ status: 'synced' });
});
