import { ApiError, failedAs, hasStatus } from '@/api/apiError';
import type { ServerApi } from '@/api/serverApi';
import { isAnyUnsent, isLicensed, type UnsentWork } from '@/models/appState';
import { MESSAGES } from '@/models/messages';
import { Problem } from '@/models/problem';
import { isProtected } from '@/models/profile';
import type { Credentials, Session } from '@/models/protocol';
import { requireOnline } from '@/sync/connectionMonitor';
import { licenceInvalid } from './connection';
import { connectedServer, type Core, serverApi } from './core';
import type { OpenProfiles } from './openProfiles';
import { activateProfile, enterSession, prepareProfile } from './profileOpening';
import { beginSingleSignOn, exchangeFrom } from './singleSignOn';

type Outcome = 'done' | 'cancelled' | 'needsSignIn';

/** Progress shows in the profiles store's `opening`. A failure leaves the active profile as it was. */
export interface AccountService {
  signIn(credentials: Credentials): Promise<Outcome>;
  signInWithSso(): Promise<Outcome>;
  /** Finishes a single sign-on whose return started the app; `cancelled` if there is none. */
  resumeSso(): Promise<Outcome>;
  switchTo(profileId: string): Promise<Outcome>;
  /** Stops the sign-in or switch that is under way. */
  cancel(): void;
  /** Without `discard`, unsent work stops it, and is given back to warn about. */
  signOut(profileId: string, options: { discard: boolean }): Promise<'done' | UnsentWork>;
  /** For the active profile alone. */
  setProtected(isOn: boolean): Promise<void>;
}

export function createAccountService(core: Core, profiles: OpenProfiles): AccountService {
  const { stores, monitor, registry } = core;
  let underWay: { controller: AbortController; ended: Promise<unknown> } | null = null;

  /** A newer sign-in or switch cancels the one before it, and waits for it to tidy up. */
  function alone(work: (signal: AbortSignal) => Promise<Outcome>): Promise<Outcome> {
    const before = underWay;
    const controller = new AbortController();
    before?.controller.abort();
    const outcome = (async (): Promise<Outcome> => {
      await before?.ended;
      try {
        return await work(controller.signal);
      } catch (error) {
        if (controller.signal.aborted || failedAs(error, 'cancelled')) return 'cancelled';
        throw hasStatus(error, 402) ? licenceInvalid() : error;
      } finally {
        stores.profiles.setState({ opening: null });
      }
    })();
    underWay = { controller, ended: outcome.catch(() => undefined) };
    return outcome;
  }

  async function requireLicensedServer(): Promise<void> {
    await requireOnline(monitor);
    if (!isLicensed(stores.connection.getState())) throw licenceInvalid();
  }

  /** The user can change server during a slow sign-in, and its secrets must not follow them there. */
  function requireStillConnectedTo(serverId: string): void {
    if (stores.connection.getState().server?.id !== serverId) throw ApiError.cancelled();
  }

  function signInBy(request: (server: ServerApi) => Promise<Session>): Promise<Outcome> {
    return alone(async (signal) => {
      const { id } = connectedServer(core);
      await requireLicensedServer();
      requireStillConnectedTo(id);
      const session = await request(serverApi(core));
      requireStillConnectedTo(id);
      await enterSession(core, profiles, session, signal);
      return 'done';
    });
  }

  async function finishSso(redirect: string | null): Promise<Outcome> {
    const exchange = redirect && (await exchangeFrom(core, redirect));
    return exchange ? signInBy((server) => server.signInWithCode(exchange)) : 'cancelled';
  }

  return {
    signIn: (credentials) => signInBy((server) => server.signIn(credentials)),
    async signInWithSso() {
      await requireLicensedServer();
      return finishSso(await beginSingleSignOn(core));
    },
    resumeSso: async () => finishSso(await core.device.signInBrowser.takeLaunchRedirect()),
    switchTo: (profileId) =>
      alone(async (signal) => {
        if (monitor.isDown()) throw new Problem(MESSAGES.switchNeedsConnection);
        const open = profiles.get(profileId);
        if (isProtected(open.profile())) return 'needsSignIn';
        try {
          await prepareProfile(core, open, signal);
        } catch (error) {
          if (hasStatus(error, 401)) return 'needsSignIn';
          throw monitor.isDown() ? new Problem(MESSAGES.switchNeedsConnection) : error;
        }
        // The fresh configuration may have made this user an approver.
        if (isProtected(open.profile())) return 'needsSignIn';
        await activateProfile(core, open);
        return 'done';
      }),
    cancel() {
      underWay?.controller.abort();
      stores.profiles.setState({ opening: null });
    },
    async signOut(profileId, { discard }) {
      const open = profiles.get(profileId);
      if (!discard) {
        await open.flushForms();
        const unsent = await open.unsentWork();
        if (isAnyUnsent(unsent)) return unsent;
      }
      await alone(async () => {
        await registry.update(({ profiles: listed, activeId, leftovers }) => ({
          profiles: listed.filter(({ id }) => id !== profileId),
          activeId: activeId === profileId ? null : activeId,
          leftovers: [...leftovers, profileId],
        }));
        void open.session.revoke();
        await profiles.release(profileId);
        return 'done';
      });
      return 'done';
    },
    setProtected: (isOn) =>
      profiles
        .get(stores.profiles.getState().activeId ?? '')
        .updateProfile({ protectedByOwner: isOn }),
  };
}
