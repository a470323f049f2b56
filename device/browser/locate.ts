import { FIX_TIMEOUT_MS, toLocationValue } from '../common/fix';
import type { Locate, LocationFailure } from '../types';

function toFailure(error: GeolocationPositionError, precise: boolean): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  // Without GPS, "unavailable" may only mean that there is no network to take a position from.
  return precise && error.code === error.POSITION_UNAVAILABLE ? 'switchedOff' : 'timeout';
}

/** The browser's own timeout starts once permission is given. */
export const locate: Locate = ({ precise }) =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords, timestamp }) => resolve(toLocationValue(coords, timestamp)),
      (error) => resolve(toFailure(error, precise)),
      { enableHighAccuracy: precise, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
    );
  });
