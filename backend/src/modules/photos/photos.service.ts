import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import { PROFILE_LIMITS } from '../../../../contract/limits';
import type { Photo, PhotoPurpose } from '../../../../contract/photos';
import type { Tables } from '../../database/tables';
import { transact, type Context } from '../../shared/context';
import type { JobKind } from '../../shared/jobs/job';
import { conflict, invalid, missing } from '../../shared/refusal';
import type { Viewer } from '../auth/viewer';
import { lockProfile, recheckCompleteness } from '../profiles/profiles.queries';
import { dropUnbackedBadge } from '../verification/verification.queries';
import {
  deletePhotoRows,
  findProfilePhotos,
  insertPhoto,
  mayViewPhoto,
  ownsPhoto,
  placePhotos,
} from './photos.queries';
import type { Renditions } from './worker/re-encode';

type Size = keyof Renditions;
const SIZES: Size[] = ['full', 'thumb'];

export const SCREEN_PHOTO: JobKind<{ id: string }> = { name: 'screen-photo', retries: 1, retrySeconds: 2 };

export const REMOVE_PHOTO_FILES: JobKind<{ id: string }> = {
  name: 'remove-photo-files',
  retries: 20,
  retrySeconds: 600,
};

function fileKey(photoId: string, size: Size): string {
  return `photo-${photoId}-${size}.jpg`;
}

export async function removePhotoFiles(ctx: Context, photoId: string): Promise<void> {
  await Promise.all(SIZES.map((size) => ctx.files.remove(fileKey(photoId, size))));
}

async function nextProfilePosition(ctx: Context, userId: string): Promise<number> {
  await lockProfile(ctx.db, userId);
  const photos = await findProfilePhotos(ctx.db, userId);
  if (photos.length >= PROFILE_LIMITS.photos) {
    throw conflict('too_many_photos', `A profile has at most ${PROFILE_LIMITS.photos} photos. Remove one first.`);
  }
  return (photos.at(-1)?.position ?? 0) + 1;
}

type PhotoFacts = Omit<Insertable<Tables['photos']>, 'id' | 'created_at'>;

/** Writes the files, then the row that `describe` gives inside the same transaction. If that fails, no file is left. */
export async function storePhoto(
  ctx: Context,
  renditions: Renditions,
  describe: (ctx: Context) => Promise<PhotoFacts>,
): Promise<Photo> {
  const id = randomUUID();
  try {
    await Promise.all(SIZES.map((size) => ctx.files.write(fileKey(id, size), renditions[size])));
    return await transact(ctx, async (ctx) => {
      const facts = await describe(ctx);
      const photo = await insertPhoto(ctx.db, { ...facts, id, created_at: ctx.now() });
      await recheckCompleteness(ctx.db, facts.user_id);
      if (!facts.held_for) await ctx.jobs.add(ctx, SCREEN_PHOTO, [{ id }]);
      return photo;
    });
  } catch (error) {
    await removePhotoFiles(ctx, id);
    throw error;
  }
}

export function addPhoto(ctx: Context, user_id: string, renditions: Renditions, purpose: PhotoPurpose): Promise<Photo> {
  return storePhoto(ctx, renditions, async (ctx) => {
    return { user_id, purpose, position: purpose === 'profile' ? await nextProfilePosition(ctx, user_id) : 0 };
  });
}

/** With no check of who is asking. */
export function photoBytes(ctx: Context, photoId: string, size: Size): Promise<Buffer> {
  return ctx.files.read(fileKey(photoId, size));
}

export async function readPhoto(ctx: Context, viewer: Viewer, photoId: string, size: Size): Promise<Buffer> {
  if (!(await mayViewPhoto(ctx.db, viewer.id, photoId))) throw missing('photo');
  return photoBytes(ctx, photoId, size);
}

export async function checkOwnPhoto(
  ctx: Context,
  userId: string,
  photoId: string,
  purpose: PhotoPurpose,
  field = 'photo_id',
): Promise<void> {
  if (await ownsPhoto(ctx.db, userId, photoId, purpose)) return;
  throw invalid(field, `Upload the photo first, with the purpose "${purpose}".`);
}

export function discardPhotos(ctx: Context, ids: string[]): Promise<void> {
  return transact(ctx, async (ctx) => {
    await ctx.jobs.add(ctx, REMOVE_PHOTO_FILES, await deletePhotoRows(ctx.db, ids));
  });
}

export function removeOwnPhoto(ctx: Context, viewer: Viewer, photoId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockProfile(ctx.db, viewer.id);
    const photos = await findProfilePhotos(ctx.db, viewer.id);
    if (!photos.some(({ id }) => id === photoId)) throw missing('photo');
    if (viewer.profile_complete && !photos.some(({ id, moderation }) => id !== photoId && moderation !== 'rejected')) {
      throw conflict('last_photo', 'A profile needs one photo. Add another before you remove this one.');
    }
    await discardPhotos(ctx, [photoId]);
    await dropUnbackedBadge(ctx.db, viewer.id);
  });
}

export function reorderOwnPhotos(ctx: Context, viewer: Viewer, ids: string[]): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockProfile(ctx.db, viewer.id);
    const photos = await findProfilePhotos(ctx.db, viewer.id);
    if (photos.length !== ids.length || !photos.every(({ id }) => ids.includes(id))) {
      throw invalid('ids', 'List each of your photos exactly once.');
    }
    await placePhotos(ctx.db, ids);
  });
}
