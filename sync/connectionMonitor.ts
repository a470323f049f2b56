import { ApiError, failedAs } from '@/api/apiError';
import { connectionFrom } from '@/models/profile';
import type { ServerStatus } from '@/models/protocol';
import { SECOND } from '@/models/time';
import type { Phone } from './phone';

export const PROBE_INTERVAL = 15 * SECOND;

/** Online means a link and an answer from our own server; a plant's Wi-Fi often has no internet. */
export interface ConnectionMonitor {
  /** Asks for the server's status, which also renews the licence state. True if online. */
  check(): Promise<boolean>;
  /** `check`, disregarding one that is under way, as after a change of network or address. */
  checkAfresh(): void;
  /** `check`, unless the one that brought the phone back online has only just answered. */
  confirm(): Promise<boolean>;
  /** Known to be offline, as opposed to not yet checked. */
  isDown(): boolean;
  /** Whether a request failed for lack of a connection. A timeout shows Offline until disproved. */
  explains(error: unknown): Promise<boolean>;
  start(onReconnect: () => void): void;
  stop(): void;
}

export function createConnectionMonitor({
  device,
  clock,
  serverAt,
  stores,
}: Phone): ConnectionMonitor {
  const store = stores.connection;
  let linked = true;
  let down = false;
  let returnedAt = -Infinity;
  let lastJudged: unknown;
  let checking: Promise<boolean> | null = null;
  let cancelProbe: (() => void) | undefined;
  let watching: { onReconnect: () => void; unwatch: () => void } | null = null;

  function settle(online: boolean): boolean {
    const returned = online && down;
    returnedAt = returned ? clock.now() : -Infinity;
    down = !online;
    store.setState({ online });
    cancelProbe?.();
    if (down && linked && watching) cancelProbe = clock.after(PROBE_INTERVAL, () => void check());
    if (returned) watching?.onReconnect();
    return online;
  }

  function adopt(status: ServerStatus): boolean {
    const { server } = store.getState();
    if (!server) return false;
    if (status.instanceId !== server.id) {
      store.setState({ otherServer: true });
      return false;
    }
    store.setState({
      server: connectionFrom(server.baseUrl, status, clock.now()),
      otherServer: false,
      clockOffsetMs: Date.parse(status.serverTime) - clock.now(),
    });
    return true;
  }

  function check(): Promise<boolean> {
    const { server } = store.getState();
    if (!server) return Promise.resolve(false);
    if (checking) return checking;
    const thisCheck: Promise<boolean> = serverAt(server.baseUrl)
      .status()
      .catch(() => null)
      .then((status) => {
        // This answer is about a network or an address that is no longer in use.
        if (checking !== thisCheck) return checking ?? !down;
        checking = null;
        return settle(status !== null && adopt(status));
      });
    checking = thisCheck;
    return thisCheck;
  }

  function checkAfresh(): void {
    checking = null;
    void check();
  }

  function onLink(nowLinked: boolean): void {
    if (nowLinked === linked && !down) return;
    linked = nowLinked;
    if (linked) return checkAfresh();
    checking = null;
    settle(false);
  }

  return {
    check,
    checkAfresh,
    async confirm() {
      // Coverage may last only seconds, so the first sync back does not spend a round trip on it.
      const justReturned = Math.abs(clock.now() - returnedAt) < SECOND;
      returnedAt = -Infinity;
      return justReturned || check();
    },
    isDown: () => down,
    async explains(error) {
      if (!failedAs(error, 'timeout', 'unreachable', 'unreadable')) return false;
      // One failure passes through several callers, and needs only one status call.
      if (down || error === lastJudged) return down;
      lastJudged = error;
      if (failedAs(error, 'timeout')) store.setState({ online: false });
      return !(await check());
    },
    start(onReconnect) {
      watching = { onReconnect, unwatch: device.watchLink(onLink) };
    },
    stop() {
      watching?.unwatch();
      watching = null;
      cancelProbe?.();
    },
  };
}

/** Comes before any use of a token, which must never go to another server. */
export async function requireOnline(monitor: ConnectionMonitor): Promise<void> {
  if (!(await monitor.confirm())) throw ApiError.unreachable('This needs a connection.');
}
