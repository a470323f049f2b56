import type { Access } from '@/server/src/applications/access';
import type { Site } from '@/server/src/site/site';

export function latestSequence(site: Site): number {
  return site.sql<number | null>('SELECT max(sequence) FROM entry_versions').pluck().get() ?? 0;
}

/** The first change received since this time, or else the next one to come. */
export function firstSequenceSince(site: Site, instant: string): number {
  const first = site
    .sql<number | null>(
      `SELECT min(sequence) FROM entry_versions INDEXED BY entry_versions_by_receipt
       WHERE received_at >= ?`,
    )
    .pluck()
    .get(instant);
  return first ?? latestSequence(site) + 1;
}

// Each query below walks one index range, so its cost does not grow with what lies outside.
function select(site: Site, access: Access, rest: string, parameters: object): number[] {
  const byAuthor = access.onlyBy === null ? '' : 'AND created_by = @onlyBy';
  return site
    .sql<number>(`SELECT sequence FROM entries WHERE application_id = @id ${byAuthor} AND ${rest}`)
    .pluck()
    .all({ id: access.application.id, onlyBy: access.onlyBy, ...parameters });
}

export function sequencesAfter(
  site: Site,
  access: Access,
  range: { after: number; limit: number },
): number[] {
  return select(site, access, 'sequence > @after ORDER BY sequence LIMIT @limit', range);
}

export function sequencesBefore(
  site: Site,
  access: Access,
  range: { before: number; limit: number },
): number[] {
  return select(site, access, 'sequence < @before ORDER BY sequence DESC LIMIT @limit', range);
}

export function sequencesInState(
  site: Site,
  access: Access,
  range: { state: string; after: number; before: number; limit: number },
): number[] {
  const rest = `workflow_state = @state AND sequence > @after AND sequence < @before
    ORDER BY sequence LIMIT @limit`;
  return select(site, access, rest, range);
}
