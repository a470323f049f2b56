import { PRODUCT, PROTOCOL_VERSION, type ServerStatus } from '@/models/protocol';
import { toInstant } from '@/models/time';
import { version } from '@/server/package.json';
import { licenceState } from '@/server/src/licence/licence';
import type { Site } from './site';
import { siteState } from './siteSql';

export async function statusOf(site: Site, { sso }: { sso: boolean }): Promise<ServerStatus> {
  return {
    product: PRODUCT,
    protocol: PROTOCOL_VERSION,
    instanceId: siteState(site).instanceId,
    serverVersion: version,
    ...(await licenceState(site)),
    serverTime: toInstant(site.clock.now()),
    sso,
  };
}
