import { type IRouter } from 'express';
import { configFor } from '@/server/src/applications/config';
import { assetPageFor } from '@/server/src/assets/assets';
import { changesFor, olderEntriesFor } from '@/server/src/entries/changes';
import { assetPageQuery, entryPageQuery } from '@/server/src/http/pageQuery';
import { parseRequest } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';

export function addDownloadRoutes(app: IRouter, site: Site): void {
  app
    .get('/v1/config', (_request, response) => {
      response.json(configFor(site, response.locals.user));
    })
    .get('/v1/assets', (request, response) => {
      const page = parseRequest(assetPageQuery, request.query);
      response.type('json').send(assetPageFor(site, response.locals.user, page));
    })
    .get('/v1/changes', (request, response) => {
      const page = parseRequest(entryPageQuery, request.query);
      response.json(changesFor(site, response.locals.user, page));
    })
    .get('/v1/applications/:id/older-entries', (request, response) => {
      const page = parseRequest(entryPageQuery, request.query);
      response.json(olderEntriesFor(site, response.locals.user, request.params.id, page));
    });
}
