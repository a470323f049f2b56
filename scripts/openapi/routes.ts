import { z } from 'zod';
import {
  assetPageSchema,
  batchReplySchema,
  batchSchema,
  changesSchema,
  configSchema,
  credentialsSchema,
  entryPageSchema,
  historySchema,
  sessionSchema,
  ssoExchangeSchema,
  ssoStartSchema,
  statusSchema,
  transitionReplySchema,
  transitionRequestSchema,
} from '@/models/protocol';
import { assetPageQuery, entryPageQuery } from '@/server/src/http/pageQuery';
import type { AssetRow } from '@/models/asset';

export interface Route {
  summary: string;
  /** Needs no token. */
  open?: true;
  query?: z.ZodType;
  headers?: z.ZodType;
  /** A schema for JSON, or the media type of raw bytes. */
  body?: z.ZodType | string;
  reply?: z.ZodType | string;
  /** The meaning of each status, besides those that every route can give. */
  statuses: Record<number, string>;
}

const assetRowSchema: z.ZodType<AssetRow> = z
  .tuple([z.string(), z.string(), z.string(), z.string(), z.string().nullable(), z.boolean()])
  .describe('id, code, name, area, parentId, active');

const tusHeaders = z.object({ 'Tus-Resumable': z.literal('1.0.0') });

const UNLICENSED = { 402: 'The licence is missing or expired' };
const ENTRY_HIDDEN = { 403: 'The user may not do this with the entry', 404: 'No such entry' };
const UPLOAD_HIDDEN = { 403: "Somebody else's upload", 404: 'No such upload' };

export const ROUTES: Record<string, Route> = {
  'GET /': {
    summary: 'Identify the server and its licence',
    open: true,
    reply: statusSchema,
    statuses: { 200: 'The status', 302: 'To the web build, for a request that prefers HTML' },
  },
  'POST /v1/sessions': {
    summary: 'Sign in with a password',
    open: true,
    body: credentialsSchema,
    reply: sessionSchema,
    statuses: {
      200: 'A new session',
      401: 'Wrong email or password, or a disabled account',
      ...UNLICENSED,
      429: 'Too many wrong passwords',
    },
  },
  'DELETE /v1/sessions/current': {
    summary: 'Sign out',
    statuses: { 204: 'The session has ended' },
  },
  'GET /sso/start': {
    summary: 'Begin single sign-on, in a browser',
    open: true,
    query: ssoStartSchema,
    statuses: { 302: 'To the identity provider', 404: 'Single sign-on is not set up' },
  },
  'GET /sso/callback': {
    summary: 'Receive the browser back from the identity provider',
    open: true,
    query: z.object({ state: z.string(), code: z.string().optional() }),
    statuses: { 302: 'To `redirectUri`, with `state` and either `code` or `error`' },
  },
  'POST /v1/sessions/sso': {
    summary: 'Trade a one-time code for a session',
    open: true,
    body: ssoExchangeSchema,
    reply: sessionSchema,
    statuses: {
      200: 'A new session',
      401: 'A used or expired code, or the wrong verifier',
      ...UNLICENSED,
    },
  },
  'GET /v1/config': {
    summary: "Get the user's applications and rights",
    reply: configSchema,
    statuses: { 200: 'The mobile applications that the user may view' },
  },
  'GET /v1/assets': {
    summary: "Download the assets in the user's areas",
    query: assetPageQuery,
    reply: assetPageSchema.extend({ rows: z.array(assetRowSchema) }),
    statuses: { 200: 'One page', 409: '`register_changed`: start again with an empty cursor' },
  },
  'GET /v1/changes': {
    summary: 'Download the entries changed since a cursor',
    query: entryPageQuery,
    reply: changesSchema,
    statuses: { 200: 'One page, in the order of receipt' },
  },
  'GET /v1/applications/{id}/older-entries': {
    summary: 'Download entries last changed more than `keepDays` ago',
    query: entryPageQuery,
    reply: entryPageSchema,
    statuses: { 200: 'One page, newest first', 403: 'The user may not view the application' },
  },
  'POST /v1/entries': {
    summary: 'Create and update entries',
    body: batchSchema,
    reply: batchReplySchema,
    statuses: {
      200: 'A result for each operation, in order',
      ...UNLICENSED,
      409: '`epoch_changed`: the server was restored, and nothing was applied',
      413: 'The batch or its reply is too large, and nothing was applied',
    },
  },
  'POST /v1/entries/{id}/transitions': {
    summary: "Change an entry's workflow state",
    body: transitionRequestSchema,
    reply: transitionReplySchema,
    statuses: {
      200: 'The new version',
      ...UNLICENSED,
      ...ENTRY_HIDDEN,
      409: 'The entry has changed since that version',
      422: 'An unknown transition, one from another state, or a missing comment',
    },
  },
  'GET /v1/entries/{id}/history': {
    summary: 'Get every version of an entry',
    reply: historySchema,
    statuses: { 200: 'Oldest first', ...ENTRY_HIDDEN },
  },
  'POST /v1/uploads': {
    summary: 'Begin an upload (tus 1.0)',
    headers: tusHeaders.extend({
      'Upload-Length': z.int().positive(),
      'Upload-Metadata': z.string().describe('`id`, a UUID in lower case, and `filetype`'),
    }),
    statuses: {
      201: 'The upload is at `/v1/uploads/{id}`, with any bytes that it already had',
      ...UNLICENSED,
      403: "The id is somebody else's, or the user may write in no application",
      409: 'An entry holds another file with this id',
      413: 'The file is too large',
      415: 'Not a photo or a video',
    },
  },
  'HEAD /v1/uploads/{key}': {
    summary: 'Find where an upload stopped',
    headers: tusHeaders,
    statuses: { 200: '`Upload-Offset` has the bytes held', ...UPLOAD_HIDDEN },
  },
  'PATCH /v1/uploads/{key}': {
    summary: 'Send the next piece of an upload',
    headers: tusHeaders.extend({ 'Upload-Offset': z.int().nonnegative() }),
    body: 'application/offset+octet-stream',
    statuses: {
      204: '`Upload-Offset` has the bytes held',
      ...UNLICENSED,
      ...UPLOAD_HIDDEN,
      409: 'The wrong offset',
      413: "The piece runs past the file's length",
    },
  },
  'GET /v1/media/{key}': {
    summary: 'Download a photo or a video',
    headers: z.object({ Range: z.string().optional() }),
    reply: '*/*',
    statuses: {
      200: 'The file',
      206: 'The range',
      403: 'The user did not upload it, and may view no entry that has held it',
      404: 'The server does not hold it whole',
      416: 'The range is past the end',
    },
  },
};
