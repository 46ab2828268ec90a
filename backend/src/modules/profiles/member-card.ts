import { sql, type RawBuilder } from 'kysely';

import type { MemberCard } from '../../../../contract/profiles';
import { photoPassed, type Who } from '../../database/visibility';

export const UNAVAILABLE = 'Unavailable member';

export function standInCard(id: Who, name: string): RawBuilder<MemberCard> {
  return sql`json_build_object('id', ${id}::uuid, 'display_name', ${sql.lit(name)}, 'photo_url', null, 'verified', false, 'is_sample', false)`;
}

/** The columns of a MemberCard, from the table `profiles`. The query must still ask `mayViewMember`. */
export function cardColumns(viewer: Who): RawBuilder<unknown> {
  return sql`profiles.user_id as id, profiles.display_name, profiles.verification = 'verified' as verified, profiles.is_sample,
    (select '/photos/' || photos.id from photos
      where photos.user_id = profiles.user_id and photos.purpose = 'profile' and ${photoPassed(viewer)}
      order by photos.position limit 1) as photo_url`;
}

/** A MemberCard as one JSON value, with any `extra` columns of `profiles`. */
export function memberCard<Card = MemberCard>(viewer: Who, member: Who, extra?: RawBuilder<unknown>): RawBuilder<Card> {
  const columns = extra ? sql`${cardColumns(viewer)}, ${extra}` : cardColumns(viewer);
  return sql`(select to_json(card) from (select ${columns} from profiles where profiles.user_id = ${member}) card)`;
}

/** For a member who may be under review: it keeps the id, so that they can still be blocked or removed, and nothing else. */
export function cardOrStandIn(viewer: Who, member: Who): RawBuilder<MemberCard> {
  return sql`case when (select shown.listed or shown.id = ${viewer} from users shown where shown.id = ${member}) then ${memberCard(viewer, member)}
    else ${standInCard(member, UNAVAILABLE)} end`;
}
