import { type IRouter } from 'express';
import type { Site } from '@/server/src/site/site';
import { statusOf } from '@/server/src/site/status';

export function addStatusRoutes(app: IRouter, site: Site, features: { sso: boolean }): void {
  app.get('/', async (request, response) => {
    if (request.accepts('json', 'html') === 'html') response.redirect('/app/');
    else response.json(await statusOf(site, features));
  });
}
