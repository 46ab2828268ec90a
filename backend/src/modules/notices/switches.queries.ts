import { sql } from 'kysely';

import type { NoticeSwitches } from '../../../../contract/notices';
import type { Database } from '../../database/connection';

/** Only those that the member has ever set. */
export async function findSwitches(db: Database, member: string): Promise<Partial<NoticeSwitches>> {
  const rows = await db.selectFrom('notice_switches').select(['name', 'is_on']).where('user_id', '=', member).execute();
  return Object.fromEntries(rows.map(({ name, is_on }) => [name, is_on]));
}

export async function storeSwitches(db: Database, member: string, change: Partial<NoticeSwitches>): Promise<void> {
  await sql`
    insert into notice_switches (user_id, name, is_on)
    select ${member}, key, value::boolean from json_each_text(${JSON.stringify(change)}::json)
    on conflict (user_id, name) do update set is_on = excluded.is_on`.execute(db);
}
