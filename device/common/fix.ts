import { SECOND, toInstant } from '@/models/time';
import type { LocationValue } from '@/models/values';

export const FIX_TIMEOUT_MS = 10 * SECOND;

interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
}

export function toLocationValue(coords: Coordinates, timestamp: number): LocationValue {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    capturedAt: toInstant(timestamp),
  };
}
