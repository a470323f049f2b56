import { File } from 'expo-file-system';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { MAX_MEDIA_BYTES } from '@/models/media';
import { Problem, toProblem } from '@/models/problem';
import { launchCamera } from '../common/launchCamera';
import { compressPhoto, PHOTO_MIME_TYPE, withImage } from '../common/photo';
import type { Camera, Capture } from '../types';
import { requireFreeSpace } from './freeSpace';

const ROOM_BYTES = { photo: 10 * 1024 * 1024, video: MAX_MEDIA_BYTES };

async function toPhoto(asset: ImagePickerAsset): Promise<Capture> {
  // The picker's width and height may be those of the photo on its side.
  const uri = await withImage(asset.uri, null, (upright) => compressPhoto(upright, upright));
  // The original is large, and its EXIF data may say where it was taken.
  new File(asset.uri).delete();
  const sizeBytes = new File(uri).size;
  return { kind: 'photo', uri, mimeType: PHOTO_MIME_TYPE, sizeBytes, durationMs: 0 };
}

function toVideo({ uri, mimeType, duration }: ImagePickerAsset): Capture {
  const file = new File(uri);
  return {
    kind: 'video',
    uri,
    mimeType: mimeType ?? file.type,
    sizeBytes: file.size,
    durationMs: Math.round(duration ?? 0),
  };
}

async function toCapture(asset: ImagePickerAsset): Promise<Capture> {
  return asset.type === 'video' ? toVideo(asset) : toPhoto(asset);
}

export const camera: Camera = {
  async capture(kind) {
    requireFreeSpace(ROOM_BYTES[kind]);
    try {
      return await launchCamera(kind, toCapture);
    } catch (error) {
      const { code } = error as { code?: string };
      // Up to Android 9, the camera also asks for the storage permission.
      if (code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
      if (code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT') {
        throw new Problem('This phone has no camera app', 'Ask your administrator to enable one.');
      }
      throw toProblem(error);
    }
  },
  async recoverCapture() {
    try {
      const result = await getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset ? await toCapture(asset) : null;
    } catch {
      // The system may have emptied the cache. That costs a retake, and must not stop the launch.
      return null;
    }
  },
};
