import { SECOND } from './time';
import { type MediaItem, type MediaKind, mediaValueSchema, type Values } from './values';

export const PHOTO_LONGEST_SIDE = 1920;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_MEDIA_BYTES = 100 * 1024 * 1024;
export const MAX_ATTACHMENTS = 20;
export const TOO_MANY_ATTACHMENTS = `An entry can have at most ${MAX_ATTACHMENTS} attachments`;

export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

export interface Attachment {
  id: string;
  entryId: string;
  kind: MediaKind;
  /** Relative to the profile's media folder, which moves when the app is updated. */
  localUri: string;
  remoteKey: string | null;
  mimeType: string;
  sizeBytes: number;
  uploadState: UploadState;
}

/** Found by shape and not by definition, so that a removed field's files still count. */
export function mediaIn(values: Values): MediaItem[] {
  return Object.values(values).flatMap((value) =>
    Array.isArray(value) && typeof value[0] === 'object'
      ? (mediaValueSchema.safeParse(value).data ?? [])
      : [],
  );
}

export function videoRefusal(video: { durationMs: number; sizeBytes: number }): string | null {
  // A camera that stops itself at the limit runs over by a few frames.
  if (Math.round(video.durationMs / SECOND) > MAX_VIDEO_SECONDS) {
    return `A video can be at most ${MAX_VIDEO_SECONDS} seconds long`;
  }
  return video.sizeBytes > MAX_MEDIA_BYTES ? 'A video can be at most 100 MB' : null;
}
