import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { pino } from 'pino';
import { Problem, toSentence } from '@/models/problem';
import { createHttpApp } from '@/server/src/http/app';
import { lockDataDir } from '@/server/src/site/dataLock';
import { LOOPBACK_HOSTS } from './certificate';
import { AUTHORITY_FILE, keptCertificate, openDemoPlant } from './dataFolder';
import { DEMO_ACCOUNTS, DEMO_ORGANISATION, DEMO_PASSWORD } from './demo/accounts';
import { listenHttps } from './httpsListener';
import { createIdentityProvider } from './identityProvider';
import { startMetro } from './metro';
import { hasDisplay, openPhoneWindow } from './phoneWindow';
import { originOf, readDevSettings } from './settings';

const IDENTITY_PATH = '/identity';
const accounts = Object.values(DEMO_ACCOUNTS);

function welcome(origin: string, dataDir: string): string {
  const line = (label: string, value: string): string => `  ${label.padEnd(24)}${value}`;
  return [
    `\nGaugebook is running on ${DEMO_ORGANISATION}, a demo plant. Ctrl-C stops it.\n`,
    line('App', `${origin}/app/`),
    line('Server address', origin),
    line('Certificate to trust', join(dataDir, AUTHORITY_FILE)),
    line('Data', `${dataDir} (delete it to start afresh)`),
    '\nTest logins, also for single sign-on:\n',
    ...accounts.map(({ displayName, email }) => line(displayName, email)),
    line('Password for all', `${DEMO_PASSWORD}\n`),
  ].join('\n');
}

async function run(): Promise<void> {
  // Each part tidies up on exit, so a signal is safe at any moment, during start-up too.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const { dataDir, port, listenHost, publicHost } = readDevSettings(process.env);
  process.once('exit', lockDataDir(dataDir));
  const site = await openDemoPlant(dataDir);
  process.prependOnceListener('exit', () => site.close());

  const certificate = await keptCertificate(dataDir, [...new Set([...LOOPBACK_HOSTS, publicHost])]);
  const listener = await listenHttps(certificate, port, listenHost).catch((error: Error) => {
    throw new Problem(error.message, 'Choose another GAUGEBOOK_PORT or GAUGEBOOK_HOST.');
  });
  const origin = originOf(publicHost, listener.port);
  const identity = await createIdentityProvider({
    issuer: origin + IDENTITY_PATH,
    publicUrl: origin,
    certificate,
    accepts: (email, password) =>
      password === DEMO_PASSWORD && accounts.some((account) => account.email === email),
  });
  const metro = await startMetro();
  process.once('exit', () => metro.process.kill());

  const logger = pino({ level: 'warn' });
  const publicFiles = express.static(join(__dirname, '../public'), { index: false });
  const fallback = express.Router().use('/app', publicFiles).use(metro.proxy);
  const server = createHttpApp(site, { logger, oidc: identity.settings, fallback });
  listener.server.on('request', express().use(IDENTITY_PATH, identity.app).use(server));
  listener.server.on('upgrade', metro.proxy.upgrade);

  if (await metro.started) {
    console.log(welcome(origin, dataDir));
    if (hasDisplay()) openPhoneWindow(`${origin}/app/`, certificate, join(dataDir, 'chromium'));
    await once(metro.process, 'exit');
  }
  if (metro.process.exitCode !== 0) throw new Problem('Metro has stopped', 'Its reason is above.');
}

run()
  .catch((error: unknown) => {
    console.error(error instanceof Problem ? toSentence(error) : error);
    process.exitCode = 1;
  })
  .finally(() => process.exit());
