import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createProxyMiddleware, type RequestHandler } from 'http-proxy-middleware';

const POLL_MS = 200;

interface Metro {
  process: ChildProcess;
  /** Serves the app's page at /app/, and its bundles and WebSockets from the root. */
  proxy: RequestHandler;
  /** False if Metro ended before it answered. */
  started: Promise<boolean>;
}

async function answers(address: string, metro: ChildProcess): Promise<boolean> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const reply = await fetch(`${address}/status`).catch(() => null);
    if (reply?.ok) return true;
    await sleep(POLL_MS);
  }
  return false;
}

export async function startMetro(): Promise<Metro> {
  const port = await getPort({ host: 'localhost' });
  const target = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--localhost', '--port', String(port)],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Or Expo downloads its phone debugger, and announces itself on the local network.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  return {
    process: metro,
    proxy: createProxyMiddleware({ target, pathRewrite: { '^/app/': '/' }, xfwd: true }),
    started: answers(target, metro),
  };
}
