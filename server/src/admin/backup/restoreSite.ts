import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { Problem } from '@/models/problem';
import { toInstant } from '@/models/time';
import { lockDataDir } from '@/server/src/site/dataLock';
import { openSite, type SiteOptions, sitePaths } from '@/server/src/site/site';
import { startNewEpoch } from '@/server/src/site/siteSql';
import type { Progress } from '../terminal';
import { count, listSome } from '../wording';
import { copySite, type SiteCopy } from './copySite';
import { readBackup } from './readBackup';

interface RestoreOptions {
  skipMissingMedia?: boolean;
  progress?: Progress;
}

interface Restored extends SiteCopy {
  /** The folder that now holds the site that was replaced, if there was one. */
  setAside: string | null;
}

/** The database comes last. Its log goes with it, or SQLite would replay it into another. */
function partsOfSite(folder: string): string[] {
  const { database, mediaDir } = sitePaths(folder);
  const parts = [mediaDir, `${database}-wal`, `${database}-shm`, database];
  return parts.filter((part) => existsSync(part));
}

function moveSites(...moves: [from: string, to: string][]): void {
  const done: [from: string, to: string][] = [];
  try {
    for (const [from, to] of moves) {
      for (const part of partsOfSite(from)) {
        const moved = join(to, basename(part));
        renameSync(part, moved);
        done.unshift([part, moved]);
      }
    }
  } catch (error) {
    for (const [from, to] of done) renameSync(to, from);
    throw error;
  }
}

function swapIn(staging: string, { dataDir, clock }: SiteOptions): string | null {
  if (partsOfSite(dataDir).length === 0) {
    moveSites([staging, dataDir]);
    return null;
  }
  const day = toInstant(clock.now()).slice(0, 10);
  const setAside = mkdtempSync(join(dataDir, `before-restore-${day}-`));
  moveSites([dataDir, setAside], [staging, dataDir]);
  return setAside;
}

function checkMedia({ media: { missing } }: SiteCopy): void {
  if (missing.length === 0) return;
  throw new Problem(
    `The backup has ${count(missing.length, 'media file')} missing or damaged: ${listSome(missing)}`,
    'Nothing was restored. Add --skip-missing-media to go on without them.',
  );
}

/** Builds the restored site beside the present one, which is touched only once that is whole. */
export function restoreSite(
  target: SiteOptions,
  folder: string,
  options: RestoreOptions = {},
): Restored {
  return readBackup(folder, (backup) => {
    const release = lockDataDir(target.dataDir);
    const staging = join(target.dataDir, '.restoring');
    try {
      rmSync(staging, { recursive: true, force: true });
      const copy = copySite(backup, staging, options.progress);
      if (!options.skipMissingMedia) checkMedia(copy);
      const site = openSite({ ...target, dataDir: staging });
      startNewEpoch(site);
      site.close();
      return { ...copy, setAside: swapIn(staging, target) };
    } finally {
      rmSync(staging, { recursive: true, force: true });
      release();
    }
  });
}
