import { ApiError } from '@/api/apiError';
import type { ServerApi, SessionApi } from '@/api/serverApi';
import { type Clock, SECOND } from '@/models/time';
import { Refusal } from '@/server/src/refusal';

export type Call = Exclude<keyof ServerApi | keyof SessionApi, 'session' | 'ssoAddress'>;

/** What befalls one request. The app gives up after 15 s, but the request may still arrive. */
export interface Fault {
  requestDelay?: number;
  replyDelay?: number;
  /** Takes the place of the reply. */
  failure?: 'cut' | 'silence' | 'garbled' | number;
  /** Whether the server acts on it in spite of the failure. */
  arrives?: boolean;
  /** The network delivers it a second time, this much later. */
  repeatAfter?: number;
}

function errorFor(failure: 'cut' | 'garbled' | number) {
  if (failure === 'cut') return ApiError.unreachable();
  return failure === 'garbled'
    ? ApiError.unreadable()
    : ApiError.refused(failure, 'proxy', `Failed with ${failure}`);
}

/** One phone's connection to the server. */
export function createLink(server: ServerApi, clock: Clock) {
  const link = {
    up: true,
    latency: 50,
    calls: [] as { call: Call; args: unknown[]; token?: string }[],
    faultFor: (_call: Call, _args: unknown[]): Fault | undefined | false => undefined,
    tokenFor: (token: string) => token,
  };

  function carry(
    call: Call,
    args: unknown[],
    deliver: () => Promise<unknown>,
    token?: string,
    signal?: AbortSignal,
  ) {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) return reject(ApiError.cancelled());
      if (!link.up) return reject(ApiError.unreachable());
      link.calls.push({ call, args, token });
      const {
        requestDelay = 0,
        replyDelay = 0,
        failure,
        arrives = !failure,
        repeatAfter,
      } = link.faultFor(call, args) || {};
      const cancelTimeout = clock.after(15 * SECOND, () => end(() => reject(ApiError.timeout())));
      const onAbort = () => end(() => reject(ApiError.cancelled()));
      signal?.addEventListener('abort', onAbort);

      function end(settle: () => void) {
        cancelTimeout();
        signal?.removeEventListener('abort', onAbort);
        settle();
      }
      function reply(settle: () => void) {
        if (failure === 'silence') return;
        clock.after(link.latency + replyDelay, () => {
          const lost = link.up ? failure : 'cut';
          end(lost ? () => reject(errorFor(lost)) : settle);
        });
      }

      if (repeatAfter !== undefined)
        clock.after(requestDelay + repeatAfter, () => void deliver().catch(() => undefined));
      clock.after(link.latency + requestDelay, () => {
        if (!arrives) return reply(() => undefined);
        deliver().then(
          (value) => reply(() => resolve(value)),
          (error) => {
            // Anything else is a bug in the server, and is left to fail the run.
            if (!(error instanceof Refusal)) throw error;
            reply(() => reject(ApiError.refused(error.status, error.code, error.message)));
          },
        );
      });
    });
  }

  /** An app that was killed sends nothing more. */
  function apiWhile(life: { alive: boolean }): ServerApi {
    function carried<Api extends object>(api: () => Api, token?: string, signal?: AbortSignal) {
      const calls = (Object.keys(api()) as Call[]).map((call) => [
        call,
        (...args: unknown[]) => {
          const deliver = async () =>
            Reflect.apply(Reflect.get(api(), call) as () => unknown, null, args);
          return life.alive
            ? carry(call, args, deliver, token, signal)
            : new Promise(() => undefined);
        },
      ]);
      return Object.fromEntries(calls) as Api;
    }
    return {
      ...carried(() => server),
      session: (token, signal) =>
        carried(() => server.session(link.tokenFor(token)), token, signal),
    };
  }

  return Object.assign(link, { apiWhile });
}
