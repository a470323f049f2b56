import { ApiError } from '@/api/apiError';
import { MAX_MEDIA_BYTES } from '@/models/media';
import type { MediaItem } from '@/models/values';

const notFound = () => ApiError.refused(404, 'not_found', 'No such file');

/** The fake server's files. */
export function createFakeUploads() {
  const uploads = new Map<string, { userId: string; sizeBytes: number; bytes: Buffer }>();

  function own(userId: string, remoteKey: string) {
    const upload = uploads.get(remoteKey);
    if (upload && upload.userId !== userId) throw ApiError.refused(403, 'forbidden', 'Not yours');
    return upload;
  }

  return {
    begin(userId: string, { remoteKey, sizeBytes }: MediaItem) {
      if (sizeBytes > MAX_MEDIA_BYTES) throw ApiError.refused(413, 'too_large', 'Too large');
      uploads.set(remoteKey, own(userId, remoteKey) ?? { userId, sizeBytes, bytes: Buffer.of() });
    },
    offset: (userId: string, remoteKey: string) => own(userId, remoteKey)?.bytes.length ?? null,
    append(userId: string, remoteKey: string, offset: number, piece: Uint8Array) {
      const upload = own(userId, remoteKey);
      if (!upload) throw notFound();
      if (offset !== upload.bytes.length) throw ApiError.refused(409, 'offset', 'Wrong offset');
      upload.bytes = Buffer.concat([upload.bytes, piece]);
      return upload.bytes.length;
    },
    /** `isShared` says that it is in an entry which this user may view. */
    read(userId: string, remoteKey: string, isShared: boolean) {
      const upload = isShared ? uploads.get(remoteKey) : own(userId, remoteKey);
      if (!upload) throw notFound();
      return upload.bytes;
    },
    isWhole(remoteKey: string) {
      const upload = uploads.get(remoteKey);
      return upload !== undefined && upload.bytes.length === upload.sizeBytes;
    },
  };
}
