import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { type Express } from 'express';
import type { Configuration } from 'oidc-provider';
import { Agent, fetch, type RequestInit } from 'undici';
import type { OidcSettings } from '@/server/src/accounts/identityProvider';
import type { Certificate } from './certificate';

const LIFETIME_SECONDS = 600;

interface IdentityOptions {
  /** The address at which the returned app is served. */
  issuer: string;
  /** The Gaugebook server's address. */
  publicUrl: string;
  certificate: Certificate;
  accepts(email: string, password: string): boolean;
}

interface IdentityProvider {
  app: Express;
  /** What the Gaugebook server needs to use it. */
  settings: OidcSettings;
}

function loginPage(notice = ''): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <link rel="icon" href="data:,">
  <title>Company sign-in</title>
  <style>
    main { font: 1.1rem system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
    input, button { font: inherit; box-sizing: border-box; width: 100%; padding: .8rem; margin: .3rem 0 1rem }
  </style>
  <main>
    <h1>Company sign-in</h1>
    <p role="alert">${notice}</p>
    <form method="post">
      <label>Company email <input name="email" type="email" required></label>
      <label>Company password <input name="password" type="password" required></label>
      <button>Continue</button>
      <button name="cancel" value="yes" formnovalidate>Cancel</button>
    </form>
  </main>
</html>`;
}

function configuration(client: OidcSettings): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [`${client.publicUrl}/sso/callback`],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { openid: ['sub'], email: ['email', 'email_verified'] },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    // A company's own application is not asked for consent.
    async loadExistingGrant({ oidc }) {
      const grant = new oidc.provider.Grant({
        clientId: client.clientId,
        accountId: oidc.session?.accountId,
      });
      grant.addOIDCScope('openid email');
      await grant.save();
      return grant;
    },
    // The library's own pages load a font from another host.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    renderError(context, failure) {
      context.body = failure;
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

/** A real OpenID Connect provider, standing where an organisation's own would. */
export async function createIdentityProvider({
  issuer,
  publicUrl,
  certificate,
  accepts,
}: IdentityOptions): Promise<IdentityProvider> {
  const { Provider } = await import('oidc-provider');
  const dispatcher = new Agent({ connect: { ca: certificate.authority } });
  const settings: OidcSettings = {
    issuer,
    publicUrl,
    clientId: 'gaugebook',
    clientSecret: randomUUID(),
    fetch: (address, request) =>
      fetch(address, { ...(request as RequestInit), dispatcher }) as unknown as Promise<Response>,
  };
  const provider = new Provider(issuer, {
    ...configuration(settings),
    interactions: { url: (_context, { uid }) => `${issuer}/login/${uid}` },
  });

  const app = express();
  app
    .route('/login/:uid')
    .get((_request, response) => {
      response.send(loginPage());
    })
    .post(express.urlencoded(), async (request, response) => {
      const { email = '', password = '', cancel } = request.body as Record<string, string>;
      if (cancel) {
        await provider.interactionFinished(request, response, { error: 'access_denied' });
      } else if (accepts(email, password)) {
        await provider.interactionFinished(request, response, { login: { accountId: email } });
      } else {
        response.send(loginPage('Wrong email or password'));
      }
    });
  app.use(provider.callback());
  return { app, settings };
}
