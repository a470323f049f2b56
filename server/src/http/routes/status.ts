import { Router } from 'express';
import type { Site } from '@/server/src/site/site';
import { statusOf } from '@/server/src/site/status';

export function statusRoutes(site: Site, features: { sso: boolean }): Router {
  return Router().get('/', async (request, response) => {
    if (request.accepts('json', 'html') === 'html') response.redirect('/app/');
    else response.json(await statusOf(site, features));
  });
}
