import { DAY, MINUTE } from '@/models/time';
import { addUser, signOutUser, updateUser } from '@/server/src/accounts/users';
import { setGrant } from '@/server/src/applications/grants';
import { ALL_RIGHTS, emailOf } from '@/test/simulation/plant';
import { entries, save, setScene } from './scene';

const scene = setScene();
const notesOnServer = () => scene.world.server.entriesFor('day').map(({ values }) => values.note);

async function loseDaysEntryOnTheNightShift() {
  const { world, phone, wait } = scene;
  await world.finish(phone.signIn('night'));
  const backup = world.server.backUp();
  await world.finish(phone.app.accounts.switchTo(phone.profileOf('day').id));
  await save(phone, { note: 'Day shift' });
  await wait();
  await world.finish(phone.app.accounts.switchTo(phone.profileOf('night').id));
  await wait();
  world.server.restore(backup);
}

test('an inactive profile sends again what a restore lost', async () => {
  await loseDaysEntryOnTheNightShift();
  await scene.wait(6 * MINUTE);
  expect(notesOnServer()).toEqual(['Day shift']);
});

test('sign-out warns of what a restore lost, even where the session has ended', async () => {
  const { world, phone } = scene;
  await loseDaysEntryOnTheNightShift();
  signOutUser(world.server.site(), emailOf('day'));
  await world.finish(phone.workspace().syncNow());
  const signingOut = phone.app.accounts.signOut(phone.profileOf('day').id, { discard: false });
  expect(await world.finish(signingOut)).toEqual({ queued: 1, drafts: 0 });
});

test('a phone that was away for weeks keeps its photos until it has heard of any restore', async () => {
  const { world, phone, wait } = scene;
  const backup = world.server.backUp();
  await save(phone, { note: 'With a photo', files: [Buffer.alloc(10)] });
  await wait();
  phone.setOnline(false);
  world.server.restore(backup);
  signOutUser(world.server.site(), emailOf('day'));
  world.clock.set(world.clock.now() + 20 * DAY);
  phone.setOnline(true);
  await wait();

  await world.finish(phone.signIn('day'));
  await wait();
  expect(notesOnServer()).toEqual(['With a photo']);
});

test('an account that a restore lost finds its work when it is added again', async () => {
  const { world, phone, wait } = scene;
  const email = 'relief@plant.test';
  async function addAndSignIn() {
    await addUser(world.server.site(), { email, displayName: 'relief' });
    setGrant(world.server.site(), email, 'log', ALL_RIGHTS);
    await world.finish(phone.app.accounts.signIn({ email, password: 'unchecked' }));
  }
  const backup = world.server.backUp();
  await addAndSignIn();
  await save(phone, { note: 'Synced' });
  await wait();
  world.server.restore(backup);
  await save(phone, { note: 'Queued' });
  await wait();

  await addAndSignIn();
  await wait();
  expect(notesOnServer()).toEqual(['Synced', 'Queued']);
});

test("a new account under somebody's former email gets a profile of its own", async () => {
  const { world, phone, wait } = scene;
  await save(phone, { note: 'Private' }, { applicationId: 'diary' });
  await updateUser(world.server.site(), emailOf('day'), { email: 'renamed@plant.test' });
  await addUser(world.server.site(), { email: emailOf('day'), displayName: 'successor' });
  await world.finish(phone.signIn('day'));
  await wait();
  expect([phone.profiles().profiles.length, await entries(phone)]).toEqual([2, []]);
});
