import { sql, type RawBuilder } from 'kysely';

import { CONNECTION_LIMITS } from '../../../../contract/connections-limits';
import { mayViewPlan, type Who } from '../../database/visibility';
import { heldMarks, textAsSeenBy } from '../screening/own-texts';

/** SQL for what two members have between them, which other modules' queries use too. */

/** For the table `connections`, under that name. Removed ones are left out. */
export function isBetween(one: Who, other: Who): RawBuilder<boolean> {
  return sql`(connections.status <> 'removed'
    and (connections.from_id, connections.to_id) in ((${one}, ${other}), (${other}, ${one})))`;
}

/** The kind of the pair's accepted connection, or null without one. */
export function acceptedKind(one: Who, other: Who): RawBuilder<string | null> {
  return sql`(select connections.kind from connections where ${isBetween(one, other)} and connections.status = 'accepted')`;
}

/** A decline is never announced. */
export function statusSeenBy(viewerId: string): RawBuilder<string> {
  return sql`(case when connections.status = 'declined' and connections.from_id = ${viewerId}
    then 'pending' else connections.status end)`;
}

/** The columns of a Connection, from the table `connections`. */
export function connectionColumns(viewerId: string): RawBuilder<unknown> {
  return sql`connections.id, ${statusSeenBy(viewerId)} as status, connections.kind, context_type,
    ${textAsSeenBy(viewerId, 'connection', 'context_ref')} as context_ref, ${heldMarks(viewerId, 'connection')} as held,
    case when from_id = ${viewerId} then 'sent' else 'received' end as direction, conversation_id, connections.created_at,
    (select title from plans
      where plans.id = (case when context_type = 'plan' then context_ref end)::uuid and ${mayViewPlan(viewerId)}) as plan_title`;
}

/** With the owner of the row of `profiles`. */
export function sharedInterests(viewerId: string): RawBuilder<string[]> {
  return sql`array(select interest from profiles mine, unnest(profiles.interests) interest
    where mine.user_id = ${viewerId} and interest = any(mine.interests))`;
}

/** The rows `(id, title, starts_at)` of plans that both are going to, or went to. */
export function sharedPlans(viewerId: string, otherId: Who): RawBuilder<unknown> {
  return sql`(select plans.id, plans.title, plans.starts_at from plans
    where plans.id = any(array(select plan_id from plan_party where user_id = ${viewerId}
      intersect select plan_id from plan_party where user_id = ${otherId}))
      and plans.status <> 'cancelled' and ${mayViewPlan(viewerId)})`;
}

/** The columns of a CommonGround, for the other member's row of `profiles`. */
export function commonGroundColumns(viewerId: string, otherId: string): RawBuilder<unknown> {
  return sql`${sharedInterests(viewerId)} as shared_interests,
    (select coalesce(json_agg(latest), '[]') from (select id, title from ${sharedPlans(viewerId, otherId)} shared
      order by starts_at desc limit ${sql.lit(CONNECTION_LIMITS.sharedPlans)}) latest) as shared_plans,
    (select to_json(seen) from (select ${connectionColumns(viewerId)} from connections
      where ${isBetween(viewerId, otherId)} and (connections.status <> 'withdrawn' or from_id = ${viewerId})
      order by connections.status = 'withdrawn' limit 1) seen) as connection`;
}
