import { z } from 'zod';

export const FIELD_TYPES = [
  'text',
  'number',
  'datetime',
  'choice',
  'checkbox',
  'asset',
  'media',
  'location',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

const scalarSchema = z.union([z.string(), z.number(), z.boolean()]);

export const showWhenSchema = z.object({ field: z.string(), in: z.array(scalarSchema) });

export const fieldDefSchema = z.object({
  key: z.string(),
  label: z.string(),
  // Any string, so that a newer server's field type costs the app one field and not the form.
  type: z.string(),
  required: z.boolean().default(false),
  min: z.number().nullish(),
  max: z.number().nullish(),
  maxLength: z.int().nullish(),
  options: z.array(z.string()).nullish(),
  section: z.string().optional(),
  hint: z.string().optional(),
  unit: z.string().optional(),
  multiline: z.boolean().optional(),
  multiple: z.boolean().optional(),
  display: z.string().optional(),
  default: z.union([scalarSchema, z.array(z.string())]).optional(),
  showWhen: showWhenSchema.optional(),
  warnMin: z.number().optional(),
  warnMax: z.number().optional(),
  trend: z.boolean().optional(),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

export const roundSchema = z.object({
  name: z.string(),
  assets: z.array(z.string()),
  everyHours: z.number().positive(),
  startsAt: z.string().regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Use a time of day such as 06:00'),
  timeZone: z.string(),
});
export type Round = z.infer<typeof roundSchema>;

export const workflowStateSchema = z.object({
  key: z.string(),
  label: z.string(),
  locked: z.boolean().default(false),
});
export type WorkflowState = z.infer<typeof workflowStateSchema>;

export const transitionSchema = z.object({
  key: z.string(),
  label: z.string(),
  from: z.array(z.string()),
  to: z.string(),
  groups: z.array(z.string()).default([]),
  needsComment: z.boolean().default(false),
});
export type Transition = z.infer<typeof transitionSchema>;

export const workflowSchema = z.object({
  initial: z.string(),
  states: z.array(workflowStateSchema),
  transitions: z.array(transitionSchema),
});
export type Workflow = z.infer<typeof workflowSchema>;

export const applicationSchema = z.object({
  id: z.string(),
  /** The `instanceId` of the server that defines it. */
  serverId: z.string(),
  name: z.string(),
  icon: z.string(),
  mobileEnabled: z.boolean(),
  isWorkflow: z.boolean(),
  fieldDefs: z.array(fieldDefSchema),
  configVersion: z.int(),
  titleField: z.string().optional(),
  visibility: z.enum(['all', 'own']).default('all'),
  keepDays: z.int().positive().default(90),
  rounds: z.array(roundSchema).default([]),
  workflow: workflowSchema.optional(),
});
export type Application = z.infer<typeof applicationSchema>;

export const grantSchema = z.object({
  applicationId: z.string(),
  canView: z.boolean(),
  canEdit: z.boolean(),
  canCreate: z.boolean(),
});
/** A user's rights in one application, as the server states them. */
export type Grant = z.infer<typeof grantSchema>;

export interface Permission extends Grant {
  profileId: string;
}

export function isVisibleOnPhone(application: Application, grant: Grant): boolean {
  return application.mobileEnabled && grant.canView;
}
