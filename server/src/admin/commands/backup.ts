import type { Command } from 'commander';
import { backUpSite } from '../backup/backUpSite';
import type { SiteCopy } from '../backup/copySite';
import { restoreSite } from '../backup/restoreSite';
import type { Context } from '../context';
import { count, listSome } from '../wording';
import { examples } from './help';

function contentsOf({ entries, media }: SiteCopy): string {
  return `${count(entries, 'entry', 'entries')} and ${count(media.files, 'media file')}`;
}

function warnOfMissing(context: Context, { media }: SiteCopy): void {
  if (media.missing.length === 0) return;
  context.warn(`Media files left out as missing or damaged: ${listSome(media.missing)}`);
}

export function addBackupCommands(program: Command, context: Context): void {
  const { progress } = context;

  program
    .command('backup')
    .description('copy the database and the media, while the server runs')
    .argument('<dir>', 'a new or empty folder', context.path)
    .option('--update', 'replace an earlier backup of this site there, copying only new media')
    .addHelpText('after', examples('backup /mnt/backups/gaugebook-2027-01-31'))
    .action((folder: string, options: { update?: boolean }) => {
      const copy = backUpSite(context.site(), folder, { ...options, progress });
      context.say(`Backed up the site to ${folder}, with ${contentsOf(copy)}.`);
      warnOfMissing(context, copy);
    });

  program
    .command('restore')
    .description('put a backup in place of the site; stop the server first')
    .argument('<dir>', 'a folder that "backup" wrote', context.path)
    .option('--skip-missing-media', 'go on even if the backup lacks some photos or videos')
    .addHelpText('after', examples('restore /mnt/backups/gaugebook-2027-01-31'))
    .action((folder: string, options: { skipMissingMedia?: boolean }) => {
      const target = context.siteOptions();
      const copy = restoreSite(target, folder, { ...options, progress });
      context.say(`Restored the site to ${target.dataDir}, with ${contentsOf(copy)}.`);
      if (copy.setAside) context.say(`What was there is kept, as a backup, in ${copy.setAside}.`);
      context.say('Start the server. Phones will send again what they wrote since the backup.');
      warnOfMissing(context, copy);
    });
}
