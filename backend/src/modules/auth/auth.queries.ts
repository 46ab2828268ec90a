import DataLoader from 'dataloader';
import { sql } from 'kysely';

import { SIGN_IN_CODE } from '../../../../contract/limits';
import type { AccountStatus } from '../../../../contract/profiles';
import type { Sign } from '../../../../contract/zodiac';
import type { Database } from '../../database/connection';

export interface SessionRow {
  id: string;
  email: string;
  status: AccountStatus;
  profile_complete: boolean;
  geohash5: string | null;
  timezone: string | null;
  token_hash: string;
  /** The trip that Discover is switched to. It may have ended since. */
  trip: { cell: string; starts_at: string; ends_at: string } | null;
}

async function findSessions(db: Database, tokenHashes: readonly string[]): Promise<(SessionRow | undefined)[]> {
  const { rows } = await sql<SessionRow>`
    select users.id, email, status, profile_complete, geohash5, timezone, token_hash,
      (select to_json(trip) from (select cell, starts_at, ends_at from trips where user_id = users.id and viewing) trip) as trip
    from sessions join users on users.id = sessions.user_id join profiles on profiles.user_id = users.id
    where token_hash = any((select ${tokenHashes}::text[])::text[])`.execute(db);
  const byHash = new Map(rows.map((row) => [row.token_hash, row]));
  return tokenHashes.map((hash) => byHash.get(hash));
}

const sessionLoaders = new WeakMap<Database, DataLoader<string, SessionRow | undefined>>();

/**
 * Calls that arrive together share one query. Nothing is cached, so a revoked token stops at once on every node.
 * The list is behind a subquery so that PostgreSQL keeps one plan for every length of it.
 */
export function findSession(db: Database, tokenHash: string): Promise<SessionRow | undefined> {
  if (!sessionLoaders.has(db)) {
    sessionLoaders.set(
      db,
      new DataLoader((hashes) => findSessions(db, hashes), {
        cache: false,
        batchScheduleFn: (run) => setImmediate(run),
      }),
    );
  }
  return sessionLoaders.get(db)!.load(tokenHash);
}

export async function insertSession(db: Database, userId: string, tokenHash: string): Promise<void> {
  await db.insertInto('sessions').values({ user_id: userId, token_hash: tokenHash }).execute();
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function replaceCode(db: Database, email: string, codeHash: string, expiresAt: Date): Promise<void> {
  const fresh = { code_hash: codeHash, tries: 0, expires_at: expiresAt };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

/** Checks and counts a guess in one statement, so guesses sent at once can't share a try. Undefined with no live code. */
export async function guessCode(
  db: Database,
  email: string,
  codeHash: string,
  now: Date,
): Promise<boolean | undefined> {
  const { rows } = await sql<{ right: boolean }>`
    update sign_in_codes set tries = tries + (code_hash <> ${codeHash})::int
    where email = ${email} and expires_at > ${now} and tries < ${SIGN_IN_CODE.tries}
    returning code_hash = ${codeHash} as "right"`.execute(db);
  return rows[0]?.right;
}

export async function useUpCode(db: Database, email: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function findAccount(db: Database, email: string): Promise<{ id: string; status: AccountStatus } | undefined> {
  return db.selectFrom('users').select(['id', 'status']).where('email', '=', email).executeTakeFirst();
}

/** Two first sign-ins at once both end in the one account. */
export async function insertAccount(db: Database, email: string, birthDate: string, sunSign: Sign): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('profiles')
    .values({ user_id: id, birth_date: birthDate, sun_sign: sunSign })
    .onConflict((conflict) => conflict.column('user_id').doNothing())
    .execute();
  return id;
}
