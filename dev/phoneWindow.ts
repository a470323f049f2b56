import { spawn } from 'node:child_process';
import type { Certificate } from './certificate';
import { chromiumTrusting, PHONE_SIZE } from './chromium';

export function hasDisplay(): boolean {
  return (
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY)
  );
}

/** Opens the app in a Chromium of its own, which closes when this process ends. */
export function openPhoneWindow(address: string, certificate: Certificate, folder: string): void {
  const explain = (error: unknown): void =>
    console.log(`No window was opened. ${(error as Error).message}`);
  try {
    const { executablePath, args } = chromiumTrusting(certificate);
    const chromium = spawn(
      executablePath,
      [
        ...args,
        `--user-data-dir=${folder}`,
        `--window-size=${PHONE_SIZE.width},${PHONE_SIZE.height}`,
        '--no-first-run',
        '--no-default-browser-check',
        '--disable-background-networking',
        `--app=${address}`,
      ],
      { stdio: 'ignore' },
    );
    chromium.once('error', explain);
    process.once('exit', () => chromium.kill());
  } catch (error) {
    explain(error);
  }
}
