import { truncateSync, writeFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { MAX_MEDIA_BYTES } from '@/models/media';
import type { Phone } from './phone';

// WebM's length of one tick: a millisecond as recorded, and nearly seventeen once stretched.
const TICK_AS_RECORDED = Buffer.from('2ad7b1830f4240', 'hex');
const TICK_STRETCHED = Buffer.from('2ad7b183ffffff', 'hex');

async function recordSixSeconds({ page }: Phone) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const brush = canvas.getContext('2d', { alpha: false })!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise<BlobEvent>((resolve) =>
      recorder.addEventListener('dataavailable', resolve),
    );
    recorder.start();
    for (let frame = 0; frame < 30; frame++) {
      brush.fillStyle = `hsl(${frame * 12} 50% 50%)`;
      brush.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 200));
    }
    recorder.stop();
    return new Uint8Array(await (await recorded).data.arrayBuffer());
  });
  return Buffer.from(bytes);
}

function fileOf(name: string, bytes: Buffer) {
  const file = test.info().outputPath(`${name}.webm`);
  writeFileSync(file, bytes);
  return file;
}

/** Playable files: one within the limits, one over a minute, and one over the size limit. */
export async function videoFiles(phone: Phone) {
  const clip = await recordSixSeconds(phone);
  const stretched = Buffer.from(clip);
  stretched.set(TICK_STRETCHED, clip.indexOf(TICK_AS_RECORDED));

  const padding = Buffer.from(`ec01${MAX_MEDIA_BYTES.toString(16).padStart(14, '0')}`, 'hex');
  const tooLarge = fileOf('large', Buffer.concat([clip, padding]));
  truncateSync(tooLarge, clip.length + padding.length + MAX_MEDIA_BYTES);
  return { short: fileOf('short', clip), tooLong: fileOf('long', stretched), tooLarge };
}
