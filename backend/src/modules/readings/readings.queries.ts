import { sql, type RawBuilder } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { ReadingSummary } from '../../../../contract/readings';
import type { Database } from '../../database/connection';
import { isGoing, mayViewMember, mayViewPlan } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';
import { memberCard } from '../profiles/member-card';
import type { ReadingRow } from './writing.queries';

/** The viewer's readings with someone they may see, as ReadingSummary and the `extra` columns. Ends in a WHERE clause. */
function selectReadings(viewerId: string, extra: RawBuilder<unknown>): RawBuilder<unknown> {
  const partner = sql`case when user_a = ${viewerId} then user_b else user_a end`;
  // The sign that it was written for, which the member may since have changed.
  const sunSign = sql`coalesce(
    readings.input -> case when profiles.user_id = user_a then 'a' else 'b' end -> 'signs' ->> 'sun', profiles.sun_sign) as sun_sign`;
  return sql`
    select readings.id, readings.plan_id, readings.status, headline, overall, ${extra},
      json_build_object('id', plans.id, 'title', case when ${mayViewPlan(viewerId)} then plans.title else 'A plan' end,
        'category', plans.category,
        'starts_at', plans.starts_at, 'timezone', plans.timezone) as plan,
      plans.status <> 'cancelled' and ${isGoing(sql`user_a`)} and ${isGoing(sql`user_b`)} as going_ahead,
      ${memberCard(viewerId, viewerId, sunSign)} as me, ${memberCard(viewerId, partner, sunSign)} as partner
    from readings join plans on plans.id = readings.plan_id
    where (user_a = ${viewerId} or user_b = ${viewerId}) and ${mayViewMember(viewerId, partner)}`;
}

export type ListedReading = ReadingSummary & { created_at: string };

export async function findReadings(
  db: Database,
  viewerId: string,
  planId?: string,
  before?: InstantAndId,
): Promise<ListedReading[]> {
  const { rows } = await sql<ListedReading>`${selectReadings(viewerId, sql`readings.created_at`)}
    ${planId ? sql`and readings.plan_id = ${planId}` : sql``}
    ${before ? sql`and (readings.created_at, readings.id) < (${before[0]}, ${before[1]})` : sql``}
    order by readings.created_at desc, readings.id desc limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}

export type WholeReading = ReadingSummary & Pick<ReadingRow, 'user_a' | 'input' | 'content'>;

export async function findReading(
  db: Database,
  viewerId: string,
  readingId: string,
): Promise<WholeReading | undefined> {
  const { rows } =
    await sql<WholeReading>`${selectReadings(viewerId, sql`user_a, input, content`)} and readings.id = ${readingId}`.execute(
      db,
    );
  return rows[0];
}
