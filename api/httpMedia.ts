import type { AxiosResponse } from 'axios';
import { ApiError, hasStatus } from './apiError';
import type { HttpRequest, Send } from './httpClient';
import type { SessionApi } from './serverApi';

type MediaCalls = Pick<SessionApi, 'beginUpload' | 'uploadOffset' | 'uploadPiece' | 'mediaPiece'>;

function offsetIn(response: AxiosResponse<unknown>): number {
  const offset = String(response.headers['upload-offset']);
  if (!/^\d+$/.test(offset)) throw ApiError.unreadable();
  return Number(offset);
}

/** Uploads speak tus 1.0; downloads go by range, so that each request fits the time limit. */
export function mediaCalls(send: Send): MediaCalls {
  async function tus(request: HttpRequest): Promise<AxiosResponse<unknown>> {
    const response = await send({
      ...request,
      headers: { ...request.headers, 'Tus-Resumable': '1.0.0' },
    });
    if (!response.headers['tus-resumable']) throw ApiError.unreadable();
    return response;
  }

  return {
    async beginUpload({ remoteKey, mimeType, sizeBytes }) {
      const metadata = `id ${btoa(remoteKey)},filetype ${btoa(mimeType)}`;
      await tus({
        method: 'POST',
        url: '/v1/uploads',
        headers: { 'Upload-Length': sizeBytes, 'Upload-Metadata': metadata },
      });
    },
    async uploadOffset(remoteKey) {
      try {
        return offsetIn(await tus({ method: 'HEAD', url: `/v1/uploads/${remoteKey}` }));
      } catch (error) {
        if (hasStatus(error, 404, 410)) return null;
        throw error;
      }
    },
    async uploadPiece(remoteKey, offset, piece) {
      const headers = {
        'Upload-Offset': offset,
        'Content-Type': 'application/offset+octet-stream',
      };
      return offsetIn(
        await tus({ method: 'PATCH', url: `/v1/uploads/${remoteKey}`, headers, data: piece }),
      );
    },
    async mediaPiece(remoteKey, offset, length) {
      const response = await send({
        url: `/v1/media/${remoteKey}`,
        headers: { Range: `bytes=${offset}-${offset + length - 1}` },
        responseType: 'arraybuffer',
      });
      if (response.status !== 206) throw ApiError.unreadable();
      return new Uint8Array(response.data as ArrayBuffer);
    },
  };
}
