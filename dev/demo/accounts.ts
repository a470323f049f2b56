import type { Rights } from '@/server/src/applications/grantsSql';

export const DEMO_ORGANISATION = 'Riverside Works';
export const DEMO_PASSWORD = 'riverside-demo';

interface DemoAccount {
  email: string;
  displayName: string;
  groups: string[];
  /** None means the whole plant. */
  areas: string[];
}

export const DEMO_ACCOUNTS = {
  day: {
    email: 'day@riverside.example',
    displayName: 'Day Operator',
    groups: ['operators'],
    areas: [],
  },
  night: {
    email: 'night@riverside.example',
    displayName: 'Night Operator',
    groups: ['operators'],
    areas: ['Boiler house', 'Cooling tower', 'Turbine hall', 'Water treatment'],
  },
  supervisor: {
    email: 'supervisor@riverside.example',
    displayName: 'Shift Supervisor',
    groups: ['supervisors'],
    areas: [],
  },
  inspector: {
    email: 'inspector@riverside.example',
    displayName: 'Safety Inspector',
    groups: ['inspectors'],
    areas: [],
  },
  technician: {
    email: 'technician@riverside.example',
    displayName: 'Maintenance Technician',
    groups: ['maintenance'],
    areas: ['Boiler house', 'Turbine hall'],
  },
} satisfies Record<string, DemoAccount>;
export type Role = keyof typeof DEMO_ACCOUNTS;

const VIEW: Rights = { canView: true, canEdit: false, canCreate: false };
const ALL: Rights = { canView: true, canEdit: true, canCreate: true };

/** Rights by group, then by application. */
export const DEMO_GRANTS: Record<string, Record<string, Rights>> = {
  operators: {
    'pump-round': ALL,
    'shift-log': ALL,
    'work-request': ALL,
    'safety-inspection': VIEW,
    'training-record': VIEW,
  },
  supervisors: {
    'pump-round': ALL,
    'shift-log': ALL,
    'work-request': ALL,
    'safety-inspection': ALL,
    'training-record': ALL,
  },
  inspectors: { 'safety-inspection': ALL, 'work-request': ALL },
  maintenance: {
    'pump-round': VIEW,
    'shift-log': { ...VIEW, canCreate: true },
    'work-request': ALL,
  },
};
