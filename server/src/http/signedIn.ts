import type { RequestHandler } from 'express';
import { authenticate } from '@/server/src/accounts/sessions';
import type { User } from '@/server/src/accounts/usersSql';
import type { Site } from '@/server/src/site/site';

declare global {
  namespace Express {
    interface Locals {
      /** Set by `signedIn`, for the routes behind it. */
      user: User;
    }
  }
}

export function bearerToken(authorization: string | null | undefined): string {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
}

export function signedIn(site: Site): RequestHandler {
  return (request, response, next) => {
    response.locals.user = authenticate(site, bearerToken(request.headers.authorization));
    next();
  };
}
