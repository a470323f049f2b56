import { ApiError } from '@/api/apiError';
import { type Clock, SECOND } from '@/models/time';

const TIMEOUT = 15 * SECOND;

export interface LinkFaults {
  /** How long each reply takes. Past 15 s the caller times out, though the work was done. */
  delayMs: number;
  unreachable: boolean;
}

/** Carries a call to the fake server and back, as the network and the HTTP client would. */
export function createFakeLink(clock: Clock, faults: LinkFaults) {
  const wait = (delayMs: number, signal?: AbortSignal) =>
    new Promise<void>((resolve, reject) => {
      const cancel = clock.after(Math.min(delayMs, TIMEOUT), () =>
        delayMs > TIMEOUT ? reject(ApiError.timeout()) : resolve(),
      );
      signal?.addEventListener('abort', () => {
        cancel();
        reject(ApiError.cancelled());
      });
    });

  return <Args extends unknown[], Reply>(work: (...args: Args) => Reply, signal?: AbortSignal) =>
    async (...args: Args) => {
      if (signal?.aborted) throw ApiError.cancelled();
      if (faults.unreachable) throw ApiError.unreachable();
      try {
        return structuredClone(work(...structuredClone(args)));
      } finally {
        if (faults.delayMs > 0) await wait(faults.delayMs, signal);
      }
    };
}
