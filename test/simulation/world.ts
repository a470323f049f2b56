import { createHash } from 'node:crypto';
import type { ServerApi } from '@/api/serverApi';
import type { Clock } from '@/models/time';
import { createGaugebook, type Gaugebook } from '@/services/gaugebook';
import { createStores } from '@/store/createStores';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { memoryDatabases } from '@/test/support/nodeSqlite';
import { createVirtualClock, type VirtualClock } from '@/test/support/virtualClock';
import { createLink } from './link';
import { type Life, mortalDevice } from './mortalDevice';
import { emailOf, type Plant, type UserName } from './plant';
import { startServer } from './server';

export type Phone = ReturnType<typeof createPhone>;
export type World = ReturnType<typeof createWorld>;

function createPhone(name: string, server: ServerApi, worldClock: VirtualClock) {
  let draws = 0;
  const databases = memoryDatabases();
  // Ids repeat from run to run, so that a seed replays exactly.
  const randomBytes = (count: number) =>
    createHash('sha512').update(`${name} ${draws++}`).digest().subarray(0, count);
  const device = createFakeDevice({ databases, randomBytes });
  const link = createLink(server, worldClock);

  const phone = {
    device,
    databases,
    link,
    disk: { writesUntilFull: Infinity },
    life: { alive: false, writesUntilKilled: 0 } as Life,
    clockError: 0,
    app: undefined as unknown as Gaugebook,

    /** Kills the app if it is running, and starts it on what the phone has stored. */
    async launch() {
      phone.life.alive = false;
      const life = (phone.life = { alive: true, writesUntilKilled: Infinity });
      const clock: Clock = {
        now: () => worldClock.now() + phone.clockError,
        after: (delay, task) => worldClock.after(delay, () => life.alive && task()),
      };
      phone.app = createGaugebook({
        device: mortalDevice(device, life, phone.disk),
        clock,
        serverAt: () => link.apiWhile(life),
        stores: createStores(),
      });
      await phone.app.start();
    },
    setOnline(online: boolean) {
      link.up = online;
      device.setLink(online);
    },
    signIn: (user: UserName) =>
      phone.app.accounts.signIn({ email: emailOf(user), password: 'unchecked' }),
    profiles: () => phone.app.stores.profiles.getState(),
    profileOf: (user: UserName) =>
      phone.profiles().profiles.find(({ displayName }) => displayName === user)!,
    user: () =>
      phone.profiles().profiles.find(({ id }) => id === phone.profiles().activeId)!
        .displayName as UserName,
    workspace: (user?: UserName) => phone.app.workspace(phone.profileOf(user ?? phone.user()).id),
  };
  return phone;
}

/** A server and its phones, all running the shipped code on one virtual clock. */
export function createWorld(plant: Plant) {
  const clock = createVirtualClock();
  const server = startServer(plant, clock);
  const phones: Phone[] = [];

  /** Lets time pass until the work has ended. */
  async function finish<T>(work: Promise<T>): Promise<T> {
    let ended = false;
    work.catch(() => undefined).then(() => (ended = true));
    for (let step = 0; !ended; step += 1) {
      if (step > 5000) throw new Error('The work never ended');
      await clock.advance(step === 0 ? 0 : 1000);
    }
    return work;
  }

  return {
    clock,
    server,
    phones,
    finish,
    /** A phone with these users signed in, and the last of them active. */
    async addPhone(...users: UserName[]) {
      const phone = createPhone(`phone ${phones.length}`, server.api, clock);
      phones.push(phone);
      await phone.launch();
      await finish(phone.app.connection.connect('plant.test'));
      for (const user of users) await finish(phone.signIn(user));
      await clock.advance(1000);
      return phone;
    },
    close() {
      for (const { life, databases } of phones) {
        life.alive = false;
        databases.stored.forEach((database) => database.close());
      }
      server.site().close();
    },
  };
}
