import { useConnection } from '@/context/GaugebookContext';
import type { Application } from '@/models/application';
import { isLicensed } from '@/models/appState';
import { MESSAGES } from '@/models/messages';

/** Why someone with the right to create entries cannot start one just now, if so. */
export function useCreationBlock(application: Application | undefined): string | null {
  return useConnection((connection) => {
    if (!isLicensed(connection)) return 'New entries need a valid licence';
    return application?.isWorkflow && !connection.online ? MESSAGES.workflowNeedsConnection : null;
  });
}
