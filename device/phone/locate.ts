import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { SECOND } from '@/models/time';
import type { LocationValue } from '@/models/values';
import { FIX_TIMEOUT_MS, toLocationValue } from '../common/fix';
import type { Locate } from '../types';

const RETRY_MS = SECOND / 2;
/** A receiver that is already running reports once a second. */
const FRESH_MS = SECOND;

async function requestFix(precise: boolean, askedAt: number): Promise<LocationValue | null> {
  const { coords, timestamp } = await Location.getCurrentPositionAsync({
    accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // Android takes this as the greatest age of a remembered fix.
    timeInterval: 0,
    // Its prompt to turn on network location would use up the time limit.
    mayShowUserSettingsDialog: false,
  });
  // Only iOS may answer from memory. Android's time may be the satellites' and not the phone's.
  const stale = Platform.OS === 'ios' && timestamp < askedAt - FRESH_MS;
  const { accuracy } = coords;
  if (stale || accuracy === null || accuracy < 0) return null;
  return toLocationValue({ ...coords, accuracy }, timestamp);
}

function awaitFreshFix(precise: boolean): Promise<LocationValue | 'timeout'> {
  const askedAt = Date.now();
  return new Promise((resolve) => {
    let timedOut = false;
    const limit = setTimeout(() => {
      timedOut = true;
      resolve('timeout');
    }, FIX_TIMEOUT_MS);

    async function attempt(): Promise<void> {
      if (timedOut) return;
      // Both systems reject while they have no position yet.
      const fix = await requestFix(precise, askedAt).catch(() => null);
      if (!fix) return void setTimeout(attempt, RETRY_MS);
      clearTimeout(limit);
      resolve(fix);
    }
    void attempt();
  });
}

export const locate: Locate = async ({ precise }) => {
  // First, because with location switched off iOS reports every app as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  const permission = await Location.requestForegroundPermissionsAsync();
  return permission.granted ? awaitFreshFix(precise) : 'denied';
};
