import type { Batch } from '@/models/protocol';
import { DAY, HOUR, MINUTE, SECOND } from '@/models/time';
import { isClockWrong } from '@/models/appState';
import { setGrant } from '@/server/src/applications/grants';
import { ALL_RIGHTS, emailOf } from '@/test/simulation/plant';
import {
  callsTo,
  connection,
  entries,
  entry,
  failOnce,
  fill,
  save,
  setScene,
  statuses,
} from './scene';

const scene = setScene();
const onServer = () => scene.world.server.entriesFor('day');
const setRights = (applicationId: string, rights: object) =>
  setGrant(scene.world.server.site(), emailOf('day'), applicationId, { ...ALL_RIGHTS, ...rights });

test('Retry makes duplicates: a create answered after 20 s is one record', async () => {
  const { phone, wait } = scene;
  failOnce(phone, 'sendEntries', { replyDelay: 20 * SECOND });
  const id = await save(phone, { reading: 10 });
  await wait(2 * MINUTE);

  expect(callsTo(phone, 'sendEntries')).toHaveLength(2);
  expect(onServer()).toMatchObject([{ id, version: 1 }]);
  expect(await entry(phone, id)).toMatchObject({ status: 'synced', serverId: '1' });
});

test('Edit after an unconfirmed send: one record holds the edit', async () => {
  const { phone, wait } = scene;
  failOnce(phone, 'sendEntries', { failure: 'silence', arrives: true });
  const entryId = await save(phone, { reading: 10 });
  await wait();
  phone.setOnline(false);
  await save(phone, { reading: 12 }, { entryId });
  await phone.launch();
  phone.setOnline(true);
  await wait();

  expect(onServer()).toMatchObject([{ version: 2, values: { reading: 12 } }]);
  expect(await statuses(phone)).toEqual(['synced']);
});

test('Edit during a send: the reply overwrites nothing', async () => {
  const { phone, wait } = scene;
  phone.link.faultFor = (call) => call === 'sendEntries' && { replyDelay: 10 * SECOND };
  const entryId = await save(phone, { reading: 1 });
  await wait();
  await save(phone, { reading: 2 }, { entryId });
  await wait(7 * SECOND);
  expect(await entry(phone, entryId)).toMatchObject({
    status: 'pending',
    version: 1,
    values: { reading: 2 },
  });

  await wait(MINUTE);
  expect(await entry(phone, entryId)).toMatchObject({
    status: 'synced',
    version: 2,
    values: { reading: 2 },
  });
});

test('Double tap: three Saves make one entry and one operation', async () => {
  const { phone, wait } = scene;
  const editor = await fill(phone, { reading: '7,4' });
  await Promise.all([editor.save(), editor.save(), editor.save()]);
  await wait();
  await editor.save();
  await wait();

  expect(onServer()).toMatchObject([{ version: 1, values: { reading: 7.4 } }]);
  expect(await statuses(phone)).toEqual(['synced']);
});

test('One refusal blocks all: 49 of 50 sync, and the other can be corrected and sent', async () => {
  const { phone, wait } = scene;
  phone.setOnline(false);
  const ids = [];
  for (let n = 0; n < 50; n += 1)
    ids.push(await save(phone, { reading: n }, { applicationId: n === 1 ? 'diary' : 'log' }));
  setRights('diary', { canCreate: false });
  phone.setOnline(true);
  await wait();

  expect(onServer().map(({ id }) => id)).toEqual(ids.filter((_, n) => n !== 1));
  expect(await entry(phone, ids[1]!)).toMatchObject({
    status: 'error',
    lastError: 'You may not create entries in Diary',
  });

  setRights('diary', {});
  await save(phone, { reading: 100 }, { applicationId: 'diary', entryId: ids[1] });
  await wait();
  expect(onServer()).toHaveLength(50);
});

test('an entry that crashes the server does not sink its batch twice', async () => {
  const { phone, wait } = scene;
  phone.setOnline(false);
  for (let n = 0; n < 20; n += 1) await save(phone, { reading: n });
  phone.link.faultFor = (call, [batch]) =>
    call === 'sendEntries' &&
    (batch as Batch).operations.some(({ values }) => values.reading === 1) && { failure: 500 };
  phone.setOnline(true);
  await wait(10 * MINUTE);
  expect(onServer()).toHaveLength(19);
});

