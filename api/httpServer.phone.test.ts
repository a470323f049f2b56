import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { ServerApi } from '@/api/serverApi';
import { systemClock } from '@/models/time';

const ADDRESS = 'https://plant.example';
const TUS = { 'Tus-Resumable': '1.0.0' };

// axios looks for XMLHttpRequest as it loads, so React Native's own has to be there first.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const server: ServerApi = jest.requireActual('./httpServer').httpServerAt(systemClock)(ADDRESS);
const session = server.session('token');

interface Sent {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: object;
}

/** Plays the system's side of the next request, and gives what it was handed. */
function answerWith({ status = 200, headers = {}, body = '', error = '' }) {
  const sent: Partial<Sent> = {};
  function answer(id: number, request: Sent) {
    Object.assign(sent, request);
    setTimeout(() => {
      if (!error) {
        DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
        DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
      }
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, error, false]);
    });
  }
  function onIos(request: Sent, created: (id: number) => void) {
    created(1);
    answer(1, request);
  }
  function onAndroid(method: string, url: string, id: number, pairs: string[][], data: object) {
    answer(id, { method, url, headers: Object.fromEntries(pairs), data });
  }
  NativeModules.Networking.sendRequest.mockImplementationOnce(
    Platform.OS === 'ios' ? onIos : onAndroid,
  );
  return sent;
}

test("the system's reason for a failure is passed on", async () => {
  answerWith({ error: 'The certificate is not trusted' });

  await expect(server.status()).rejects.toMatchObject({
    kind: 'unreachable',
    detail: 'The certificate is not trusted',
  });
});

test('a download that is cut off counts as unreachable', async () => {
  answerWith({ error: 'Connection reset' });

  await expect(session.mediaPiece('key', 0, 3)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('an upload begins with text headers and no content type', async () => {
  const sent = answerWith({ status: 201, headers: TUS });
  await session.beginUpload({
    remoteKey: 'key',
    kind: 'photo',
    mimeType: 'image/jpeg',
    sizeBytes: 3,
  });

  expect(sent.headers).toMatchObject({ 'upload-length': '3' });
  expect(sent.headers).not.toHaveProperty('content-type');
});

test('the first piece of an upload goes as its bytes, at offset 0', async () => {
  const sent = answerWith({ status: 204, headers: { ...TUS, 'Upload-Offset': '3' } });

  expect(await session.uploadPiece('key', 0, Uint8Array.of(1, 2, 255))).toBe(3);
  expect(sent).toMatchObject({
    method: 'PATCH',
    headers: { 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' },
    data: { base64: 'AQL/' },
  });
});

test('an unknown upload is told by its headers alone', async () => {
  answerWith({ status: 404, headers: TUS });

  expect(await session.uploadOffset('key')).toBeNull();
});

test('a range of a file arrives as its bytes', async () => {
  const sent = answerWith({ status: 206, body: 'AQL/' });

  expect([...(await session.mediaPiece('key', 4, 3))]).toEqual([1, 2, 255]);
  expect(sent.headers).toMatchObject({ range: 'bytes=4-6' });
});
