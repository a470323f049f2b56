import { Problem } from '@/models/problem';
import { countAssets } from '@/server/src/assets/assetsSql';
import type { Site } from '@/server/src/site/site';
import { raiseAssetDbVersion, siteState } from '@/server/src/site/siteSql';
import { type StoredAsset, withStagedAssets } from '../sql/assetsSql';
import { count, quote } from '../wording';
import { codeKey, type NumberedRow, planImport } from './planImport';
import type { RegisterRow } from './registerRow';
import { RowNotes } from './rowNotes';

export interface ImportOptions {
  skipInvalid?: boolean;
  dryRun?: boolean;
  onProgress?(rowsRead: number): void;
}

export interface ImportResult {
  added: number;
  updated: number;
  unchanged: number;
  skipped: number;
  /** Assets of the register that no row named. They stay as they are. */
  absent: number;
  warnings: string[];
}

type Rows = AsyncIterable<RegisterRow> | Iterable<RegisterRow>;

const MAX_ROWS = 500_000;
const LONGEST = [
  ['code', 100],
  ['name', 500],
  ['area', 200],
  ['parent', 100],
] as const;

function faultOf(asset: RegisterRow, earlier: NumberedRow | undefined): RegisterRow['fault'] {
  if (asset.fault) return asset.fault;
  if (asset.code.trim() === '') return { cause: 'The code is blank' };
  if (!/[\p{L}\p{N}]/u.test(asset.code)) return { cause: 'The code has no letter or digit' };
  const tooLong = LONGEST.find(([name, limit]) => (asset[name] ?? '').length > limit);
  if (tooLong) return { cause: `The ${tooLong[0]} is longer than ${tooLong[1]} characters` };
  if (!earlier) return undefined;
  return {
    cause: 'The code is repeated',
    detail: `${quote(asset.code)}, as in row ${earlier.row}`,
  };
}

async function validRows(
  rows: Rows,
  notes: RowNotes,
  { onProgress }: ImportOptions,
): Promise<NumberedRow[]> {
  const byCode = new Map<string, NumberedRow>();
  let read = 0;
  for await (const asset of rows) {
    if (++read > MAX_ROWS) {
      throw new Problem(`An import takes at most ${count(MAX_ROWS, 'row')}`, 'Split the file.');
    }
    onProgress?.(read);
    const row = asset.row ?? read;
    const key = codeKey(asset.code);
    const fault = faultOf(asset, byCode.get(key));
    if (fault) notes.add(fault.cause, row, fault.detail);
    else byCode.set(key, { ...asset, row });
  }
  return [...byCode.values()];
}

function store(site: Site, assets: StoredAsset[], plannedVersion: number): void {
  withStagedAssets(site, assets, (storeStaged) =>
    site.write(() => {
      if (siteState(site).assetDbVersion !== plannedVersion) {
        throw new Problem('Another import changed the register meanwhile', 'Run this one again.');
      }
      storeStaged();
      raiseAssetDbVersion(site);
    }),
  );
}

/** Adds and updates assets by code, all at once or not at all. Deletes nothing. */
export async function importAssets(
  site: Site,
  rows: Rows,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const notes = new RowNotes(options.dryRun ?? false);
  const valid = await validRows(rows, notes, options);
  const skipped = notes.size;
  if (skipped > 0 && !options.skipInvalid) {
    const heading = `Nothing was imported. Correct ${count(skipped, 'row')}, or add --skip-invalid to import the rest.`;
    throw new Problem([heading, ...notes.lines()].join('\n  '));
  }
  if (valid.length === 0) {
    throw new Problem(['There are no assets to import.', ...notes.lines()].join('\n  '));
  }

  const { added, updated, version, held } = site.read(() => ({
    version: siteState(site).assetDbVersion,
    held: countAssets(site, []),
    ...planImport(site, valid, notes),
  }));
  const changed = [...updated, ...added];
  if (changed.length > 0 && !options.dryRun) store(site, changed, version);

  return {
    added: added.length,
    updated: updated.length,
    unchanged: valid.length - changed.length,
    skipped,
    absent: held + added.length - valid.length,
    warnings: notes.lines(),
  };
}
