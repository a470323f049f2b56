import { v4 as randomUuid } from 'uuid';
import { Problem } from '@/models/problem';
import type { SsoExchange, SsoFailure } from '@/models/protocol';
import { type Core, serverApi } from './core';

const ATTEMPT_KEY = 'sso-attempt';
const NO_ACCOUNT: SsoFailure = 'no_account';

interface Attempt {
  state: string;
  codeVerifier: string;
}

/** Opens the system browser, and gives the address that it came back to. */
export async function beginSingleSignOn(core: Core): Promise<string | null> {
  const { secrets, signInBrowser, sha256Base64 } = core.device;
  const newSecret = (): string => randomUuid({ random: core.device.randomBytes(16) });
  const attempt: Attempt = { state: newSecret(), codeVerifier: newSecret() + newSecret() };
  // Stored, because the app may be closed, or its page replaced, before the browser returns.
  await secrets.set(ATTEMPT_KEY, JSON.stringify(attempt));
  const digest = await sha256Base64(attempt.codeVerifier);
  const codeChallenge = digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
  const { redirectUri } = signInBrowser;
  return signInBrowser.open(
    serverApi(core).ssoAddress({ redirectUri, state: attempt.state, codeChallenge }),
  );
}

/** Null for a return that this phone did not ask for. */
export async function exchangeFrom(
  { device }: Core,
  redirect: string,
): Promise<SsoExchange | null> {
  const attempt = JSON.parse((await device.secrets.get(ATTEMPT_KEY)) ?? 'null') as Attempt | null;
  const query = new URL(redirect).searchParams;
  if (!attempt || query.get('state') !== attempt.state) return null;
  await device.secrets.remove(ATTEMPT_KEY);

  const code = query.get('code');
  if (code) return { code, codeVerifier: attempt.codeVerifier };
  throw query.get('error') === NO_ACCOUNT
    ? new Problem(
        'This identity has no account here',
        'Ask your administrator to add or enable it.',
      )
    : new Problem('Single sign-on did not finish', 'Try again, or use your email and password.');
}
