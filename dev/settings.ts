import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { Problem } from '@/models/problem';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

interface DevSettings {
  dataDir: string;
  port: number;
  listenHost: string;
  /** The name or address by which browsers and phones reach this machine. */
  publicHost: string;
}

function publicHostFor(listenHost: string): string {
  if (listenHost === '127.0.0.1') return 'localhost';
  if (!EVERY_ADDRESS.includes(listenHost)) return listenHost;
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return external?.address ?? 'localhost';
}

export function originOf(host: string, port: number): string {
  return new URL(`https://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;
}

export function readDevSettings(env: NodeJS.ProcessEnv): DevSettings {
  const port = z
    .int()
    .min(0)
    .max(65_535)
    .safeParse(Number(env.GAUGEBOOK_PORT || 8443));
  if (!port.success) throw new Problem('GAUGEBOOK_PORT must be a whole number from 0 to 65535');
  // The demo's password is no secret, so other machines are let in only on request.
  const listenHost = env.GAUGEBOOK_HOST || '127.0.0.1';
  return {
    dataDir: resolve(env.GAUGEBOOK_DATA_DIR || join(__dirname, '.data')),
    port: port.data,
    listenHost,
    publicHost: publicHostFor(listenHost),
  };
}
