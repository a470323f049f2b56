import { openSettings } from 'expo-linking';
import { createCommonDevice } from './common/commonDevice';
import { createCamera } from './phone/camera';
import { databases } from './phone/databases';
import { locate } from './phone/locate';
import { mediaFolder } from './phone/mediaFolder';
import { createSecrets } from './phone/secrets';
import { settings } from './phone/settings';
import { createSignInBrowser } from './phone/signInBrowser';
import type { Device } from './types';

export function createDevice(): Device {
  return {
    ...createCommonDevice(),
    suggestedAddress: '',
    settings,
    secrets: createSecrets(settings),
    databases,
    mediaFolder,
    camera: createCamera(),
    locate,
    signInBrowser: createSignInBrowser(),
    openSettings,
    // A phone runs one copy of an app, and stops it to install a newer one.
    claimStorage: async () => undefined,
    watchUpdates: () => () => undefined,
  };
}
