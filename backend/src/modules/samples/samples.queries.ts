import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export async function findSampleId(db: Database, email: string): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    select id from users join profiles on user_id = id where email = ${email} and is_sample and status = 'active'`.execute(
    db,
  );
  return rows[0]?.id;
}

export function findSampleCommunities(db: Database): Promise<{ id: string; name: string }[]> {
  return db.selectFrom('communities').select(['id', 'name']).where('is_sample', '=', true).execute();
}

export async function approvePhoto(db: Database, photoId: string): Promise<void> {
  await db.updateTable('photos').set({ moderation: 'approved' }).where('id', '=', photoId).execute();
}

export async function hasPlanStarting(db: Database, hostId: string, title: string, after: Date): Promise<boolean> {
  const { rows } =
    await sql`select from plans where host_id = ${hostId} and title = ${title} and starts_at > ${after}`.execute(db);
  return rows.length > 0;
}

/** Hidden rather than deleted, since real members may share plans and readings with them. */
export async function showSamples(db: Database, shown: boolean): Promise<void> {
  const [from, to] = shown ? ['hidden', 'ok'] : ['ok', 'hidden'];
  await sql`
    update users set moderation = ${to}
    where moderation = ${from} and id in (select user_id from profiles where is_sample)`.execute(db);
  await sql`update communities set moderation = ${to} where moderation = ${from} and is_sample`.execute(db);
}

/** A sample member has read whatever they have answered. */
export async function markAnsweredRead(db: Database): Promise<void> {
  await sql`
    update conversation_members seat set read_seq = greatest(read_seq,
      (select max(seq) from messages where conversation_id = seat.conversation_id and sender_id = seat.user_id))
    where user_id in (select user_id from profiles where is_sample)`.execute(db);
}
