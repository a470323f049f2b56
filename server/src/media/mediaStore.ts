import { closeSync, fsyncSync, openSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** What the server's rules need to know of the place where uploaded bytes go. */
export interface MediaStore {
  /** Makes an empty file, unless there is one already. */
  create(key: string): void;
  /** The bytes held so far, or null where there is no file. */
  sizeOf(key: string): number | null;
  /** Returns once the file would survive a power cut. */
  flush(key: string): void;
  remove(key: string): void;
}

function flushPath(path: string): void {
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function mediaFolder(folder: string): MediaStore {
  return {
    create: (key) => writeFileSync(join(folder, key), '', { flag: 'a' }),
    sizeOf: (key) => statSync(join(folder, key), { throwIfNoEntry: false })?.size ?? null,
    flush(key) {
      flushPath(join(folder, key));
      // The file's name is kept in its folder.
      flushPath(folder);
    },
    remove: (key) => rmSync(join(folder, key), { force: true }),
  };
}
