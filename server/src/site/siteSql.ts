import type { Site } from './site';

interface SiteState {
  instanceId: string;
  epoch: string;
  assetDbVersion: number;
  licence: string | null;
}

export function siteState(site: Site): SiteState {
  return site
    .sql(
      'SELECT instance_id AS instanceId, epoch, asset_db_version AS assetDbVersion, licence FROM site',
    )
    .get() as SiteState;
}

/** Tells phones that the server may have forgotten what it once accepted. */
export function startNewEpoch(site: Site): void {
  site.sql('UPDATE site SET epoch = lower(hex(randomblob(8)))').run();
}

/**
 * Belongs in the transaction that changes the assets. The number follows the clock where it can,
 * so that a restored server does not give an old number to a different register.
 */
export function raiseAssetDbVersion(site: Site): void {
  site
    .sql('UPDATE site SET asset_db_version = max(asset_db_version + 1, CAST(? / 1000 AS INTEGER))')
    .run(site.clock.now());
}

export function storeLicence(site: Site, text: string): void {
  site.sql('UPDATE site SET licence = ?').run(text);
}
