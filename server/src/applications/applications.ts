import type { z } from 'zod';
import { type Application, applicationSchema } from '@/models/application';
import { Problem } from '@/models/problem';
import { groupName } from '@/server/src/accounts/groups';
import { tagOf } from '@/server/src/digest';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { findApplication, insertApplicationVersion, listApplications } from './applicationsSql';

/** An application without the two properties that the server gives it. */
export type Definition = Omit<z.input<typeof applicationSchema>, 'serverId' | 'configVersion'>;

export function requireApplication(site: Site, id: string): Application {
  const application = findApplication(site, id);
  if (application) return application;
  const known = listApplications(site).map((other) => other.id);
  throw new Problem(
    `No application has the id ${id}`,
    known.length > 0 ? `There are: ${known.join(', ')}.` : 'None is defined yet.',
  );
}

/** Keeps every earlier version, since phones may still hold entries saved under them. */
export function storeApplication(
  site: Site,
  definition: Definition,
): { application: Application; changed: boolean } {
  return site.write(() => {
    const current = findApplication(site, definition.id);
    // Parsing fills in defaults and orders the keys, so only a real change alters the tag.
    const given = applicationSchema.parse({
      ...definition,
      serverId: siteState(site).instanceId,
      configVersion: current?.configVersion ?? 0,
    });
    for (const transition of given.workflow?.transitions ?? []) {
      transition.groups = transition.groups.map(groupName);
    }
    if (current && tagOf(current) === tagOf(given)) return { application: current, changed: false };
    const application = { ...given, configVersion: given.configVersion + 1 };
    insertApplicationVersion(site, application);
    return { application, changed: true };
  });
}
