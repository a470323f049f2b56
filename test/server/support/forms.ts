import type { Definition } from '@/server/src/applications/applications';

export const READINGS = {
  id: 'readings',
  name: 'Readings',
  icon: 'activity',
  mobileEnabled: true,
  isWorkflow: false,
  keepDays: 30,
  fieldDefs: [
    { key: 'pressure', label: 'Pressure', type: 'number', max: 100 },
    { key: 'state', label: 'State', type: 'choice', options: ['Running', 'Stopped'] },
    { key: 'photos', label: 'Photos', type: 'media' },
  ],
} satisfies Definition;

export const REQUESTS = {
  ...READINGS,
  id: 'requests',
  name: 'Requests',
  isWorkflow: true,
  visibility: 'own',
  workflow: {
    initial: 'raised',
    states: [
      { key: 'raised', label: 'Raised' },
      { key: 'returned', label: 'Returned' },
      { key: 'approved', label: 'Approved', locked: true },
    ],
    transitions: [
      { key: 'approve', label: 'Approve', from: ['raised'], to: 'approved', groups: ['Leads'] },
      {
        key: 'return',
        label: 'Return',
        from: ['raised'],
        to: 'returned',
        groups: ['Leads'],
        needsComment: true,
      },
      { key: 'resubmit', label: 'Resubmit', from: ['returned'], to: 'raised' },
    ],
  },
} satisfies Definition;
