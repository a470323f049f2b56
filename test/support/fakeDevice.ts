import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Capture, Device, MediaFolder, TextStore } from '@/device/types';
import type { MediaKind } from '@/models/values';
import { memoryDatabases } from './nodeSqlite';

function memoryTextStore(): TextStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function memoryFolder(files: Map<string, Uint8Array>, cache: Map<string, Uint8Array>): MediaFolder {
  return {
    keep: async (capture, name) => void files.set(name, cache.get(capture.uri)!),
    async write(name, _mimeType, nextPiece) {
      const pieces = [];
      for (let piece = await nextPiece(); piece; piece = await nextPiece()) pieces.push(piece);
      files.set(name, Buffer.concat(pieces));
    },
    read: async (name, offset, length) =>
      new Uint8Array(files.get(name)!.subarray(offset, offset + length)),
    size: async (name) => files.get(name)?.length ?? null,
    uri: async (name) => `memory://${name}`,
    remove: async (name) => void files.delete(name),
    removeAll: async () => files.clear(),
  };
}

function signal(value: boolean, reportAtOnce: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  return {
    watch(listener: (value: boolean) => void) {
      listeners.add(listener);
      if (reportAtOnce) listener(value);
      return () => void listeners.delete(listener);
    },
    set(next: boolean) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
  };
}

/** A phone's hardware in memory. What it stores outlives any app that is started on it. */
export function createFakeDevice(overrides: Partial<Device> = {}) {
  const folders = new Map<string, Map<string, Uint8Array>>();
  const cache = new Map<string, Uint8Array>();
  const link = signal(true, true);
  const foreground = signal(true, false);

  function filesOf(profileId: string) {
    if (!folders.has(profileId)) folders.set(profileId, new Map());
    return folders.get(profileId)!;
  }

  function captureOf(bytes: Uint8Array, kind: MediaKind = 'photo'): Capture {
    const uri = `cache://${randomUUID()}/image.jpg`;
    cache.set(uri, bytes);
    const mimeType = kind === 'photo' ? 'image/jpeg' : 'video/mp4';
    return {
      kind,
      uri,
      mimeType,
      sizeBytes: bytes.length,
      durationMs: kind === 'photo' ? 0 : 5000,
    };
  }

  const device: Device = {
    appVersion: '0.0.0',
    suggestedAddress: '',
    settings: memoryTextStore(),
    secrets: memoryTextStore(),
    databases: memoryDatabases(),
    mediaFolder: (profileId) => memoryFolder(filesOf(profileId), cache),
    camera: {
      capture: async (kind) => captureOf(randomBytes(2000), kind),
      recoverCapture: async () => null,
      discard: ({ uri }) => void cache.delete(uri),
    },
    locate: async () => 'denied',
    signInBrowser: {
      redirectUri: 'gaugebook://sso',
      open: async () => null,
      takeLaunchRedirect: async () => null,
    },
    randomBytes: (count) => randomBytes(count),
    sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
    watchLink: link.watch,
    watchForeground: foreground.watch,
    openSettings: null,
    vibrate: () => undefined,
    claimStorage: async () => undefined,
    watchUpdates: () => () => undefined,
    ...overrides,
  };
  return { ...device, setLink: link.set, setForeground: foreground.set, filesOf, captureOf, cache };
}