test('Rights change: a 403 keeps the values and downloads go on, then Retry works', async () => {
  const { world, phone, wait } = scene;
  const entryId = await save(phone, { reading: 1 });
  await wait();
  phone.setOnline(false);
  await save(phone, { reading: 2 }, { entryId });
  await save(await world.addPhone('night'), { note: 'From a colleague' });
  await wait();
  setRights('log', { canEdit: false });
  phone.setOnline(true);
  await wait();
  expect(await entries(phone)).toMatchObject([
    { title: 'From a colleague', authorName: 'night' },
    { status: 'error', values: { reading: 2 }, lastError: 'You may not edit entries in Log' },
  ]);

  setRights('log', {});
  await phone.workspace().retry(entryId);
  await wait();
  expect(await entry(phone, entryId)).toMatchObject({ status: 'synced', version: 2 });
});

test('only a refused change can be given up', async () => {
  const { phone, wait } = scene;
  const entryId = await save(phone, { reading: 1 });
  await wait();
  phone.setOnline(false);
  await save(phone, { reading: 2 }, { entryId });
  await phone.workspace().giveUp(entryId);
  expect(await statuses(phone)).toEqual(['pending']);

  setRights('log', { canEdit: false });
  phone.setOnline(true);
  await wait();
  await phone.workspace().giveUp(entryId);
  expect(await entry(phone, entryId)).toMatchObject({ status: 'synced', values: { reading: 1 } });
});

test('retries back off up to 30 minutes, and stop after 8 attempts', async () => {
  const { world, phone, wait } = scene;
  const times: number[] = [];
  phone.link.faultFor = (call) =>
    call === 'sendEntries' && times.push(world.clock.now()) > 0 && { failure: 503 };
  const id = await save(phone, { reading: 1 });
  await wait(4 * HOUR);

  expect(times.slice(1).map((time, n) => Math.round((time - times[n]!) / MINUTE))).toEqual([
    1, 2, 4, 8, 16, 30, 30,
  ]);
  expect(await entry(phone, id)).toMatchObject({
    status: 'error',
    item: { state: 'failed', attempts: 8, op: 'create' },
  });

  phone.link.faultFor = () => undefined;
  await phone.workspace().retry(id);
  await wait();
  expect(await statuses(phone)).toEqual(['synced']);
});

test('A wrong phone clock: retries and downloads run, with a warning', async () => {
  const { world, phone, wait } = scene;
  phone.clockError = 365 * DAY;
  failOnce(phone, 'sendEntries', { failure: 503 });
  await save(phone, { reading: 1 });
  await wait();
  expect(isClockWrong(connection(phone))).toBe(true);

  phone.clockError = -world.clock.now();
  await save(await world.addPhone('night'), { reading: 2 });
  await wait(2 * MINUTE);
  expect(await statuses(phone)).toEqual(['synced', 'synced']);
  for (const { receivedAt } of onServer())
    expect(Math.abs(Date.parse(receivedAt) - world.clock.now())).toBeLessThan(HOUR);

  phone.clockError = 0;
  await wait(6 * MINUTE);
  expect(isClockWrong(connection(phone))).toBe(false);
});

test('A full disk: Save fails plainly, and what was typed and queued survives', async () => {
  const { phone, wait } = scene;
  phone.setOnline(false);
  await save(phone, { reading: 1 });
  phone.disk.writesUntilFull = 1;
  const editor = await fill(phone, { reading: 2 });
  await expect(editor.save()).rejects.toThrow('disk is full');
  editor.form.set('note', 'More');
  await wait();
  expect(editor.form.store.getState()).toMatchObject({
    inputs: { reading: 2, note: 'More' },
    draftProblem: { message: 'This phone is out of storage' },
  });
  expect(await statuses(phone)).toEqual(['pending']);

  phone.disk.writesUntilFull = Infinity;
  await editor.save();
  phone.setOnline(true);
  await wait();
  expect(onServer()).toHaveLength(2);
});
