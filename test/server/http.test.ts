import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { AxiosInstance } from 'axios';
import type { SessionApi } from '@/api/serverApi';
import { LIMITS } from '@/models/protocol';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import {
  addOperator,
  creationHeaders,
  photoOf,
  rawClient,
  sendPartOfPiece,
  TUS,
  TUS_PIECE,
  uploadPhoto,
} from './support/http';

const webBuildDir = mkdtempSync(join(tmpdir(), 'gaugebook-web-'));
let site: TestSite;
let http: AxiosInstance;
let session: SessionApi;
let token: string;

beforeAll(async () => {
  mkdirSync(join(webBuildDir, '_expo'));
  writeFileSync(join(webBuildDir, 'index.html'), '<title>Gaugebook</title>');
  writeFileSync(join(webBuildDir, '_expo', 'index-1a2b.js'), '');
  site = await startTestSite({ webBuildDir });
  const operator = await addOperator(site);
  token = operator.token;
  http = rawClient(site, operator.user);
  session = site.api.session(token);
});
afterAll(async () => {
  await site.close();
  rmSync(webBuildDir, { recursive: true });
});

test('a browser is sent to the web build, which it revalidates but for hashed files', async () => {
  const front = await http.get('/', { headers: { Accept: 'text/html,*/*;q=0.8' } });
  const page = await http.get(front.headers.location);

  expect(page.data).toBe('<title>Gaugebook</title>');
  expect(page.headers['cache-control']).toBe('no-cache');
  expect(page.headers['content-security-policy']).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect((await http.get('/app/_expo/index-1a2b.js')).headers['cache-control']).toContain(
    'immutable',
  );
  expect((await http.get('/app/_expo/gone.js')).status).toBe(404);
});

test.each(['/', '/v1/config', '/v1/nothing'])('%s is JSON that is never cached', async (path) => {
  expect((await http.get(path, { headers: { Accept: '*/*' } })).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': expect.stringContaining('application/json'),
  });
});

test('assets travel compressed', async () => {
  await site.addAssets(
    Array.from({ length: 100 }, (_, n) => ({ code: `P-${n}`, name: 'Pump', area: 'North' })),
  );

  const reply = await http.get('/v1/assets', {
    headers: { 'Accept-Encoding': 'gzip' },
    decompress: false,
  });

  expect(reply.headers['content-encoding']).toBe('gzip');
});

test('a batch past a limit is refused, compressed or not', async () => {
  const body = JSON.stringify({ epoch: 'x'.repeat(LIMITS.bodyBytes), operations: [] });
  const headers = { 'Content-Type': 'application/json' };
  const operations = Array(LIMITS.operationsPerBatch + 1).fill({ opId: 'a' });

  expect(
    [
      await http.post('/v1/entries', body, { headers }),
      await http.post('/v1/entries', gzipSync(body), {
        headers: { ...headers, 'Content-Encoding': 'gzip' },
      }),
      await http.post('/v1/entries', { epoch: '', operations }),
    ].map(({ status, data }) => [status, data.code]),
  ).toEqual([
    [413, 'too_large'],
    [413, 'too_large'],
    [400, 'bad_request'],
  ]);
});

test.each(['text/html', 'image/svg+xml', 'image/jpeg+html'])(
  '%s cannot be uploaded',
  async (mimeType) => {
    await expect(session.beginUpload({ ...photoOf(10), mimeType })).rejects.toMatchObject({
      status: 415,
    });
  },
);

test('a page uploaded as a photo is never served as a page', async () => {
  const { remoteKey } = await uploadPhoto(session, Buffer.from('<script>alert(1)</script>'));

  expect((await http.get(`/v1/media/${remoteKey}`)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'content-disposition': 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('a file is served by range', async () => {
  const { remoteKey } = await uploadPhoto(session, Buffer.from('0123456789'));

  expect(Buffer.from(await session.mediaPiece(remoteKey, 7, 100)).toString()).toBe('789');
  await expect(session.mediaPiece(remoteKey, 10, 1)).rejects.toMatchObject({ status: 416 });
});

test('no tus request changes a finished file', async () => {
  const photo = await uploadPhoto(session, Buffer.from('first'));
  const url = `/v1/uploads/${photo.remoteKey}`;
  const other = Buffer.from('other');

  const replies = [
    await http.post('/v1/uploads', other, { headers: { ...creationHeaders(photo), ...TUS_PIECE } }),
    await http.patch(url, other, { headers: { ...TUS_PIECE, 'Upload-Offset': 0 } }),
    await http.patch(url, other, { headers: { ...TUS_PIECE, 'Upload-Offset': 5 } }),
    await http.delete(url, { headers: TUS }),
    await http.get(url, { headers: TUS }),
  ];

  expect(replies.map(({ status }) => status)).toEqual([400, 409, 413, 404, 404]);
  expect((await http.get(`/v1/media/${photo.remoteKey}`)).data).toBe('first');
});

test.each(['is cut', 'falls silent'])('an upload resumes after a piece that %s', async (fault) => {
  const bytes = randomBytes(2000);
  const photo = photoOf(bytes.length);
  await session.beginUpload(photo);
  const piece = await sendPartOfPiece(site, token, photo, bytes.subarray(0, 500));
  if (fault === 'is cut') piece.destroy();

  expect(await session.uploadOffset(photo.remoteKey)).toBe(500);
  await session.uploadPiece(photo.remoteKey, 500, bytes.subarray(500));

  expect(bytes.equals(await session.mediaPiece(photo.remoteKey, 0, 2000))).toBe(true);
  piece.destroy();
});

test('a large piece at the wrong offset hears why it was refused', async () => {
  const photo = photoOf(9_000_000);
  await session.beginUpload(photo);

  await expect(
    session.uploadPiece(photo.remoteKey, 1, randomBytes(8_000_000)),
  ).rejects.toMatchObject({ status: 409 });
});
