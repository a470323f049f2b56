import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '@/server/src/refusal';

/** As thrown by Express and its middleware, by SQLite and by the file system. */
interface Failure extends Error {
  status?: number;
  code?: string;
  type?: string;
  limit?: number;
}

const NOT_FOUND = new Refusal(404, 'not_found', 'There is nothing at this address');

function toRefusal(error: Failure): Refusal {
  if (error instanceof Refusal) return error;
  const { status = 500, code, type } = error;
  if (type === 'entity.too.large') {
    return new Refusal(413, 'too_large', `This request can be at most ${error.limit} bytes`);
  }
  // The parser's own message quotes the body, which may hold a password.
  if (type === 'entity.parse.failed') {
    return new Refusal(400, 'bad_request', 'The body is not a JSON object');
  }
  if (status === 404) return NOT_FOUND;
  if (status < 500) return new Refusal(status, 'bad_request', error.message);
  if (code === 'SQLITE_BUSY') return new Refusal(503, 'busy', 'The server is busy. Try again.');
  if (code === 'SQLITE_FULL' || code === 'ENOSPC') {
    return new Refusal(
      507,
      'server_full',
      'The server is out of storage. Tell your administrator.',
    );
  }
  return new Refusal(500, 'server_error', 'The server failed. Its log has the cause.');
}

export const notFound: RequestHandler = (_request, _response, next) => next(NOT_FOUND);

/** What the caller is told of a failure. The cause of an unexpected one goes only to the log. */
export function explain(error: Error, logger: Logger): Refusal {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) logger.error({ err: error }, 'Request failed');
  return refusal;
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: Error, _request, response, next) => {
    const { status, code, message } = explain(error, logger);
    if (response.headersSent) return next(error);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).type('json').json({ code, message });
  };
}
