import type { Grant } from '@/models/application';
import type { Site } from '@/server/src/site/site';

export type Rights = Omit<Grant, 'applicationId'>;

type GrantRow = Record<keyof Rights, number> & { applicationId: string };

function toGrant({ applicationId, canView, canEdit, canCreate }: GrantRow): Grant {
  return { applicationId, canView: canView > 0, canEdit: canEdit > 0, canCreate: canCreate > 0 };
}

export function storeGrant(site: Site, holder: string, grant: Grant): void {
  const rights = [grant.canView, grant.canEdit, grant.canCreate];
  site
    .sql('DELETE FROM grants WHERE holder = ? AND application_id = ?')
    .run(holder, grant.applicationId);
  if (!rights.includes(true)) return;
  site
    .sql('INSERT INTO grants VALUES (?, ?, ?, ?, ?)')
    .run(holder, grant.applicationId, ...rights.map(Number));
}

/** What these holders may do between them, by application. */
export function combinedGrants(site: Site, holders: string[]): Grant[] {
  return site
    .sql<GrantRow>(
      `SELECT application_id AS applicationId,
         max(can_view) AS canView, max(can_edit) AS canEdit, max(can_create) AS canCreate
       FROM grants WHERE holder IN (SELECT value FROM json_each(?))
       GROUP BY application_id`,
    )
    .all(JSON.stringify(holders))
    .map(toGrant);
}

/** Each holder is an email, or `@` and a group's name. */
export function listGrants(site: Site, applicationId: string): (Grant & { holder: string })[] {
  return site
    .sql<GrantRow & { name: string }>(
      `SELECT coalesce(email, holder) AS name, application_id AS applicationId,
         can_view AS canView, can_edit AS canEdit, can_create AS canCreate
       FROM grants LEFT JOIN users ON users.id = holder
       WHERE application_id = ? ORDER BY name`,
    )
    .all(applicationId)
    .map((row) => ({ holder: row.name, ...toGrant(row) }));
}
