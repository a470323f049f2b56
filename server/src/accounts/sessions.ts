import type { Credentials, Session } from '@/models/protocol';
import { DAY, toInstant } from '@/models/time';
import { newSecret, sha256 } from '@/server/src/digest';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { matchesPassword } from './passwords';
import {
  deleteDeadSessions,
  deleteSession,
  findLiveSession,
  insertSession,
  markSessionUsed,
  type SessionCutoffs,
} from './sessionsSql';
import { findUserByEmail, findUserById, passwordHashOf, type User } from './usersSql';

// Long enough for a phone that spends a rotation out of coverage.
const IDLE_LIFE = 30 * DAY;
const LONGEST_LIFE = 180 * DAY;

function cutoffsAt(now: number): SessionCutoffs {
  return { startedAfter: toInstant(now - LONGEST_LIFE), usedAfter: toInstant(now - IDLE_LIFE) };
}

export function startSession(site: Site, { id, email, displayName }: User): Session {
  const token = newSecret();
  insertSession(site, sha256(token), id, toInstant(site.clock.now()));
  return { token, user: { id, email, displayName } };
}

export async function signIn(site: Site, { email, password }: Credentials): Promise<Session> {
  const known = findUserByEmail(site, email);
  const hash = known ? passwordHashOf(site, known.id) : null;
  const wrong = new Refusal(401, 'wrong_credentials', 'Wrong email or password');
  if (!(await matchesPassword(password, hash))) throw wrong;
  return site.write(() => {
    // The account may have changed while the password was being checked.
    const user = findUserByEmail(site, email);
    if (!user || passwordHashOf(site, user.id) !== hash) throw wrong;
    if (user.disabled) {
      throw new Refusal(401, 'disabled', 'This account is disabled. Ask your administrator.');
    }
    return startSession(site, user);
  });
}

export function authenticate(site: Site, token: string): User {
  const now = site.clock.now();
  const tokenHash = sha256(token);
  const session = findLiveSession(site, tokenHash, cutoffsAt(now));
  const user = session && findUserById(site, session.userId);
  if (!user || user.disabled) throw new Refusal(401, 'not_signed_in', 'Sign in again');
  // Noted once a day, so that reading seldom writes.
  if (session.usedAt < toInstant(now - DAY)) markSessionUsed(site, tokenHash, toInstant(now));
  return user;
}

export function endSession(site: Site, token: string): void {
  deleteSession(site, sha256(token));
}

export function clearExpiredSessions(site: Site): number {
  return deleteDeadSessions(site, cutoffsAt(site.clock.now()));
}
