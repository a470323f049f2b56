import { randomUUID } from 'node:crypto';
import { ApiError } from '@/api/apiError';
import type { ServerApi, SessionApi } from '@/api/serverApi';
import { type Application, isVisibleOnPhone } from '@/models/application';
import type { AssetRow } from '@/models/asset';
import { mediaIn } from '@/models/media';
import { MESSAGES } from '@/models/messages';
import { ERROR_CODES, PRODUCT, PROTOCOL_VERSION } from '@/models/protocol';
import { type Clock, DAY, systemClock, toInstant } from '@/models/time';
import { definitionSchema } from '@/server/src/admin/definitions/definitionSchema';
import { type Caller, createFakeEntries } from './fakeEntries';
import { createFakeLink } from './fakeLink';
import { createFakeUploads } from './fakeUploads';
import { generateLogin, rightsIn, type SiteControls, type TestUser } from './siteControls';

type Account = Caller & { login: TestUser; areas: string[] };

/**
 * A server in memory. Set `faults` at any time to make it slow, unreachable, refusing (403) or
 * conflicting. It has no single sign-on, and sends every entry however old.
 */
export function createFakeServer(clock: Clock = systemClock) {
  const faults = { delayMs: 0, unreachable: false, forbidden: false, conflicting: false };
  const [instanceId, epoch] = [randomUUID(), randomUUID()];
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Account>();
  const definitions: Application[] = [];
  const assets = new Map<string, AssetRow>();
  let assetDbVersion = 0;
  let licensed = true;

  function application(id: string, configVersion?: number) {
    const versions = definitions.filter((definition) => definition.id === id);
    return versions.find((version) => version.configVersion === configVersion) ?? versions.at(-1);
  }
  const overLink = createFakeLink(clock, faults);
  const uploads = createFakeUploads();
  const entries = createFakeEntries({ clock, application, holdsFile: uploads.isWhole });

  function requireLicence() {
    if (!licensed) throw ApiError.refused(402, 'licence', MESSAGES.licenceInvalid);
  }

  function configOf({ grants, groups }: Account) {
    const permissions = [...grants.values()].filter((grant) =>
      isVisibleOnPhone(application(grant.applicationId)!, grant),
    );
    const applications = permissions.map((grant) => application(grant.applicationId)!);
    const config = { applications, permissions, groups };
    return { ...config, configTag: JSON.stringify(config) };
  }

  function session(token: string, signal?: AbortSignal): SessionApi {
    const read = <Args extends unknown[], Reply>(work: (user: Account, ...args: Args) => Reply) =>
      overLink((...args: Args) => {
        const user = sessions.get(token);
        if (!user) throw ApiError.refused(401, 'signed_out', 'Sign in again');
        return work(user, ...args);
      }, signal);
    const write: typeof read = (work) =>
      read((user, ...args) => {
        requireLicence();
        return work(user, ...args);
      });

    return {
      signOut: read(() => void sessions.delete(token)),
      config: read(configOf),
      assets: read(({ areas }, { cursor, limit }) => {
        const [version, start = 0] = cursor ? cursor.split(':').map(Number) : [assetDbVersion];
        if (version !== assetDbVersion) {
          throw ApiError.refused(409, ERROR_CODES.registerChanged, 'The register changed');
        }
        const all = [...assets.values()].filter((row) => !areas.length || areas.includes(row[3]));
        const end = start + limit;
        const page = { rows: all.slice(start, end), cursor: `${version}:${end}` };
        return { ...page, assetDbVersion, total: all.length, more: end < all.length };
      }),
      changes: read((user, { cursor, limit }) => {
        const unseen = entries.visibleTo(user).filter(({ sequence }) => sequence > Number(cursor));
        const page = unseen.slice(0, limit);
        const { configTag, applications } = configOf(user);
        return {
          epoch,
          scope: JSON.stringify([applications.map((app) => [app.id, app.visibility]), user.areas]),
          configTag,
          assetDbVersion,
          entries: page.map(({ entry }) => entry),
          cursor: String(page.at(-1)?.sequence ?? cursor),
          more: unseen.length > limit,
        };
      }),
      olderEntries: read(() => ({ epoch, entries: [], cursor: '', more: false })),
      sendEntries: write((user, batch) => {
        if (batch.epoch !== epoch)
          throw ApiError.refused(409, ERROR_CODES.epochChanged, 'Restored');
        const caller = faults.forbidden ? { ...user, grants: new Map() } : user;
        if (faults.conflicting) batch.operations.forEach(({ id }) => entries.editElsewhere(id));
        return { results: batch.operations.map((operation) => entries.answer(caller, operation)) };
      }),
      transition: write((user, id, ask) => ({ epoch, entry: entries.transition(user, id, ask) })),
      history: read((user, id) => ({ versions: entries.history(user, id) })),
      beginUpload: write(({ person }, file) => uploads.begin(person.id, file)),
      uploadOffset: read(({ person }, key) => uploads.offset(person.id, key)),
      uploadPiece: write(({ person }, key, at, piece) => uploads.append(person.id, key, at, piece)),
      mediaPiece: read((user, key, offset, length) => {
        const shown = entries.visibleTo(user).flatMap(({ entry }) => mediaIn(entry.values));
        const isShared = shown.some(({ remoteKey }) => remoteKey === key);
        const file = uploads.read(user.person.id, key, isShared);
        return Uint8Array.from(file.subarray(offset, offset + length));
      }),
    };
  }

  const api: ServerApi = {
    status: overLink(() => ({
      product: PRODUCT,
      protocol: PROTOCOL_VERSION,
      instanceId,
      organisation: 'Test Works',
      serverVersion: '1.0.0',
      licenceStatus: licensed ? 'valid' : 'expired',
      licenceExpiresAt: toInstant(clock.now() + (licensed ? 365 : -1) * DAY),
      serverTime: toInstant(clock.now()),
      sso: false,
    })),
    signIn: overLink((credentials) => {
      requireLicence();
      const user = accounts.get(credentials.email.trim().toLowerCase());
      if (user?.login.password !== credentials.password) {
        throw ApiError.refused(401, 'wrong_login', 'Wrong email or password');
      }
      const token = randomUUID();
      sessions.set(token, user);
      return { token, user: { ...user.person, email: user.login.email } };
    }),
    ssoAddress: (start) => `https://plant.example/sso/start?${new URLSearchParams(start)}`,
    signInWithCode: overLink(() => {
      throw ApiError.refused(404, 'not_found', 'Single sign-on is not set up');
    }),
    session,
  };

  const controls: SiteControls = {
    api,
    async addUser(displayName, { groups = [], areas = [] } = {}) {
      const person = { id: randomUUID(), displayName };
      const login = { ...person, ...generateLogin(displayName) };
      accounts.set(login.email, { person, login, groups, areas, grants: new Map() });
      return login;
    },
    applyApplication(input) {
      const configVersion = (application(input.id)?.configVersion ?? 0) + 1;
      const applied = { ...definitionSchema.parse(input), serverId: instanceId, configVersion };
      definitions.push(applied);
      return applied;
    },
    grant({ email }, applicationId, rights) {
      accounts.get(email)?.grants.set(applicationId, { applicationId, ...rightsIn(rights) });
    },
    async addAssets(added) {
      for (const { code, name, area, parent = null, active = true } of added) {
        assets.set(code, [code, code, name, area, parent, active]);
      }
      assetDbVersion += 1;
    },
    expireLicence: async () => void (licensed = false),
    renewLicence: async () => void (licensed = true),
    endSessions({ id }) {
      for (const [token, user] of sessions) if (user.person.id === id) sessions.delete(token);
    },
  };
  return { ...controls, faults };
}
