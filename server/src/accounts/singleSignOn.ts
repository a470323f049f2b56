import {
  PHONE_SSO_REDIRECT,
  type Session,
  type SsoExchange,
  type SsoFailure,
  type SsoStart,
} from '@/models/protocol';
import { MINUTE } from '@/models/time';
import { newSecret, sha256 } from '@/server/src/digest';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import {
  addressUnder,
  createIdentityProvider,
  type LoginChecks,
  type OidcSettings,
} from './identityProvider';
import { createOneTimeStore } from './oneTimeStore';
import { startSession } from './sessions';
import { findUserByEmail, findUserById } from './usersSql';

interface SingleSignOn {
  /** Where to send a browser that wants to sign in. */
  start(request: SsoStart): Promise<string>;
  /** Where to send a browser that is back from the provider. */
  finish(answer: URLSearchParams): Promise<string>;
  exchange(request: SsoExchange): Session;
}

type Outcome = { code: string } | { error: SsoFailure };

const LOGIN_LIFE = 10 * MINUTE;
const CODE_LIFE = 2 * MINUTE;

function backToApp({ redirectUri, state }: SsoStart, outcome: Outcome): string {
  return `${redirectUri}?${new URLSearchParams({ ...outcome, state })}`;
}

export function createSingleSignOn(
  site: Site,
  settings: OidcSettings,
  onFailure: (error: Error) => void,
): SingleSignOn {
  const provider = createIdentityProvider(settings);
  const redirects = [PHONE_SSO_REDIRECT, addressUnder(settings.publicUrl, 'app/')];
  const logins = createOneTimeStore<{ app: SsoStart; checks: LoginChecks }>(site.clock, LOGIN_LIFE);
  const codes = createOneTimeStore<{ app: SsoStart; userId: string }>(site.clock, CODE_LIFE);

  function refused(app: SsoStart, error: Error): string {
    onFailure(error);
    return backToApp(app, { error: 'refused' });
  }

  function admit(app: SsoStart, email: string | null): string {
    if (email === null) return refused(app, new Error('The provider gave no verified email'));
    const user = findUserByEmail(site, email);
    if (!user || user.disabled) return backToApp(app, { error: 'no_account' });
    const code = newSecret();
    codes.put(code, { app, userId: user.id });
    return backToApp(app, { code });
  }

  return {
    async start(app) {
      if (!redirects.includes(app.redirectUri)) {
        throw new Refusal(400, 'bad_request', `redirectUri must be ${redirects.join(' or ')}`);
      }
      const checks = { state: newSecret(), nonce: newSecret(), verifier: newSecret() };
      logins.put(checks.state, { app, checks });
      return provider.loginAddress(checks).catch((error: Error) => refused(app, error));
    },

    async finish(answer) {
      const login = logins.take(answer.get('state') ?? '');
      if (!login) {
        throw new Refusal(400, 'expired', 'This sign-in has expired. Start again from the app.');
      }
      return provider.verifiedEmail(answer, login.checks).then(
        (email) => admit(login.app, email),
        (error: Error) => refused(login.app, error),
      );
    },

    exchange({ code, codeVerifier }) {
      const issued = codes.take(code);
      return site.write(() => {
        const isOwner = issued?.app.codeChallenge === sha256(codeVerifier);
        const user = isOwner ? findUserById(site, issued.userId) : undefined;
        if (!user || user.disabled) {
          throw new Refusal(401, 'wrong_code', 'This sign-in has expired. Try again.');
        }
        return startSession(site, user);
      });
    },
  };
}
