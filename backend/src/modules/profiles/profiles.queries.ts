import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';

import type { Photo } from '../../../../contract/photos';
import type { MemberProfile, OwnProfile } from '../../../../contract/profiles';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewMember, photoPassed } from '../../database/visibility';
import { commonGroundColumns } from '../connections/common-ground';
import { photoJson } from '../photos/photos.queries';
import { heldMarks, textAsSeenBy } from '../screening/own-texts';
import { visitedCell } from '../travel/travel.queries';
import { cardColumns } from './member-card';

export type ProfileRow = Selectable<Tables['profiles']>;
export type ProfileChange = Updateable<Tables['profiles']>;

function profilePhotos(viewerId: string): RawBuilder<Photo[]> {
  return sql`(select coalesce(json_agg(${photoJson} order by photos.position), '[]') from photos
    where photos.user_id = profiles.user_id and photos.purpose = 'profile' and ${photoPassed(viewerId)})`;
}

type AsTyped = Pick<OwnProfile, 'display_name' | 'prompt_answer' | 'held'>;

export function findOwnProfile(
  db: Database,
  userId: string,
): Promise<
  ProfileRow & {
    complete: boolean;
    under_review: boolean;
    suspension_reason: string | null;
    photos: Photo[];
    as_typed: AsTyped;
  }
> {
  return db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.user_id')
    .selectAll('profiles')
    .select(['users.profile_complete as complete', 'users.suspension_reason', profilePhotos(userId).as('photos')])
    .select(sql<boolean>`users.moderation = 'hidden'`.as('under_review'))
    .select(
      sql<AsTyped>`json_build_object('display_name', ${textAsSeenBy(userId, 'profile', 'display_name')},
      'prompt_answer', ${textAsSeenBy(userId, 'profile', 'prompt_answer')}, 'held', ${heldMarks(userId, 'profile')})`.as(
        'as_typed',
      ),
    )
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
}

type MemberProfileRow = Omit<MemberProfile, 'age' | 'visiting'> & {
  birth_date: string;
  geohash5: string;
  trip_cell: string | null;
};

export async function findMemberProfile(
  db: Database,
  viewerId: string,
  memberId: string,
  now: Date,
): Promise<MemberProfileRow | undefined> {
  const { rows } = await sql<MemberProfileRow>`
    select ${cardColumns(viewerId)}, username, birth_date, sun_sign, city, intent, interests, prompt_id, prompt_answer,
      geohash5, ${visitedCell(now)} as trip_cell, ${profilePhotos(viewerId)} as photos, ${commonGroundColumns(viewerId, memberId)}
    from profiles where user_id = ${memberId} and ${mayViewMember(viewerId, sql`profiles.user_id`)}`.execute(db);
  return rows[0];
}

/** Makes a member's changes to their own profile and photos take turns. */
export function lockProfile(db: Database, userId: string): Promise<ProfileRow> {
  return db.selectFrom('profiles').selectAll().where('user_id', '=', userId).forUpdate().executeTakeFirstOrThrow();
}

export async function changeProfileRow(db: Database, userId: string, change: ProfileChange): Promise<void> {
  await db.updateTable('profiles').set(change).where('user_id', '=', userId).execute();
}

/** Call after anything that changes a profile's required fields or its photos. */
export async function recheckCompleteness(db: Database, userId: string): Promise<void> {
  await sql`
    update users set profile_complete =
      num_nulls(display_name, username, city_id, intent, prompt_id, prompt_answer) = 0 and cardinality(interests) > 0
      and exists (select from photos where photos.user_id = users.id and purpose = 'profile' and photos.moderation <> 'rejected')
    from profiles where profiles.user_id = users.id and users.id = ${userId}`.execute(db);
}
