import { Workbox } from 'workbox-window';
import { HOUR } from '@/models/time';
import type { Device } from '../types';

/** Installs the service worker that opens the app offline. A newer build waits for the user. */
export const watchUpdates: Device['watchUpdates'] = (listener) => {
  const workbox = new Workbox('sw.js');
  const restart = (): void => {
    workbox.addEventListener('controlling', () => window.location.reload());
    workbox.messageSkipWaiting();
  };
  const offerRestart = (): void => listener(restart);
  // Both calls fail while the server is out of reach, which is no fault here.
  const tryLater = (): void => undefined;

  workbox.addEventListener('waiting', offerRestart);
  workbox.register().catch(tryLater);
  // An installed app may stay open for days, and browsers look for updates only at a launch.
  const checks = setInterval(() => workbox.update().catch(tryLater), HOUR);

  return () => {
    clearInterval(checks);
    workbox.removeEventListener('waiting', offerRestart);
  };
};
