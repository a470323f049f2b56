import { type IRouter, json } from 'express';
import { LIMITS, transitionRequestSchema } from '@/models/protocol';
import { applyBatch } from '@/server/src/entries/batch';
import { historyOf } from '@/server/src/entries/history';
import { takeTransition } from '@/server/src/entries/transitions';
import { requireLicence } from '@/server/src/licence/licence';
import { parseRequest } from '@/server/src/refusal';
import { createGroupCommit } from '@/server/src/site/groupCommit';
import type { Site } from '@/server/src/site/site';

export function addEntryRoutes(app: IRouter, site: Site): void {
  const commit = createGroupCommit(site);
  app
    .post('/v1/entries', json({ limit: LIMITS.bodyBytes }), async (request, response) => {
      await requireLicence(site);
      response.json(await commit(() => applyBatch(site, response.locals.user, request.body)));
    })
    .post('/v1/entries/:id/transitions', json(), async (request, response) => {
      await requireLicence(site);
      const asked = parseRequest(transitionRequestSchema, request.body);
      response.json(takeTransition(site, response.locals.user, request.params.id, asked));
    })
    .get('/v1/entries/:id/history', (request, response) => {
      response.json(historyOf(site, response.locals.user, request.params.id));
    });
}
