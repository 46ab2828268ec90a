import { sql, type Selectable, type Updateable } from 'kysely';

import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

type AccountRow = Selectable<Tables['users']>;

export function lockAccount(db: Database, userId: string): Promise<AccountRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
}

export async function changeAccountRow(
  db: Database,
  userId: string,
  change: Updateable<Tables['users']>,
): Promise<void> {
  await db.updateTable('users').set(change).where('id', '=', userId).execute();
}

export async function deleteSessionsOf(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
}

/** Those that the member hosts, and that are neither over nor cancelled. */
export function lockLivePlansOf(db: Database, hostId: string, now: Date): Promise<{ id: string; host_id: string }[]> {
  return db
    .selectFrom('plans')
    .select(['id', 'host_id'])
    .where('host_id', '=', hostId)
    .where('status', '<>', 'cancelled')
    .where('ends_at', '>', now.toISOString())
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function findStandingRequests(db: Database, userId: string): Promise<{ id: string; plan_id: string }[]> {
  return db
    .selectFrom('plan_requests')
    .select(['id', 'plan_id'])
    .where('user_id', '=', userId)
    .where(sql<boolean>`status in ('requested', 'confirmed')`)
    .orderBy('plan_id')
    .execute();
}

/** Accepted connections keep their row's chat, which the other member can still read. */
export async function endConnectionsOf(db: Database, userId: string): Promise<void> {
  await sql`update connections set status = case status when 'accepted' then 'removed' else 'withdrawn' end
    where (from_id = ${userId} or to_id = ${userId}) and status in ('pending', 'accepted', 'declined')`.execute(db);
}

export async function findAccountsDeletedBefore(db: Database, instant: Date): Promise<string[]> {
  const accounts = await db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'deletion_pending')
    .where('deleted_at', '<=', instant.toISOString())
    .execute();
  return accounts.map(({ id }) => id);
}

export async function findPhotoIdsOf(db: Database, userId: string): Promise<string[]> {
  const photos = await db.selectFrom('photos').select('id').where('user_id', '=', userId).execute();
  return photos.map(({ id }) => id);
}

/** Guests have readings with each other, and can report each other, through a plan. So it stays, with none of the host's words. */
export async function emptySharedPlans(db: Database, hostId: string): Promise<void> {
  await sql`
    with emptied as (
      update plans set host_id = null, client_id = null, title = 'A plan', description = '', place_name = '', lat = null, lng = null
      where host_id = ${hostId} and kind <> 'one_to_one' and (select count(*) from plan_requests where plan_id = plans.id) > 1
      returning id),
    held as (delete from held_texts where request_id in (select id from plan_requests where plan_id in (table emptied)))
    update plan_requests set message = null where plan_id in (table emptied)`.execute(db);
}

/** Foreign keys take the member's other rows. Codes and jobs have none, so they are named here. */
export async function deleteAccountRows(db: Database, userId: string): Promise<void> {
  await sql`
    with gone as (delete from users where id = ${userId} returning email),
      codes as (delete from sign_in_codes where email in (select email from gone)),
      jobs as (delete from pgboss.job where strpos(data::text, ${userId}) > 0)
    delete from pgboss.archive where strpos(data::text, ${userId}) > 0`.execute(db);
}
