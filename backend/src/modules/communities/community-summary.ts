import { sql, type RawBuilder } from 'kysely';

import { blockedWith, mayViewMember, photoPassed } from '../../database/visibility';
import { heldMarks, textAsSeenBy } from '../screening/own-texts';

/** The columns of a CommunitySummary, from the table `communities`. The query must still ask `mayViewCommunity`. */
export function communitySummaryColumns(viewerId: string): RawBuilder<unknown> {
  return sql`communities.id, communities.type, communities.join_mode, ${heldMarks(viewerId, 'community')} as held,
    ${textAsSeenBy(viewerId, 'community', 'name')} as name, ${textAsSeenBy(viewerId, 'community', 'description')} as description,
    communities.city, communities.is_sample, communities.moderation <> 'ok' as under_review,
    (select '/photos/' || photos.id from photos where photos.id = communities.cover_id and ${photoPassed(viewerId)}) as cover_url,
    communities.member_count - (select count(*) from memberships unseen
      where unseen.community_id = communities.id and unseen.status = 'active'
        and unseen.user_id = any(array(${blockedWith(viewerId)}))) as member_count,
    (select json_build_object('status', mine.status, 'role', mine.role, 'since', mine.since,
        'owner', mine.user_id = communities.owner_id)
      from memberships mine where mine.community_id = communities.id and mine.user_id = ${viewerId}) as membership`;
}

/** An OwnCommunity's `waiting_count`, given the viewer's own membership as `own`. */
export function waitingCountColumn(viewerId: string): RawBuilder<unknown> {
  return sql`(select count(*) from memberships waiting
    where own.role = 'admin' and waiting.community_id = communities.id and waiting.status = 'requested'
      and ${mayViewMember(viewerId, sql`waiting.user_id`)}) as waiting_count`;
}
