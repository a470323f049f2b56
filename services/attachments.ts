import { ApiError } from '@/api/apiError';
import { addAttachment } from '@/db/attachments';
import { type CaptureTarget, readFact, writeFact } from '@/db/facts';
import type { Capture } from '@/device/types';
import { lastServerTime } from '@/models/appState';
import { type UploadState, videoRefusal } from '@/models/media';
import { Problem } from '@/models/problem';
import type { MediaItem } from '@/models/values';
import { createAdaptiveSize, MEDIA_PIECE_SIZE } from '@/sync/adaptiveSize';
import { fetchPage } from '@/sync/pages';
import type { ProfileContext } from '@/sync/profileContext';
import type { ProfileSession } from './session';

// Phones' players tell a file's format by its name.
const EXTENSIONS: Partial<Record<string, string>> = {
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

export interface InterruptedCapture extends CaptureTarget {
  /** Null if the camera's result was lost, and the user must take it again. */
  capture: Capture | null;
}

export interface AttachmentService {
  /** An address to show, or null if the file is not on this phone. */
  localUri(item: MediaItem): Promise<string | null>;
  /** Fetches a file into this profile's folder and gives its address. */
  download(
    entryId: string,
    item: MediaItem,
    onProgress: (fraction: number) => void,
  ): Promise<string>;
  /** Where the system closed the app while the camera was open. Answers once. */
  takeInterruptedCapture(): Promise<InterruptedCapture | null>;
}

function fileNameOf({ remoteKey, kind, mimeType }: MediaItem): string {
  return `${remoteKey}.${kind === 'photo' ? 'jpg' : (EXTENSIONS[mimeType] ?? 'mp4')}`;
}

// The row comes before the file, so that no interruption leaves a file that nothing would clear.
function register(
  context: ProfileContext,
  entryId: string,
  item: MediaItem,
  uploadState: UploadState,
): Promise<void> {
  const attachment = {
    ...item,
    id: item.remoteKey,
    entryId,
    localUri: fileNameOf(item),
    uploadState,
  };
  const storedAt = lastServerTime(context.stores.connection.getState());
  return context.db.write((sql) => addAttachment(sql, attachment, storedAt));
}

export function requireWithinLimits(capture: Capture): void {
  const refusal = capture.kind === 'video' && videoRefusal(capture);
  if (refusal) throw new Problem(refusal, 'Record a shorter one.');
  if (capture.sizeBytes === 0) throw new Problem('The camera gave an empty file', 'Take it again.');
}

/** Moves a capture into the profile's lasting storage, under a key of its own. */
export async function storeCapture(
  context: ProfileContext,
  entryId: string,
  capture: Capture,
): Promise<MediaItem> {
  requireWithinLimits(capture);
  const { kind, mimeType, sizeBytes } = capture;
  const item = { remoteKey: context.newId(), kind, mimeType, sizeBytes };
  await register(context, entryId, item, 'pending');
  await context.media.keep(capture, fileNameOf(item));
  return item;
}

export function createAttachmentService(
  context: ProfileContext,
  session: ProfileSession,
  closing: AbortSignal,
): AttachmentService {
  const { db, media, device } = context;
  const downloads = new Map<string, Promise<void>>();

  function fetchFile(
    entryId: string,
    item: MediaItem,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    return session.authorised(async (api) => {
      const size = createAdaptiveSize(context.clock, MEDIA_PIECE_SIZE);
      let offset = 0;
      await register(context, entryId, item, 'done');
      await media.write(fileNameOf(item), item.mimeType, async () => {
        const left = item.sizeBytes - offset;
        if (left === 0) return null;
        const piece = await fetchPage(context, size, (limit) =>
          api.mediaPiece(item.remoteKey, offset, Math.min(limit, left)),
        );
        if (piece.length === 0 || piece.length > left) throw ApiError.unreadable();
        offset += piece.length;
        onProgress(offset / item.sizeBytes);
        return piece;
      });
    }, closing);
  }

  return {
    async localUri(item) {
      const name = fileNameOf(item);
      return (await media.size(name)) === null ? null : media.uri(name);
    },
    async download(entryId, item, onProgress) {
      const { remoteKey } = item;
      const download =
        downloads.get(remoteKey) ??
        fetchFile(entryId, item, onProgress).finally(() => downloads.delete(remoteKey));
      downloads.set(remoteKey, download);
      await download;
      return media.uri(fileNameOf(item));
    },
    async takeInterruptedCapture() {
      const target = await db.read((sql) => readFact(sql, 'capturing'));
      if (!target) return null;
      await db.write((sql) => writeFact(sql, 'capturing', null));
      return { ...target, capture: await device.camera.recoverCapture() };
    },
  };
}
