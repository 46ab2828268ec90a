import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** A selfie is a row of `photos` for as long as it waits, so it is stored and purged like any other. */
export async function findSelfieIds(db: Database, userId: string): Promise<string[]> {
  const selfies = await db
    .selectFrom('photos')
    .select('id')
    .where('user_id', '=', userId)
    .where('purpose', '=', 'selfie')
    .execute();
  return selfies.map(({ id }) => id);
}

export async function findSelfieOwner(db: Database, selfieId: string): Promise<string | undefined> {
  const selfie = db.selectFrom('photos').select('user_id').where('id', '=', selfieId).where('purpose', '=', 'selfie');
  return (await selfie.executeTakeFirst())?.user_id;
}

/** The badge vouches for the photos that staff compared, so it goes with the last of them. */
export async function dropUnbackedBadge(db: Database, userId: string): Promise<void> {
  await sql`
    update profiles set verification = 'none', verified_at = null
    where user_id = ${userId} and verified_at is not null and not exists (
      select from photos where photos.user_id = ${userId} and purpose = 'profile' and moderation <> 'rejected'
        and created_at <= verified_at)`.execute(db);
}
