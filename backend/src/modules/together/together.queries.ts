import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { PlanSummary } from '../../../../contract/plans';
import type { MemberCard } from '../../../../contract/profiles';
import type { Sign } from '../../../../contract/zodiac';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewMember, mayViewPlan, type Who } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';
import { acceptedKind, sharedPlans } from '../connections/common-ground';
import { planSummaryColumns } from '../plans/plan-summary';
import { memberCard } from '../profiles/member-card';

export type TogetherRow = Selectable<Tables['togethers']>;
export type SeenTogether = TogetherRow & { partner: MemberCard; suns: [Sign, Sign]; timezone: string };

/** The one with this id, or else the viewer's present one. Undefined when they may not see their partner. */
export async function findTogether(db: Database, viewerId: string, id?: string): Promise<SeenTogether | undefined> {
  const partner = sql`(case when user_a = ${viewerId} then user_b else user_a end)`;
  const { rows } = await sql<SeenTogether>`
    select togethers.*, ${memberCard(viewerId, partner)} as partner, array[a.sun_sign, b.sun_sign] as suns, a.timezone
    from togethers join profiles a on a.user_id = user_a join profiles b on b.user_id = user_b
    where (user_a = ${viewerId} or user_b = ${viewerId}) and ${id ? sql`id = ${id}` : sql`status <> 'ended'`}
      and ${mayViewMember(viewerId, partner)}`.execute(db);
  return rows[0];
}

/** Those not ended that either member is in. A member's Togethers change only under this lock. */
export async function lockTogethersOf(db: Database, memberIds: string[]): Promise<TogetherRow[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended('together ' || id, 0)) from unnest(${memberIds.toSorted()}::text[]) id`.execute(
    db,
  );
  const { rows } = await sql<TogetherRow>`
    select * from togethers where status <> 'ended' and (user_a = any(${memberIds}::uuid[]) or user_b = any(${memberIds}::uuid[]))`.execute(
    db,
  );
  return rows;
}

/** Connected, and both confirmed for one plan. */
function mayBeTogether(viewerId: string, other: Who): RawBuilder<boolean> {
  return sql`(${mayViewMember(viewerId, other)} and ${acceptedKind(viewerId, other)} is not null
    and exists (select from ${sharedPlans(viewerId, other)} shared))`;
}

export async function qualifies(db: Database, viewerId: string, otherId: string): Promise<boolean> {
  return (await sql`select where ${mayBeTogether(viewerId, otherId)}`.execute(db)).rows.length > 0;
}

export async function findCandidates(db: Database, viewerId: string, afterId: string): Promise<MemberCard[]> {
  const { rows } = await sql<{ card: MemberCard }>`
    select ${memberCard(viewerId, sql`friend.id`)} as card from (
      select to_id as id from connections where from_id = ${viewerId} and status = 'accepted'
      union all select from_id from connections where to_id = ${viewerId} and status = 'accepted') friend
    where friend.id > ${afterId} and ${mayBeTogether(viewerId, sql`friend.id`)}
    order by friend.id limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows.map(({ card }) => card);
}

export function insertTogether(db: Database, user_a: string, user_b: string): Promise<{ id: string }> {
  return db.insertInto('togethers').values({ user_a, user_b }).returning('id').executeTakeFirstOrThrow();
}

export async function changeTogetherRow(
  db: Database,
  id: string,
  change: Updateable<Tables['togethers']>,
): Promise<void> {
  await db.updateTable('togethers').set(change).where('id', '=', id).execute();
}

function betweenTwo({ user_a, user_b }: TogetherRow): RawBuilder<boolean> {
  return sql`(plans.partner_id, plans.host_id) in ((${user_a}, ${user_b}), (${user_b}, ${user_a}))`;
}

export async function findPlansForTwo(
  db: Database,
  viewerId: string,
  together: TogetherRow,
  now: Date,
  after?: InstantAndId,
): Promise<PlanSummary[]> {
  const { rows } = await sql<PlanSummary>`
    select ${planSummaryColumns(viewerId, now)} from plans
    where ${betweenTwo(together)} and plans.status <> 'cancelled' and plans.ends_at > ${now} and ${mayViewPlan(viewerId)}
      ${after ? sql`and (plans.starts_at, plans.id) > (${after[0]}, ${after[1]})` : sql``}
    order by plans.starts_at, plans.id limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}

/** Plans that were accepted stand, like any other plan. */
export async function cancelProposals(db: Database, together: TogetherRow): Promise<void> {
  await sql`update plans set status = 'cancelled' where ${betweenTwo(together)} and status = 'open'`.execute(db);
}
