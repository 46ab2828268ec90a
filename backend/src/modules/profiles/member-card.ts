import { sql, type RawBuilder } from 'kysely';

import type { MemberCard } from '../../../../contract/profiles';
import { photoPassed, type Who } from '../../database/visibility';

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
