import type { Round } from '@/models/application';
import type { Asset } from '@/models/asset';
import { isCreated, savedValuesOf } from '@/models/entry';
import { SKIP_REASON_FIELD } from '@/models/form';
import { Problem } from '@/models/problem';
import { currentPeriod, type Period } from '@/models/rounds';
import { assetsByCodes } from './assets';
import { IN_LIST } from './bulk';
import type { Sql } from './database';
import { type ListedEntry, loadEntries } from './entries';
import { hasFirstDownload } from './facts';

export interface Stop {
  /** From 1. */
  position: number;
  asset: Asset;
  /** What was saved here in this period; a reading counts before a skip. */
  entry: ListedEntry | null;
  skipReason: string | null;
  /** A new entry that this user began here in this period, and has not saved. */
  draftId: string | null;
}

export interface RoundProgress {
  period: Period;
  stops: Stop[];
  done: number;
  /** False while a first download may yet show more stops to be done. */
  counted: boolean;
  /** The round's codes that are retired, unknown, or outside this user's areas. */
  unavailable: string[];
}

function skipReasonOf(entry: ListedEntry | undefined): string | null {
  const reason = entry && savedValuesOf(entry.record)?.[SKIP_REASON_FIELD.key];
  return typeof reason === 'string' ? reason : null;
}

/** Derived from the period's entries alone, so that any phone can carry a round on. */
export async function roundProgress(
  sql: Sql,
  applicationId: string,
  round: Round,
  now: number,
): Promise<RoundProgress> {
  const period = currentPeriod(round, now);
  const counted = await hasFirstDownload(sql);
  const byCode = await assetsByCodes(sql, round.assets);
  const assets = round.assets
    .flatMap((code) => byCode.get(code) ?? [])
    .filter((asset) => asset.active);
  const begun = await loadEntries(
    sql,
    `SELECT row FROM entries WHERE asset_id ${IN_LIST} AND created_at >= ? AND created_at < ?
       AND +application_id = ? AND status IS NOT NULL`,
    [JSON.stringify(assets.map(({ id }) => id)), period.start, period.end, applicationId],
    'e.created_at',
  );
  const entries = begun.filter(({ record }) => isCreated(record));
  const drafts = new Map(
    begun.filter(({ record }) => !isCreated(record)).map(({ assetId, id }) => [assetId, id]),
  );
  const skipsFirst = [
    ...entries.filter(skipReasonOf),
    ...entries.filter((entry) => !skipReasonOf(entry)),
  ];
  const latest = new Map(skipsFirst.map((entry) => [entry.assetId, entry]));
  const stops = assets.map((asset, index): Stop => {
    const entry = latest.get(asset.id);
    return {
      position: index + 1,
      asset,
      entry: entry ?? null,
      skipReason: skipReasonOf(entry),
      draftId: drafts.get(asset.id) ?? null,
    };
  });
  return {
    period,
    stops,
    done: stops.filter((stop) => stop.entry).length,
    counted,
    unavailable: round.assets.filter((code) => !byCode.get(code)?.active),
  };
}

/** The first stop still to do after this asset's, wrapping round to any that were passed over. */
export function nextStop({ stops }: RoundProgress, afterAssetId?: string): Stop | null {
  const from = stops.findIndex((stop) => stop.asset.id === afterAssetId) + 1;
  return [...stops.slice(from), ...stops.slice(0, from)].find((stop) => !stop.entry) ?? null;
}

/** Throws a `Problem` for an asset that is not on the round. */
export function stopAt({ stops }: RoundProgress, { id, code }: Asset): Stop {
  const stop = stops.find(({ asset }) => asset.id === id);
  if (!stop) throw new Problem(`${code} is not on this round`, 'Scan or choose another asset.');
  return stop;
}
