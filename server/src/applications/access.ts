import { type Application, type Grant, isVisibleOnPhone } from '@/models/application';
import type { ServerEntry } from '@/models/protocol';
import { mayApproveOthers } from '@/models/workflow';
import type { User } from '@/server/src/accounts/usersSql';
import type { Site } from '@/server/src/site/site';
import { findApplication, listApplications } from './applicationsSql';
import { grantsOf } from './grants';

/** How one user stands to one application. */
export interface Access {
  application: Application;
  grant: Grant;
  /** The user's id where they see only their own entries, and otherwise null. */
  onlyBy: string | null;
}

function toAccess(user: User, grants: Grant[], application: Application): Access | undefined {
  const grant = grants.find(({ applicationId }) => applicationId === application.id);
  // Nobody could approve an entry that only its author sees.
  const seesAll = application.visibility === 'all' || mayApproveOthers([application], user.groups);
  return grant && { application, grant, onlyBy: seesAll ? null : user.id };
}

/** Undefined for an unknown application, and for one in which the user has no right at all. */
export function accessTo(site: Site, user: User, applicationId: string): Access | undefined {
  const application = findApplication(site, applicationId);
  return application && toAccess(user, grantsOf(site, user), application);
}

export function accessOnPhone(site: Site, user: User): Access[] {
  const grants = grantsOf(site, user);
  return listApplications(site)
    .flatMap((application) => toAccess(user, grants, application) ?? [])
    .filter(({ application, grant }) => isVisibleOnPhone(application, grant));
}

export function mayView({ application, grant, onlyBy }: Access, entry: ServerEntry): boolean {
  return (
    grant.canView &&
    entry.applicationId === application.id &&
    (onlyBy === null || onlyBy === entry.createdBy.id)
  );
}
