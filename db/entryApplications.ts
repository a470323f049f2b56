import { applicationById, type PermittedApplication } from './applications';
import type { Sql } from './database';
import { entryById, type ListedEntry } from './entries';

export interface EntryInApplication extends PermittedApplication {
  entry: ListedEntry;
}

/** Each entry beside its application, which is found even once it is withdrawn. */
export async function withApplications(
  sql: Sql,
  entries: ListedEntry[],
): Promise<EntryInApplication[]> {
  const applications = new Map<string, PermittedApplication | null>();
  for (const id of new Set(entries.map((entry) => entry.applicationId))) {
    applications.set(id, await applicationById(sql, id));
  }
  return entries.flatMap((entry) => {
    const permitted = applications.get(entry.applicationId);
    return permitted ? { ...permitted, entry } : [];
  });
}

export async function entryWithApplication(
  sql: Sql,
  id: string,
): Promise<EntryInApplication | null> {
  const entry = await entryById(sql, id);
  const [found] = await withApplications(sql, entry ? [entry] : []);
  return found ?? null;
}
