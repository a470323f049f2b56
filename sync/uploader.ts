import { ApiError, hasStatus } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import { setUploadState } from '@/db/attachments';
import { readRecords, updateRecords, writeRecords } from '@/db/entryRecords';
import { clearLastError, type DueUpload, nextUpload } from '@/db/queue';
import { refused } from '@/models/entrySync';
import { toProblem, toSentence } from '@/models/problem';
import { createAdaptiveSize, MEDIA_PIECE_SIZE } from './adaptiveSize';
import { type Setback, setbackFor } from './attempts';
import { withFileLost } from './missingMedia';
import { type ProfileContext, reportSync } from './profileContext';

/** Sends one piece of the first file that a due entry waits for. False if there is none. */
export type UploadPiece = (api: SessionApi) => Promise<boolean>;

export function createUploader(context: ProfileContext): UploadPiece {
  const { db, media, clock } = context;
  const size = createAdaptiveSize(clock, MEDIA_PIECE_SIZE);
  // Trusted only between two pieces of one sync; after any break the server is asked.
  let reached: { api: SessionApi; id: string; offset: number } | null = null;

  async function findOffset(api: SessionApi, file: DueUpload): Promise<number> {
    if (reached?.api === api && reached.id === file.id) return reached.offset;
    await db.write((sql) => setUploadState(sql, [file.id], 'uploading'));
    const held = file.uploadState === 'pending' ? null : await api.uploadOffset(file.id);
    if (held === null) await api.beginUpload({ ...file, remoteKey: file.id });
    return held ?? 0;
  }

  async function sendPiece(
    api: SessionApi,
    file: DueUpload,
    offset: number,
    piece: Uint8Array,
  ): Promise<number> {
    try {
      const next = await size.measure(piece.length, () => api.uploadPiece(file.id, offset, piece));
      if (next <= offset) throw ApiError.unreadable();
      return next;
    } catch (error) {
      // 409: a piece whose reply was lost had arrived after all.
      const held = hasStatus(error, 409) ? await api.uploadOffset(file.id) : null;
      if (held === null || held === offset) throw error;
      return held;
    }
  }

  async function advance(api: SessionApi, file: DueUpload): Promise<void> {
    let offset = await findOffset(api, file);
    reached = null;
    const report = (): void => {
      const { awaitedBy: entryId, id: attachmentId, kind, position, count } = file;
      reportSync(context, {
        upload: { entryId, attachmentId, kind, position, count, fraction: offset / file.sizeBytes },
      });
    };
    report();
    if (offset < file.sizeBytes) {
      if ((await media.size(file.localUri)) !== file.sizeBytes) return markLost(file);
      const piece = await media.read(
        file.localUri,
        offset,
        Math.min(size.value, file.sizeBytes - offset),
      );
      offset = await sendPiece(api, file, offset, piece);
      report();
      if (file.lastError) await db.write((sql) => clearLastError(sql, file.awaitedBy));
    }
    if (offset < file.sizeBytes) reached = { api, id: file.id, offset };
    else await db.write((sql) => setUploadState(sql, [file.id], 'done'));
  }

  function markLost(file: DueUpload): Promise<void> {
    return db.write(async (sql) => {
      await setUploadState(sql, [file.id], 'failed');
      const [record] = await readRecords(sql, [file.awaitedBy]);
      if (record) await writeRecords(sql, [await withFileLost(sql, record, file.id, clock.now())]);
    });
  }

  async function setbackOf(error: unknown): Promise<Setback> {
    // A file that cannot be read must not end every sync, so it is this entry's error too.
    if (error instanceof ApiError && !hasStatus(error, 403, 422))
      return setbackFor(context, error, size.shrankAfter(error));
    return {
      isFailure: true,
      apply: (record) => refused(record, toSentence(toProblem(error)), clock.now()),
    };
  }

  return async (api) => {
    const file = await db.read((sql) => nextUpload(sql, clock.now()));
    if (!file) return false;
    try {
      await advance(api, file);
    } catch (error) {
      reportSync(context, { upload: null });
      const setback = await setbackOf(error);
      await db.write(async (sql) => {
        if (setback.isFailure) await setUploadState(sql, [file.id], 'failed');
        await updateRecords(sql, [file.awaitedBy], setback.apply);
      });
    }
    return true;
  };
}
