import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { mediaIn } from '@/models/media';
import type { ServerEntry } from '@/models/protocol';
import type { TestSite } from '@/test/support/testSite';
import type { Phone } from './phone';

/** A 12-megapixel JPEG with enough detail to upload in several pieces once compressed. */
async function cameraPhoto({ page }: Phone) {
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const pen = canvas.getContext('2d')!;
    for (let tile = 0; tile < 200 * 150; tile++) {
      pen.fillStyle = `hsl(${(tile * tile) % 359} 70% ${20 + ((tile * 7) % 61)}%)`;
      pen.fillRect((tile % 200) * 20, Math.floor(tile / 200) * 20, 20, 20);
    }
    return canvas.toDataURL('image/jpeg', 0.7);
  });
  const buffer = Buffer.from(await (await fetch(address)).arrayBuffer());
  return { name: 'image.jpg', mimeType: 'image/jpeg', buffer };
}

/** Takes a photo in the open form, and keeps it. */
export async function attachPhoto(phone: Phone) {
  const photo = await cameraPhoto(phone);
  const [camera] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Photo')]);
  await camera.setFiles(photo);
  await phone.tap('Keep');
  await expect(phone.button('Keep')).toBeHidden();
}

/** The entry's first photo, decoded from the file on the server's disk. */
export async function photoOnServer(site: TestSite, { page }: Phone, entry: ServerEntry) {
  const file = readFileSync(join(site.data.mediaDir, mediaIn(entry.values)[0]!.remoteKey));
  const size = await page.evaluate(async (bytes) => {
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return { width, height };
  }, new Uint8Array(file));
  return { ...size, sizeBytes: file.length };
}
