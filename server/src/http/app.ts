import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { OidcSettings } from '@/server/src/accounts/identityProvider';
import type { SiteOnDisk } from '@/server/src/site/site';
import { answerErrors, notFound } from './errors';
import { logRequests } from './requestLog';
import { addDownloadRoutes } from './routes/downloads';
import { addEntryRoutes } from './routes/entries';
import { addMediaRoutes } from './routes/media';
import { addSessionRoutes } from './routes/sessions';
import { addSingleSignOnRoutes } from './routes/singleSignOn';
import { addStatusRoutes } from './routes/status';
import { addWebBuildRoutes } from './routes/webBuild';
import { signedIn } from './signedIn';

export interface HttpOptions {
  logger: Logger;
  /** Served at `/app/`. */
  webBuildDir?: string;
  oidc?: OidcSettings;
  /** How many proxies in front of the server may state the caller's address. */
  trustedProxies?: number;
  /** Answers whatever is outside the API, in place of a 404. */
  fallback?: RequestHandler;
}

const API_PATH = /^\/($|v1\/|sso\/)/i;

// Whatever an upload holds, a browser must neither keep it nor run it.
const apiHeaders: RequestHandler = (request, response, next) => {
  if (API_PATH.test(request.path)) {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
  }
  next();
};

export function createHttpApp(site: SiteOnDisk, options: HttpOptions): Express {
  const { logger, oidc, webBuildDir, trustedProxies = 0, fallback = notFound } = options;
  const app = express().disable('etag').set('trust proxy', trustedProxies);
  app.use(
    logRequests(logger),
    helmet({
      contentSecurityPolicy: false,
      // The single sign-on window has to find its opener again after visiting the provider.
      crossOriginOpenerPolicy: false,
      strictTransportSecurity: { includeSubDomains: false },
    }),
    apiHeaders,
    compression(),
  );

  addStatusRoutes(app, site, { sso: oidc !== undefined });
  addSessionRoutes(app, site);
  addSingleSignOnRoutes(app, site, logger, oidc);

  app.use('/v1', signedIn(site));
  addEntryRoutes(app, site);
  addDownloadRoutes(app, site);
  addMediaRoutes(app, site, logger);
  app.use('/v1', notFound);

  if (webBuildDir) addWebBuildRoutes(app, webBuildDir);
  return app.use(fallback, answerErrors(logger));
}
