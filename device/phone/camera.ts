import { File } from 'expo-file-system';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { MAX_MEDIA_BYTES } from '@/models/media';
import { Problem, toProblem } from '@/models/problem';
import type { MediaKind } from '@/models/values';
import { launchCamera } from '../common/launchCamera';
import { compressPhoto, PHOTO_MIME_TYPE, withImage } from '../common/photo';
import type { Camera, Capture } from '../types';
import { erase, moveToPreviews, originals, previews, strandedPhoto } from './cameraCache';
import { requireFreeSpace } from './freeSpace';

const ROOM_BYTES = { photo: 10 * 1024 * 1024, video: MAX_MEDIA_BYTES };
const IOS_SLIDE_AWAY_MS = 750;

async function toPhoto(original: string): Promise<Capture> {
  // The picker's width and height may be those of the photo on its side.
  const compressed = await withImage(original, null, (upright) => compressPhoto(upright, upright));
  // The original is large, and its EXIF data may say where it was taken.
  erase(new File(original));
  const { uri, size } = await moveToPreviews(compressed);
  return { kind: 'photo', uri, mimeType: PHOTO_MIME_TYPE, sizeBytes: size, durationMs: 0 };
}

async function toVideo({ uri, mimeType, duration }: ImagePickerAsset): Promise<Capture> {
  const file = await moveToPreviews(uri);
  return {
    kind: 'video',
    uri: file.uri,
    mimeType: mimeType ?? file.type,
    sizeBytes: file.size,
    durationMs: Math.round(duration ?? 0),
  };
}

/** iOS answers as its camera starts to slide away, and drops any modal opened before that ends. */
async function cameraGone(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((gone) => setTimeout(gone, IOS_SLIDE_AWAY_MS));
}

async function toCapture(asset: ImagePickerAsset): Promise<Capture> {
  const [capture] = await Promise.all([
    asset.type === 'video' ? toVideo(asset) : toPhoto(asset.uri),
    cameraGone(),
  ]);
  return capture;
}

async function take(kind: MediaKind): ReturnType<Camera['capture']> {
  // Or a recovery could offer what someone else took earlier.
  erase(originals);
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
  } finally {
    erase(originals);
  }
}

async function recoverCapture(): Promise<Capture | null> {
  try {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    if (asset) return await toCapture(asset);
    // The picker remembers its request only if Android gave notice before it closed the app.
    const photo = strandedPhoto();
    return photo ? await toPhoto(photo.uri) : null;
  } catch {
    // The system may have emptied the cache. That costs a retake, and must not stop the launch.
    return null;
  } finally {
    erase(originals);
  }
}

export function createCamera(): Camera {
  erase(previews);
  let unanswered = false;
  return {
    async capture(kind) {
      // If Android rebuilds the app's view behind the camera, the picker never answers, and calls
      // every later request cancelled.
      if (unanswered) {
        throw new Problem(
          'The camera is stuck',
          'Close Gaugebook from the recent apps, then open it again. Your draft is kept.',
        );
      }
      unanswered = true;
      return take(kind).finally(() => (unanswered = false));
    },
    recoverCapture,
    discard: ({ uri }) => erase(new File(uri)),
  };
}
