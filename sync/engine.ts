import { Mutex } from 'async-mutex';
import { failedAs, hasStatus } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import { cancelBackoffs, requeueRunning, timeUntilDue } from '@/db/queue';
import { isLicensed } from '@/models/appState';
import { type Problem, toProblem } from '@/models/problem';
import { MINUTE, SECOND } from '@/models/time';
import { followRestore } from './changesDownload';
import { type ProfileContext, reportSync } from './profileContext';
import { createSyncPass } from './syncPass';

const SYNC_INTERVAL = 5 * MINUTE;
const PAUSE_WHEN_BLOCKED = 30 * SECOND;

/** One profile's only worker. */
export interface SyncEngine {
  /** Resolves when a sync that began after this call has ended. Never rejects. */
  sync(options?: { ignoreBackoff: boolean }): Promise<void>;
  /** Cuts short any sync and runs `work` in its place. */
  interrupt<T>(work: () => Promise<T>): Promise<T>;
  stop(): Promise<void>;
}

export interface EngineHooks {
  /** Runs `work` under the profile's token, once the server has been checked. */
  authorised(work: (api: SessionApi) => Promise<void>, signal: AbortSignal): Promise<void>;
  inForeground(): boolean;
  /** Also after a sync that failed, or had nothing to do. */
  afterSync(): Promise<void>;
}

export function createSyncEngine(context: ProfileContext, hooks: EngineHooks): SyncEngine {
  const { db, clock, stores, monitor } = context;
  const pass = createSyncPass(context);
  const turn = new Mutex();
  let newest = Promise.resolve();
  let isAnotherWaiting = false;
  let running: AbortController | undefined;
  let cancelTimer: (() => void) | undefined;
  let ignoreBackoff = false;
  let interruptions = 0;
  let stopped = false;

  async function syncOnce(signal: AbortSignal): Promise<void> {
    const urgent = ignoreBackoff;
    ignoreBackoff = false;
    await followRestore(context);
    if (monitor.isDown() && !urgent) return;
    const due = await db.read((sql) => timeUntilDue(sql, clock.now()));
    // An inactive profile only drains its queue.
    if (due === null && stores.profiles.getState().activeId !== context.profileId) return;

    reportSync(context, { running: true });
    try {
      await hooks.authorised(async (api) => {
        if (urgent && due !== null) await db.write((sql) => cancelBackoffs(sql, clock.now()));
        await pass(api, () => isAnotherWaiting);
      }, signal);
    } finally {
      await db.write(requeueRunning);
    }
  }

  async function problemFrom(error: unknown): Promise<Problem | null> {
    const shownElsewhere =
      failedAs(error, 'cancelled') || hasStatus(error, 401) || (await monitor.explains(error));
    return shownElsewhere ? null : toProblem(error);
  }

  async function timeUntilNextSync(problem: Problem | null): Promise<number> {
    const due = await db.read((sql) => timeUntilDue(sql, clock.now())).catch(() => null);
    const cannotSend =
      !isLicensed(stores.connection.getState()) ||
      stores.profiles.getState().endedSessions.includes(context.profileId);
    const untilSend = due === null || cannotSend ? SYNC_INTERVAL : due || PAUSE_WHEN_BLOCKED;
    return Math.min(untilSend, problem ? PAUSE_WHEN_BLOCKED : SYNC_INTERVAL);
  }

  async function takeTurn(): Promise<void> {
    isAnotherWaiting = false;
    if (stopped || interruptions > 0) return;
    running = new AbortController();
    // Set before as well as after, so that downloads still come during a very long upload.
    schedule(SYNC_INTERVAL);
    const problem = await syncOnce(running.signal)
      .finally(hooks.afterSync)
      .then(() => null, problemFrom);
    reportSync(context, { running: false, upload: null, problem });
    schedule(await timeUntilNextSync(problem));
  }

  function schedule(delay: number): void {
    cancelTimer?.();
    if (!stopped) cancelTimer = clock.after(delay, () => void (hooks.inForeground() && sync()));
  }

  async function sync(options?: { ignoreBackoff: boolean }): Promise<void> {
    ignoreBackoff ||= options?.ignoreBackoff ?? false;
    if (!isAnotherWaiting) {
      isAnotherWaiting = true;
      newest = turn.runExclusive(takeTurn);
    }
    // A sync that gives way to a newer one is not over until that one is.
    for (let awaited; awaited !== newest;) await (awaited = newest);
  }

  return {
    sync,
    async interrupt(work) {
      interruptions += 1;
      running?.abort();
      try {
        return await turn.runExclusive(work);
      } finally {
        interruptions -= 1;
        void sync();
      }
    },
    async stop() {
      stopped = true;
      cancelTimer?.();
      running?.abort();
      await turn.waitForUnlock();
    },
  };
}
