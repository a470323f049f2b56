import type { UnsentWork } from '@/models/appState';
import { type PermittedApplication, visibleApplications } from './applications';
import type { Sql } from './database';
import { countByApplication, countEntries } from './entries';
import { readFact } from './facts';

export interface ApplicationSummary extends PermittedApplication {
  unsynced: number;
  /** Workflow entries that wait for this user. */
  waiting: number;
}

export interface Overview {
  applications: ApplicationSummary[];
  drafts: number;
  pending: number;
  needsMe: number;
  lastSyncAt: string | null;
}

export async function readOverview(sql: Sql): Promise<Overview> {
  const unsynced = await countByApplication(sql, 'unsynced');
  const waiting = await countByApplication(sql, 'waiting');
  return {
    applications: (await visibleApplications(sql)).map((permitted) => ({
      ...permitted,
      unsynced: unsynced.get(permitted.application.id) ?? 0,
      waiting: waiting.get(permitted.application.id) ?? 0,
    })),
    drafts: await countEntries(sql, { filter: 'draft' }),
    pending: await countEntries(sql, { filter: 'pending' }),
    needsMe: await countEntries(sql, { filter: 'needsMe' }),
    lastSyncAt: await readFact(sql, 'lastSyncAt'),
  };
}

/** All that signing out would lose, withdrawn applications included. */
export async function countUnsentWork(sql: Sql): Promise<UnsentWork> {
  const [counts] = await sql.query<UnsentWork>(
    `SELECT count(*) FILTER (WHERE status <> 'draft') AS queued, count(*) FILTER (WHERE has_draft) AS drafts
     FROM entries INDEXED BY entries_unsent WHERE status <> 'synced'`,
  );
  return counts ?? { queued: 0, drafts: 0 };
}
