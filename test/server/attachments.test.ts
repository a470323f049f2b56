import { DAY } from '@/models/time';
import { requireViewableMedia } from '@/server/src/media/attachments';
import { beginUpload, clearAbandonedUploads, resumeUpload } from '@/server/src/media/uploads';
import { createOf, updateOf } from '@/test/support/siteControls';
import { photoOf } from './support/http';
import { memorySite } from './support/memorySite';

test('an entry is refused with the key of each file that its author has not sent whole', async () => {
  const { readings, day, night, send, upload } = await memorySite();
  const lacking = [photoOf(10), upload(day, 9), upload(night), { ...upload(day), sizeBytes: 11 }];

  expect(send(day, createOf(readings, { photos: [upload(day), ...lacking] }))).toMatchObject([
    { status: 422, code: 'media_missing', missingKeys: lacking.map((file) => file.remoteKey) },
  ]);
});

test("an entry's files are flushed as it is accepted", async () => {
  const { readings, day, write, upload, flushed } = await memorySite();
  const photo = upload(day);

  write(day, createOf(readings, { photos: [photo], removedField: [photo] }));

  expect(flushed).toEqual([photo.remoteKey]);
});

test('a colleague may put back a file that the entry once held, but not move it elsewhere', async () => {
  const { site, readings, day, night, send, write, upload } = await memorySite();
  const photo = upload(day);
  const emptied = write(day, updateOf(write(day, createOf(readings, { photos: [photo] })), {}));

  expect(requireViewableMedia(site, night, photo.remoteKey).sizeBytes).toBe(10);
  expect(
    send(night, updateOf(emptied, { photos: [photo] }), createOf(readings, { photos: [photo] })),
  ).toMatchObject([{ status: 200 }, { status: 422 }]);
});

test('an attached file cannot be replaced', async () => {
  const { site, readings, day, write, upload, fileSizes } = await memorySite();
  const photo = upload(day);
  write(day, createOf(readings, { photos: [photo] }));

  expect(() => beginUpload(site, day, { ...photo, sizeBytes: 5 })).toThrow('already holds');
  beginUpload(site, day, { ...photo, mimeType: 'video/mp4' });
  expect(fileSizes.get(photo.remoteKey)).toBe(10);
  expect(requireViewableMedia(site, day, photo.remoteKey).mimeType).toBe('image/jpeg');
});

test('uploads untouched for a week are cleared, unless an entry holds them', async () => {
  const { site, readings, day, write, upload, wait, fileSizes } = await memorySite();
  const [attached, resumed, unused] = [upload(day), upload(day, 3), upload(day), upload(day, 3)];
  write(day, createOf(readings, { photos: [attached] }));
  beginUpload(site, day, attached);
  wait(6 * DAY);
  resumeUpload(site, day, resumed.remoteKey);
  wait(2 * DAY);

  expect(clearAbandonedUploads(site)).toBe(2);
  expect([...fileSizes.keys()]).toEqual([attached.remoteKey, resumed.remoteKey]);
  expect(() => resumeUpload(site, day, unused.remoteKey)).toThrow('no such upload');
});
