import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestSite } from '@/test/support/testSite';

const BUILT_SERVER = join(__dirname, '../../../server/dist/main.mjs');

const running = new Map<ChildProcess, Promise<unknown>>();

/** The environment in which the built server serves this site's data on a free port. */
function serverSettingsFor({ dataDir, certificate, data }: TestSite) {
  const saved = (name: string, text: string | null) => {
    writeFileSync(join(dataDir, name), text ?? '');
    return join(dataDir, name);
  };
  return {
    NODE_ENV: 'production',
    GAUGEBOOK_DATA_DIR: dataDir,
    GAUGEBOOK_HOST: '127.0.0.1',
    GAUGEBOOK_PORT: '0',
    GAUGEBOOK_TLS_CERT: saved('tls.crt', certificate.cert),
    GAUGEBOOK_TLS_KEY: saved('tls.key', certificate.key),
    GAUGEBOOK_LICENCE_KEY: saved('issuer.pub', data.licenceKey),
  } as const;
}

/** Runs what `npm run build:server` made, in a process of its own. */
export function launchServer(site: TestSite, changes: Record<string, string> = {}) {
  const env = { ...serverSettingsFor(site), ...changes };
  const child = spawn(process.execPath, [BUILT_SERVER], { cwd: site.dataDir, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => {
    running.delete(child);
    return { code: code as number | null, output };
  });
  running.set(child, ended);

  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      if (!running.has(child)) throw new Error(`The server ended: ${output}`);
      await Promise.race([once(child.stdout, 'data'), ended]);
    }
    return pattern.exec(output)?.[1];
  }
  return { ended, printed, signal: (name: NodeJS.Signals) => void child.kill(name) };
}

export async function startServer(site: TestSite) {
  const server = launchServer(site);
  const url = `https://127.0.0.1:${await server.printed(/"port":(\d+),/)}`;
  return { ...server, url, api: site.serverAt(url) };
}

export async function killServers() {
  for (const child of running.keys()) child.kill('SIGKILL');
  await Promise.all(running.values());
}
