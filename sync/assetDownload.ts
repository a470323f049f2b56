import { ApiError, hasStatus } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import { beginStaging, dropStaging, stageAssets, swapInStagedAssets } from '@/db/assetStaging';
import { writeFact } from '@/db/facts';
import { toInstant } from '@/models/time';
import { createAdaptiveSize } from './adaptiveSize';
import { fetchPage } from './pages';
import type { ProfileContext } from './profileContext';

export interface AssetProgress {
  done: number;
  total: number;
}

/** A page is parsed in one go, so a large one would hold up somebody's typing. */
const ROWS_PER_PAGE = {
  userWaits: { min: 100, start: 5000, max: 10_000 },
  userWorks: { min: 100, start: 2500, max: 2500 },
};
type Meanwhile = keyof typeof ROWS_PER_PAGE;

const RESTARTS = 3;
const UNSEEN = { unseen: true };

async function* stageRegister(
  context: ProfileContext,
  api: SessionApi,
  meanwhile: Meanwhile,
): AsyncGenerator<AssetProgress, number> {
  const size = createAdaptiveSize(context.clock, ROWS_PER_PAGE[meanwhile]);
  const pageAt = (cursor: string): ReturnType<SessionApi['assets']> =>
    fetchPage(context, size, (limit) => api.assets({ cursor, limit }));

  await context.db.write(beginStaging, UNSEEN);
  let page = await pageAt('');
  const { assetDbVersion, total } = page;
  let done = 0;
  for (;;) {
    const { rows, more, cursor } = page;
    done += rows.length;
    const fits =
      page.assetDbVersion === assetDbVersion &&
      (more ? rows.length > 0 && done <= total : done === total);
    if (!fits) throw ApiError.unreadable();
    // The next page travels while this one is stored.
    const [next] = await Promise.all([
      more && pageAt(cursor),
      context.db.write((sql) => stageAssets(sql, rows), UNSEEN),
    ]);
    yield { done, total };
    if (!next) return assetDbVersion;
    page = next;
  }
}

/** Downloads the whole register beside the one in use, and swaps it in only when complete. */
export async function* downloadAssets(
  context: ProfileContext,
  api: SessionApi,
  meanwhile: Meanwhile,
): AsyncGenerator<AssetProgress, void> {
  let version: number | undefined;
  try {
    for (let restarts = 0; version === undefined; restarts += 1) {
      try {
        version = yield* stageRegister(context, api, meanwhile);
      } catch (error) {
        // 409: the register changed between pages.
        if (!hasStatus(error, 409) || restarts === RESTARTS) throw error;
      }
    }
    const assetDbVersion = version;
    await context.db.write(async (sql) => {
      await swapInStagedAssets(sql);
      await writeFact(sql, 'assetDbVersion', assetDbVersion);
    });
    await context.updateProfile({
      assetDbVersion,
      assetDbDownloadedAt: toInstant(context.clock.now()),
    });
  } finally {
    // Only to free space: the next download clears what is left here anyway.
    await context.db.write(dropStaging, UNSEEN).catch(() => undefined);
  }
}
