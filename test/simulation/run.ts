import { Problem } from '@/models/problem';
import { MINUTE } from '@/models/time';
import { signOutUser } from '@/server/src/accounts/users';
import { storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { checkDrafts, checkProfile, checkServer } from './invariants';
import { createLedger, type Ledger } from './ledger';
import { ALL_RIGHTS, APPLICATIONS, emailOf, type Plant, type UserName } from './plant';
import type { Action, Schedule } from './schedule';
import { createUser } from './user';
import { createWorld, type World } from './world';

const HOLDERS: UserName[][] = [['night', 'day'], ['technician'], ['supervisor']];

function createDirector(world: World, ledger: Ledger) {
  const { clock, server, phones } = world;
  const users = phones.map((phone) => createUser(phone, ledger));
  const busyIn = new Map<number, unknown>();
  const backups: ReturnType<typeof server.backUp>[] = [];
  const faults = phones.map(() => [] as Extract<Action, { kind: 'networkFault' }>[]);
  phones.forEach(({ link }, at) => {
    link.faultFor = (call) =>
      faults[at]!.find((next) => [call, 'any'].includes(next.call) && next.times-- > 0)?.fault;
  });

  /** A person does one thing at a time, while the rest of the world goes on. */
  function begin(at: number, work: (user: (typeof users)[number]) => Promise<unknown>) {
    const { app } = phones[at]!;
    if (busyIn.get(at) === app) return;
    busyIn.set(at, app);
    work(users[at]!)
      .catch((error) => {
        if (!(error instanceof Problem) && !/disk is full/.test(error))
          ledger.breaches.push(error.stack);
      })
      .finally(() => busyIn.get(at) === app && busyIn.delete(at));
  }

  function perform(action: Action) {
    const at = 'phone' in action ? action.phone : 0;
    const phone = phones[at]!;
    switch (action.kind) {
      case 'create':
        return begin(at, (user) =>
          user.create(action.application).then(() => user.fill(action.typing, action.ending)),
        );
      case 'edit':
        return begin(at, (user) =>
          user.openExisting(action.index).then(() => user.fill(action.typing, action.ending)),
        );
      case 'look':
        return begin(at, (user) => user.openExisting(action.index));
      case 'carryOn':
        return begin(at, (user) => user.fill(action.typing, action.ending));
      case 'resolve':
        return begin(at, (user) => user.handleConflict(action.index, action.choice));
      case 'handleError':
        return begin(at, (user) => user.handleError(action.index, action.giveUp));
      case 'transition':
        return begin(at, (user) => user.transition(action.index));
      case 'switch':
        return begin(at, (user) => user.become(phone.user() === 'day' ? 'night' : 'day'));
      case 'signInAgain':
        return begin(at, (user) => user.become(phone.user()));
      case 'syncNow':
        return void phone.workspace().syncNow();
      case 'loseSignal':
        phone.setOnline(false);
        return clock.after(action.duration, () => phone.setOnline(true));
      case 'networkFault':
        return faults[at]!.push({ ...action });
      case 'kill':
        return (phone.life.writesUntilKilled = action.writes);
      case 'fillDisk':
        phone.disk.writesUntilFull = action.writes;
        return clock.after(action.duration, () => (phone.disk.writesUntilFull = Infinity));
      case 'jumpClock':
        return (phone.clockError = action.error);
      case 'restartServer':
        return server.restart();
      case 'backUp':
        return backups.push(server.backUp());
      case 'restore':
        if (backups.length === 0) return;
        ledger.restored = true;
        ledger.note('restores');
        return server.restore(backups[action.index % backups.length]!);
      case 'endSession':
        return signOutUser(server.site(), emailOf(action.user));
      case 'expireLicence':
        server.setLicence('expired');
        return clock.after(action.duration, () => server.setLicence('valid'));
      case 'setRights': {
        const { user, application, canView, canEdit, canCreate, duration } = action;
        setGrant(server.site(), emailOf(user), application, { canView, canEdit, canCreate });
        return (
          duration &&
          clock.after(duration, () =>
            setGrant(server.site(), emailOf(user), application, ALL_RIGHTS),
          )
        );
      }
      case 'changeForm': {
        const original = APPLICATIONS[action.application];
        const fieldDefs = original.fieldDefs
          .filter(({ key }) => action.change !== 'fieldRemoved' || key !== 'reading')
          .map((field) => ({
            ...field,
            required: action.change === 'fieldRequired' && field.key === 'note',
          }));
        return storeApplication(server.site(), { ...original, fieldDefs });
      }
    }
  }

  async function reviveKilled() {
    for (const phone of phones.filter(({ life }) => !life.alive)) {
      ledger.note('kills');
      await phone.launch();
    }
  }

  async function stopFaults() {
    faults.forEach((pending) => pending.splice(0));
    for (const { life } of phones) life.writesUntilKilled = Infinity;
    // A restore can bring back an expired licence, after its renewal.
    server.setLicence('valid');
    await reviveKilled();
    await clock.advance(3 * MINUTE);
    for (const user of users) await user.closeForm();
  }

  return { users, perform, reviveKilled, stopFaults };
}

/** Plays one schedule, and throws if any promise was broken. Gives what happened in it. */
export async function runSchedule(
  plant: Plant,
  { steps, finalChoice }: Schedule,
  sabotage?: (world: World) => unknown,
) {
  const world = createWorld(plant);
  const ledger = createLedger();
  try {
    for (const holders of HOLDERS) await world.addPhone(...holders);
    world.server.onExchange(ledger.witness);
    await sabotage?.(world);
    const director = createDirector(world, ledger);
    for (const [action, pause] of steps) {
      director.perform(action);
      await world.clock.advance(pause);
      await director.reviveKilled();
    }
    await director.stopFaults();
    await checkDrafts(world, ledger);

    const latest = () =>
      world.server.site().sql('SELECT count(*) FROM entry_versions').pluck().get();
    // Everybody takes their turn on a phone, until a whole round changes nothing.
    for (let round = 0, quiet = false; !quiet && round < 12; round += 1) {
      const before = latest();
      let unsettled = false;
      for (const [at, holders] of HOLDERS.entries()) {
        const [phone, user] = [world.phones[at]!, director.users[at]!];
        for (const holder of holders) {
          await world.finish(user.become(holder).then(() => phone.workspace().syncNow()));
          unsettled ||= phone.profiles().endedSessions.length > 0;
          for (const entry of await user.queue()) {
            if (entry.status !== 'conflict') continue;
            await user.resolve(entry, finalChoice);
            unsettled = true;
          }
        }
      }
      quiet = !unsettled && latest() === before;
    }

    checkServer(world, ledger);
    for (const [at, holders] of HOLDERS.entries()) {
      for (const holder of holders) await checkProfile(world, ledger, world.phones[at]!, holder);
    }
    if (ledger.breaches.length > 0) throw new Error(ledger.breaches.join('\n'));
    return ledger.events;
  } finally {
    world.close();
  }
}
