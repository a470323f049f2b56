import type { Command } from 'commander';
import { ATTRIBUTES } from '../assets/columns';
import { importAssets, type ImportOptions } from '../assets/importAssets';
import { type ReadOptions, readRegister } from '../assets/readRegister';
import type { Context } from '../context';
import { count, quote } from '../wording';
import { encodingName } from './arguments';
import { examples } from './help';

type Options = ReadOptions & ImportOptions;

async function importFile(context: Context, file: string, options: Options): Promise<void> {
  const { headings, rows } = await readRegister(file, options);
  const site = context.siteOrNew();
  const sources = ATTRIBUTES.map((name) =>
    headings[name] ? `${name} from ${quote(headings[name])}` : `no ${name}`,
  );
  context.say(`Columns: ${sources.join(', ')}.`);

  const result = await importAssets(site, rows, {
    ...options,
    onProgress: (read) => context.progress('Reading rows', read),
  });
  for (const warning of result.warnings) context.warn(warning);
  const tally = (['added', 'updated', 'unchanged', 'skipped'] as const)
    .map((outcome) => count(result[outcome], outcome, outcome))
    .join(', ');
  context.say(options.dryRun ? `Dry run, with nothing stored: ${tally}.` : `Assets: ${tally}.`);
  if (result.absent > 0) {
    context.say(`Left alone: ${count(result.absent, 'other asset')} in the register.`);
  }
}

export function addAssetCommands(program: Command, context: Context): void {
  program
    .command('assets')
    .description('load the asset register')
    .addHelpText('after', examples('assets import register.xlsx'))
    .command('import')
    .summary('add and update assets from a spreadsheet')
    .description(
      'Adds and updates assets by their code, and deletes none. Usual headings are recognised; name any other, or give "none" to ignore a column.',
    )
    .argument('<file>', 'a .csv or .xlsx file', context.path)
    .option('--sheet <name>', 'the sheet of a workbook')
    .option('--code <column>', "the heading of each asset's code or tag")
    .option('--name <column>', 'the heading of its name')
    .option('--area <column>', 'the heading of its area')
    .option('--parent <column>', "the heading of its parent's code")
    .option('--active <column>', 'the heading of whether it is in use: yes or no')
    .option('--encoding <name>', "a CSV file's encoding, if not utf-8", encodingName)
    .option('--skip-invalid', 'import the good rows even if others are faulty')
    .option('--dry-run', 'store nothing; report the result and every faulty row')
    .addHelpText(
      'after',
      examples(
        'assets import register.xlsx --dry-run',
        'assets import plant.csv --code "Item ref" --area Building --encoding windows-1252',
      ),
    )
    .action((file: string, options: Options) => importFile(context, file, options));
}
