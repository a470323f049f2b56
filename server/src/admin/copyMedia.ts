import { constants, copyFileSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { mediaFolder } from '@/server/src/media/mediaStore';
import type { Progress } from './terminal';

export interface MediaFile {
  remoteKey: string;
  sizeBytes: number;
  /** The name of the copy. */
  name: string;
}

export interface MediaCopy {
  files: number;
  /** The names of those that were absent or of the wrong size. */
  missing: string[];
}

/** A key's bytes never change, so a whole copy that is there already is kept. A failure adds none. */
export function copyMedia(
  files: Iterable<MediaFile>,
  folders: { from: string; to: string },
  progress?: Progress,
): MediaCopy {
  const [source, target] = [mediaFolder(folders.from), mediaFolder(folders.to)];
  const copy: MediaCopy = { files: 0, missing: [] };
  const newFolder = mkdirSync(folders.to, { recursive: true });
  const added: string[] = [];
  try {
    for (const { remoteKey, sizeBytes, name } of files) {
      if (target.sizeOf(name) !== sizeBytes) {
        if (source.sizeOf(remoteKey) !== sizeBytes) {
          copy.missing.push(name);
          continue;
        }
        added.push(name);
        const { COPYFILE_FICLONE } = constants;
        copyFileSync(join(folders.from, remoteKey), join(folders.to, name), COPYFILE_FICLONE);
        target.flush(name);
      }
      copy.files += 1;
      progress?.('Copying media', copy.files);
    }
    return copy;
  } catch (error) {
    for (const name of added) target.remove(name);
    if (newFolder) rmSync(newFolder, { recursive: true });
    throw error;
  }
}
