import { sql, type Insertable } from 'kysely';

import type { Photo, PhotoModeration, PhotoPurpose } from '../../../../contract/photos';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewCommunity, mayViewMember, mayViewPlan, photoPassed } from '../../database/visibility';

/** A Photo, from the table `photos`. */
export const photoJson = sql<Photo>`json_build_object('id', photos.id, 'url', '/photos/' || photos.id, 'moderation', photos.moderation)`;

export async function mayViewPhoto(db: Database, viewerId: string, photoId: string): Promise<boolean> {
  const { rows } = await sql`
    select from photos where photos.id = ${photoId} and purpose <> 'evidence' and ${photoPassed(viewerId)} and (
      photos.user_id = ${viewerId}
      or (purpose = 'profile' and ${mayViewMember(viewerId, sql`photos.user_id`)})
      or exists (select from plans where plans.photo_id = photos.id and ${mayViewPlan(viewerId)})
      or exists (select from communities where communities.cover_id = photos.id and ${mayViewCommunity(viewerId)}))`.execute(
    db,
  );
  return rows.length > 0;
}

export interface OwnPhotoRow {
  id: string;
  position: number;
  moderation: PhotoModeration;
}

export function findProfilePhotos(db: Database, userId: string): Promise<OwnPhotoRow[]> {
  return db
    .selectFrom('photos')
    .select(['id', 'position', 'moderation'])
    .where('user_id', '=', userId)
    .where('purpose', '=', 'profile')
    .orderBy('position')
    .execute();
}

export async function ownsPhoto(
  db: Database,
  userId: string,
  photoId: string,
  purpose: PhotoPurpose,
): Promise<boolean> {
  const owned = db.selectFrom('photos').select('id').where('id', '=', photoId).where('user_id', '=', userId);
  return (await owned.where('purpose', '=', purpose).executeTakeFirst()) !== undefined;
}

export async function insertPhoto(db: Database, photo: Insertable<Tables['photos']>): Promise<Photo> {
  const row = await db.insertInto('photos').values(photo).returning(photoJson.as('photo')).executeTakeFirstOrThrow();
  return row.photo;
}

/** For the table `photos`, under that name. */
export const isReported = sql<boolean>`photos.id::text in (
  select jsonb_array_elements_text(snapshot -> 'photo_ids') from reports where status = 'open')`;

/** Gives the ids that went. One that an open report names is only taken out of view, and kept for staff. */
export async function deletePhotoRows(db: Database, ids: string[]): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    with kept as (
      update photos set purpose = 'evidence', moderation = 'rejected', held_for = null
      where id = any(${ids}::uuid[]) and ${isReported} returning id)
    delete from photos where id = any(${ids}::uuid[]) and id not in (table kept) returning id`.execute(db);
  return rows;
}

export async function placePhotos(db: Database, ids: string[]): Promise<void> {
  await sql`update photos set position = array_position(${ids}::uuid[], id) where id = any(${ids}::uuid[])`.execute(db);
}

/** Uploaded for a form that was never saved, since replaced, or kept for a report. */
export async function findUnusedPhotos(db: Database, uploadedBefore: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from photos where (purpose = 'evidence' or (purpose in ('plan', 'cover') and created_at < ${uploadedBefore}))
      and not exists (select from plans where plans.photo_id = photos.id)
      and not exists (select from communities where communities.cover_id = photos.id)`.execute(db);
  return rows.map(({ id }) => id);
}
