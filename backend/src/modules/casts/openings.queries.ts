import { sql, type RawBuilder } from 'kysely';

import { DISCOVER_LIMITS } from '../../../../contract/limits';
import { isGoing, mayViewMember, mayViewPlan } from '../../database/visibility';
import { CATEGORY_INTERESTS } from '../discover/category-interests';

/** Something that the member can act on now. `name` is a plan's title, or a member's name for `connection`. */
export interface Opening {
  kind: 'request' | 'connection' | 'going' | 'nearby';
  id: string;
  name: string;
}

/** How many of the region's next plans are considered, so that a busy city costs no more than a quiet one. */
const NEARBY_CANDIDATES = 30;

const me = sql`me.user_id`;

function planAs(kind: Opening['kind']): RawBuilder<Opening> {
  return sql`json_build_object('kind', ${sql.lit(kind)}, 'id', plans.id, 'name', plans.title)`;
}

/** The most pressing one for the `profiles` row named `me`. It is never stored, so it can't outlive what it opens. */
export function openingFor(cell: RawBuilder<string>, now: RawBuilder<Date>): RawBuilder<Opening | null> {
  const after = (span: string): RawBuilder<Date> => sql`${now} + ${sql.lit(span)}::interval`;

  const request = sql`select ${planAs('request')} from plans
    where host_id = ${me} and status = 'open' and starts_at > ${now} and (
      select true from plan_requests asked
      where asked.plan_id = plans.id and asked.status = 'requested' and ${mayViewMember(me, sql`asked.user_id`)} limit 1)
    order by starts_at limit 1`;

  const connection = sql`select json_build_object('kind', 'connection', 'id', id,
      'name', (select display_name from profiles where user_id = from_id))
    from connections where to_id = ${me} and status = 'pending' and ${mayViewMember(me, sql`from_id`)}
    order by created_at limit 1`;

  const going = sql`select ${planAs('going')} from plan_party own, lateral (
      select * from plans where plans.id = own.plan_id limit 1) plans
    where own.user_id = ${me} and status <> 'cancelled' and confirmed_count > 0 and moderation = 'ok'
      and starts_at between ${now} and ${after('2 days')} and ${mayViewPlan(me)}
    order by starts_at limit 1`;

  const nearby = sql`select ${planAs('nearby')} from (
      select * from plans
      where left(area_geohash5, 4) = left(${cell}, 4) and status <> 'cancelled'
        and starts_at between ${after('1 hour')} and ${after(`${DISCOVER_LIMITS.days} days`)}
      order by starts_at, id limit ${sql.lit(NEARBY_CANDIDATES)}) plans
    where status = 'open' and kind <> 'community' and partner_id is null and category <> 'date'
      and ${sql.lit(JSON.stringify(CATEGORY_INTERESTS))}::jsonb -> category ?| me.interests
      and (select true from plan_requests asked where asked.plan_id = plans.id and asked.user_id = ${me}) is null
      and not ${isGoing(me)} and ${mayViewPlan(me)}
    order by starts_at, id limit 1`;

  return sql`coalesce((${request}), (${connection}), (${going}), (${nearby}))`;
}
