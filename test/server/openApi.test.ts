import type { Router } from 'express';
import { pino } from 'pino';
import published from '@/docs/openapi.json';
import { openApiDocument } from '@/scripts/openapi/document';
import { ROUTES } from '@/scripts/openapi/routes';
import { createHttpApp } from '@/server/src/http/app';
import { startTestSite } from '@/test/support/testSite';

function routesOf(router: Router): string[] {
  return router.stack.flatMap(({ route }) => {
    if (!route) return [];
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    return route.stack.map(({ method }) => `${method.toUpperCase()} ${path}`);
  });
}

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(published).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});

test('the document has exactly the routes that the server answers', async () => {
  const site = await startTestSite();
  const oidc = {
    issuer: site.url,
    publicUrl: site.url,
    clientId: 'unused',
    clientSecret: 'unused',
  };
  const app = createHttpApp(site.data, { logger: pino(), oidc });
  await site.close();

  expect(new Set(routesOf(app.router))).toEqual(new Set(Object.keys(ROUTES)));
});
