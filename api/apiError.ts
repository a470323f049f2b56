import { MESSAGES } from '@/models/messages';
import { Problem } from '@/models/problem';

/**
 * `unreadable` is a reply that is not the protocol's, such as a captive portal's page.
 * `refused` is an HTTP error from the server, or a 413 or 5xx from anything in front of it.
 */
type ApiFailure = 'unreachable' | 'timeout' | 'unreadable' | 'cancelled' | 'refused';

export class ApiError extends Problem {
  readonly kind: ApiFailure;
  status: number | null = null;
  code: string | null = null;

  private constructor(kind: ApiFailure, message: string, detail?: string) {
    super(message, detail);
    this.name = 'ApiError';
    this.kind = kind;
  }

  static unreachable(detail?: string): ApiError {
    return new ApiError('unreachable', MESSAGES.serverUnreachable, detail);
  }

  static timeout(): ApiError {
    return new ApiError(
      'timeout',
      MESSAGES.serverUnreachable,
      'It did not answer within 15 seconds.',
    );
  }

  static unreadable(): ApiError {
    return new ApiError(
      'unreadable',
      'The reply could not be read',
      'This network may need a sign-in of its own.',
    );
  }

  static cancelled(): ApiError {
    return new ApiError('cancelled', 'Cancelled');
  }

  static refused(status: number, code: string, message: string): ApiError {
    return Object.assign(new ApiError('refused', message), { status, code });
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function failedAs(error: unknown, ...kinds: ApiFailure[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind);
}
