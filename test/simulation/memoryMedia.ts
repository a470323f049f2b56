import type { MediaStore } from '@/server/src/media/mediaStore';

/** The server's media folder, which loses at a power cut whatever was never flushed. */
export function createMemoryMedia(durable = new Map<string, Uint8Array>()) {
  const files = new Map(durable);
  const store: MediaStore = {
    create: (key) => void files.set(key, files.get(key) ?? new Uint8Array()),
    sizeOf: (key) => files.get(key)?.length ?? null,
    flush: (key) => void durable.set(key, files.get(key)!),
    remove: (key) => void [files.delete(key), durable.delete(key)],
  };
  return { ...store, files, durable };
}
