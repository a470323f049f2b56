import { z } from 'zod';
import { applicationSchema, grantSchema } from './application';
import type { AssetRow } from './asset';
import { instantSchema, valuesSchema } from './values';

export const PRODUCT = 'gaugebook';
export const PROTOCOL_VERSION = 1;
export const PHONE_SSO_REDIRECT = 'gaugebook://sso';

/** What the server refuses past, and so what the app stays within. */
export const LIMITS = {
  bodyBytes: 8 * 1024 * 1024,
  operationsPerBatch: 1000,
  valueDepth: 8,
  assetsPerPage: 20_000,
  entriesPerPage: 2000,
  commentLength: 2000,
} as const;

/** The error codes that the app acts on. Any other is shown by its message. */
export const ERROR_CODES = {
  epochChanged: 'epoch_changed',
  registerChanged: 'register_changed',
  mediaMissing: 'media_missing',
} as const;

const idSchema = z.string().min(1).max(100);

export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const statusSchema = z.object({
  product: z.literal(PRODUCT),
  protocol: z.literal(PROTOCOL_VERSION),
  instanceId: z.string(),
  organisation: z.string(),
  serverVersion: z.string(),
  licenceStatus: z.enum(['valid', 'expired', 'missing']),
  licenceExpiresAt: instantSchema.nullable().default(null),
  serverTime: instantSchema,
  sso: z.boolean(),
});
export type ServerStatus = z.infer<typeof statusSchema>;
export type LicenceStatus = ServerStatus['licenceStatus'];

export const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email')
    .max(254, 'This email is too long'),
  password: z.string().min(1, 'Enter your password').max(1024, 'This password is too long'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** The query of `GET /sso/start`. The browser comes back with `state`, and `code` or `error`. */
export const ssoStartSchema = z.object({
  redirectUri: z.string().max(500),
  state: z.string().min(1).max(200),
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
});
export type SsoStart = z.infer<typeof ssoStartSchema>;
export type SsoFailure = 'no_account' | 'refused';

export const ssoExchangeSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().min(43).max(128),
});
export type SsoExchange = z.infer<typeof ssoExchangeSchema>;

const personSchema = z.object({ id: z.string(), displayName: z.string() });
export type Person = z.infer<typeof personSchema>;

export const sessionSchema = z.object({
  token: z.string().min(1),
  user: personSchema.extend({ email: z.string() }),
});
export type Session = z.infer<typeof sessionSchema>;

export const configSchema = z.object({
  configTag: z.string(),
  applications: z.array(applicationSchema),
  permissions: z.array(grantSchema),
  /** The user's groups, which decide the transitions open to them. */
  groups: z.array(z.string()).default([]),
});
export type Config = z.infer<typeof configSchema>;

export interface PageRequest {
  cursor: string;
  limit: number;
}

const pageSchema = z.object({ cursor: z.string(), more: z.boolean() });

export const assetPageSchema = pageSchema.extend({
  assetDbVersion: z.int(),
  total: z.int(),
  // The phone's STRICT table checks each row, many times faster than a schema would.
  rows: z.custom<AssetRow[]>(Array.isArray),
});
export type AssetPage = z.infer<typeof assetPageSchema>;

export const serverEntrySchema = z.object({
  id: z.string(),
  serverId: z.string(),
  applicationId: z.string(),
  version: z.int(),
  /** The operation or transition that wrote this version. */
  opId: z.string(),
  configVersion: z.int(),
  values: valuesSchema,
  workflowState: z.string().nullable().default(null),
  createdBy: personSchema,
  updatedBy: personSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  receivedAt: instantSchema,
});
export type ServerEntry = z.infer<typeof serverEntrySchema>;

export const entryPageSchema = pageSchema.extend({
  epoch: z.string(),
  entries: z.array(serverEntrySchema),
});
export type EntryPage = z.infer<typeof entryPageSchema>;

export const changesSchema = entryPageSchema.extend({
  scope: z.string(),
  configTag: z.string(),
  assetDbVersion: z.int(),
});
export type Changes = z.infer<typeof changesSchema>;

export const operationSchema = z.object({
  opId: idSchema,
  op: z.enum(['create', 'update']),
  id: idSchema,
  applicationId: idSchema,
  configVersion: z.int().nonnegative(),
  version: z.int().nonnegative(),
  baseOpId: idSchema.nullable(),
  values: valuesSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Operation = z.infer<typeof operationSchema>;

export const batchSchema = z.object({
  epoch: z.string(),
  operations: z.array(operationSchema).max(LIMITS.operationsPerBatch),
});
export type Batch = z.infer<typeof batchSchema>;

const resultBaseSchema = z.object({
  opId: z.string(),
  code: z.string().nullish(),
  message: z.string().nullish(),
});
const operationResultSchema = z.discriminatedUnion('status', [
  resultBaseSchema.extend({ status: z.literal(200), entry: serverEntrySchema }),
  resultBaseSchema.extend({ status: z.literal(409), entry: serverEntrySchema }),
  resultBaseSchema.extend({
    status: z.literal([403, 422]),
    /** With `media_missing`: the files that the server does not hold whole. */
    missingKeys: z.array(z.string()).optional(),
  }),
]);
export type OperationResult = z.infer<typeof operationResultSchema>;

export const batchReplySchema = z.object({ results: z.array(operationResultSchema) });
export type BatchReply = z.infer<typeof batchReplySchema>;

export const transitionRequestSchema = z.object({
  opId: idSchema,
  transition: idSchema,
  version: z.int(),
  /** The `opId` of the version seen, since version numbers come round again after a restore. */
  baseOpId: idSchema.optional(),
  comment: z.string().trim().max(LIMITS.commentLength).nullish(),
});
export type TransitionRequest = z.infer<typeof transitionRequestSchema>;

export const transitionReplySchema = z.object({ epoch: z.string(), entry: serverEntrySchema });
export type TransitionReply = z.infer<typeof transitionReplySchema>;

const entryVersionSchema = z.object({
  version: z.int(),
  by: personSchema,
  values: valuesSchema,
  workflowState: z.string().nullable(),
  transition: z
    .object({ key: z.string(), label: z.string(), comment: z.string().nullable() })
    .nullable(),
  capturedAt: instantSchema,
  receivedAt: instantSchema,
});
export type EntryVersion = z.infer<typeof entryVersionSchema>;

/** Oldest first. */
export const historySchema = z.object({ versions: z.array(entryVersionSchema) });
export type History = z.infer<typeof historySchema>;
