import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';

import type { Intent, Interest } from '../../../../contract/catalog';
import type { Connection, ConnectionsQuery } from '../../../../contract/connections';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { ListedConnection } from '../../../../contract/people';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewMember } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';
import { memberCard } from '../profiles/member-card';
import { connectionColumns, isBetween, sharedInterests, sharedPlans, statusSeenBy } from './common-ground';

export type ConnectionRow = Selectable<Tables['connections']>;

export interface PairFacts {
  intents: Intent[];
  shared_interests: Interest[];
}

function otherMember(viewerId: string): RawBuilder<string> {
  return sql`(case when connections.from_id = ${viewerId} then connections.to_id else connections.from_id end)`;
}

/** Makes all changes between two members take turns, even before they have a row. Gives those not removed. */
export async function lockPair(db: Database, one: string, other: string): Promise<ConnectionRow[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${[one, other].sort().join()}, 0))`.execute(db);
  return db.selectFrom('connections').selectAll().where(isBetween(one, other)).execute();
}

/** Undefined when the viewer may not see the other. */
export async function findPairFacts(db: Database, viewerId: string, otherId: string): Promise<PairFacts | undefined> {
  const { rows } = await sql<PairFacts>`
    select array[intent, (select mine.intent from profiles mine where mine.user_id = ${viewerId})] as intents,
      ${sharedInterests(viewerId)} as shared_interests
    from profiles where user_id = ${otherId} and ${mayViewMember(viewerId, sql`profiles.user_id`)}`.execute(db);
  return rows[0];
}

export async function sharesPlan(db: Database, viewerId: string, otherId: string, planId: string): Promise<boolean> {
  const { rows } = await sql`select from ${sharedPlans(viewerId, otherId)} shared where id = ${planId}`.execute(db);
  return rows.length > 0;
}

/** Undefined unless the viewer is one of the connection's two members. */
export async function findOtherMember(db: Database, viewerId: string, id: string): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    select ${otherMember(viewerId)} as id from connections where id = ${id} and ${viewerId} in (from_id, to_id)`.execute(
    db,
  );
  return rows[0]?.id;
}

export async function findConnection(db: Database, viewerId: string, id: string): Promise<Connection> {
  const { rows } =
    await sql<Connection>`select ${connectionColumns(viewerId)} from connections where id = ${id}`.execute(db);
  return rows[0];
}

export function insertConnection(db: Database, row: Insertable<Tables['connections']>): Promise<{ id: string }> {
  return db.insertInto('connections').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function changeConnectionRow(
  db: Database,
  id: string,
  change: Updateable<Tables['connections']>,
): Promise<void> {
  await db.updateTable('connections').set(change).where('id', '=', id).execute();
}

/** Newest request first. Nothing here moves when a request is declined, so the order can't give a decline away. */
export async function findConnections(
  db: Database,
  viewerId: string,
  status: ConnectionsQuery['status'],
  before?: InstantAndId,
): Promise<ListedConnection[]> {
  const firstPage = sql`order by connections.created_at desc, connections.id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
  const side = (mine: string, theirs: string): RawBuilder<unknown> => sql`(
    select * from connections
    where ${sql.ref(mine)} = ${viewerId} and ${mayViewMember(viewerId, sql.ref(`connections.${theirs}`))}
      and ${statusSeenBy(viewerId)} = any(${status ? [status] : ['pending', 'accepted', 'declined']})
      ${before ? sql`and (created_at, id) < (${before[0]}, ${before[1]})` : sql``}
    ${firstPage})`;
  const { rows } = await sql<ListedConnection>`
    select ${connectionColumns(viewerId)}, ${memberCard(viewerId, otherMember(viewerId))} as member
    from (${side('from_id', 'to_id')} union all ${side('to_id', 'from_id')}) connections ${firstPage}`.execute(db);
  return rows;
}
