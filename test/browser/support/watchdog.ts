import type { BrowserContext } from '@playwright/test';

/** What Chromium itself prints when a request fails. No page can silence it. */
const FAILED_REQUEST = /^Failed to load resource: |occurred when fetching the script/;

/** Notes what no test may cause: a request to another host, or noise on the console. */
export function createWatchdog(origins: string[]) {
  const faults: string[] = [];
  const expected: RegExp[] = [];

  return {
    watch(context: BrowserContext) {
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && !origins.includes(origin)) {
          faults.push(`A request to another host: ${request.url()}`);
        }
      });
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        faults.push(`${message.text()} ${message.location().url}`);
      });
      context.on('weberror', (failure) => faults.push(`Uncaught: ${failure.error().stack}`));
    },
    expectFailedRequests: (cause: RegExp) => void expected.push(cause),
    faults: () =>
      faults.filter(
        (fault) => !(FAILED_REQUEST.test(fault) && expected.some((cause) => cause.test(fault))),
      ),
  };
}
