import { camera } from './browser/camera';
import { claimStorage } from './browser/claimStorage';
import { databases } from './browser/databases';
import { locate } from './browser/locate';
import { createMediaFolders } from './browser/mediaFolders';
import { createSecrets } from './browser/secrets';
import { createSignInBrowser } from './browser/signInBrowser';
import { watchUpdates } from './browser/updates';
import { createCommonDevice } from './common/commonDevice';
import type { Device } from './types';

export function createDevice(): Device {
  return {
    ...createCommonDevice(),
    secrets: createSecrets(),
    databases,
    mediaFolder: createMediaFolders(),
    camera,
    locate,
    signInBrowser: createSignInBrowser(),
    openSettings: null,
    claimStorage,
    watchUpdates,
  };
}
