import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { fileMissing } from '../common/fileMissing';
import type { MediaFolder } from '../types';
import { requireFreeSpace } from './freeSpace';

async function fill(file: File, nextPiece: () => Promise<Uint8Array | null>): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (let piece = await nextPiece(); piece; piece = await nextPiece()) {
      requireFreeSpace(piece.length);
      handle.writeBytes(piece);
    }
  } finally {
    handle.close();
  }
}

export function mediaFolder(profileId: string): MediaFolder {
  const folder = new Directory(Paths.document, 'media', profileId);

  function existing(name: string): File {
    const file = new File(folder, name);
    if (!file.exists) throw fileMissing();
    return file;
  }

  /** Within the app's own storage a move is a rename, so the file appears whole or not at all. */
  async function moveIn(uri: string, name: string): Promise<void> {
    const source = new File(uri);
    if (!source.exists) throw fileMissing();
    folder.create({ intermediates: true, idempotent: true });
    await source.move(new File(folder, name), { overwrite: true });
  }

  return {
    keep: (capture, name) => moveIn(capture.uri, name),
    async write(name, _mimeType, nextPiece) {
      const partial = new File(folder, `${randomUUID()}.partial`);
      partial.create({ intermediates: true });
      try {
        await fill(partial, nextPiece);
        await moveIn(partial.uri, name);
      } finally {
        if (partial.exists) partial.delete();
      }
    },
    async read(name, offset, length) {
      const handle = existing(name).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    async size(name) {
      const file = new File(folder, name);
      return file.exists ? file.size : null;
    },
    uri: async (name) => existing(name).uri,
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async removeAll() {
      if (folder.exists) folder.delete();
    },
  };
}
