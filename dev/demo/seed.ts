import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Application } from '@/models/application';
import type { ServerEntry } from '@/models/protocol';
import { toInstant } from '@/models/time';
import type { AssetValue, Values } from '@/models/values';
import { addUser, requireUser } from '@/server/src/accounts/users';
import { importAssets } from '@/server/src/admin/assets/importAssets';
import { applyDefinitionFile } from '@/server/src/admin/definitions/applyDefinition';
import { findAsset } from '@/server/src/admin/sql/assetsSql';
import { requireApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { applyBatch } from '@/server/src/entries/batch';
import { takeTransition } from '@/server/src/entries/transitions';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { DEMO_ACCOUNTS, DEMO_GRANTS, DEMO_PASSWORD } from './accounts';
import { demoAssets } from './assets';
import { inspectionStories } from './inspections';
import { roundStories, shiftLogStories } from './shifts';
import type { Moment, Story } from './story';
import { workRequestStories } from './workRequests';

export const EXAMPLES_DIR = join(__dirname, '../../docs/examples');

/** An asset as an entry holds it. */
export function assetValueOf(site: Site, code: string): AssetValue {
  const asset = findAsset(site, code);
  if (!asset) throw new Error(`No asset has the code ${code}`);
  return { id: String(asset.id), code, name: asset.name };
}

function storiesOf(applications: Application[], now: number): Story[] {
  const rounds = applications.flatMap((application) => application.rounds);
  return [
    ...roundStories(rounds, now),
    ...rounds.slice(0, 1).flatMap((round) => shiftLogStories(round, now)),
    ...inspectionStories(now),
    ...workRequestStories(now),
  ];
}

/** Does what a phone would have asked of the server at that moment. */
function act(today: Site, story: Story, moment: Moment, base?: ServerEntry): ServerEntry {
  const site = { ...today, clock: { ...today.clock, now: () => moment.at } };
  const user = requireUser(site, DEMO_ACCOUNTS[moment.by].email);
  const { id, version } = base ?? { id: randomUUID(), version: 0 };
  const opId = randomUUID();
  if ('transition' in moment) {
    return takeTransition(site, user, id, { ...moment, opId, version }).entry;
  }

  const asset: Values = story.assetCode ? { asset: assetValueOf(site, story.assetCode) } : {};
  const operation = {
    op: base ? 'update' : 'create',
    opId,
    id,
    version,
    baseOpId: base?.opId ?? null,
    applicationId: story.applicationId,
    configVersion: requireApplication(site, story.applicationId).configVersion,
    values: { ...asset, ...base?.values, ...moment.values },
    createdAt: toInstant(story.at),
    updatedAt: toInstant(moment.at),
  } as const;
  const batch = { epoch: siteState(site).epoch, operations: [operation] };
  const [result] = applyBatch(site, user, batch).results;
  if (result?.status !== 200) throw new Error(`A demo entry was refused: ${result?.message}`);
  return result.entry;
}

/** Fills an empty site with Riverside Works and its last two weeks, up to the site's clock. */
export async function seedDemoPlant(site: Site): Promise<void> {
  await Promise.all(
    Object.values(DEMO_ACCOUNTS).map((account) =>
      addUser(site, { ...account, password: DEMO_PASSWORD }),
    ),
  );
  await importAssets(site, demoAssets());
  const applications = readdirSync(EXAMPLES_DIR)
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => applyDefinitionFile(site, join(EXAMPLES_DIR, name)).application);
  for (const [group, grants] of Object.entries(DEMO_GRANTS)) {
    for (const [id, rights] of Object.entries(grants)) setGrant(site, `@${group}`, id, rights);
  }

  const timeline = storiesOf(applications, site.clock.now())
    .flatMap((story) => [story, ...(story.followUps ?? [])].map((moment) => ({ story, moment })))
    .sort((a, b) => a.moment.at - b.moment.at);
  const latest = new Map<Story, ServerEntry>();
  site.write(() => {
    for (const { story, moment } of timeline) {
      latest.set(story, act(site, story, moment, latest.get(story)));
    }
  });
}
