import { assetByCode } from '@/db/assets';
import type { Sql } from '@/db/database';
import type { Asset } from '@/models/asset';
import { Problem } from '@/models/problem';

// A QR code can hold pages of text.
const LONGEST_QUOTE = 60;

/** Throws a `Problem` for a code that is unknown or retired. */
export async function scannedAsset(sql: Sql, code: string): Promise<Asset> {
  const asset = await assetByCode(sql, code);
  if (!asset) {
    const quote = code.length > LONGEST_QUOTE ? `${code.slice(0, LONGEST_QUOTE)}…` : code;
    throw new Problem(
      'Unknown code',
      `No asset on this phone has the code ${quote}. Scan another tag, or type its code or name.`,
    );
  }
  if (!asset.active)
    throw new Problem(`${asset.code} is retired`, 'Scan another tag, or type its code or name.');
  return asset;
}
