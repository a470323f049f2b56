import { z } from 'zod';
import { type AssetPage, ERROR_CODES, type PageRequest } from '@/models/protocol';
import type { User } from '@/server/src/accounts/usersSql';
import { readCursor, writeCursor } from '@/server/src/cursor';
import { tagOf } from '@/server/src/digest';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { assetsAfter, countAssets } from './assetsSql';

// The total travels with the cursor, so that the register is counted once per download.
const positionSchema = z.object({
  register: z.string(),
  total: z.int(),
  sent: z.int(),
  after: z.int(),
});

/** An `AssetPage` as JSON text. */
export function assetPageFor(site: Site, user: User, page: PageRequest): string {
  return site.read(() => {
    const { epoch, assetDbVersion } = siteState(site);
    const register = tagOf([epoch, assetDbVersion, user.areas]);
    const from = readCursor(positionSchema, page.cursor) ?? {
      register,
      total: countAssets(site, user.areas),
      sent: 0,
      after: 0,
    };
    if (from.register !== register) {
      const message = 'The asset register changed during the download. Start it again.';
      throw new Refusal(409, ERROR_CODES.registerChanged, message);
    }
    const rows = assetsAfter(site, user.areas, from.after, page.limit);
    const sent = from.sent + rows.count;
    const envelope: Omit<AssetPage, 'rows'> = {
      assetDbVersion,
      total: from.total,
      cursor: writeCursor({ ...from, sent, after: rows.lastId ?? from.after }),
      more: rows.count === page.limit && sent < from.total,
    };
    return `${JSON.stringify(envelope).slice(0, -1)},"rows":${rows.json}}`;
  });
}
