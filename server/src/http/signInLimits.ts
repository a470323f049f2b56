import { finished } from 'node:stream';
import { Semaphore } from 'async-mutex';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { credentialsSchema } from '@/models/protocol';
import { MINUTE } from '@/models/time';
import { findUserByEmail, passwordHashOf } from '@/server/src/accounts/usersSql';
import { tagOf } from '@/server/src/digest';
import { parseRequest, Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';

const WINDOW_MINUTES = 15;
const FAILURES_FROM_ONE_ADDRESS = 10;
const FAILURES_FROM_ANYWHERE = 100;

// Password checks share Node's four worker threads with files and compression.
const SIGN_INS_AT_ONCE = 3;

function takeTurns(): RequestHandler {
  const turns = new Semaphore(SIGN_INS_AT_ONCE);
  return async (request, response, next) => {
    const [, release] = await turns.acquire();
    if (request.socket.destroyed) return release();
    finished(response, () => release());
    next();
  };
}

function limitFailures(limit: number, keyGenerator: (request: Request) => string): RequestHandler {
  const message = `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes.`;
  return rateLimit({
    windowMs: WINDOW_MINUTES * MINUTE,
    limit,
    keyGenerator,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== 401,
    handler: (_request, _response, next) => next(new Refusal(429, 'too_many_attempts', message)),
  });
}

/** Failures count against an account and never an address alone, which a whole plant may share. */
export function signInLimits(site: Site): RequestHandler[] {
  // The key includes the stored hash, so that a new password lifts the limit at once.
  const account = (request: Request): string => {
    const { email } = parseRequest(credentialsSchema, request.body);
    const user = findUserByEmail(site, email);
    return tagOf([email, user && passwordHashOf(site, user.id)]);
  };
  const accountAtAddress = (request: Request): string =>
    `${account(request)} ${ipKeyGenerator(request.ip ?? '')}`;
  return [
    takeTurns(),
    limitFailures(FAILURES_FROM_ONE_ADDRESS, accountAtAddress),
    limitFailures(FAILURES_FROM_ANYWHERE, account),
  ];
}
