import type { Stores } from '@/sync/phone';
import { createConnectionStore } from './connectionStore';
import { createProfilesStore } from './profilesStore';
import { createSyncStore } from './syncStore';

export function createStores(): Stores {
  return {
    connection: createConnectionStore(),
    profiles: createProfilesStore(),
    sync: createSyncStore(),
  };
}
