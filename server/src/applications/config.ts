import type { Config } from '@/models/protocol';
import type { User } from '@/server/src/accounts/usersSql';
import { tagOf } from '@/server/src/digest';
import type { Site } from '@/server/src/site/site';
import { type Access, accessOnPhone } from './access';
import { definitionTag } from './applicationsSql';

export function configTagOf(site: Site, user: User, visible: Access[]): string {
  const tags = visible.map(({ application, grant }) => [
    definitionTag(site, application.id),
    grant,
  ]);
  return tagOf([user.groups, tags]);
}

export function configFor(site: Site, user: User): Config {
  return site.read(() => {
    const visible = accessOnPhone(site, user);
    return {
      configTag: configTagOf(site, user, visible),
      applications: visible.map(({ application }) => application),
      permissions: visible.map(({ grant }) => grant),
      groups: user.groups,
    };
  });
}
