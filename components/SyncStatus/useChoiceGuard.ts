import { useEffect, useState } from 'react';

import { useGaugebook } from '@/context/GaugebookContext';

const PAUSE_MS = 700;

interface ChoiceGuard {
  paused: boolean;
  noteChoice(): void;
}

/** After a choice another conflict can move under the finger, and a double tap must not decide it. */
export function useChoiceGuard(): ChoiceGuard {
  const { clock } = useGaugebook();
  const [paused, setPaused] = useState(false);
  useEffect(
    () => (paused ? clock.after(PAUSE_MS, () => setPaused(false)) : undefined),
    [clock, paused],
  );

  return { paused, noteChoice: () => setPaused(true) };
}
