import { v5 as uuidFromName } from 'uuid';
import { ApiError } from '@/api/apiError';
import { isAnyUnsent } from '@/models/appState';
import { Problem } from '@/models/problem';
import type { Profile } from '@/models/profile';
import type { Session } from '@/models/protocol';
import { toInstant } from '@/models/time';
import { connectedServer, type Core } from './core';
import type { OpenProfiles } from './openProfiles';
import { revokeToken } from './session';
import type { OpenProfile } from './workspace';

/** Fills a profile with fresh configuration and assets, while the previous one stays active. */
export async function prepareProfile(
  { stores }: Core,
  open: OpenProfile,
  signal: AbortSignal,
): Promise<void> {
  const { displayName } = open.profile();
  stores.profiles.setState({ opening: { displayName, done: 0, total: null } });
  await open.prepare((progress) => {
    if (!signal.aborted) stores.profiles.setState({ opening: { displayName, ...progress } });
  }, signal);
  if (signal.aborted) throw ApiError.cancelled();
}

export async function activateProfile({ registry, clock }: Core, open: OpenProfile): Promise<void> {
  await open.updateProfile({ lastActiveAt: toInstant(clock.now()) });
  const profile = open.profile();
  await registry.update(({ profiles, leftovers }) => ({
    profiles: profiles.some(({ id }) => id === profile.id) ? profiles : [...profiles, profile],
    activeId: profile.id,
    leftovers: leftovers.filter((id) => id !== profile.id),
  }));
  void open.workspace.syncNow();
}

function profileFor(core: Core, { user }: Session): Profile {
  const serverId = connectedServer(core).id;
  return {
    // Derived, so that a user always finds their own database again.
    id: uuidFromName(`${serverId}/${user.id}`, uuidFromName.URL),
    serverId,
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    lastActiveAt: toInstant(core.clock.now()),
    assetDbVersion: 0,
    assetDbDownloadedAt: null,
    protectedByOwner: false,
    mayApprove: false,
  };
}

/** Creates or reuses the profile of whoever signed in. A new one that fails leaves nothing. */
export async function enterSession(
  core: Core,
  profiles: OpenProfiles,
  session: Session,
  signal: AbortSignal,
): Promise<void> {
  const profile = profileFor(core, session);
  const listed = core.stores.profiles.getState().profiles;
  const isNew = !listed.some(({ id }) => id === profile.id);
  try {
    const { capacity } = core.device.databases;
    if (isNew && listed.length >= capacity) {
      throw new Problem(
        `This browser holds at most ${capacity} profiles`,
        'Sign one out to add another.',
      );
    }
    if (isNew) await profiles.release(profile.id);
    const open = await profiles.open(profile);
    if (isNew && !isAnyUnsent(await open.unsentWork())) {
      await core.registry.update(({ leftovers }) => ({ leftovers: [...leftovers, profile.id] }));
    }
    await open.session.renew(session.token);
    await open.updateProfile({ displayName: profile.displayName, email: profile.email });
    await prepareProfile(core, open, signal);
    await activateProfile(core, open);
  } catch (error) {
    if (isNew) {
      void revokeToken(core, session.token);
      await profiles.release(profile.id);
    }
    throw error;
  }
}
