import { randomUUID } from 'node:crypto';
import { MAX_MEDIA_BYTES } from '@/models/media';
import { ERROR_CODES } from '@/models/protocol';
import type { MediaItem } from '@/models/values';
import { createOf, send, write } from '@/test/support/siteControls';
import { bothServers, expectRefusal } from './servers';

const BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 3, 4, 5, 6, 7, 8, 9]);
const remoteKey = randomUUID();
const PHOTO: MediaItem = { remoteKey, kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 10 };

bothServers('resumes an upload where it stopped', async ({ operator }) => {
  expect(await operator.uploadOffset(remoteKey)).toBeNull();
  await operator.beginUpload(PHOTO);
  expect(await operator.uploadPiece(remoteKey, 0, BYTES.slice(0, 4))).toBe(4);

  await operator.beginUpload(PHOTO);

  expect(await operator.uploadOffset(remoteKey)).toBe(4);
  await expectRefusal(operator.uploadPiece(remoteKey, 0, BYTES.slice(0, 4)), 409);
  expect(await operator.uploadPiece(remoteKey, 4, BYTES.slice(4))).toBe(10);
  expect([...(await operator.mediaPiece(remoteKey, 3, 4))]).toEqual([3, 4, 5, 6]);
});

bothServers('accepts an entry only when its files are whole', async ({ readings, operator }) => {
  const save = () => send(operator, createOf(readings, { pressure: 7, photos: [PHOTO] }));
  await operator.beginUpload(PHOTO);
  await operator.uploadPiece(remoteKey, 0, BYTES.slice(0, 9));

  expect(await save()).toMatchObject([
    { status: 422, code: ERROR_CODES.mediaMissing, missingKeys: [remoteKey] },
  ]);

  await operator.uploadPiece(remoteKey, 9, BYTES.slice(9));
  expect(await save()).toMatchObject([{ status: 200, entry: { values: { photos: [PHOTO] } } }]);
});

bothServers('shows a file to those who may view its entry', async (plant) => {
  const { site, readings, operator, join } = plant;
  const colleague = await join('Colleague');
  const download = () => colleague.mediaPiece(remoteKey, 0, 10);
  await operator.beginUpload(PHOTO);
  await operator.uploadPiece(remoteKey, 0, BYTES);
  await expectRefusal(download(), 403);

  await write(operator, createOf(readings, { pressure: 7, photos: [PHOTO] }));
  expect([...(await download())]).toEqual([...BYTES]);

  site.grant(colleague, 'readings', 'none');
  await expectRefusal(download(), 403);
  await expectRefusal(operator.mediaPiece(randomUUID(), 0, 10), 404);
});

bothServers('keeps an upload for its uploader alone', async ({ operator, join }) => {
  const colleague = await join('Colleague');
  await operator.beginUpload(PHOTO);

  await expectRefusal(colleague.beginUpload(PHOTO), 403);
  await expectRefusal(colleague.uploadOffset(remoteKey), 403);
  await expectRefusal(colleague.uploadPiece(remoteKey, 0, BYTES), 403);
  expect(await operator.uploadOffset(remoteKey)).toBe(0);
});

bothServers('refuses a file over the limit before any of it is sent', async ({ operator }) => {
  await expectRefusal(operator.beginUpload({ ...PHOTO, sizeBytes: MAX_MEDIA_BYTES + 1 }), 413);
});
