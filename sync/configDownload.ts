import type { SessionApi } from '@/api/serverApi';
import { storeConfig } from '@/db/applications';
import { mayApproveOthers } from '@/models/workflow';
import type { ProfileContext } from './profileContext';

export async function downloadConfig(context: ProfileContext, api: SessionApi): Promise<void> {
  const config = await api.config();
  // First, so that no interruption leaves an approver's profile unprotected.
  await context.updateProfile({ mayApprove: mayApproveOthers(config.applications, config.groups) });
  await context.db.write((sql) => storeConfig(sql, config));
}
