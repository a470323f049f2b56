import { useCallback, useEffect, useRef } from 'react';

import { SECOND } from '@/models/time';

const OUT_OF_VIEW_MS = 2 * SECOND;

/** The camera reads a code on every frame. This passes it on only when it comes into view. */
export function useOncePerSighting(onCode: (text: string) => void): (text: string) => void {
  const lastSeen = useRef(new Map<string, number>());
  // In a browser, the camera keeps calling the first handler that it was given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });

  return useCallback((text) => {
    const now = performance.now();
    const unseenFor = now - (lastSeen.current.get(text) ?? -Infinity);
    lastSeen.current.set(text, now);
    if (text && unseenFor > OUT_OF_VIEW_MS) latest.current(text);
  }, []);
}
