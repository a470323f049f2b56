import { ApiError } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import type { Sql } from '@/db/database';
import { readFact, writeFact } from '@/db/facts';
import {
  doubtServerCopies,
  dropUnconfirmedCopies,
  requeueAcceptedWrites,
  storeServerCopies,
} from '@/db/serverCopies';
import { hasStaleEntries, refreshStaleEntries } from '@/db/upkeep';
import { lastServerTime } from '@/models/appState';
import type { Changes } from '@/models/protocol';
import { createAdaptiveSize } from './adaptiveSize';
import { downloadAssets } from './assetDownload';
import { downloadConfig } from './configDownload';
import { fetchPage } from './pages';
import type { ProfileContext } from './profileContext';

const ENTRIES_PER_PAGE = { min: 1, start: 200, max: 400 };

type FeedView = Pick<Changes, 'epoch' | 'scope'>;

async function restartFeed(
  sql: Sql,
  before: FeedView,
  { epoch, scope }: FeedView,
  now: number,
): Promise<void> {
  if (before.epoch !== epoch) await requeueAcceptedWrites(sql, now);
  await doubtServerCopies(sql);
  await writeFact(sql, 'assetDbVersion', null);
  await writeFact(sql, 'configTag', '');
  await writeFact(sql, 'feed', { epoch, scope, cursor: '' });
}

/** Stores a page with its cursor, and says whether there is more to ask for. */
function storePage({ db, clock, stores }: ProfileContext, page: Changes): Promise<boolean> {
  const { epoch, scope } = page;
  stores.connection.setState((state) => ({ epoch: { id: epoch, heardAt: lastServerTime(state) } }));
  return db.write(async (sql) => {
    const feed = await readFact(sql, 'feed');
    if (feed && (feed.epoch !== epoch || feed.scope !== scope)) {
      await restartFeed(sql, feed, page, clock.now());
      return true;
    }
    if (page.more && page.cursor === feed?.cursor) throw ApiError.unreadable();
    await storeServerCopies(sql, page.entries, { epoch, now: clock.now() });
    await writeFact(sql, 'feed', { epoch, scope, cursor: page.cursor });
    return page.more;
  });
}

/** Acts on a restore that another profile noticed, since an inactive one downloads nothing. */
export async function followRestore({ db, clock, stores }: ProfileContext): Promise<void> {
  const feed = await db.read((sql) => readFact(sql, 'feed'));
  const epoch = stores.connection.getState().epoch?.id;
  if (feed && epoch && epoch !== feed.epoch)
    await db.write((sql) => restartFeed(sql, feed, { ...feed, epoch }, clock.now()));
}

/**
 * Notes the epoch and scope before a download of assets, so that any later change of the user's
 * areas is noticed, and so that entries can be sent before the first download of entries.
 */
export async function anchorFeed(context: ProfileContext, api: SessionApi): Promise<void> {
  const feed = await context.db.read((sql) => readFact(sql, 'feed'));
  await storePage(context, await api.changes({ cursor: feed?.cursor ?? '', limit: 1 }));
}

/** Brings entries, definitions and assets up to date, pausing after each page so that sends go on. */
export async function* downloadChanges(
  context: ProfileContext,
  api: SessionApi,
): AsyncGenerator<unknown, void> {
  const { db, clock } = context;
  const size = createAdaptiveSize(clock, ENTRIES_PER_PAGE);
  for (;;) {
    const feed = await db.read((sql) => readFact(sql, 'feed'));
    const page = await fetchPage(context, size, (limit) =>
      api.changes({ cursor: feed?.cursor ?? '', limit }),
    );
    if (page.configTag !== (await db.read((sql) => readFact(sql, 'configTag'))))
      await downloadConfig(context, api);
    // No pause until the drop is over: an entry sent meanwhile would be missing from the page.
    const more = await storePage(context, page);
    let dropping = !more;
    while (dropping) dropping = await db.write(dropUnconfirmedCopies);
    while (await db.read(hasStaleEntries)) yield await db.write(refreshStaleEntries);

    if (more) {
      yield;
      continue;
    }
    if (page.assetDbVersion !== (await db.read((sql) => readFact(sql, 'assetDbVersion')))) {
      yield* downloadAssets(context, api, 'userWorks');
    }
    return;
  }
}
