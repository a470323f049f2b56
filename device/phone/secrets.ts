import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';
import type { TextStore } from '../types';

/** Readable while a sync finishes in a locked pocket, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** The secure store cannot list its keys, so it keeps a list under this one. */
const KEY_LIST = 'device.keys';
const INSTALLED = 'device.installed';

const read = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS);
const erase = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS);
const write = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, OPTIONS);

async function listKeys(): Promise<Set<string>> {
  return new Set(JSON.parse((await read(KEY_LIST)) ?? '[]') as string[]);
}

async function changeKeyList(change: (keys: Set<string>) => void): Promise<void> {
  const keys = await listKeys();
  change(keys);
  await write(KEY_LIST, JSON.stringify([...keys]));
}

/** The iOS keychain outlives the app, but its settings do not: that tells a new installation. */
async function eraseLeftovers(settings: TextStore): Promise<void> {
  if (await settings.get(INSTALLED)) return;
  for (const key of [...(await listKeys()), KEY_LIST]) await erase(key);
  await settings.set(INSTALLED, 'yes');
}

export function createSecrets(settings: TextStore): TextStore {
  const turn = new Mutex();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> =>
    turn.runExclusive(() => eraseLeftovers(settings).then(work));

  return {
    get: (key) => inTurn(() => read(key)),
    set: (key, value) =>
      inTurn(async () => {
        await changeKeyList((keys) => keys.add(key));
        await write(key, value);
      }),
    remove: (key) =>
      inTurn(async () => {
        await erase(key);
        await changeKeyList((keys) => keys.delete(key));
      }),
  };
}
