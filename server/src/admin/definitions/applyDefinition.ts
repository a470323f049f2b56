import type { Application } from '@/models/application';
import { listUsers } from '@/server/src/accounts/usersSql';
import { storeApplication } from '@/server/src/applications/applications';
import { listApplicationVersions } from '@/server/src/applications/applicationsSql';
import type { Site } from '@/server/src/site/site';
import { findAsset } from '../sql/assetsSql';
import { statesInUse } from '../sql/entriesSql';
import { count, listSome, quote } from '../wording';
import type { Definition } from './definitionSchema';
import { openDefinitionSource } from './definitionSource';
import { type Fault, within } from './fault';
import { definitionIn } from './readDefinition';
import { strandedStates } from './workflowFaults';

export interface Applied {
  application: Application;
  changed: boolean;
  warnings: string[];
}

/** Where a definition would misread or strand what the site already holds. */
function* faultsOnSite(site: Site, definition: Definition): Generator<Fault> {
  const earlier = new Map(
    listApplicationVersions(site, definition.id).flatMap(({ fieldDefs, configVersion }) =>
      fieldDefs.map(({ key, type }) => [key, { type, configVersion }] as const),
    ),
  );
  for (const [index, { key, type }] of definition.fieldDefs.entries()) {
    const was = earlier.get(key);
    if (was && was.type !== type) {
      const message = `It was ${was.type} in version ${was.configVersion}, and a key never changes type. Give the ${type} field a new key`;
      yield { path: ['fieldDefs', index, 'type'], message };
    }
  }
  if (definition.workflow) {
    const occupied = statesInUse(site, definition.id);
    yield* within(['workflow'], strandedStates(definition.workflow, occupied));
  }
}

function* warningsFor(site: Site, { rounds, workflow }: Application): Generator<string> {
  for (const { name, assets } of rounds) {
    const missing = assets.filter((code) => !findAsset(site, code)?.active);
    if (missing.length > 0) {
      yield `The round ${quote(name)} has ${count(missing.length, 'stop')} with no active asset in the register: ${listSome(missing)}`;
    }
  }
  const peopled = new Set(listUsers(site).flatMap(({ groups }) => groups));
  for (const group of new Set(workflow?.transitions.flatMap(({ groups }) => groups))) {
    if (!peopled.has(group)) yield `Nobody is in the workflow's group ${quote(group)} yet.`;
  }
}

export function applyDefinitionFile(site: Site, file: string): Applied {
  const source = openDefinitionSource(file);
  const definition = definitionIn(source);
  const stored = site.write(() => {
    source.refuse(faultsOnSite(site, definition));
    return storeApplication(site, definition);
  });
  return { ...stored, warnings: [...warningsFor(site, stored.application)] };
}
