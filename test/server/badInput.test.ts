import { randomBytes, randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import * as fc from 'fast-check';
import { batchReplySchema, errorSchema, type ServerEntry } from '@/models/protocol';
import type { MediaItem } from '@/models/values';
import { ROUTES } from '@/scripts/openapi/routes';
import { storeApplication } from '@/server/src/applications/applications';
import { writeCursor } from '@/server/src/cursor';
import { siteState } from '@/server/src/site/siteSql';
import { allPages, createOf, type TestUser } from '@/test/support/siteControls';
import { exampleApplication, startTestSite, type TestSite } from '@/test/support/testSite';
import { REQUESTS } from './support/forms';
import { creationHeaders, rawClient, TUS_PIECE, uploadPhoto } from './support/http';

const SEED = 20_270_108;
const PAGE = { cursor: '', limit: 1 };

let site: TestSite;
let user: TestUser;
let entry: ServerEntry;
let photo: MediaItem;
let positions: object[];

beforeAll(async () => {
  site = await startTestSite({ singleSignOn: true });
  user = await site.addUser('Operator');
  storeApplication(site.data, REQUESTS);
  site.grant(user, REQUESTS.id);
  await site.addAssets([{ code: 'P-1', name: 'Pump', area: 'North' }]);
  const session = site.sessionOf(user);
  photo = await uploadPhoto(session, randomBytes(100));
  entry = await site.createEntry(user, REQUESTS.id, { photos: [photo] });
  const pages = [
    session.assets(PAGE),
    session.changes(PAGE),
    session.olderEntries(REQUESTS.id, PAGE),
  ];
  positions = (await Promise.all(pages)).map(({ cursor }) =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
});
afterAll(() => site.close());

const awkwardText = fc.constantFrom(
  '',
  '0',
  '-1',
  '1.5',
  '1e21',
  '9'.repeat(30),
  '__proto__',
  "' OR 1 --",
  '../../gaugebook.db',
  'x'.repeat(1000),
);
const headerText = fc.oneof(awkwardText, fc.string(), fc.nat().map(String));
const anyValue = fc.oneof(
  awkwardText,
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }),
  fc.constantFrom(null, -1, 2 ** 53, 1e308, '\0', '9999-12-31T23:59:59-12:00', [{}], [null]),
);

/** A valid object with up to two of its properties spoilt or left out. */
function spoilt(valid: object, replacement: fc.Arbitrary<unknown> = anyValue) {
  const change = fc.tuple(
    fc.constantFrom(...Object.keys(valid)),
    fc.option(replacement, { nil: undefined }),
  );
  return fc
    .array(change, { maxLength: 2 })
    .map((changes) => ({ ...valid, ...Object.fromEntries(changes) }));
}

const batchOf = (operation: object) => ({
  epoch: siteState(site.data).epoch,
  operations: [{ ...operation, opId: randomUUID() }],
});

function bodyFor(route: string) {
  const operation = createOf({ ...REQUESTS, configVersion: 1 }, {});
  const nearlyValid: Record<string, fc.Arbitrary<unknown>> = {
    'POST /v1/sessions': spoilt({ email: user.email, password: '' }),
    'POST /v1/sessions/sso': spoilt({ code: 'a', codeVerifier: 'v'.repeat(43) }),
    'POST /v1/entries': fc.oneof(spoilt(batchOf(operation)), spoilt(operation).map(batchOf)),
    'POST /v1/entries/{id}/transitions': fc
      .uuid()
      .chain((opId) =>
        spoilt({ opId, transition: 'resubmit', version: 1, baseOpId: entry.opId, comment: 'Done' }),
      ),
  };
  const json = (nearlyValid[route] ?? anyValue).map((value) => Buffer.from(JSON.stringify(value)));
  return fc.oneof(
    { weight: 5, arbitrary: json },
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
}

function requestFor(route: string) {
  const [method, path] = route.split(' ');
  const known = path.includes('{key}')
    ? photo.remoteKey
    : path.includes('/entries/')
      ? entry.id
      : REQUESTS.id;
  const segment = fc.oneof(
    { weight: 4, arbitrary: fc.constant(known) },
    fc.constantFrom('%', '%00', '%E0%A4%A', randomUUID()),
    headerText.map((text) => `x${encodeURIComponent(text)}`),
  );
  const cursor = fc
    .constantFrom(...positions)
    .chain((position) => spoilt(position).map(writeCursor));
  const query = {
    limit: '5',
    redirectUri: 'gaugebook://sso',
    state: 's',
    codeChallenge: 'c'.repeat(43),
  };
  const headers = path.includes('uploads')
    ? {
        ...creationHeaders(photo),
        ...(method === 'PATCH' && TUS_PIECE),
        'Upload-Offset': 100,
        'Upload-Defer-Length': undefined,
        'Upload-Concat': undefined,
      }
    : {
        'Content-Type': 'application/json',
        'Content-Encoding': 'identity',
        Accept: '*/*',
        Range: 'bytes=0-5',
        'If-Match': undefined,
      };
  return fc.record({
    method: fc.constant(method),
    url: segment.map((text) => path.replace(/\{\w+\}/, text)),
    params: cursor.chain((text) => spoilt({ ...query, cursor: text }, headerText)),
    headers: spoilt(
      headers,
      fc.oneof(headerText, fc.constantFrom('1', 'partial', 'gzip', 'bytes=900-')),
    ),
    data: ['POST', 'PATCH'].includes(method) ? bodyFor(route) : fc.constant(undefined),
  });
}

test.each(Object.keys(ROUTES))('%s answers bad input clearly, and never fails', async (route) => {
  // One connection throughout, so that a refusal which leaves it unusable shows.
  const httpsAgent = new Agent({ ca: site.certificate.authority, keepAlive: true });
  const property = fc.asyncProperty(requestFor(route), async (request) => {
    const { status, data, headers } = await rawClient(site, user).request({
      ...request,
      httpsAgent,
    });
    expect(status).toBeLessThan(500);
    if (status < 400 || 'tus-resumable' in headers) return;
    expect(headers['content-type']).toContain('application/json');
    if (request.method !== 'HEAD') expect(errorSchema.parse(data).message).not.toBe('');
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('whatever values are accepted, every phone can still read the changes', async () => {
  const application = site.applyApplication(exampleApplication('safety-inspection'));
  const fieldDefs = application.fieldDefs.map((field) => ({ ...field, required: false }));
  const lenient = storeApplication(site.data, { ...application, fieldDefs }).application;
  site.grant(user, lenient.id);
  const http = rawClient(site, user);
  const key = fc.oneof(fc.constantFrom(...fieldDefs.map((field) => field.key)), awkwardText);
  const accepted = [entry];

  const values = fc.dictionary(key, fc.oneof(anyValue, fc.constant('\ud83d')), { maxKeys: 3 });
  const property = fc.asyncProperty(values, async (given) => {
    const { data } = await http.post('/v1/entries', batchOf(createOf(lenient, given)));
    const [result] = batchReplySchema.parse(data).results;
    expect([200, 422]).toContain(result.status);
    if (result.status === 200) accepted.push(result.entry);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });

  const session = site.sessionOf(user);
  const pages = await allPages((cursor) => session.changes({ cursor, limit: 50 }));
  expect(accepted.length).toBeGreaterThan(25);
  expect(pages.flatMap((page) => page.entries)).toEqual(expect.arrayContaining(accepted));
});
