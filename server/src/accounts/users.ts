import { z } from 'zod';
import { Problem } from '@/models/problem';
import { credentialsSchema } from '@/models/protocol';
import { tagOf } from '@/server/src/digest';
import type { Site } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { groupName } from './groups';
import { hashPassword } from './passwords';
import { deleteSessionsOf } from './sessionsSql';
import { findUserByEmail, findUserById, storePasswordHash, storeUser, type User } from './usersSql';

export interface NewUser extends Pick<User, 'email' | 'displayName'> {
  /** An account without one can only use single sign-on. */
  password?: string;
  groups?: string[];
  areas?: string[];
}

/** Whatever is left undefined stays as it is. */
export type UserChanges = Partial<NewUser & Pick<User, 'disabled'>>;

const emailSchema = credentialsSchema.shape.email.regex(
  z.regexes.unicodeEmail,
  'Give an email address, such as name@example.com',
);
const passwordSchema = credentialsSchema.shape.password.min(
  8,
  'A password needs at least 8 characters',
);
const nameSchema = z
  .string()
  .trim()
  .min(1, 'Give the user a name')
  .max(200, 'A name can have at most 200 characters');

function checked(schema: z.ZodType<string>, typed: string): string {
  const parsed = schema.safeParse(typed);
  if (!parsed.success) throw new Problem(parsed.error.issues.at(-1)?.message ?? 'Not valid');
  return parsed.data;
}

function distinct(names: string[]): string[] {
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

async function hashIfGiven(password: string | undefined): Promise<string | undefined> {
  return password === undefined ? undefined : hashPassword(checked(passwordSchema, password));
}

function save(site: Site, before: User, changes: UserChanges, passwordHash?: string): User {
  const user: User = {
    id: before.id,
    email: checked(emailSchema, changes.email ?? before.email),
    displayName: checked(nameSchema, changes.displayName ?? before.displayName),
    groups: distinct((changes.groups ?? before.groups).map(groupName)),
    areas: distinct(changes.areas ?? before.areas),
    disabled: changes.disabled ?? before.disabled,
  };
  const holder = findUserByEmail(site, user.email);
  if (holder && holder.id !== user.id) throw new Problem(`${user.email} already has an account`);
  storeUser(site, user);
  if (passwordHash) storePasswordHash(site, user.id, passwordHash);
  if (passwordHash || user.disabled) deleteSessionsOf(site, user.id);
  return user;
}

export function requireUser(site: Site, email: string): User {
  const user = findUserByEmail(site, email);
  if (!user) throw new Problem(`No user has the email ${email}`);
  return user;
}

/** Derived, so that an account added again after a restore finds the work that phones hold for it. */
function idFor(site: Site, email: string): string {
  let id = tagOf([siteState(site).instanceId, checked(emailSchema, email)]);
  while (findUserById(site, id)) id = tagOf(id);
  return id;
}

export async function addUser(site: Site, { password, ...details }: NewUser): Promise<User> {
  const passwordHash = await hashIfGiven(password);
  const blank = { ...details, groups: [], areas: [], disabled: false };
  return site.write(() =>
    save(site, { ...blank, id: idFor(site, details.email) }, details, passwordHash),
  );
}

/** A new password, or being disabled, ends the user's sessions. */
export async function updateUser(site: Site, email: string, changes: UserChanges): Promise<User> {
  const passwordHash = await hashIfGiven(changes.password);
  return site.write(() => save(site, requireUser(site, email), changes, passwordHash));
}

/** Gives the number of sessions that ended. */
export function signOutUser(site: Site, email: string): number {
  return deleteSessionsOf(site, requireUser(site, email).id);
}
