import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { dirname } from 'node:path';
import { Problem } from '@/models/problem';
import { type SiteOnDisk, sitePaths } from '@/server/src/site/site';
import { instanceIdIn } from '../sql/backupSql';
import type { Progress } from '../terminal';
import { copySite, partialDatabase, type SiteCopy } from './copySite';
import { readBackup } from './readBackup';

interface BackupOptions {
  update?: boolean;
  progress?: Progress;
}

function checkReplaceable(site: SiteOnDisk, folder: string, { update }: BackupOptions): void {
  if (realpathSync(folder) === realpathSync(dirname(site.mediaDir))) {
    throw new Problem(`${folder} is the site itself`, 'Choose another folder.');
  }
  if (!update) {
    throw new Problem(
      `${folder} is not empty`,
      'Choose a new folder, or add --update to replace an earlier backup there.',
    );
  }
  const wasCutShort =
    existsSync(partialDatabase(folder)) && !existsSync(sitePaths(folder).database);
  if (wasCutShort) return;
  if (readBackup(folder, ({ db }) => instanceIdIn(db)) !== instanceIdIn(site.db)) {
    throw new Problem(`${folder} is the backup of another site`, 'Choose a new folder.');
  }
}

export function backUpSite(
  site: SiteOnDisk,
  folder: string,
  options: BackupOptions = {},
): SiteCopy {
  if (existsSync(folder) && readdirSync(folder).length > 0) checkReplaceable(site, folder, options);
  return copySite(site, folder, options.progress);
}
