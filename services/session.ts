import { ApiError, hasStatus } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import { requireOnline } from '@/sync/connectionMonitor';
import { type Core, serverApi } from './core';

/** One profile's token. Nothing else reads it. */
export interface ProfileSession {
  /** Checks the server, then runs `work` under the token. A 401 ends the session. */
  authorised<T>(work: (api: SessionApi) => Promise<T>, signal?: AbortSignal): Promise<T>;
  renew(token: string): Promise<void>;
  /** Tells the server that the token is no longer wanted, if it can be reached. */
  revoke(): Promise<void>;
}

export function tokenKey(profileId: string): string {
  return `token.${profileId}`;
}

export async function revokeToken(core: Core, token: string | null): Promise<void> {
  if (!token || core.monitor.isDown()) return;
  const api = serverApi(core).session(token);
  // A session that cannot be ended now expires on the server by itself.
  if (await core.monitor.check()) await api.signOut().catch(() => undefined);
}

export async function loadSession(core: Core, profileId: string): Promise<ProfileSession> {
  const { device, stores } = core;
  let token: string | null = null;

  function hold(next: string | null): void {
    token = next;
    stores.profiles.setState(({ endedSessions }) => ({
      endedSessions: [
        ...endedSessions.filter((id) => id !== profileId),
        ...(next ? [] : [profileId]),
      ],
    }));
  }
  // With a token that cannot be read, work goes on until the server is in reach to sign in again.
  await device.secrets.get(tokenKey(profileId)).then(hold, () => undefined);

  return {
    async authorised(work, signal) {
      await requireOnline(core.monitor);
      const used = token;
      if (!used) {
        hold(null);
        throw ApiError.refused(401, 'signed_out', 'Sign in again');
      }
      try {
        return await work(serverApi(core).session(used, signal));
      } catch (error) {
        await core.monitor.explains(error);
        // A late 401 for an old token must not end the session that replaced it.
        if (hasStatus(error, 401) && token === used) {
          hold(null);
          await device.secrets.remove(tokenKey(profileId));
        }
        throw error;
      }
    },
    async renew(next) {
      await device.secrets.set(tokenKey(profileId), next);
      void revokeToken(core, token);
      hold(next);
    },
    revoke: () => revokeToken(core, token),
  };
}
