import { readFileSync, writeFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import type { PhoneOptions } from './phone';

const [WIDTH, HEIGHT] = [640, 480];
const CODE_SIDE = 300;
const [PAPER, NO_COLOUR] = [255, 128];

type Format = 'QRCode' | 'DataMatrix' | 'Code128';

/** One byte of brightness per pixel, with the code in the middle. */
async function pictureOf(code: string, format: Format) {
  // Given the bytes, the library does not fetch them from its CDN.
  const wasm = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const { symbol, error } = await writeBarcode(code, { format });
  if (error) throw new Error(error);

  const side = Math.ceil(CODE_SIDE / symbol.width) * symbol.width;
  const [left, top] = [Math.floor((WIDTH - side) / 2), Math.floor((HEIGHT - side) / 2)];
  const picture = Buffer.alloc(WIDTH * HEIGHT, PAPER);
  for (let y = 0; y < side; y++) {
    const row = Math.floor((y * symbol.height) / side) * symbol.width;
    for (let x = 0; x < side; x++) {
      const column = Math.floor((x * symbol.width) / side);
      picture[(top + y) * WIDTH + left + x] = symbol.data[row + column]!;
    }
  }
  return picture;
}

/** Options for a phone whose camera is allowed, and always points at this code. */
export async function cameraShowing(
  code: string,
  format: Format = 'QRCode',
): Promise<PhoneOptions> {
  const video = test.info().outputPath(`${encodeURIComponent(code)}.y4m`);
  writeFileSync(
    video,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
      await pictureOf(code, format),
      Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
    ]),
  );
  return {
    permissions: ['camera'],
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
  };
}
