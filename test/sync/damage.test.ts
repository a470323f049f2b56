import Database from 'better-sqlite3';
import { syncOf } from '@/models/appState';
import { toProblem } from '@/models/problem';
import { entries, save, setScene, statuses } from './scene';

const scene = setScene();

async function launchWithDayDamaged() {
  const { world, phone } = scene;
  const { id } = phone.profileOf('day');
  phone.databases.stored.get(id)!.close();
  phone.databases.stored.set(id, new Database(Buffer.alloc(8192, 'noise')));
  await world.finish(phone.launch());
  return id;
}

test("one profile's damaged database keeps nobody else from working", async () => {
  const { world, phone, wait } = scene;
  await world.finish(phone.signIn('night'));
  await launchWithDayDamaged();
  await save(phone, { reading: 1 });
  await wait();
  expect(await statuses(phone)).toEqual(['synced']);
});

test('a damaged profile says so, warns at sign-out, and is whole again after a sign-in', async () => {
  const { world, phone, wait } = scene;
  await save(phone, { reading: 1 });
  await wait();
  const id = await launchWithDayDamaged();
  expect(await entries(phone).catch(toProblem)).toMatchObject({
    message: 'This profile’s data is damaged',
  });
  expect(syncOf(phone.app.stores.sync.getState(), id).unsent.unreadable).toBe(true);

  const { signOut } = phone.app.accounts;
  expect(await signOut(id, { discard: false })).toMatchObject({ unreadable: true });
  expect(await world.finish(signOut(id, { discard: true }))).toBe('done');
  await world.finish(phone.signIn('day'));
  await wait();
  expect(await statuses(phone)).toEqual(['synced']);
});

test('a token that cannot be read is an expired session: work goes on, then Sign-in', async () => {
  const { world, phone, wait } = scene;
  phone.setOnline(false);
  phone.device.secrets.get = () => Promise.reject(new Error('Could not decrypt the value'));
  await phone.launch();
  await save(phone, { reading: 1 });
  expect(phone.profiles().endedSessions).toEqual([]);

  phone.setOnline(true);
  await wait();
  expect(phone.profiles().endedSessions).toEqual([phone.profileOf('day').id]);
  await world.finish(phone.signIn('day'));
  await wait();
  expect(await statuses(phone)).toEqual(['synced']);
});

test('control characters and half an emoji reach a colleague intact, under a clean title', async () => {
  const { world, phone, wait } = scene;
  const note = '\u0000Seal\u0000 \ud83d "weeps" \\u0000 \udc00🔧';
  await save(phone, { note });
  await wait();
  expect(await entries(await world.addPhone('night'))).toMatchObject([
    { values: { note }, title: 'Seal "weeps" \\u0000 🔧' },
  ]);
});
