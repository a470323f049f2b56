import type { Batch } from '@/models/protocol';
import { HOUR, MINUTE, SECOND } from '@/models/time';
import { setGrant } from '@/server/src/applications/grants';
import type { Fault } from '@/test/simulation/link';
import { ALL_RIGHTS, emailOf } from '@/test/simulation/plant';
import { callsTo, connection, entry, failOnce, fill, save, setScene } from './scene';

const scene = setScene();
const onServer = () => scene.world.server.entriesFor('day');

function failWhileNoteIs(note: string, fault: Fault) {
  scene.phone.link.faultFor = (call, [batch]) =>
    call === 'sendEntries' &&
    (batch as Batch).operations.some(({ values }) => values.note === note) &&
    fault;
}

test.each<Fault['failure']>([413, 500, 'garbled', 'cut'])(
  'an entry whose text never gets through (%s) syncs once it is corrected',
  async (failure) => {
    const { phone, wait } = scene;
    failWhileNoteIs('Blocked', { failure });
    const entryId = await save(phone, { note: 'Blocked' });
    await wait(10 * MINUTE);
    await save(phone, { note: 'Reworded' }, { entryId });
    await wait(2 * MINUTE);

    expect(await entry(phone, entryId)).toMatchObject({ status: 'synced' });
    expect(onServer()).toMatchObject([{ version: 1, values: { note: 'Reworded' } }]);
  },
);

test('a correction follows a failing write that had arrived after all', async () => {
  const { phone, wait } = scene;
  failWhileNoteIs('Blocked', { failure: 502, arrives: true });
  const entryId = await save(phone, { note: 'Blocked' });
  await wait();
  await save(phone, { note: 'Reworded', files: [Buffer.alloc(10)] }, { entryId });
  await wait(2 * MINUTE);

  expect(await entry(phone, entryId)).toMatchObject({ status: 'synced' });
  expect(onServer()).toMatchObject([{ version: 2, values: { note: 'Reworded', photos: [{}] } }]);
});

test('whoever may only create can correct an entry that has run out of attempts', async () => {
  const { world, phone, wait } = scene;
  setGrant(world.server.site(), emailOf('day'), 'log', { ...ALL_RIGHTS, canEdit: false });
  failWhileNoteIs('Blocked', { failure: 413 });
  const entryId = await save(phone, { note: 'Blocked' });
  await wait(2 * HOUR);
  expect((await fill(phone, {}, { entryId })).editable).toBe(true);
});

describe('with 100 entries queued behind a firewall that passes no write', () => {
  async function queueBehind(failure: Fault['failure']) {
    const { world, phone, wait } = scene;
    phone.setOnline(false);
    const first = await save(phone, { reading: 0 });
    for (let reading = 1; reading < 100; reading += 1) await save(phone, { reading });
    const colleagues = await save(await world.addPhone('night'), { note: 'From a colleague' });
    await wait();
    phone.link.faultFor = (call) => call === 'sendEntries' && { failure };
    phone.setOnline(true);
    return { first, colleagues };
  }

  test('downloads go on between the timeouts', async () => {
    const { colleagues } = await queueBehind('silence');
    await scene.wait(MINUTE);
    expect(await entry(scene.phone, colleagues)).toMatchObject({ status: 'synced' });
  });

  test('requests that are cut off again and again back off, and say why', async () => {
    const { first } = await queueBehind('cut');
    await scene.wait(70 * SECOND);
    expect(callsTo(scene.phone, 'sendEntries').length).toBeLessThan(220);
    expect(await entry(scene.phone, first)).toMatchObject({ lastError: 'Server unreachable' });
  });
});

test('a check that still waits on the old address does not put the new one offline', async () => {
  const { world, phone, wait } = scene;
  failOnce(phone, 'status', { failure: 'silence' });
  void phone.workspace().syncNow();
  await wait();
  await world.finish(phone.app.connection.connect('moved.plant.test'));
  await wait(12 * SECOND);
  expect(connection(phone).online).toBe(true);
});
