import { useRef, useState } from 'react';

import { toProblem, type Problem } from '@/models/problem';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects, and does nothing while an earlier run is under way. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  problem: Problem | null;
  clearProblem(): void;
}

/** Runs what a tap starts once, however fast the taps come, and words its failure. */
export function useAction<Args extends unknown[] = []>(
  task: (...args: Args) => Promise<unknown>,
  onProblem?: (problem: Problem) => void,
): Action<Args> {
  // State would be too late: several taps can land before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await task(...args);
    } catch (error) {
      const failure = toProblem(error);
      setProblem(failure);
      onProblem?.(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, problem, clearProblem: () => setProblem(null) };
}
