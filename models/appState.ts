import type { Problem } from './problem';
import type { Profile, ServerConnection } from './profile';
import { MINUTE } from './time';
import type { MediaKind } from './values';

export interface ConnectionState {
  /** The last successful server check. */
  server: ServerConnection | null;
  online: boolean;
  /** Something else now answers at the address, and is sent nothing. */
  otherServer: boolean;
  /** The server's clock minus this phone's. */
  clockOffsetMs: number;
  /** The epoch that any profile last heard of, and when by the server's clock. A restore changes it. */
  epoch: { id: string; heardAt: number } | null;
}

/** The download that precedes a sign-in or a switch. `total` is null until the first page. */
interface Opening {
  displayName: string;
  done: number;
  total: number | null;
}

export interface ProfilesState {
  profiles: Profile[];
  activeId: string | null;
  /** Profiles that must sign in again before they can sync. */
  endedSessions: string[];
  opening: Opening | null;
}

interface UploadProgress {
  entryId: string;
  attachmentId: string;
  kind: MediaKind;
  /** "2 of 3". */
  position: number;
  count: number;
  /** Of this file, from 0 to 1. */
  fraction: number;
}

export interface UnsentWork {
  queued: number;
  drafts: number;
  /** The profile's database cannot be read, so it may hold anything. */
  unreadable?: true;
}

export interface ProfileSync {
  running: boolean;
  /** Why the last sync stopped short, other than being offline. */
  problem: Problem | null;
  upload: UploadProgress | null;
  unsent: UnsentWork;
}

/** By profile id. */
export type SyncState = Partial<Record<string, ProfileSync>>;

const IDLE: ProfileSync = {
  running: false,
  problem: null,
  upload: null,
  unsent: { queued: 0, drafts: 0 },
};

export function syncOf(state: SyncState, profileId: string): ProfileSync {
  return state[profileId] ?? IDLE;
}

export function isAnyUnsent({ queued, drafts, unreadable }: UnsentWork): boolean {
  return unreadable ?? queued + drafts > 0;
}

export function isLicensed({ server }: ConnectionState): boolean {
  return server?.licenceStatus === 'valid';
}

/** As of the last check, so that no jump of the phone's own clock can move it. */
export function lastServerTime({ server, clockOffsetMs }: ConnectionState): number {
  return server ? Date.parse(server.checkedAt) + clockOffsetMs : 0;
}

export function isClockWrong({ clockOffsetMs }: ConnectionState): boolean {
  return Math.abs(clockOffsetMs) > 5 * MINUTE;
}
