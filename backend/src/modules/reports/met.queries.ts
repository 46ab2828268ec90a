import { sql } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { MetMember } from '../../../../contract/reports';
import type { Database } from '../../database/connection';
import { meetingsOf, nameKnownTo } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';

export async function findMetMembers(db: Database, viewerId: string, before?: InstantAndId): Promise<MetMember[]> {
  const { rows } = await sql<MetMember>`
    select met.id, ${nameKnownTo(viewerId, sql`met.id`)} as display_name, via, met_at
    from (select distinct on (id) * from (${meetingsOf(viewerId)}) meeting order by id, met_at desc) met
    join users on users.id = met.id
    where users.status <> 'deletion_pending' ${before ? sql`and (met_at, met.id) < (${before[0]}, ${before[1]})` : sql``}
    order by met_at desc, met.id desc limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}
