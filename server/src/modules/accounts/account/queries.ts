import sql from 'sql-template-tag';
import type { Language } from '../../../api.js';
import type { Database } from '../../../database/database.js';

export interface UserRow {
  id: string;
  email: string;
  name: string;
  language: Language;
  passwordHash: string | null;
}

export type NewUser = Pick<UserRow, 'email' | 'name' | 'language'>;

const SELECT_USERS = sql`SELECT id, email, name, language, password_hash AS "passwordHash" FROM users`;

export function getUser(database: Database, id: string): Promise<UserRow> {
  return database.getRow(sql`${SELECT_USERS} WHERE id = ${id}`);
}

/** Resolves to undefined unless the user has an active membership. */
export function findUserWithAccess(database: Database, email: string): Promise<UserRow | undefined> {
  return database.findRow(sql`
    ${SELECT_USERS} WHERE email = ${email} AND EXISTS (SELECT FROM active_members WHERE user_id = users.id)`);
}

/** An existing account is left as it is. */
export async function findOrCreateUser(database: Database, { email, name, language }: NewUser): Promise<UserRow> {
  await database.execute(sql`
    INSERT INTO users (email, name, language) VALUES (${email}, ${name}, ${language}) ON CONFLICT (email) DO NOTHING`);
  return database.getRow(sql`${SELECT_USERS} WHERE email = ${email}`);
}

export async function updatePasswordHash(database: Database, id: string, passwordHash: string): Promise<void> {
  await database.execute(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${id}`);
}

export async function updateLanguage(database: Database, id: string, language: Language): Promise<void> {
  await database.execute(sql`UPDATE users SET language = ${language} WHERE id = ${id}`);
}

export async function updateName(database: Database, id: string, name: string): Promise<void> {
  await database.execute(sql`UPDATE users SET name = ${name} WHERE id = ${id}`);
}

/** Call it after deleting a membership. The account's sessions, codes and idempotency keys are deleted by cascade. */
export async function deleteUserWithoutMemberships(database: Database, id: string): Promise<void> {
  // Without the lock, two organizations that remove the user at once would each see the other's membership.
  await database.execute(sql`SELECT FROM users WHERE id = ${id} FOR UPDATE`);
  await database.execute(
    sql`DELETE FROM users WHERE id = ${id} AND NOT EXISTS (SELECT FROM memberships WHERE id = ${id})`,
  );
}
