import { DAY, MINUTE, SECOND } from '@/models/time';
import { failOnce, save, setScene, statuses } from './scene';

const scene = setScene();

test('putting the clock right during a sync ages nothing out', async () => {
  const { world, phone, wait } = scene;
  phone.clockError = -world.clock.now();
  await save(phone, { files: [Buffer.alloc(10)] });
  await wait();
  failOnce(phone, 'changes', { replyDelay: 10 * SECOND });
  void phone.workspace().syncNow();
  await wait();
  phone.clockError = 0;
  await wait(MINUTE);

  expect(await statuses(phone)).toEqual(['synced']);
  expect(phone.device.filesOf(phone.profileOf('day').id).size).toBe(1);
});

test("an inactive profile's synced photos leave after 14 days too", async () => {
  const { world, phone, wait } = scene;
  await save(phone, { files: [Buffer.alloc(10)] });
  await wait();
  await world.finish(phone.signIn('night'));
  world.clock.set(world.clock.now() + 15 * DAY);
  await wait(11 * MINUTE);
  expect(phone.device.filesOf(phone.profileOf('day').id).size).toBe(0);
});

test('a full disk does not keep old photos from making room', async () => {
  const { world, phone, wait } = scene;
  await save(phone, { files: [Buffer.alloc(10)] });
  await wait();
  world.clock.set(world.clock.now() + 15 * DAY);
  phone.disk.writesUntilFull = 0;
  await wait(6 * MINUTE);
  expect(phone.device.filesOf(phone.profileOf('day').id).size).toBe(0);
});
