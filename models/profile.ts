import type { LicenceStatus, ServerStatus } from './protocol';
import { toInstant } from './time';

export interface ServerConnection {
  /** The server's `instanceId`. */
  id: string;
  baseUrl: string;
  licenceStatus: LicenceStatus;
  licenceExpiresAt: string | null;
  serverVersion: string;
  checkedAt: string;
  organisation: string;
  sso: boolean;
}

export interface Profile {
  id: string;
  serverId: string;
  userId: string;
  displayName: string;
  email: string;
  lastActiveAt: string;
  assetDbVersion: number;
  assetDbDownloadedAt: string | null;
  protectedByOwner: boolean;
  /** Whether this user may approve other people's entries. */
  mayApprove: boolean;
}

export function connectionFrom(
  baseUrl: string,
  status: ServerStatus,
  now: number,
): ServerConnection {
  const { instanceId, licenceStatus, licenceExpiresAt, serverVersion, organisation, sso } = status;
  const checkedAt = toInstant(now);
  return {
    id: instanceId,
    baseUrl,
    licenceStatus,
    licenceExpiresAt,
    serverVersion,
    checkedAt,
    organisation,
    sso,
  };
}

/** Switching into a protected profile goes through Sign-in. */
export function isProtected(profile: Profile): boolean {
  return profile.protectedByOwner || profile.mayApprove;
}
