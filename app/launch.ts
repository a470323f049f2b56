import { createStore, type StoreApi } from 'zustand/vanilla';

import { toProblem, type Problem } from '@/models/problem';
import type { Gaugebook } from '@/services/gaugebook';

type Stage = 'starting' | 'openElsewhere' | 'ready' | Problem;

export interface Launch {
  stage: StoreApi<Stage>;
  /** Can be called again after a failure. */
  attempt(): Promise<void>;
}

export function createLaunch(gaugebook: Pick<Gaugebook, 'device' | 'start'>): Launch {
  const stage = createStore<Stage>(() => 'starting');
  const enter = (next: Stage): void => stage.setState(next, true);
  let claimed = false;

  async function attempt(): Promise<void> {
    enter('starting');
    try {
      // A second claim would wait for ever on our own first one.
      if (!claimed) await gaugebook.device.claimStorage(() => enter('openElsewhere'));
      claimed = true;
      await gaugebook.start();
      enter('ready');
    } catch (error) {
      enter(toProblem(error));
    }
  }

  return { stage, attempt };
}
