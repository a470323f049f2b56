import type { EntryVersion, ServerEntry } from '@/models/protocol';
import type { Site } from '@/server/src/site/site';
import { latestSequence } from './sequencesSql';

const person = (id: string): string =>
  `json_object('id', ${id}, 'displayName', (SELECT display_name FROM users WHERE id = ${id}))`;

const SELECT_ENTRY = `
  SELECT json_object(
    'id', e.id, 'serverId', CAST(number AS TEXT), 'applicationId', application_id,
    'version', version, 'opId', op_id, 'configVersion', config_version,
    'values', json(field_values), 'workflowState', v.workflow_state,
    'createdBy', ${person('created_by')}, 'updatedBy', ${person('written_by')},
    'createdAt', created_at, 'updatedAt', captured_at, 'receivedAt', received_at
  )
  FROM entries AS e JOIN entry_versions AS v ON entry_number = number`;

export function findEntry(site: Site, id: string): ServerEntry | undefined {
  const json = site
    .sql<string>(`${SELECT_ENTRY} WHERE e.id = ? AND v.sequence = e.sequence`)
    .pluck()
    .get(id);
  return json === undefined ? undefined : (JSON.parse(json) as ServerEntry);
}

/** An entry as the change with this sequence left it, as JSON text. */
export function entryJsonAt(site: Site, sequence: number): string {
  return site.sql(`${SELECT_ENTRY} WHERE v.sequence = ?`).pluck().get(sequence) as string;
}

type NewVersion = Omit<ServerEntry, 'serverId'>;

// An upsert or a RETURNING here would make SQLite journal every page that each new entry touches.
function insertEntry(site: Site, entry: NewVersion, sequence: number): number {
  const { id, applicationId, workflowState, createdBy, createdAt } = entry;
  const { lastInsertRowid } = site
    .sql(
      `INSERT INTO entries (id, application_id, workflow_state, created_by, created_at, sequence)
       VALUES (?, ?, ?, ?, ?, ?)`,
    )
    .run(id, applicationId, workflowState, createdBy.id, createdAt, sequence);
  return Number(lastInsertRowid);
}

function advanceEntry(site: Site, { id, workflowState }: NewVersion, sequence: number): number {
  return site
    .sql('UPDATE entries SET sequence = ?, workflow_state = ? WHERE id = ? RETURNING number')
    .pluck()
    .get(sequence, workflowState, id) as number;
}

/** Makes this the entry's latest version, creating the entry if it is new. */
export function appendVersion(
  site: Site,
  entry: NewVersion,
  transition: EntryVersion['transition'],
): ServerEntry {
  const sequence = latestSequence(site) + 1;
  const number = (entry.version === 1 ? insertEntry : advanceEntry)(site, entry, sequence);
  site
    .sql(
      `INSERT INTO entry_versions (
         sequence, entry_number, version, op_id, config_version, workflow_state,
         transition_key, transition_label, comment, written_by, captured_at, received_at, field_values
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    )
    .run(
      [sequence, number, entry.version, entry.opId, entry.configVersion, entry.workflowState],
      [transition?.key, transition?.label, transition?.comment],
      [entry.updatedBy.id, entry.updatedAt, entry.receivedAt, JSON.stringify(entry.values)],
    );
  return { ...entry, serverId: String(number) };
}

/** Oldest first. */
export function listVersions(site: Site, entryId: string): EntryVersion[] {
  return site
    .sql<string>(
      `SELECT json_object(
         'version', version, 'by', ${person('written_by')},
         'values', json(field_values), 'workflowState', workflow_state,
         'transition', iif(transition_key IS NULL, NULL,
           json_object('key', transition_key, 'label', transition_label, 'comment', comment)),
         'capturedAt', captured_at, 'receivedAt', received_at
       )
       FROM entry_versions WHERE entry_number = (SELECT number FROM entries WHERE id = ?)
       ORDER BY version`,
    )
    .pluck()
    .all(entryId)
    .map((json) => JSON.parse(json) as EntryVersion);
}
