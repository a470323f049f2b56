import {
  type Application,
  type Grant,
  isVisibleOnPhone,
  type Permission,
} from '@/models/application';
import type { Config } from '@/models/protocol';
import { isOpenState, isWaitingFor } from '@/models/workflow';
import type { Sql } from './database';
import { OWN_PROFILE_ID, writeFact } from './facts';

export interface PermittedApplication {
  application: Application;
  permission: Permission;
}

const NO_RIGHTS = { canView: false, canEdit: false, canCreate: false };

async function selectApplications(
  sql: Sql,
  where: string,
  params: string[] = [],
): Promise<PermittedApplication[]> {
  const rows = await sql.query<{
    definition: string;
    rights: string;
    visible: number;
    profileId: string;
  }>(
    `SELECT definition, rights, visible, ${OWN_PROFILE_ID} AS profileId
     FROM applications WHERE ${where} ORDER BY name COLLATE NOCASE`,
    params,
  );
  return rows.map(({ definition, rights, visible, profileId }) => ({
    application: JSON.parse(definition) as Application,
    permission: { ...(JSON.parse(rights) as Grant), ...(visible ? {} : NO_RIGHTS), profileId },
  }));
}

export function visibleApplications(sql: Sql): Promise<PermittedApplication[]> {
  return selectApplications(sql, 'visible');
}

/** Also finds a withdrawn application, with no rights, so that its unsent entries stay readable. */
export async function applicationById(sql: Sql, id: string): Promise<PermittedApplication | null> {
  const [found] = await selectApplications(sql, 'id = ?', [id]);
  return found ?? null;
}

async function storeWorkflowStates(
  sql: Sql,
  application: Application,
  groups: string[],
): Promise<void> {
  for (const { key, label } of application.workflow?.states ?? []) {
    const waits = (isAuthor: boolean): number =>
      Number(isWaitingFor(application, key, { isAuthor, groups }));
    await sql.query('INSERT OR REPLACE INTO workflow_states VALUES (?, ?, ?, ?, ?, ?)', [
      application.id,
      key,
      label,
      Number(isOpenState(application, key)),
      waits(true),
      waits(false),
    ]);
  }
}

export async function storeConfig(sql: Sql, config: Config): Promise<void> {
  await sql.exec('UPDATE applications SET visible = 0; DELETE FROM workflow_states');
  for (const application of config.applications) {
    const grant = config.permissions.find(({ applicationId }) => applicationId === application.id);
    if (!grant || !isVisibleOnPhone(application, grant)) continue;
    await sql.query(
      `INSERT INTO applications VALUES (?, ?, ?, ?, 1, ?, 0)
       ON CONFLICT DO UPDATE SET name = excluded.name, definition = excluded.definition,
         rights = excluded.rights, visible = 1, keep_days = excluded.keep_days,
         stale_after_row = iif(definition = excluded.definition, stale_after_row, 0)`,
      [
        application.id,
        application.name,
        JSON.stringify(application),
        JSON.stringify(grant),
        application.keepDays,
      ],
    );
    await storeWorkflowStates(sql, application, config.groups);
  }
  await writeFact(sql, 'groups', config.groups);
  await writeFact(sql, 'configTag', config.configTag);
}
