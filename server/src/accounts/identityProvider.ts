import * as oidc from 'openid-client';

export interface OidcSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
  /** This server's address as phones know it. The provider returns to `/sso/callback` under it. */
  publicUrl: string;
  /** For a provider that vouches for every email but sends no `email_verified` claim. */
  trustEmail?: boolean;
  /** How to reach the provider, where the global `fetch` would not trust its certificate. */
  fetch?: oidc.CustomFetch;
}

/** The secrets that tie a provider's answer to the login that asked for it. */
export interface LoginChecks {
  state: string;
  nonce: string;
  verifier: string;
}

export interface IdentityProvider {
  loginAddress(checks: LoginChecks): Promise<string>;
  /** Redeems the provider's answer. Null where it vouches for no email. */
  verifiedEmail(answer: URLSearchParams, checks: LoginChecks): Promise<string | null>;
}

const TIMEOUT_SECONDS = 10;
const FRESH_LOGIN_SECONDS = 300;

export function addressUnder(publicUrl: string, path: string): string {
  return new URL(path, publicUrl.replace(/\/*$/, '/')).href;
}

export function createIdentityProvider(settings: OidcSettings): IdentityProvider {
  const callback = addressUnder(settings.publicUrl, 'sso/callback');
  let discovered: oidc.Configuration | undefined;

  // Found on first use, so that a provider that is down does not keep the server from starting.
  async function configuration(): Promise<oidc.Configuration> {
    discovered ??= await oidc.discovery(
      new URL(settings.issuer),
      settings.clientId,
      undefined,
      oidc.ClientSecretBasic(settings.clientSecret),
      { timeout: TIMEOUT_SECONDS, [oidc.customFetch]: settings.fetch },
    );
    return discovered;
  }

  return {
    async loginAddress({ state, nonce, verifier }) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callback,
        scope: 'openid email',
        // On a shared phone, the browser may still be signed in as the last shift.
        prompt: 'login',
        max_age: String(FRESH_LOGIN_SECONDS),
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async verifiedEmail(answer, { state, nonce, verifier }) {
      const config = await configuration();
      const tokens = await oidc.authorizationCodeGrant(config, new URL(`${callback}?${answer}`), {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: verifier,
        maxAge: FRESH_LOGIN_SECONDS,
      });
      const identity = tokens.claims();
      if (!identity) return null;
      const claims =
        identity.email && (identity.email_verified !== undefined || settings.trustEmail)
          ? identity
          : await oidc.fetchUserInfo(config, tokens.access_token, identity.sub);
      const isVerified = (claims.email_verified ?? settings.trustEmail) === true;
      return isVerified && typeof claims.email === 'string' ? claims.email : null;
    },
  };
}
