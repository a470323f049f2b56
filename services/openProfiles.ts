import { Problem } from '@/models/problem';
import type { Profile } from '@/models/profile';
import type { Core } from './core';
import { tokenKey } from './session';
import { type OpenProfile, openProfile } from './workspace';

/** Every profile on the phone is open, so that inactive ones keep draining their queues. */
export interface OpenProfiles {
  all(): OpenProfile[];
  get(profileId: string): OpenProfile;
  open(profile: Profile): Promise<OpenProfile>;
  /** Closes a profile that is not listed, and removes its storage if that is marked as left over. */
  release(profileId: string): Promise<void>;
}

export function createOpenProfiles(core: Core): OpenProfiles {
  const { device, stores, registry } = core;
  const opened = new Map<string, OpenProfile>();

  return {
    all: () => [...opened.values()],
    get(profileId) {
      const open = opened.get(profileId);
      if (!open) throw new Problem('This profile is no longer on this phone');
      return open;
    },
    async open(profile) {
      const open = opened.get(profile.id) ?? (await openProfile(core, profile));
      opened.set(profile.id, open);
      return open;
    },
    async release(profileId) {
      await opened.get(profileId)?.close();
      opened.delete(profileId);
      const others = (ids: string[]): string[] => ids.filter((id) => id !== profileId);
      stores.sync.setState({ [profileId]: undefined });
      stores.profiles.setState(({ endedSessions }) => ({ endedSessions: others(endedSessions) }));
      await device.secrets.remove(tokenKey(profileId));
      if (!registry.leftovers().includes(profileId)) return;
      await core.databases.remove(profileId);
      await device.mediaFolder(profileId).removeAll();
      await registry.update(({ leftovers }) => ({ leftovers: others(leftovers) }));
    },
  };
}
