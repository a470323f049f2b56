import { del, get, set } from 'idb-keyval';
import type { TextStore } from '../types';
import { createDurableStore } from './durableStore';

const CIPHER = 'AES-GCM';

interface Sealed {
  /** Scripts can use it, but cannot read it out. */
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  cipherText: ArrayBuffer;
}

async function seal(text: string): Promise<Sealed> {
  const extractable = false;
  const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, extractable, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const bytes = new TextEncoder().encode(text);
  return { key, iv, cipherText: await crypto.subtle.encrypt({ name: CIPHER, iv }, key, bytes) };
}

async function unseal({ key, iv, cipherText }: Sealed): Promise<string> {
  const bytes = await crypto.subtle.decrypt({ name: CIPHER, iv }, key, cipherText);
  return new TextDecoder().decode(bytes);
}

export function createSecrets(): TextStore {
  const store = createDurableStore('secrets');
  return {
    async get(name) {
      const sealed = await get<Sealed>(name, store);
      return sealed ? unseal(sealed) : null;
    },
    set: async (name, value) => set(name, await seal(value), store),
    remove: (name) => del(name, store),
  };
}
