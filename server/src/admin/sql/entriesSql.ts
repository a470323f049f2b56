import type { Values } from '@/models/values';
import type { Site } from '@/server/src/site/site';

/** The entries of one application that were made from `from` up to but not including `until`. */
export interface Selection {
  applicationId: string;
  from: string | null;
  until: string | null;
}

/** One version of an entry, with what is true of the entry as a whole. */
export interface VersionRecord {
  number: number;
  id: string;
  authorName: string;
  authorEmail: string;
  createdAt: string;
  version: number;
  configVersion: number;
  workflowState: string | null;
  transitionLabel: string | null;
  comment: string | null;
  writerName: string;
  writerEmail: string;
  capturedAt: string;
  receivedAt: string;
  values: Values;
}

const SELECTED = `
  e.application_id = @applicationId
  AND (@from IS NULL OR e.created_at >= @from) AND (@until IS NULL OR e.created_at < @until)`;

const LATEST = 'v.sequence = e.sequence';
const EVERY = 'v.entry_number = e.number';

function* records(site: Site, versions: string, selection: Selection): Generator<VersionRecord> {
  const rows = site
    .sql<Omit<VersionRecord, 'values'> & { values: string }>(
      `SELECT e.number, e.id, author.display_name AS authorName, author.email AS authorEmail,
         e.created_at AS createdAt, v.version, v.config_version AS configVersion,
         v.workflow_state AS workflowState, v.transition_label AS transitionLabel, v.comment,
         writer.display_name AS writerName, writer.email AS writerEmail,
         v.captured_at AS capturedAt, v.received_at AS receivedAt, v.field_values AS "values"
       FROM entries AS e
       JOIN entry_versions AS v ON ${versions}
       JOIN users AS author ON author.id = e.created_by
       JOIN users AS writer ON writer.id = v.written_by
       WHERE ${SELECTED} ORDER BY e.created_at, e.number, v.version`,
    )
    .iterate(selection);
  for (const row of rows) yield { ...row, values: JSON.parse(row.values) as Values };
}

/** Oldest entry first. */
export function latestVersions(site: Site, selection: Selection): Iterable<VersionRecord> {
  return records(site, LATEST, selection);
}

/** Entry by entry, and each entry's versions from its first. */
export function everyVersion(site: Site, selection: Selection): Iterable<VersionRecord> {
  return records(site, EVERY, selection);
}

export function countEntries(site: Site, selection: Selection): number {
  const query = `SELECT count(*) FROM entries AS e WHERE ${SELECTED}`;
  return site.sql<number>(query).pluck().get(selection) ?? 0;
}

/** Every key that the entries hold now, whether or not a definition ever had it. */
export function keysInUse(site: Site, selection: Selection): string[] {
  return site
    .sql<string>(
      `SELECT DISTINCT held.key FROM entries AS e
       JOIN entry_versions AS v ON ${LATEST}, json_each(v.field_values) AS held WHERE ${SELECTED}`,
    )
    .pluck()
    .all(selection);
}

export function statesInUse(site: Site, applicationId: string): string[] {
  return site
    .sql<string>(
      `SELECT DISTINCT workflow_state FROM entries
       WHERE application_id = ? AND workflow_state IS NOT NULL`,
    )
    .pluck()
    .all(applicationId);
}

/** Like `site.read`, for work that awaits. The connection must have no other user meanwhile. */
export async function onOneSnapshot<T>(site: Site, work: () => Promise<T>): Promise<T> {
  site.db.exec('BEGIN');
  try {
    return await work();
  } finally {
    if (site.db.inTransaction) site.db.exec('COMMIT');
  }
}
