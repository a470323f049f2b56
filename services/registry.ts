import { Mutex } from 'async-mutex';
import type { Profile, ServerConnection } from '@/models/profile';
import type { Phone } from '@/sync/phone';

const KEY = 'gaugebook.registry';

/** What the phone remembers outside any profile. One stored value, so that it changes whole. */
interface Remembered {
  server: ServerConnection | null;
  profiles: Profile[];
  activeId: string | null;
  /** Profiles whose storage is to be removed, should the app close before it has been. */
  leftovers: string[];
}

export interface Registry {
  load(): Promise<void>;
  leftovers(): string[];
  /** Stores a change, and shows it only once it is stored. */
  update(change: (current: Remembered) => Partial<Remembered>): Promise<void>;
}

export function createRegistry({ device, stores }: Phone): Registry {
  const turn = new Mutex();
  let leftovers: string[] = [];

  function current(): Remembered {
    const { profiles, activeId } = stores.profiles.getState();
    return { server: stores.connection.getState().server, profiles, activeId, leftovers };
  }

  function show({ server, leftovers: nextLeftovers, ...profiles }: Partial<Remembered>): void {
    leftovers = nextLeftovers ?? leftovers;
    if (server !== undefined) stores.connection.setState({ server });
    stores.profiles.setState(profiles);
  }

  return {
    async load() {
      show(JSON.parse((await device.settings.get(KEY)) ?? '{}') as Partial<Remembered>);
    },
    leftovers: () => leftovers,
    update: (change) =>
      turn.runExclusive(async () => {
        const changed = change(current());
        await device.settings.set(KEY, JSON.stringify({ ...current(), ...changed }));
        show(changed);
      }),
  };
}
