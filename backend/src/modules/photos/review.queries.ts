import { sql } from 'kysely';

import type { PhotoModeration } from '../../../../contract/photos';
import type { Database } from '../../database/connection';
import type { HoldReason, StoredPurpose } from '../../database/tables/members';

export async function awaitsScreening(db: Database, photoId: string): Promise<boolean> {
  const { rows } =
    await sql`select from photos where id = ${photoId} and moderation = 'pending' and held_for is null`.execute(db);
  return rows.length > 0;
}

export async function findUnscreenedBefore(db: Database, instant: Date): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    select id from photos where moderation = 'pending' and held_for is null and created_at < ${instant}`.execute(db);
  return rows;
}

export async function holdPhoto(db: Database, photoId: string, reason: HoldReason): Promise<void> {
  await sql`update photos set held_for = ${reason} where id = ${photoId} and moderation = 'pending'`.execute(db);
}

/** Undefined when there is no such photo, or it stands so already. */
export async function setPhotoModeration(
  db: Database,
  photoId: string,
  moderation: PhotoModeration,
): Promise<{ user_id: string; purpose: StoredPurpose } | undefined> {
  const { rows } = await sql<{ user_id: string; purpose: StoredPurpose }>`
    update photos set moderation = ${moderation}, held_for = null
    where id = ${photoId} and purpose not in ('selfie', 'evidence') and moderation <> ${moderation} returning user_id, purpose`.execute(
    db,
  );
  return rows[0];
}
