import type { Grant } from '@/models/application';
import { Problem } from '@/models/problem';
import { groupName } from '@/server/src/accounts/groups';
import { requireUser } from '@/server/src/accounts/users';
import type { User } from '@/server/src/accounts/usersSql';
import type { Site } from '@/server/src/site/site';
import { requireApplication } from './applications';
import { combinedGrants, type Rights, storeGrant } from './grantsSql';

function holderOf(site: Site, who: string): string {
  if (!who.startsWith('@')) return requireUser(site, who).id;
  if (groupName(who) === '') throw new Problem("Give the group's name after the @");
  return `@${groupName(who)}`;
}

/** Sets exactly these rights for `who`: an email, or `@` and a group's name. */
export function setGrant(site: Site, who: string, applicationId: string, rights: Rights): void {
  site.write(() => {
    requireApplication(site, applicationId);
    storeGrant(site, holderOf(site, who), { ...rights, applicationId });
  });
}

/** A user has their own rights plus those of their groups. */
export function grantsOf(site: Site, user: User): Grant[] {
  return combinedGrants(site, [user.id, ...user.groups.map((group) => `@${group}`)]);
}
