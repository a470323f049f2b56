import { Paths } from 'expo-file-system';
import { storageFull } from '@/models/problem';

/** Media never takes the last of the space, which saving an entry needs. */
const RESERVE_BYTES = 20 * 1024 * 1024;

export function requireFreeSpace(bytes: number): void {
  if (Paths.availableDiskSpace < bytes + RESERVE_BYTES) throw storageFull();
}
