import type { Command } from 'commander';
import type { Context } from '../context';
import { exportEntries, type ExportOptions } from '../export/exportEntries';
import { count, listSome } from '../wording';
import { instantAt } from './arguments';
import { examples } from './help';

const EXAMPLE = 'entries export pump-round --out readings.xlsx';

async function exportTo(context: Context, id: string, options: ExportOptions): Promise<void> {
  const { entries, media } = await exportEntries(context.site(), id, options, context.progress);
  const what = `${options.history ? 'the history of ' : ''}${count(entries, 'entry', 'entries')}`;
  context.say(`Wrote ${what} to ${options.out}.`);
  if (!media) return;
  context.say(`Wrote ${count(media.files, 'media file')} to ${options.media}.`);
  if (media.missing.length > 0) {
    context.warn(`Missing or damaged on the server: ${listSome(media.missing)}`);
  }
}

export function addEntryCommands(program: Command, context: Context): void {
  program
    .command('entries')
    .description('get entries, their history and their media out')
    .addHelpText('after', examples(EXAMPLE))
    .command('export')
    .summary("write an application's entries to a spreadsheet")
    .description(
      "Writes an application's entries, oldest first, with a column for each field. Days are those of this machine's time zone; set TZ for another.",
    )
    .argument('<app>', "the application's id")
    .requiredOption('--out <file>', 'a .csv or .xlsx file', context.path)
    .option('--media <dir>', 'also write the photos and videos that the rows name', context.path)
    .option('--from <date>', 'only entries made on or after this day', instantAt('00:00'))
    .option('--to <date>', 'only entries made on or before this day', instantAt('24:00'))
    .option('--history', 'a row for each change and each transition, with who and when')
    .addHelpText(
      'after',
      examples(
        EXAMPLE,
        'entries export pump-round --from 2027-01-01 --to 2027-01-31 --out january.csv --media photos',
        'entries export work-request --history --out approvals.xlsx',
      ),
    )
    .action((id: string, options: ExportOptions) => exportTo(context, id, options));
}
