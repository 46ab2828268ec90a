import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { OwnPlan, PlanDetail } from '../../../../contract/plans';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import {
  belongsTo,
  isGoing,
  mayManageMember,
  mayViewCommunity,
  mayViewMember,
  mayViewPlan,
  photoPassed,
} from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';
import { chatIdFor } from '../chat/membership.queries';
import { photoJson } from '../photos/photos.queries';
import { cardOrStandIn, memberCard } from '../profiles/member-card';
import { heldMarks, textAsSeenBy } from '../screening/own-texts';
import { planSummaryColumns } from './plan-summary';

export type PlanRow = Selectable<Tables['plans']>;

/** Every change to a plan or its guests takes this lock first, so two confirms can't both take the last spot. */
export function lockPlan(
  db: Database,
  viewerId: string,
  planId: string,
): Promise<(PlanRow & { visible: boolean }) | undefined> {
  return db
    .selectFrom('plans')
    .selectAll()
    .select(mayViewPlan(viewerId).as('visible'))
    .where('id', '=', planId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function findPlanByClientId(db: Database, hostId: string, clientId: string): Promise<string | undefined> {
  const hosted = db.selectFrom('plans').select('id').where('host_id', '=', hostId);
  return (await hosted.where('client_id', '=', clientId).executeTakeFirst())?.id;
}

/** For clients that send no `client_id`: a plan with no guests yet and the same in every way is a repeat. */
export async function findTwinPlan(db: Database, plan: Insertable<Tables['plans']>): Promise<string | undefined> {
  const typed = (field: string): RawBuilder<string> => textAsSeenBy(plan.host_id, 'plan', field);
  const { rows } = await sql<{ id: string }>`
    select id from plans where host_id = ${plan.host_id} and status <> 'cancelled' and confirmed_count = 0
      and (${typed('title')}, kind, category, starts_at, ends_at, place_id, ${typed('place_name')}, spots, ${typed('description')})
        = (${plan.title}, ${plan.kind}, ${plan.category}, ${plan.starts_at}, ${plan.ends_at}, ${plan.place_id},
          ${plan.place_name}, ${plan.spots}, ${plan.description ?? ''})
      and (community_id, partner_id) is not distinct from (${plan.community_id ?? null}, ${plan.partner_id ?? null})`.execute(
    db,
  );
  return rows[0]?.id;
}

export async function insertPlan(db: Database, plan: Insertable<Tables['plans']>): Promise<PlanRow> {
  return db.insertInto('plans').values(plan).returningAll().executeTakeFirstOrThrow();
}

export function changePlanRow(db: Database, planId: string, change: Updateable<Tables['plans']>): Promise<PlanRow> {
  return db.updateTable('plans').set(change).where('id', '=', planId).returningAll().executeTakeFirstOrThrow();
}

type PlanDetailRow = PlanDetail & {
  for_party: Pick<PlanDetail, 'place_name' | 'lat' | 'lng' | 'reading_opt_in' | 'conversation_id'> | null;
  for_host: Pick<PlanDetail, 'requests'> | null;
};

export async function findPlanDetail(
  db: Database,
  viewerId: string,
  planId: string,
  now: Date,
): Promise<PlanDetail | undefined> {
  const [guest, guests] = [sql`guest.user_id`, sql`plan_requests guest where guest.plan_id = plans.id`];
  const { rows } = await sql<PlanDetailRow>`
    select ${planSummaryColumns(viewerId, now)}, ${textAsSeenBy(viewerId, 'plan', 'description')} as description,
      (select ${heldMarks(viewerId, 'request')} from plan_requests
        where plan_id = plans.id and user_id = ${viewerId}) as request_held,
      plans.community_id, plans.place_id,
      plans.moderation = 'hidden' or (select moderation <> 'ok' from users where id = plans.host_id) as under_review,
      (select json_build_object('id', communities.id, 'name', communities.name, 'joined', ${belongsTo(viewerId, sql`communities.id`)})
        from communities where communities.id = plans.community_id and ${mayViewCommunity(viewerId)}) as community,
      (select ${photoJson} from photos where photos.id = plans.photo_id and ${photoPassed(viewerId)}) as photo,
      (select coalesce(json_agg(${memberCard(viewerId, guest)} order by guest.updated_at, guest.id), '[]') from ${guests}
        and ${mayViewMember(viewerId, guest)} and guest.status = 'confirmed' and (plans.kind <> 'one_to_one' or ${isGoing(viewerId)})) as attendees,
      (select json_build_object('place_name', ${textAsSeenBy(viewerId, 'plan', 'place_name')},
          'lat', plans.lat, 'lng', plans.lng, 'reading_opt_in', party.reading_opt_in,
          'conversation_id', ${chatIdFor(viewerId, 'plan', sql`plans.id`)})
        from plan_party party where party.plan_id = plans.id and party.user_id = ${viewerId}) as for_party,
      case when plans.host_id = ${viewerId} then (
        select json_build_object('requests', coalesce(json_agg(
          json_build_object('id', guest.id, 'status', guest.status, 'message', guest.message, 'member', ${cardOrStandIn(viewerId, guest)})
          order by guest.created_at, guest.id), '[]'))
        from ${guests} and ((guest.status = 'requested' and ${mayViewMember(viewerId, guest)})
          or (guest.status = 'confirmed' and ${mayManageMember(viewerId, guest)}))) end as for_host
    from plans where plans.id = ${planId} and ${mayViewPlan(viewerId)}`.execute(db);
  if (rows.length === 0) return undefined;
  const { for_party, for_host, ...plan } = rows[0];
  return { ...plan, ...for_party, ...for_host };
}

/** Upcoming plans soonest first; past ones, with those that fell through, latest first. */
export async function findOwnPlans(
  db: Database,
  viewerId: string,
  now: Date,
  upcoming: boolean,
  after?: InstantAndId,
): Promise<OwnPlan[]> {
  const [beyond, direction] = upcoming ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const { rows } = await sql<OwnPlan>`
    select ${planSummaryColumns(viewerId, now)},
      (select count(*) from plan_requests waiting
        where plans.host_id = ${viewerId} and waiting.plan_id = plans.id and waiting.status = 'requested'
          and plans.status <> 'cancelled' and plans.starts_at > ${now}
          and ${mayViewMember(viewerId, sql`waiting.user_id`)}) as waiting_count
    from (
      select id as plan_id, true as still_in from plans where host_id = ${viewerId}
      union all select plan_id, status in ('requested', 'confirmed') from plan_requests where user_id = ${viewerId}
    ) own join plans on plans.id = own.plan_id
    where (own.still_in and plans.status <> 'cancelled' and plans.ends_at > ${now}) = ${upcoming} and ${mayViewPlan(viewerId)}
      ${after ? sql`and (plans.starts_at, plans.id) ${beyond} (${after[0]}, ${after[1]})` : sql``}
    order by plans.starts_at ${direction}, plans.id ${direction} limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}
