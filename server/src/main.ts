import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { Problem, toSentence } from '@/models/problem';
import { systemClock } from '@/models/time';
import { startHousekeeping } from './housekeeping';
import { createHttpApp } from './http/app';
import { listen } from './http/listen';
import { licenceState } from './licence/licence';
import { readServerSettings } from './settings';
import { lockDataDir } from './site/dataLock';
import { openSite } from './site/site';

const webBuildDir = fileURLToPath(new URL('../../dist/web', import.meta.url).href);

async function serve(): Promise<void> {
  const settings = await readServerSettings(process.env);
  const { dataDir, licenceKey, oidc, trustedProxies } = settings;
  const logger = pino({ timestamp: pino.stdTimeFunctions.isoTime });
  // The handlers stay on, because npm passes on a signal that the server may already have had.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const unlock = lockDataDir(dataDir);
  const site = openSite({ dataDir, licenceKey, clock: systemClock });
  const licence = await licenceState(site);
  const app = createHttpApp(site, { logger, webBuildDir, oidc, trustedProxies });
  const { port, stop } = await listen(app, settings);
  const stopHousekeeping = startHousekeeping(site, logger);

  logger.info({ host: settings.host, port, dataDir, ...licence }, 'Listening for HTTPS');
  if (licence.licenceStatus !== 'valid') {
    logger.warn('Sign-in and writes are refused until a valid licence is installed');
  }
  if (!existsSync(webBuildDir)) logger.warn({ webBuildDir }, 'There is no web build to serve');

  await stopSignal;
  logger.info('Finishing the requests in flight');
  stopHousekeeping();
  await stop();
  site.close();
  unlock();
  logger.info('Stopped');
}

serve().catch((error: Error) => {
  const reason = error instanceof Problem ? toSentence(error) : error.message;
  console.error(`The server cannot run: ${reason}`);
  process.exitCode = 1;
});
