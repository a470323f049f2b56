import { type IRouter, json } from 'express';
import type { Logger } from 'pino';
import { ssoExchangeSchema, ssoStartSchema } from '@/models/protocol';
import type { OidcSettings } from '@/server/src/accounts/identityProvider';
import { createSingleSignOn } from '@/server/src/accounts/singleSignOn';
import { requireLicence } from '@/server/src/licence/licence';
import { parseRequest, Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';

export function addSingleSignOnRoutes(
  app: IRouter,
  site: Site,
  logger: Logger,
  settings?: OidcSettings,
): void {
  if (!settings) {
    app.use(['/sso', '/v1/sessions/sso'], () => {
      throw new Refusal(404, 'not_found', 'Single sign-on is not set up on this server');
    });
    return;
  }
  // Only the wording is logged, because these errors can carry the provider's tokens.
  const sso = createSingleSignOn(site, settings, (error: Error & { error?: string }) => {
    const cause = error.cause instanceof Error ? error.cause.message : error.error;
    logger.warn({ reason: error.message, cause }, 'Single sign-on failed');
  });
  app
    .get('/sso/start', async (request, response) => {
      response.redirect(await sso.start(parseRequest(ssoStartSchema, request.query)));
    })
    .get('/sso/callback', async (request, response) => {
      response.redirect(await sso.finish(new URL(request.url, settings.publicUrl).searchParams));
    })
    .post('/v1/sessions/sso', json(), async (request, response) => {
      await requireLicence(site);
      response.json(sso.exchange(parseRequest(ssoExchangeSchema, request.body)));
    });
}
