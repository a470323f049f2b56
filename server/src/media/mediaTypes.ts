// What cameras write. None of these can carry a script, as SVG can.
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/webm', 'webm'],
  ['video/3gpp', '3gp'],
  ['video/x-m4v', 'm4v'],
  ['video/x-matroska', 'mkv'],
]);

/** Without parameters, such as the codecs that a browser adds. */
export function bareType(mimeType: string): string {
  return mimeType.replace(/;.*/s, '').trim().toLowerCase();
}

/** Undefined for a type that cannot be uploaded. */
export function extensionOf(mimeType: string): string | undefined {
  return EXTENSIONS.get(bareType(mimeType));
}
