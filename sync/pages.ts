import { failedAs } from '@/api/apiError';
import type { AdaptiveSize } from './adaptiveSize';
import type { ProfileContext } from './profileContext';

/** Fetches one page, asking for less for as long as the link is alive but too slow. */
export async function fetchPage<Page>(
  context: ProfileContext,
  size: AdaptiveSize,
  request: (limit: number) => Promise<Page>,
): Promise<Page> {
  for (;;) {
    try {
      return await size.measure(size.value, () => request(size.value));
    } catch (error) {
      if (
        !failedAs(error, 'timeout') ||
        !size.shrankAfter(error) ||
        (await context.monitor.explains(error))
      )
        throw error;
    }
  }
}
