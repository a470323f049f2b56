import type { ProfileDatabase } from '@/db/database';
import { writeFact } from '@/db/facts';
import { countUnsentWork } from '@/db/overview';
import { requeueRunning } from '@/db/queue';
import { rememberAsset } from '@/db/recentAssets';
import { syncOf, type UnsentWork } from '@/models/appState';
import type { Profile } from '@/models/profile';
import { isSameValue } from '@/models/values';
import { type AssetProgress, downloadAssets } from '@/sync/assetDownload';
import { anchorFeed } from '@/sync/changesDownload';
import { downloadConfig } from '@/sync/configDownload';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';
import { type ProfileContext, reportSync } from '@/sync/profileContext';
import { type AttachmentService, createAttachmentService } from './attachments';
import type { Core } from './core';
import { createEntryEditor, type EntryEditor } from './entryEditor';
import { createHousekeeping } from './housekeeping';
import { type EntryTarget, readOpenedEntry } from './openEntry';
import { createQueueActions, type QueueActions } from './queueActions';
import { createServerEntries, type ServerEntries } from './serverEntries';
import { loadSession, type ProfileSession } from './session';

/** All that screens can do as one profile. */
export interface Workspace extends QueueActions, ServerEntries {
  profileId: string;
  userId: string;
  db: Pick<ProfileDatabase, 'read' | 'onCommit'>;
  attachments: AttachmentService;
  openEntry(target: EntryTarget): Promise<EntryEditor>;
  rememberAsset(assetId: string): Promise<void>;
  /** Ignores any backoff. Never rejects: the sync store tells how it went. */
  syncNow(): Promise<void>;
}

/** A workspace with the controls that only other services use. */
export interface OpenProfile {
  workspace: Workspace;
  session: ProfileSession;
  engine: SyncEngine;
  profile(): Profile;
  updateProfile: ProfileContext['updateProfile'];
  /** Downloads the configuration and all assets afresh. */
  prepare(onProgress: (progress: AssetProgress) => void, signal: AbortSignal): Promise<void>;
  flushForms(): Promise<void>;
  unsentWork(): Promise<UnsentWork>;
  close(): Promise<void>;
}

const UNREADABLE: UnsentWork = { queued: 0, drafts: 0, unreadable: true };

export async function openProfile(core: Core, initial: Profile): Promise<OpenProfile> {
  const { id: profileId, userId } = initial;
  const session = await loadSession(core, profileId);
  const db = core.databases.open(profileId);
  const editors = new Set<EntryEditor>();
  const closing = new AbortController();
  let profile = initial;

  const context: ProfileContext = {
    ...core,
    profileId,
    userId,
    db,
    media: core.device.mediaFolder(profileId),
    async updateProfile(change) {
      await core.registry.update(({ profiles }) => ({
        profiles: profiles.map((other) =>
          other.id === profileId ? { ...other, ...change } : other,
        ),
      }));
      profile = { ...profile, ...change };
    },
  };
  const engine = createSyncEngine(context, {
    authorised: session.authorised,
    inForeground: core.inForeground,
    afterSync: createHousekeeping(context, () => editors.size > 0),
  });

  async function unsentWork(): Promise<UnsentWork> {
    const unsent = await db.read(countUnsentWork).catch(() => UNREADABLE);
    const shown = syncOf(core.stores.sync.getState(), profileId).unsent;
    if (!isSameValue(unsent, shown)) reportSync(context, { unsent });
    return unsent;
  }
  db.onCommit(() => void unsentWork());
  // On a full disk the app must still open; the engine sends running items like queued ones.
  await db.write(requeueRunning).catch(unsentWork);

  const workspace: Workspace = {
    ...createQueueActions(context, engine),
    ...createServerEntries(context, session, engine),
    profileId,
    userId,
    db,
    attachments: createAttachmentService(context, session, closing.signal),
    async openEntry(target) {
      const editor: EntryEditor = createEntryEditor(
        context,
        await db.read((sql) => readOpenedEntry(sql, context, target)),
        {
          onQueued: () => void engine.sync(),
          onClose: () => editors.delete(editor),
        },
      );
      editors.add(editor);
      return editor;
    },
    rememberAsset: (assetId) => db.write((sql) => rememberAsset(sql, assetId)),
    syncNow: () => engine.sync({ ignoreBackoff: true }),
  };

  return {
    workspace,
    session,
    engine,
    unsentWork,
    profile: () => profile,
    updateProfile: context.updateProfile,
    prepare: (onProgress, signal) =>
      engine.interrupt(() =>
        session.authorised(async (api) => {
          await db.write((sql) => writeFact(sql, 'owner', { profileId, userId }));
          await downloadConfig(context, api);
          await anchorFeed(context, api);
          for await (const progress of downloadAssets(context, api, 'userWaits'))
            onProgress(progress);
        }, signal),
      ),
    flushForms: async () => void (await Promise.all([...editors].map((editor) => editor.flush()))),
    async close() {
      closing.abort();
      await engine.stop();
      await db.close();
    },
  };
}
