import { listEntries } from '@/db/entries';
import { readRecords } from '@/db/entryRecords';
import { listQueue } from '@/db/queue';
import { isRefused } from '@/models/entry';
import { mediaIn } from '@/models/media';
import type { ServerEntry } from '@/models/protocol';
import { MAX_ATTEMPTS } from '@/models/syncItem';
import { listVersions } from '@/server/src/entries/entriesSql';
import { fingerprint, type Ledger } from './ledger';
import { AREAS, type UserName, USERS } from './plant';
import type { Phone, World } from './world';

export async function checkDrafts({ phones }: World, ledger: Ledger) {
  for (const { user, entryId, drafts } of ledger.accounts.values()) {
    if (!drafts) continue;
    const { db } = phones.find((phone) => phone.profileOf(user))!.workspace(user);
    const [record] = await db.read((sql) => readRecords(sql, [entryId]));
    if (!drafts.includes(fingerprint(record?.draft ?? {})))
      ledger.breaches.push(`${user} lost a draft (${entryId})`);
  }
}

export function checkServer({ server }: World, ledger: Ledger) {
  const repeated = (what: string) =>
    server.site().sql(`SELECT 1 FROM entry_versions WHERE ${what} HAVING count(*) > 1`).get() !==
    undefined;
  if (repeated('true GROUP BY op_id')) ledger.breaches.push('an operation was applied twice');
  // Every Save in a schedule holds something that no other does.
  if (repeated('version = 1 GROUP BY field_values'))
    ledger.breaches.push('an entry was created twice');
  if (!ledger.restored && repeated('transition_key IS NULL GROUP BY written_by, field_values')) {
    ledger.breaches.push('a Save was applied twice');
  }
}

export async function checkProfile(
  { server }: World,
  ledger: Ledger,
  phone: Phone,
  user: UserName,
) {
  const breach = (what: string) => ledger.breaches.push(`${user} ${what}`);
  const { db, profileId } = phone.workspace(user);
  const listed = await db.read((sql) => listEntries(sql, {}, 1000));
  const queue = await db.read((sql) => listQueue(sql, 1000));

  for (const { id, status, record } of queue) {
    const explained = isRefused(record) || record.queue?.attempts === MAX_ATTEMPTS;
    if (status !== 'draft' && !(status === 'error' && explained))
      breach(`is stuck with ${status} (${id})`);
  }

  for (const { entryId, owed } of [...ledger.accounts.values()].filter(
    (account) => account.user === user,
  )) {
    if (!owed) continue;
    const onServer = listVersions(server.site(), entryId).filter(
      ({ by }) => by.displayName === user,
    );
    const asError = queue
      .filter(({ id, status }) => id === entryId && status === 'error')
      .map(({ record }) => record.saved ?? record.accepted!.operation);
    if (![...onServer, ...asError].some(({ values }) => owed.includes(fingerprint(values))))
      breach(`lost a Save (${entryId})`);
  }

  const summary = (entries: ServerEntry[]) =>
    entries
      .map(({ id, opId, version, values, workflowState }) =>
        [id, opId, version, workflowState, fingerprint(values)].join(),
      )
      .sort()
      .join('\n');
  const visible = server.entriesFor(user);
  const held = listed.filter(
    ({ id, status }) => status === 'synced' || visible.some((entry) => entry.id === id),
  );
  if (summary(held.flatMap(({ record }) => record.server ?? [])) !== summary(visible))
    breach('and the server disagree');

  for (const { remoteKey } of visible.flatMap(({ values }) => mediaIn(values))) {
    const stored = server.files().get(remoteKey) ?? new Uint8Array();
    if (Buffer.compare(stored, ledger.files.get(remoteKey)!.bytes) !== 0)
      breach(`has a damaged file (${remoteKey})`);
  }

  const database = phone.databases.stored.get(profileId)!;
  const bytes = database.serialize();
  const areas = database.prepare('SELECT DISTINCT area FROM assets').pluck().all();
  const holdsOthers =
    USERS.some((other) => other !== user && bytes.includes(`private to ${other}`)) ||
    [...phone.device.filesOf(profileId).keys()].some(
      (name) => (ledger.files.get(name.split('.')[0]!)?.privateTo ?? user) !== user,
    ) ||
    (AREAS[user].length > 0 && areas.join() !== AREAS[user].join());
  if (holdsOthers) breach("holds another's private data");
}
