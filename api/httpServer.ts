import type { AxiosResponse, CreateAxiosDefaults } from 'axios';
import type { z } from 'zod';
import {
  assetPageSchema,
  batchReplySchema,
  changesSchema,
  configSchema,
  entryPageSchema,
  historySchema,
  sessionSchema,
  statusSchema,
  transitionReplySchema,
} from '@/models/protocol';
import type { Clock } from '@/models/time';
import { ApiError } from './apiError';
import { createHttpClient, type Send } from './httpClient';
import { mediaCalls } from './httpMedia';
import type { ServerAt, SessionApi } from './serverApi';

async function parsed<T>(schema: z.ZodType<T>, reply: Promise<AxiosResponse<unknown>>): Promise<T> {
  const result = schema.safeParse((await reply).data);
  if (!result.success) throw ApiError.unreadable();
  return result.data;
}

function sessionCalls(send: Send): SessionApi {
  const entry = (id: string): string => `/v1/entries/${encodeURIComponent(id)}`;
  return {
    ...mediaCalls(send),
    signOut: async () => void (await send({ method: 'DELETE', url: '/v1/sessions/current' })),
    config: () => parsed(configSchema, send({ url: '/v1/config' })),
    assets: (params) => parsed(assetPageSchema, send({ url: '/v1/assets', params })),
    changes: (params) => parsed(changesSchema, send({ url: '/v1/changes', params })),
    olderEntries: (id, params) =>
      parsed(
        entryPageSchema,
        send({ url: `/v1/applications/${encodeURIComponent(id)}/older-entries`, params }),
      ),
    sendEntries: (data) =>
      parsed(batchReplySchema, send({ method: 'POST', url: '/v1/entries', data })),
    transition: (id, data) =>
      parsed(
        transitionReplySchema,
        send({ method: 'POST', url: `${entry(id)}/transitions`, data }),
      ),
    history: (id) => parsed(historySchema, send({ url: `${entry(id)}/history` })),
  };
}

export function httpServerAt(clock: Clock, axiosDefaults?: CreateAxiosDefaults): ServerAt {
  const http = createHttpClient(clock, axiosDefaults);
  return (baseUrl) => {
    const send: Send = (request) => http({ ...request, url: baseUrl + request.url });
    return {
      status: () => parsed(statusSchema, send({ url: '/' })),
      signIn: (data) => parsed(sessionSchema, send({ method: 'POST', url: '/v1/sessions', data })),
      ssoAddress: (start) => `${baseUrl}/sso/start?${new URLSearchParams(start)}`,
      signInWithCode: (data) =>
        parsed(sessionSchema, send({ method: 'POST', url: '/v1/sessions/sso', data })),
      session: (token, signal) =>
        sessionCalls((request) =>
          send({
            ...request,
            signal,
            headers: { ...request.headers, Authorization: `Bearer ${token}` },
          }),
        ),
    };
  };
}
