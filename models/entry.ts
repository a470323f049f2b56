import type { Application, Grant } from './application';
import type { Operation, ServerEntry } from './protocol';
import type { QueuePlace } from './syncItem';
import type { Values } from './values';
import { isLocked } from './workflow';

export type EntryStatus = 'draft' | 'pending' | 'synced' | 'conflict' | 'error';

export interface Entry {
  id: string;
  serverId: string | null;
  applicationId: string;
  profileId: string;
  title: string;
  values: Values;
  assetId: string | null;
  status: EntryStatus;
  workflowState: string | null;
  version: number;
  createdAt: string;
  updatedAt: string;
  syncedAt: string | null;
  lastError: string | null;
}

/** The server's version that an edit started from. */
export interface Base {
  version: number;
  opId: string | null;
  values: Values;
  /** Set by a choice in a conflict, so that a further conflict can say why it asks again. */
  chosen?: true;
}

export const NO_BASE: Base = { version: 0, opId: null, values: {} };

interface Saved {
  values: Values;
  configVersion: number;
  savedAt: string;
  /** `sent` means that these very values are the write in flight. */
  stage: 'unsent' | 'sent' | 'refused';
}

export interface Write {
  operation: Operation;
  base: Base;
}

/** All that a phone holds of one entry. The parts stay apart so that none can overwrite another. */
export interface EntryRecord {
  id: string;
  applicationId: string;
  createdAt: string;
  updatedAt: string;
  syncedAt: string | null;
  server: ServerEntry | null;
  /** Version numbers can be compared only within one epoch. */
  serverEpoch: string | null;
  base: Base | null;
  saved: Saved | null;
  draft: Values | null;
  /** Frozen when first sent, and repeated under the same `opId` until it is answered. */
  inFlight: Write | null;
  /** This profile's last accepted write, in case the server is restored to before it. */
  accepted: Write | null;
  /** After a restore, `accepted` goes again before anything newer. */
  resend: boolean;
  queue: QueuePlace | null;
}

export function blankRecord(id: string, applicationId: string, createdAt: string): EntryRecord {
  return {
    id,
    applicationId,
    createdAt,
    updatedAt: createdAt,
    syncedAt: null,
    server: null,
    serverEpoch: null,
    base: null,
    saved: null,
    draft: null,
    inFlight: null,
    accepted: null,
    resend: false,
    queue: null,
  };
}

export function baseOf({ version, opId, values }: ServerEntry): Base {
  return { version, opId, values };
}

/** Null where the phone has nothing to show. */
export function statusOf({ queue, draft, server }: EntryRecord): EntryStatus | null {
  if (queue?.state === 'conflict') return 'conflict';
  if (queue?.state === 'failed') return 'error';
  if (queue) return 'pending';
  if (draft) return 'draft';
  return server && 'synced';
}

/** The values as last saved, by this user or on the server. */
export function savedValuesOf(record: EntryRecord): Values | undefined {
  return record.saved?.values ?? record.server?.values ?? record.accepted?.operation.values;
}

export function shownValuesOf(record: EntryRecord): Values {
  return record.draft ?? savedValuesOf(record) ?? {};
}

/** Saved on this phone or known to the server, and so more than a draft. */
export function isCreated(record: EntryRecord): boolean {
  return savedValuesOf(record) !== undefined;
}

/** A refused change is the only saved work that is sure not to have reached the server. */
export function isRefused({ saved, queue }: EntryRecord): boolean {
  return saved?.stage === 'refused' && queue?.state === 'failed';
}

export function mayEditEntry(record: EntryRecord, application: Application, grant: Grant): boolean {
  if (!grant.canView || isLocked(application, record.server?.workflowState ?? null)) return false;
  const underWay = record.inFlight && record.queue?.state !== 'failed';
  const stillBeingCreated = !record.server && !underWay && !record.accepted;
  return grant.canEdit || (grant.canCreate && stillBeingCreated);
}
