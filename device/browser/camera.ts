import type { ImagePickerAsset } from 'expo-image-picker';
import { Problem } from '@/models/problem';
import { SECOND } from '@/models/time';
import type { MediaKind } from '@/models/values';
import { launchCamera } from '../common/launchCamera';
import { compressPhoto, PHOTO_MIME_TYPE } from '../common/photo';
import type { Camera, Capture } from '../types';

const USUAL_FORMATS = { photo: 'JPEG or PNG', video: 'MP4 or WebM' };

function unreadable(kind: MediaKind): Problem {
  return new Problem(
    `This browser cannot read that ${kind}`,
    `Take it again, or choose a file in ${USUAL_FORMATS[kind]} format.`,
  );
}

async function measureDurationMs(uri: string): Promise<number> {
  const video = document.createElement('video');
  try {
    return await new Promise((resolve, reject) => {
      video.onerror = () => reject(unreadable('video'));
      video.ondurationchange = () => {
        if (Number.isFinite(video.duration)) resolve(Math.round(video.duration * SECOND));
      };
      // A recorder's WebM states no duration: the browser learns it by seeking to the end.
      video.onloadedmetadata = () => (video.currentTime = Number.MAX_SAFE_INTEGER);
      video.onseeked = () => resolve(Math.round(video.currentTime * SECOND));
      video.preload = 'metadata';
      video.src = uri;
    });
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

async function toPhoto(asset: ImagePickerAsset): Promise<Capture> {
  try {
    // A browser reports the size after turning the image upright.
    const uri = await compressPhoto(asset.uri, asset);
    const { size } = await (await fetch(uri)).blob();
    return { kind: 'photo', uri, mimeType: PHOTO_MIME_TYPE, sizeBytes: size, durationMs: 0 };
  } finally {
    URL.revokeObjectURL(asset.uri);
  }
}

async function toVideo({ uri, file }: ImagePickerAsset): Promise<Capture> {
  if (!file) throw unreadable('video');
  const durationMs = await measureDurationMs(uri);
  return { kind: 'video', uri, mimeType: file.type, sizeBytes: file.size, durationMs };
}

export const camera: Camera = {
  // On a desktop the "camera" is a file chooser, which gives whatever the user picks.
  capture: (kind) =>
    launchCamera(kind, kind === 'photo' ? toPhoto : toVideo).catch(() => {
      throw unreadable(kind);
    }),
  // A browser forgets the chosen file with the page.
  recoverCapture: async () => null,
  discard: ({ uri }) => URL.revokeObjectURL(uri),
};
