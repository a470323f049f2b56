import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-image-picker has the camera app write. It is emptied around every capture. */
export const originals = new Directory(Paths.cache, 'ImagePicker');
/** Captures that wait for Keep. */
export const previews = new Directory(Paths.cache, 'previews');

/** Never throws, since failing to tidy up must not cost a photo or stop the launch. */
export function erase(item: File | Directory): void {
  try {
    item.delete();
  } catch {
    // Most often it is gone already.
  }
}

export async function moveToPreviews(uri: string): Promise<File> {
  const source = new File(uri);
  const preview = new File(previews, source.name);
  previews.create({ intermediates: true, idempotent: true });
  await source.move(preview, { overwrite: true });
  return preview;
}

/** The photo that the camera app wrote for a picker that is no longer there to take it. */
export function strandedPhoto(): File | undefined {
  return originals
    .list()
    .find(
      (item): item is File => item instanceof File && /\.jpe?g$/.test(item.name) && item.size > 0,
    );
}
