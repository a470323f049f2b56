import type { Site } from '@/server/src/site/site';

export interface User {
  id: string;
  email: string;
  displayName: string;
  groups: string[];
  /** Empty for a user who works in every area. */
  areas: string[];
  disabled: boolean;
}

type UserRow = Record<Exclude<keyof User, 'disabled'>, string> & { disabled: number };

const SELECT_USERS = `
  SELECT id, email, display_name AS displayName, group_names AS "groups", areas, disabled
  FROM users`;

function toUser(row: UserRow): User {
  return {
    ...row,
    groups: JSON.parse(row.groups) as string[],
    areas: JSON.parse(row.areas) as string[],
    disabled: row.disabled === 1,
  };
}

export function findUserById(site: Site, id: string): User | undefined {
  const row = site.sql<UserRow>(`${SELECT_USERS} WHERE id = ?`).get(id);
  return row && toUser(row);
}

export function findUserByEmail(site: Site, email: string): User | undefined {
  const row = site.sql<UserRow>(`${SELECT_USERS} WHERE email = ?`).get(email.trim().toLowerCase());
  return row && toUser(row);
}

export function listUsers(site: Site): User[] {
  return site.sql<UserRow>(`${SELECT_USERS} ORDER BY email`).all().map(toUser);
}

export function storeUser(site: Site, user: User): void {
  site
    .sql(
      `INSERT INTO users (id, email, display_name, group_names, areas, disabled)
       VALUES (@id, @email, @displayName, @groups, @areas, @disabled)
       ON CONFLICT (id) DO UPDATE SET email = @email, display_name = @displayName,
         group_names = @groups, areas = @areas, disabled = @disabled`,
    )
    .run({
      ...user,
      groups: JSON.stringify(user.groups),
      areas: JSON.stringify(user.areas),
      disabled: Number(user.disabled),
    });
}

export function passwordHashOf(site: Site, userId: string): string | null {
  return (
    site.sql<string>('SELECT password_hash FROM users WHERE id = ?').pluck().get(userId) ?? null
  );
}

export function storePasswordHash(site: Site, userId: string, hash: string): void {
  site.sql('UPDATE users SET password_hash = ? WHERE id = ?').run(hash, userId);
}
