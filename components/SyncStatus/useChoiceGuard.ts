import { useEffect, useState } from 'react';

import { useGaugebook } from '@/context/GaugebookContext';
import type { EntryRecord } from '@/models/entry';
import type { ServerEntry } from '@/models/protocol';

const PAUSE_MS = 700;

interface ChoiceGuard {
  paused: boolean;
  noteChoice(shown: ServerEntry): void;
  isAskedAgain(record: EntryRecord): boolean;
}

/** After a choice another conflict can move under the finger, and a double tap must not decide it. */
export function useChoiceGuard(): ChoiceGuard {
  const { clock } = useGaugebook();
  const [paused, setPaused] = useState(false);
  const [decidedOn, setDecidedOn] = useState<string[]>([]);
  useEffect(
    () => (paused ? clock.after(PAUSE_MS, () => setPaused(false)) : undefined),
    [clock, paused],
  );

  return {
    paused,
    noteChoice({ opId }) {
      setPaused(true);
      setDecidedOn((earlier) => [...earlier, opId]);
    },
    isAskedAgain: ({ base }) => decidedOn.some((opId) => opId === base?.opId),
  };
}
