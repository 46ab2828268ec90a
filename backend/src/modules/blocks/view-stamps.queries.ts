import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export async function raiseViewStamps(db: Database, memberIds: string[]): Promise<void> {
  await sql`
    insert into view_stamps (user_id) select id from users where id = any(${memberIds}) order by id
    on conflict (user_id) do update set stamp = view_stamps.stamp + 1`.execute(db);
}

export async function findViewStamp(db: Database, memberId: string): Promise<number> {
  const row = await db.selectFrom('view_stamps').select('stamp').where('user_id', '=', memberId).executeTakeFirst();
  return row?.stamp ?? 0;
}
