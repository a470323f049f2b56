import { mkdtemp, rm } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { httpServerAt } from '@/api/httpServer';
import { createCertificate } from '@/dev/certificate';
import { assetValueOf, EXAMPLES_DIR } from '@/dev/demo/seed';
import { listenHttps } from '@/dev/httpsListener';
import { createIdentityProvider } from '@/dev/identityProvider';
import { LIMITS, type ServerEntry } from '@/models/protocol';
import { type Clock, DAY, systemClock, toInstant } from '@/models/time';
import type { Values } from '@/models/values';
import { startSession } from '@/server/src/accounts/sessions';
import { addUser, requireUser, signOutUser } from '@/server/src/accounts/users';
import { importAssets } from '@/server/src/admin/assets/importAssets';
import { definitionSchema } from '@/server/src/admin/definitions/definitionSchema';
import { readDefinition } from '@/server/src/admin/definitions/readDefinition';
import { requireApplication, storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { changesFor } from '@/server/src/entries/changes';
import { createHttpApp } from '@/server/src/http/app';
import { installLicence } from '@/server/src/licence/licence';
import { generateIssuerKeys, issueLicence } from '@/server/src/licence/licenceFile';
import { openSite } from '@/server/src/site/site';
import {
  createOf,
  generateLogin,
  rightsIn,
  type SiteControls,
  updateOf,
  write,
} from './siteControls';
import { createSiteNetwork } from './siteNetwork';

interface TestSiteOptions {
  organisation?: string;
  clock?: Clock;
  /** The web build to serve at /app/. */
  webBuildDir?: string;
  /** Also runs an identity provider, on another host name, that knows the logins in `identities`. */
  singleSignOn?: boolean;
}

export type TestSite = Awaited<ReturnType<typeof startTestSite>>;

/** One of the definitions in docs/examples. */
export function exampleApplication(id: string) {
  return readDefinition(join(EXAMPLES_DIR, `${id}.yaml`));
}

/** The real server, licensed and empty, over HTTPS on a free port with a data folder of its own. */
export async function startTestSite(options: TestSiteOptions = {}) {
  const { organisation = 'Test Works', clock = systemClock, webBuildDir } = options;
  const dataDir = await mkdtemp(join(tmpdir(), 'gaugebook-site-'));
  const [certificate, issuer] = await Promise.all([createCertificate(), generateIssuerKeys()]);
  const data = openSite({ dataDir, licenceKey: issuer.publicKey, clock });
  async function licenseFor(days: number) {
    const expiresAt = toInstant(clock.now() + days * DAY);
    await installLicence(data, await issueLicence(issuer.privateKey, { organisation, expiresAt }));
  }
  await licenseFor(365);

  const https = await listenHttps(certificate);
  const url = `https://localhost:${https.port}`;
  const identities = new Map<string, string>();
  const identityHttps = options.singleSignOn ? await listenHttps(certificate) : undefined;
  const identity =
    identityHttps &&
    (await createIdentityProvider({
      issuer: `https://127.0.0.1:${identityHttps.port}`,
      publicUrl: url,
      certificate,
      accepts: (email, password) => identities.get(email) === password,
    }));
  if (identity) identityHttps.server.on('request', identity.app);

  const logger = pino({ level: 'error' });
  const { listener, network } = createSiteNetwork(
    createHttpApp(data, { logger, webBuildDir, oidc: identity?.settings }),
  );
  https.server.on('request', listener);

  const httpsAgent = new Agent({ ca: certificate.authority });
  const serverAt = httpServerAt(systemClock, { httpsAgent, proxy: false });
  const api = serverAt(url);
  const sessionOf = ({ email }: { email: string }) =>
    api.session(startSession(data, requireUser(data, email)).token);

  const controls: SiteControls = {
    api,
    async addUser(displayName, membership) {
      const login = generateLogin(displayName);
      const { id } = await addUser(data, { ...login, ...membership });
      identities.set(login.email, login.password);
      return { id, ...login };
    },
    applyApplication: (input) => storeApplication(data, definitionSchema.parse(input)).application,
    grant: ({ email }, id, rights) => setGrant(data, email, id, rightsIn(rights)),
    addAssets: async (assets) => void (await importAssets(data, assets)),
    expireLicence: () => licenseFor(-1),
    renewLicence: () => licenseFor(365),
    endSessions: ({ email }) => void signOutUser(data, email),
  };

  return {
    ...controls,
    url,
    /** The server's origin, and its identity provider's. */
    origins: identity ? [url, identity.settings.issuer] : [url],
    certificate,
    httpsAgent,
    serverAt,
    dataDir,
    /** For calling the server's own functions. */
    data,
    network,
    /** Passwords at the identity provider, by email. */
    identities,
    sessionOf,
    asset: (code: string) => assetValueOf(data, code),
    createEntry: (user: { email: string }, applicationId: string, values: Values) =>
      write(sessionOf(user), createOf(requireApplication(data, applicationId), values)),
    editEntry: (user: { email: string }, entry: ServerEntry, changes: Values) =>
      write(sessionOf(user), updateOf(entry, { ...entry.values, ...changes })),
    /** The entries that this user may see, with the last one written last. */
    entries: ({ email }: { email: string }) =>
      changesFor(data, requireUser(data, email), { cursor: '', limit: LIMITS.entriesPerPage })
        .entries,
    async close() {
      await Promise.all([https.close(), identityHttps?.close()]);
      data.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
