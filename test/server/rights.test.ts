import { randomBytes, randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';
import { ROUTES } from '@/scripts/openapi/routes';
import { storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { siteState } from '@/server/src/site/siteSql';
import { createOf, rightsIn, type TestUser, updateOf } from '@/test/support/siteControls';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import { REQUESTS } from './support/forms';
import { creationHeaders, photoOf, rawClient, TUS, TUS_PIECE, uploadPhoto } from './support/http';

const MEMBERSHIPS = {
  stranger: { groups: ['visitors'], areas: ['Gatehouse'] },
  neighbour: { groups: ['staff'], areas: ['South'] },
  approver: { groups: ['leads'] },
  author: { groups: ['staff'], areas: ['north'] },
};
const CALLERS = ['nobody', ...Object.keys(MEMBERSHIPS)];

/** Stands in the application, the asset, the entry and the file, so that any leak shows. */
const SECRET = 'confidential';

let site: TestSite;
const users: Record<string, TestUser> = {};

beforeAll(async () => {
  site = await startTestSite();
  for (const [name, membership] of Object.entries(MEMBERSHIPS)) {
    users[name] = await site.addUser(name, membership);
  }
  storeApplication(site.data, { ...REQUESTS, icon: SECRET });
  setGrant(site.data, '@staff', REQUESTS.id, rightsIn());
  setGrant(site.data, '@leads', REQUESTS.id, rightsIn('view'));
  await site.addAssets([{ code: 'P-1', name: SECRET, area: 'North' }]);
});
afterAll(() => site.close());

async function authorsWork() {
  const session = site.sessionOf(users.author);
  const photo = await uploadPhoto(session, Buffer.from(SECRET));
  const unfinished = photoOf(4);
  await session.beginUpload(unfinished);
  const entry = await site.createEntry(users.author, REQUESTS.id, {
    note: SECRET,
    photos: [photo],
  });
  return { entry, photo, unfinished };
}

const batch = (operation: object) => ({
  data: { epoch: siteState(site.data).epoch, operations: [operation] },
});

type Request = (work: Awaited<ReturnType<typeof authorsWork>>) => AxiosRequestConfig;

// Outcomes are in the order of CALLERS: `sees` where the reply holds the secret, or else its status.
const TABLE: [route: string, outcomes: string, request?: Request][] = [
  ['GET /', '200 200 200 200 200'],
  [
    'POST /v1/sessions',
    '401 401 401 401 401',
    () => ({ data: { ...users.author, password: 'guess' } }),
  ],
  ['GET /sso/start', '404 404 404 404 404'],
  ['GET /sso/callback', '404 404 404 404 404'],
  ['POST /v1/sessions/sso', '404 404 404 404 404'],
  ['DELETE /v1/sessions/current', '401 204 204 204 204'],
  ['GET /v1/config', '401 200 sees sees sees'],
  ['GET /v1/assets', '401 200 200 sees sees'],
  ['GET /v1/changes', '401 200 200 sees sees'],
  [
    'GET /v1/applications/{id}/older-entries',
    '401 403 200 200 200',
    () => ({ url: `/v1/applications/${REQUESTS.id}/older-entries` }),
  ],
  [
    'POST /v1/entries',
    '401 403 200 403 200',
    () => batch(createOf({ ...REQUESTS, configVersion: 1 }, {})),
  ],
  ['POST /v1/entries', '401 403 403 403 200', ({ entry }) => batch(updateOf(entry, {}))],
  [
    'POST /v1/entries',
    '401 403 403 403 sees',
    ({ entry }) => batch({ ...updateOf(entry, {}), op: 'create' }),
  ],
  [
    'POST /v1/entries',
    '401 403 422 403 200',
    ({ photo }) => batch(createOf({ ...REQUESTS, configVersion: 1 }, { photos: [photo] })),
  ],
  [
    'POST /v1/entries/{id}/transitions',
    '401 403 403 sees 403',
    ({ entry }) => ({
      url: `/v1/entries/${entry.id}/transitions`,
      data: { opId: randomUUID(), transition: 'approve', version: 1 },
    }),
  ],
  [
    'GET /v1/entries/{id}/history',
    '401 403 403 sees sees',
    ({ entry }) => ({ url: `/v1/entries/${entry.id}/history` }),
  ],
  [
    'POST /v1/uploads',
    '401 403 403 403 201',
    ({ unfinished }) => ({ headers: creationHeaders(unfinished) }),
  ],
  ['POST /v1/uploads', '401 403 201 403 201', () => ({ headers: creationHeaders(photoOf(4)) })],
  [
    'HEAD /v1/uploads/{key}',
    '401 403 403 403 200',
    ({ photo }) => ({ url: `/v1/uploads/${photo.remoteKey}`, headers: TUS }),
  ],
  [
    'PATCH /v1/uploads/{key}',
    '401 403 403 403 204',
    ({ unfinished }) => ({
      url: `/v1/uploads/${unfinished.remoteKey}`,
      headers: { ...TUS_PIECE, 'Upload-Offset': 0 },
      data: randomBytes(4),
    }),
  ],
  [
    'GET /v1/media/{key}',
    '401 403 403 sees sees',
    ({ photo }) => ({ url: `/v1/media/${photo.remoteKey}` }),
  ],
];

test('the table has every route', () => {
  expect(new Set(TABLE.map(([route]) => route))).toEqual(new Set(Object.keys(ROUTES)));
});

test.each(TABLE.map(([route, outcomes, request]) => ({ route, outcomes, request })))(
  '$route answers $outcomes',
  async ({ route, outcomes, request }) => {
    const [method, url] = route.split(' ');
    const work = await authorsWork();
    const seen = [];
    for (const caller of CALLERS) {
      const { status, data } = await rawClient(site, users[caller]).request({
        method,
        url,
        ...request?.(work),
      });
      seen.push(
        JSON.stringify(data).includes(SECRET) ? 'sees' : (data.results?.[0].status ?? status),
      );
    }
    expect(seen.join(' ')).toBe(outcomes);
  },
);
