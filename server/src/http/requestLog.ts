import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** A line per request. Headers, queries and bodies carry secrets, so none of them is logged. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path, ip }, response, next) => {
    const startedAt = performance.now();
    response.once('close', () => {
      const status = response.writableEnded ? response.statusCode : 'dropped';
      const ms = Math.round(performance.now() - startedAt);
      logger.info({ method, path, status, ms, ip, user: response.locals.user?.email }, 'Request');
    });
    next();
  };
}
