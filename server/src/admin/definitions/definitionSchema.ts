import { z } from 'zod';
import {
  applicationSchema,
  FIELD_TYPES,
  fieldDefSchema,
  roundSchema,
  showWhenSchema,
  transitionSchema,
  workflowSchema,
  workflowStateSchema,
} from '@/models/application';
import { quote, suggest } from '../wording';

const MAX_FIELDS = 500;
const MAX_STOPS = 1000;
// So that any answer fits a workbook's cell, which holds 32,767 UTF-16 units.
const LONGEST_TEXT = 16_000;
const SHORTEST_ROUND_HOURS = 0.25;
const LONGEST_ROUND_HOURS = 366 * 24;
const LONGEST_KEEP_DAYS = 36_500;

/** Phones ignore a property that they do not know; in a definition it is a typing slip. */
function closed<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape, z.core.$strict> {
  const explain = (key: string): string =>
    `${quote(key)} is not a property here. ${suggest(key, Object.keys(shape))}`;
  return z.strictObject(shape, {
    error: (issue) =>
      issue.code === 'unrecognized_keys' ? issue.keys.map(explain).join(' ') : undefined,
  });
}

const trimmed = z.string().trim().normalize();
const text = trimmed.min(1);
const keyword = trimmed.toLowerCase();

const key = trimmed
  .max(64)
  .regex(/^\p{L}[\p{L}\p{M}\p{N}_-]*$/u, 'Start with a letter, then use letters, digits, - and _')
  .refine((name) => !(name in Object.prototype), 'This name is reserved. Choose another');

const field = closed({
  ...fieldDefSchema.shape,
  key,
  label: text,
  type: keyword.pipe(z.enum(FIELD_TYPES)),
  section: trimmed.optional(),
  hint: trimmed.optional(),
  unit: trimmed.optional(),
  maxLength: z.int().positive().max(LONGEST_TEXT).optional(),
  options: z.array(text).optional(),
  display: keyword.pipe(z.enum(['dropdown', 'buttons'])).optional(),
  showWhen: closed({ ...showWhenSchema.shape, in: showWhenSchema.shape.in.min(1) }).optional(),
});

const round = closed({
  ...roundSchema.shape,
  name: text,
  assets: z.array(text).min(1).max(MAX_STOPS),
  everyHours: z.number().min(SHORTEST_ROUND_HOURS).max(LONGEST_ROUND_HOURS),
});

const workflow = closed({
  ...workflowSchema.shape,
  states: z.array(closed({ ...workflowStateSchema.shape, key, label: text })).min(1),
  transitions: z.array(
    closed({
      ...transitionSchema.shape,
      key,
      label: text,
      from: transitionSchema.shape.from.min(1),
      groups: z.array(text).default([]),
    }),
  ),
});

const { shape } = applicationSchema;

export const definitionSchema = closed({
  ...shape,
  id: key,
  name: text,
  icon: keyword
    .regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'Use the name of a Feather icon, such as book-open')
    .default('clipboard'),
  mobileEnabled: shape.mobileEnabled.default(true),
  isWorkflow: shape.isWorkflow.default(false),
  keepDays: shape.keepDays.pipe(z.number().max(LONGEST_KEEP_DAYS)),
  fieldDefs: z.array(field).min(1).max(MAX_FIELDS),
  rounds: z.array(round).default([]),
  workflow: workflow.optional(),
  // The server sets these two. A file copied from its replies may still hold them.
  serverId: shape.serverId.optional(),
  configVersion: shape.configVersion.optional(),
}).transform(({ serverId, configVersion, ...definition }) => definition);

export type Definition = z.output<typeof definitionSchema>;
export type DefinedField = Definition['fieldDefs'][number];
