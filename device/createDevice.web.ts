import { camera } from './browser/camera';
import { claimStorage } from './browser/claimStorage';
import { createDatabases } from './browser/databases';
import { locate } from './browser/locate';
import { createMediaFolders } from './browser/mediaFolders';
import { createSecrets } from './browser/secrets';
import { createSettings } from './browser/settings';
import { createSignInBrowser } from './browser/signInBrowser';
import { watchUpdates } from './browser/updates';
import { createCommonDevice } from './common/commonDevice';
import type { Device } from './types';

/** The server that served this page, which it did under /app/. */
function servingAddress(): string {
  const { host, pathname } = new URL('../', window.location.href);
  return host + pathname.slice(0, -1);
}

export function createDevice(): Device {
  return {
    ...createCommonDevice(),
    suggestedAddress: servingAddress(),
    settings: createSettings(),
    secrets: createSecrets(),
    databases: createDatabases(),
    mediaFolder: createMediaFolders(),
    camera,
    locate,
    signInBrowser: createSignInBrowser(),
    openSettings: null,
    claimStorage,
    watchUpdates,
  };
}
