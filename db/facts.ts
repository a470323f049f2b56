import type { Sql } from './database';

/** Where a capture belongs, in case the system closes the app while the camera is open. */
export interface CaptureTarget {
  applicationId: string;
  entryId: string;
  fieldKey: string;
}

/** Single values that belong to a profile. */
interface Facts {
  owner: { profileId: string; userId: string };
  groups: string[];
  configTag: string;
  /** How far the download of entries has come. */
  feed: { epoch: string; scope: string; cursor: string };
  /** Null once the assets held may no longer be the right ones. */
  assetDbVersion: number | null;
  lastSyncAt: string;
  capturing: CaptureTarget | null;
}

export async function readFact<Name extends keyof Facts>(
  sql: Sql,
  name: Name,
): Promise<Facts[Name] | null> {
  const [row] = await sql.query<{ value: string }>('SELECT value FROM facts WHERE name = ?', [
    name,
  ]);
  return row ? (JSON.parse(row.value) as Facts[Name]) : null;
}

/** Until then, the phone holds only some of the server's entries. */
export async function hasFirstDownload(sql: Sql): Promise<boolean> {
  return (await readFact(sql, 'lastSyncAt')) !== null;
}

export async function writeFact<Name extends keyof Facts>(
  sql: Sql,
  name: Name,
  value: Facts[Name],
): Promise<void> {
  await sql.query(
    'INSERT INTO facts VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value',
    [name, JSON.stringify(value)],
  );
}

export const OWN_USER_ID = "(SELECT value ->> 'userId' FROM facts WHERE name = 'owner')";
export const OWN_PROFILE_ID = "(SELECT value ->> 'profileId' FROM facts WHERE name = 'owner')";
