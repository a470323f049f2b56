import which from 'which';
import { type Certificate, spkiFingerprint } from './certificate';

export const PHONE_SIZE = { width: 390, height: 844 };

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** How to start the system's Chromium so that it trusts this one certificate. */
export function chromiumTrusting(certificate: Certificate): {
  executablePath: string;
  args: string[];
} {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or name it in CHROMIUM_PATH.');
  }
  const args = [`--ignore-certificate-errors-spki-list=${spkiFingerprint(certificate)}`];
  // Chromium refuses to run as root with its sandbox on.
  if (process.getuid?.() === 0) args.push('--no-sandbox');
  return { executablePath, args };
}
