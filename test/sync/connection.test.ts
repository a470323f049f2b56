import { MINUTE, SECOND } from '@/models/time';
import { signOutUser } from '@/server/src/accounts/users';
import { emailOf } from '@/test/simulation/plant';
import { callsTo, connection, entry, fill, save, setScene, statuses } from './scene';

const scene = setScene();

test('Dead after an offline launch: synced as soon as the link is back', async () => {
  const { phone, wait } = scene;
  phone.setOnline(false);
  await phone.launch();
  const id = await save(phone, { reading: 1 });
  await wait(20 * MINUTE);
  expect(await entry(phone, id)).toMatchObject({
    status: 'pending',
    item: { state: 'queued', attempts: 0 },
  });

  phone.setOnline(true);
  await wait(2 * SECOND);
  expect(await statuses(phone)).toEqual(['synced']);
});

test('coming back online costs one status call, and the next sync checks afresh', async () => {
  const { phone, wait } = scene;
  phone.setOnline(false);
  await save(phone, { reading: 1 });
  await wait();
  phone.link.calls.length = 0;

  phone.setOnline(true);
  await wait();
  expect(phone.link.calls.map(({ call }) => call)).toEqual(['status', 'sendEntries', 'changes']);
  void phone.workspace().syncNow();
  await wait();
  expect(callsTo(phone, 'status')).toHaveLength(2);
});

test('Wi-Fi with no internet: only the link and the server decide what is online', async () => {
  const { phone, wait } = scene;
  expect(connection(phone).online).toBe(true);
  phone.link.faultFor = () => ({ failure: 'silence' });
  const id = await save(phone, { reading: 1 });
  await wait(15 * SECOND);
  expect(connection(phone).online).toBe(false);
  expect((await entry(phone, id)).item?.attempts).toBe(0);

  phone.link.faultFor = () => undefined;
  await wait(17 * SECOND);
  expect(connection(phone).online).toBe(true);
  expect(await statuses(phone)).toEqual(['synced']);
});

test('syncs every five minutes in the foreground, in two requests, and not in the background', async () => {
  const { phone, wait } = scene;
  phone.link.calls.length = 0;
  await wait(11 * MINUTE);
  expect(phone.link.calls.map(({ call }) => call)).toEqual([
    'status',
    'changes',
    'status',
    'changes',
  ]);

  phone.device.setForeground(false);
  await wait(30 * MINUTE);
  expect(phone.link.calls).toHaveLength(4);
  phone.device.setForeground(true);
  await wait();
  expect(phone.link.calls).toHaveLength(6);
});

test('The session expires: work goes on offline, then syncs as the same user only', async () => {
  const { world, phone, wait } = scene;
  phone.setOnline(false);
  signOutUser(world.server.site(), emailOf('day'));
  for (let n = 0; n < 5; n += 1) await save(phone, { reading: n });
  phone.setOnline(true);
  await wait();
  expect(phone.profiles().endedSessions).toEqual([phone.profileOf('day').id]);

  await world.finish(phone.signIn('night'));
  await wait(10 * MINUTE);
  expect(world.server.entriesFor('night')).toEqual([]);

  await world.finish(phone.signIn('day'));
  await wait();
  expect(world.server.entriesFor('night').map(({ createdBy }) => createdBy.displayName)).toEqual(
    Array(5).fill('day'),
  );
});

test('an expired licence holds the queue at no cost, and a renewal drains it', async () => {
  const { world, phone, wait } = scene;
  world.server.setLicence('expired');
  const id = await save(phone, { reading: 1 });
  await wait(20 * MINUTE);
  expect((await entry(phone, id)).item).toMatchObject({ state: 'queued', attempts: 0 });
  await expect((await fill(phone, { reading: 2 })).save()).rejects.toThrow(
    'Licence missing or expired',
  );
  await expect(world.finish(phone.signIn('night'))).rejects.toThrow('Licence missing or expired');

  world.server.setLicence('valid');
  await wait(6 * MINUTE);
  expect(await statuses(phone)).toEqual(['draft', 'synced']);
});

test('a workflow entry begun online is kept as a draft if saved offline', async () => {
  const { phone } = scene;
  const editor = await fill(phone, { note: 'Leak' }, { applicationId: 'request' });
  phone.setOnline(false);
  await expect(editor.save()).rejects.toThrow('Workflow forms need a connection');
  expect(await statuses(phone)).toEqual(['draft']);
});

test('another server at the same address gets no token and no entry', async () => {
  const { world, phone, wait } = scene;
  world.server.site().db.exec("UPDATE site SET instance_id = 'other'");
  phone.link.calls.length = 0;
  const id = await save(phone, { reading: 1 });
  await expect(world.finish(phone.workspace().history(id))).rejects.toThrow('Server unreachable');
  await world.finish(phone.workspace().syncNow());
  await wait(10 * MINUTE);

  expect(phone.link.calls).toEqual(callsTo(phone, 'status'));
  expect(connection(phone)).toMatchObject({ online: false, otherServer: true });
});
