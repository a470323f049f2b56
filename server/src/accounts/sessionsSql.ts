import type { Site } from '@/server/src/site/site';

/** A session lives while it started, and was last used, after these times. */
export interface SessionCutoffs {
  startedAfter: string;
  usedAfter: string;
}

interface SessionRow {
  userId: string;
  usedAt: string;
}

const IS_LIVE = 'started_at > @startedAfter AND used_at > @usedAfter';

export function insertSession(site: Site, tokenHash: string, userId: string, now: string): void {
  site.sql('INSERT INTO sessions VALUES (?, ?, ?, ?)').run(tokenHash, userId, now, now);
}

export function findLiveSession(
  site: Site,
  tokenHash: string,
  cutoffs: SessionCutoffs,
): SessionRow | undefined {
  return site
    .sql<SessionRow>(
      `SELECT user_id AS userId, used_at AS usedAt FROM sessions
       WHERE token_hash = @tokenHash AND ${IS_LIVE}`,
    )
    .get({ tokenHash, ...cutoffs });
}

export function markSessionUsed(site: Site, tokenHash: string, now: string): void {
  site.sql('UPDATE sessions SET used_at = ? WHERE token_hash = ?').run(now, tokenHash);
}

export function deleteSession(site: Site, tokenHash: string): void {
  site.sql('DELETE FROM sessions WHERE token_hash = ?').run(tokenHash);
}

export function deleteSessionsOf(site: Site, userId: string): number {
  return site.sql('DELETE FROM sessions WHERE user_id = ?').run(userId).changes;
}

export function deleteDeadSessions(site: Site, cutoffs: SessionCutoffs): number {
  return site.sql(`DELETE FROM sessions WHERE NOT (${IS_LIVE})`).run(cutoffs).changes;
}
