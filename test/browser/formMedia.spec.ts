import { statSync } from 'node:fs';
import { TOO_MANY_ATTACHMENTS } from '@/models/media';
import { expect, test } from './support/fixtures';
import { defineForm, NOTE, openCamera } from './support/forms';
import { attachPhoto } from './support/photos';
import { row, save } from './support/steps';
import { videoFiles } from './support/videos';

const FIELDS = [NOTE, { key: 'media', label: 'Media', type: 'media' as const }];

test('a video over 60 seconds or 100 MB is refused, and a short one is kept', async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, FIELDS);
  await form.openList(phone);
  const videos = await videoFiles(phone);
  await phone.tap('New entry');
  await (await openCamera(phone, 'Video')).setFiles(videos.tooLong);
  await phone.sees('A video can be at most 60 seconds long');

  await (await openCamera(phone, 'Video')).setFiles(videos.short);
  await (await openCamera(phone, 'Retake')).setFiles(videos.tooLarge);
  await phone.sees('A video can be at most 100 MB');
  await phone.tap('Keep');
  await phone.tap('Video 1, Pending');
  await expect(phone.page.locator('video')).toHaveJSProperty('videoWidth', 300);
  await phone.expectAccessible();
  await phone.tap('Close');
  await save(phone);
  await form.expectOnServer({
    media: [expect.objectContaining({ kind: 'video', sizeBytes: statSync(videos.short).size })],
  });
});

test('a photo whose file is gone is named on its entry, and can be removed', async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, FIELDS);
  await form.openList(phone);
  await phone.goOffline();
  await phone.tap('New entry');
  await phone.fill({ Note: 'Cracked guard' });
  await attachPhoto(phone);
  await phone.expectAccessible();
  await save(phone);

  await phone.page.evaluate(async () => {
    const { name } = (await indexedDB.databases()).find((db) => db.name?.includes('media'))!;
    const opening = indexedDB.open(name!);
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const store = opening.result.objectStoreNames[0]!;
    const clearing = opening.result.transaction(store, 'readwrite');
    clearing.objectStore(store).clear();
    await new Promise((resolve) => clearing.addEventListener('complete', resolve));
  });
  await phone.goOnline();
  await expect(row(phone, 'Cracked guard')).toContainText('Error');
  await row(phone, 'Cracked guard').click();
  await phone.sees('Photo 1 in Media is no longer on this phone. Remove it and save again.');
  await phone.tap('Photo 1, Missing');
  await phone.tap('Remove photo');
  await phone.tap('Remove');
  await save(phone);
  await form.expectOnServer({ note: 'Cracked guard' });
});

test('a 21st attachment is refused until one is removed', async ({ site, phone }) => {
  const form = await defineForm(site, FIELDS);
  await form.openList(phone);
  await phone.tap('New entry');
  const attach = async () => {
    await (await openCamera(phone, 'Photo')).setFiles('assets/icon.png');
    await phone.tap('Keep');
  };
  for (let count = 0; count < 20; count++) await attach();

  await phone.tap('Photo');
  await phone.sees(TOO_MANY_ATTACHMENTS);
  await expect(phone.text('Remove one to add another.')).toBeInViewport();

  await phone.tap('Photo 20, Pending');
  await phone.tap('Remove photo');
  await phone.tap('Remove');
  await attach();
  await expect(phone.text(TOO_MANY_ATTACHMENTS)).toBeHidden();
  await save(phone);
  await form.expectOnServer({ media: Array(20).fill(expect.objectContaining({ kind: 'photo' })) });
});
