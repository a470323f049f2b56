import { DAY, MINUTE } from '@/models/time';
import { signOutUser } from '@/server/src/accounts/users';
import { emailOf } from '@/test/simulation/plant';
import { save, setScene } from './scene';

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
