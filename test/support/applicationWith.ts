import { applicationSchema } from '@/models/application';

/** An application with these fields, each labelled by its key. */
export function applicationWith(fields: Record<string, object>, others: object = {}) {
  return applicationSchema.parse({
    ...{ id: 'form', serverId: 'server', name: 'Form', icon: 'box', configVersion: 1 },
    mobileEnabled: true,
    isWorkflow: false,
    fieldDefs: Object.entries(fields).map(([key, field]) => ({ key, label: key, ...field })),
    ...others,
  });
}
