import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import type { Device } from '../types';
import { watchForeground } from './foreground';
import { createLinkWatcher } from './link';

type CommonDevice = Pick<
  Device,
  'appVersion' | 'randomBytes' | 'sha256Base64' | 'watchLink' | 'watchForeground' | 'vibrate'
>;

const FEEDBACK = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

/** The parts whose libraries work alike on phones and in browsers. */
export function createCommonDevice(): CommonDevice {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    randomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),
    sha256Base64: (text) =>
      Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text, {
        encoding: Crypto.CryptoEncoding.BASE64,
      }),
    watchLink: createLinkWatcher(),
    watchForeground,
    // Some tablets have no motor, and nothing depends on the buzz.
    vibrate: (outcome) => void Haptics.notificationAsync(FEEDBACK[outcome]).catch(() => undefined),
  };
}
