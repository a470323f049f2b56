import { randomBytes } from 'node:crypto';
import { mediaIn } from '@/models/media';
import { DAY, MINUTE } from '@/models/time';
import { callsTo, entry, fill, save, setScene, statuses } from './scene';

const scene = setScene();
const onServer = () => scene.world.server.entriesFor('day');
const filesOnServer = () =>
  onServer().flatMap(({ values }) =>
    mediaIn(values).map(({ remoteKey }) => scene.world.server.files().get(remoteKey)!),
  );

test('A big upload never ends: plain entries pass it, and it resumes where it was cut', async () => {
  const { phone, wait } = scene;
  const video = randomBytes(90_000_000);
  let sent = 0;
  phone.link.faultFor = (call, [, , piece]) => {
    if (call !== 'uploadPiece') return undefined;
    sent += (piece as Uint8Array).length;
    return { requestDelay: (piece as Uint8Array).length / 1000 };
  };
  await save(phone, { files: [video] });
  for (let n = 0; n < 5; n += 1) await save(phone, { reading: n });
  await wait();
  expect(onServer()).toHaveLength(5);

  while (sent < video.length * 0.97) await wait(500);
  await phone.launch();
  await wait(MINUTE);
  expect(video.equals(filesOnServer()[0]!)).toBe(true);
  // Only the piece that was on its way goes twice.
  expect(sent).toBeLessThanOrEqual(video.length + 2 ** 21);
});

test('Entry without its photos: not synced until all 20 are whole', async () => {
  const { phone, wait } = scene;
  const files = Array.from({ length: 20 }, () => randomBytes(1000));
  let piece = 0;
  phone.link.faultFor = (call, args) => {
    if (call !== 'uploadPiece') return undefined;
    piece += 1;
    if (piece !== 13) return piece === 7 && { failure: 503 };
    args[2] = (args[2] as Uint8Array).subarray(0, 400);
    return { failure: 'cut', arrives: true };
  };
  await save(phone, { files });
  await wait(70_000);
  expect(piece).toBe(13);
  expect(onServer()).toEqual([]);
  expect(await statuses(phone)).toEqual(['pending']);

  await wait(MINUTE);
  expect(filesOnServer()).toEqual(files);
  expect(await statuses(phone)).toEqual(['synced']);
});

test('a 21st attachment and a long or large video are refused', async () => {
  const { phone } = scene;
  const editor = await fill(phone, { files: Array(19).fill(randomBytes(10)) });
  const video = phone.device.captureOf(randomBytes(10), 'video');
  await expect(editor.keep('photos', { ...video, durationMs: 61_000 })).rejects.toThrow(
    'at most 60 seconds',
  );
  await expect(editor.keep('photos', { ...video, sizeBytes: 110e6 })).rejects.toThrow(
    'at most 100 MB',
  );
  await editor.keep('photos', { ...video, durationMs: 60_040 });
  await expect(editor.capture('photos', 'photo')).rejects.toThrow('at most 20 attachments');
});

test('Photos overwrite each other: three captures of one name keep their own bytes', async () => {
  const files = [randomBytes(100), randomBytes(100), randomBytes(100)];
  await save(scene.phone, { files });
  await scene.wait();
  expect(filesOnServer()).toEqual(files);
});

test('Photos missing on a second phone: a colleague sees the photo, and their edit keeps it', async () => {
  const { world, phone, wait } = scene;
  const photo = randomBytes(400_000);
  const entryId = await save(phone, { files: [photo] });
  await wait();
  const other = await world.addPhone('night');
  await save(other, { note: 'Checked' }, { entryId });
  await wait();
  const { attachments, profileId } = other.workspace();
  const [item] = mediaIn((await entry(other, entryId)).values);
  expect(await attachments.localUri(item!)).toBeNull();
  await world.finish(attachments.download(entryId, item!, () => undefined));

  expect([...other.device.filesOf(profileId).values()].map((bytes) => photo.equals(bytes))).toEqual(
    [true],
  );
  expect(onServer()).toMatchObject([{ version: 2, values: { note: 'Checked', photos: [item] } }]);
  expect(callsTo(other, 'beginUpload')).toEqual([]);
});

test('The camera kills the app: the draft is whole, and the photo is recovered', async () => {
  const { phone, wait } = scene;
  const photo = phone.device.captureOf(randomBytes(100));
  const capture = jest.fn(() => new Promise<never>(() => undefined));
  Object.assign(phone.device.camera, { capture, recoverCapture: async () => photo });
  const values = { note: 'Hot', reading: 86.5, seal: 'Dry' };
  const editor = await fill(phone, values);
  for (let tap = 0; tap < 3; tap += 1) void editor.capture('photos', 'photo');
  await wait(0);
  expect(capture).toHaveBeenCalledTimes(1);
  await phone.launch();

  const { entryId } = editor;
  expect(await entry(phone, entryId)).toMatchObject({ status: 'draft', values });
  const { takeInterruptedCapture } = phone.workspace().attachments;
  expect(await takeInterruptedCapture()).toEqual({
    applicationId: 'log',
    entryId,
    fieldKey: 'photos',
    capture: photo,
  });
  expect(await takeInterruptedCapture()).toBeNull();
});

test('An update loses unsent photos: a file that is gone is named, and can be removed', async () => {
  const { phone, wait } = scene;
  phone.setOnline(false);
  const kept = randomBytes(100);
  const entryId = await save(phone, { files: [kept, randomBytes(100)] });
  const [first, second] = mediaIn((await entry(phone, entryId)).values);
  phone.device.filesOf(phone.workspace().profileId).delete(`${second!.remoteKey}.jpg`);
  await phone.launch();
  phone.setOnline(true);
  await wait();
  expect(await entry(phone, entryId)).toMatchObject({
    status: 'error',
    lastError: 'Photo 2 in Photos is no longer on this phone. Remove it and save again.',
  });

  await save(phone, { photos: [first] }, { entryId });
  await wait();
  expect(filesOnServer()).toEqual([kept]);
});

test('A full disk: a photo that cannot be copied is not attached', async () => {
  const { phone } = scene;
  const editor = await fill(phone, { note: 'Typed' });
  phone.disk.writesUntilFull = 1;
  await expect(editor.keep('photos', phone.device.captureOf(randomBytes(10)))).rejects.toThrow(
    'disk is full',
  );
  expect(editor.form.store.getState().inputs).toEqual({ note: 'Typed' });
});

test("a synced photo leaves the phone after 14 days, and a draft's never does", async () => {
  const { world, phone, wait } = scene;
  await save(phone, { files: [randomBytes(10)] });
  await (await fill(phone, { files: [randomBytes(10)] })).close();
  await wait();
  const files = phone.device.filesOf(phone.workspace().profileId);
  const heldAfter = async (days: number) => {
    world.clock.set(world.clock.now() + days * DAY);
    await world.finish(phone.workspace().syncNow());
    return files.size;
  };
  expect([await heldAfter(13), await heldAfter(2)]).toEqual([2, 1]);
});

test('Sync now lasts until the queue is sent, though a newer sync takes over its upload', async () => {
  const { world, phone, wait } = scene;
  await save(phone, { files: [randomBytes(10_000_000)] });
  const whenOver = phone
    .workspace()
    .syncNow()
    .then(() => statuses(phone));
  await wait(500);
  void phone.workspace().syncNow();
  expect(await world.finish(whenOver)).toEqual(['synced']);
});
