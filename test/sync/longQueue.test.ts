import type { Batch } from '@/models/protocol';
import { MINUTE } from '@/models/time';
import { callsTo, failOnce, save, setScene, statuses } from './scene';

const scene = setScene();
const idsOnServer = () => scene.world.server.entriesFor('day').map(({ id }) => id);
const batches = () =>
  callsTo(scene.phone, 'sendEntries').map(({ args }) =>
    (args[0] as Batch).operations.map(({ id }) => id),
  );

async function queueThreeBatches() {
  scene.phone.setOnline(false);
  const ids = [];
  for (let reading = 0; reading < 100; reading += 1)
    ids.push(await save(scene.phone, { reading, note: 'x'.repeat(4000) }));
  return ids;
}

test('a long queue goes in order, and each entry once', async () => {
  const { phone, wait } = scene;
  const ids = await queueThreeBatches();
  phone.setOnline(true);
  await wait();

  expect(batches()).toHaveLength(3);
  expect(batches().flat()).toEqual(ids);
  expect(await statuses(phone)).toEqual(ids.map(() => 'synced'));
});

test.each([500, 'cut'] as const)(
  'a batch keeps its answers when the next one fails (%s)',
  async (failure) => {
    const { phone, wait } = scene;
    const ids = await queueThreeBatches();
    failOnce(phone, 'sendEntries', { failure, arrives: true }, 2);
    phone.setOnline(true);
    await wait();

    const [first = [], second = []] = batches();
    const pending = (await statuses(phone)).filter((status) => status === 'pending');
    expect(pending.length).toBeLessThanOrEqual(second.length);

    await wait(2 * MINUTE);
    const sent = batches().flat();
    expect(sent.filter((id) => first.includes(id))).toEqual(first);
    expect(idsOnServer()).toEqual(ids);
    expect(await statuses(phone)).toEqual(ids.map(() => 'synced'));
  },
);
