import type { ProfileDatabase } from '@/db/database';
import type { MediaFolder } from '@/device/types';
import { type ProfileSync, syncOf } from '@/models/appState';
import type { Profile } from '@/models/profile';
import type { ConnectionMonitor } from './connectionMonitor';
import type { Phone } from './phone';

/** Binds work to the profile that started it, whichever one is active when it ends. */
export interface ProfileContext extends Phone {
  profileId: string;
  userId: string;
  db: ProfileDatabase;
  media: MediaFolder;
  monitor: ConnectionMonitor;
  newId(): string;
  updateProfile(change: Partial<Profile>): Promise<void>;
}

export function reportSync(
  { stores, profileId }: ProfileContext,
  change: Partial<ProfileSync>,
): void {
  stores.sync.setState((state) => ({ [profileId]: { ...syncOf(state, profileId), ...change } }));
}
