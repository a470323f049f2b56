import { accessSync, constants, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { mediaIn } from '@/models/media';
import { Problem } from '@/models/problem';
import type { SiteOnDisk } from '@/server/src/site/site';
import { copyMedia, type MediaCopy, type MediaFile } from '../copyMedia';
import {
  countEntries,
  everyVersion,
  keysInUse,
  latestVersions,
  onOneSnapshot,
  type VersionRecord,
} from '../sql/entriesSql';
import type { Progress } from '../terminal';
import { mediaFileName } from './cells';
import { entrySheet } from './entrySheet';
import { formVersionsOf } from './formVersions';
import { historySheet } from './historySheet';
import { sheetWriterFor } from './sheet';

export interface ExportOptions {
  out: string;
  media?: string;
  /** Instants. An entry made at `to` itself is left out. */
  from?: string;
  to?: string;
  history?: boolean;
}

interface Exported {
  entries: number;
  media: MediaCopy | null;
}

function* reporting(
  records: Iterable<VersionRecord>,
  report: (entriesDone: number) => void,
): Generator<VersionRecord> {
  let [done, lastNumber] = [0, 0];
  for (const record of records) {
    if (record.number !== lastNumber) report(++done);
    lastNumber = record.number;
    yield record;
  }
}

/** Each file once, though many versions of its entry may hold it. */
function* filesIn(records: Iterable<VersionRecord>): Generator<MediaFile> {
  let entry = { number: 0, keys: new Set<string>() };
  for (const { number, values } of records) {
    if (number !== entry.number) entry = { number, keys: new Set() };
    for (const item of mediaIn(values)) {
      if (!entry.keys.has(item.remoteKey)) yield { ...item, name: mediaFileName(number, item) };
      entry.keys.add(item.remoteKey);
    }
  }
}

/** The file gets its name last, so a failure leaves an earlier export as it was. */
export async function exportEntries(
  site: SiteOnDisk,
  applicationId: string,
  { out, media: mediaDir, from, to, history }: ExportOptions,
  progress: Progress,
): Promise<Exported> {
  const write = sheetWriterFor(out);
  if (from && to && from >= to) throw new Problem('--from must not be later than --to.');
  accessSync(dirname(out), constants.W_OK);
  const selection = { applicationId, from: from ?? null, until: to ?? null };
  const select = history ? everyVersion : latestVersions;
  const partial = `${out}.partial`;

  return onOneSnapshot(site, async () => {
    const form = formVersionsOf(site, applicationId);
    const entries = countEntries(site, selection);
    const records = reporting(select(site, selection), (done) =>
      progress('Exporting entries', done, entries),
    );
    const sheet = history
      ? historySheet(form, records)
      : entrySheet(form, keysInUse(site, selection), records);
    try {
      await write(sheet, partial);
      const files = filesIn(select(site, selection));
      const media = mediaDir
        ? copyMedia(files, { from: site.mediaDir, to: mediaDir }, progress)
        : null;
      renameSync(partial, out);
      return { entries, media };
    } finally {
      // A failed write leaves the query open, and the database busy.
      records.return(undefined);
      rmSync(partial, { force: true });
    }
  });
}
