import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_JPEG_QUALITY, PHOTO_LONGEST_SIDE } from '@/models/media';

interface Size {
  width: number;
  height: number;
}

export const PHOTO_MIME_TYPE = 'image/jpeg';

/** Lends `work` the decoded, upright image, and frees its many megabytes afterwards. */
export async function withImage<T>(
  source: string | ImageRef,
  resizeTo: Partial<Size> | null,
  work: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    if (resizeTo) context.resize(resizeTo);
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Names one side only, because the library distorts when given both. */
function shrunk({ width, height }: Size): Partial<Size> | null {
  if (Math.max(width, height) <= PHOTO_LONGEST_SIDE) return null;
  return width >= height ? { width: PHOTO_LONGEST_SIDE } : { height: PHOTO_LONGEST_SIDE };
}

/** Gives the address of a temporary JPEG with none of the original's EXIF data. */
export function compressPhoto(source: string | ImageRef, uprightSize: Size): Promise<string> {
  return withImage(source, shrunk(uprightSize), async (image) => {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return saved.uri;
  });
}
