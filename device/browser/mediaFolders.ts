import { delMany, get, keys, set } from 'idb-keyval';
import { toProblem } from '@/models/problem';
import { fileMissing } from '../common/fileMissing';
import type { Device } from '../types';
import { createDurableStore } from './durableStore';

/** Files are Blobs in IndexedDB: they stay on disk, and only the range that is read is loaded. */
export function createMediaFolders(): Device['mediaFolder'] {
  const store = createDurableStore('media');
  const addresses = new Map<string, string>();

  function forgetAddress(path: string): void {
    const address = addresses.get(path);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(path);
  }

  async function load(path: string): Promise<Blob> {
    const file = await get<Blob>(path, store);
    if (!file) throw fileMissing();
    return file;
  }

  async function save(path: string, file: Blob): Promise<void> {
    await set(path, file, store).catch((error: unknown) => {
      throw toProblem(error);
    });
    forgetAddress(path);
  }

  async function remove(paths: string[]): Promise<void> {
    await delMany(paths, store);
    paths.forEach(forgetAddress);
  }

  return (profileId) => {
    const folder = `${profileId}/`;
    return {
      async keep(capture, name) {
        await save(folder + name, await (await fetch(capture.uri)).blob());
        URL.revokeObjectURL(capture.uri);
      },
      async write(name, mimeType, nextPiece) {
        // The browser moves Blobs to disk as they pile up, which it cannot do with arrays.
        const pieces: Blob[] = [];
        for (let piece = await nextPiece(); piece; piece = await nextPiece()) {
          pieces.push(new Blob([piece as Uint8Array<ArrayBuffer>]));
        }
        await save(folder + name, new Blob(pieces, { type: mimeType }));
      },
      async read(name, offset, length) {
        const file = await load(folder + name);
        return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
      },
      size: async (name) => (await get<Blob>(folder + name, store))?.size ?? null,
      async uri(name) {
        const file = await load(folder + name);
        const address = addresses.get(folder + name) ?? URL.createObjectURL(file);
        addresses.set(folder + name, address);
        return address;
      },
      remove: (name) => remove([folder + name]),
      async removeAll() {
        const paths = await keys<string>(store);
        await remove(paths.filter((path) => path.startsWith(folder)));
      },
    };
  };
}
