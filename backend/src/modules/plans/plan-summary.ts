import { sql, type RawBuilder } from 'kysely';

import { photoPassed } from '../../database/visibility';
import { memberCard } from '../profiles/member-card';
import { heldMarks, textAsSeenBy } from '../screening/own-texts';

/** The columns of a PlanSummary, from the table `plans`. The query must still ask `mayViewPlan`. */
export function planSummaryColumns(viewerId: string, now: Date): RawBuilder<unknown> {
  return sql`plans.id, ${textAsSeenBy(viewerId, 'plan', 'title')} as title, ${heldMarks(viewerId, 'plan')} as held,
    plans.category, plans.kind, plans.starts_at, plans.ends_at, plans.timezone,
    plans.area_name, plans.spots, plans.spots - plans.confirmed_count as spots_left, plans.partner_id is not null as for_two,
    case when plans.status <> 'cancelled' and plans.ends_at <= ${now} then 'past' else plans.status end as status,
    (select '/photos/' || photos.id from photos where photos.id = plans.photo_id and ${photoPassed(viewerId)}) as photo_url,
    ${memberCard(viewerId, sql`plans.host_id`)} as host,
    (select json_build_object('id', mine.id, 'status', mine.status) from plan_requests mine
      where mine.plan_id = plans.id and mine.user_id = ${viewerId}) as my_request`;
}
