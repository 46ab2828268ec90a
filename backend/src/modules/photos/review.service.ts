import { transact, type Context } from '../../shared/context';
import { tellMembers } from '../../socket/rooms';
import { notify, type NoticeKind } from '../notices/notify';
import { recheckCompleteness } from '../profiles/profiles.queries';
import { dropUnbackedBadge } from '../verification/verification.queries';
import { photoBytes } from './photos.service';
import { awaitsScreening, holdPhoto, setPhotoModeration } from './review.queries';

const DOUBTFUL_FROM = 0.7;

const REJECTED: NoticeKind = { name: 'photo_rejected', topic: 'account' };
const EDITED_AT = { profile: '/edit-profile', plan: '/my-plans', cover: '/communities', selfie: '/verification' };

/** False when there was nothing to change. */
export function decidePhoto(ctx: Context, photoId: string, approve: boolean): Promise<boolean> {
  return transact(ctx, async (ctx) => {
    const photo = await setPhotoModeration(ctx.db, photoId, approve ? 'approved' : 'rejected');
    if (!photo) return false;
    await recheckCompleteness(ctx.db, photo.user_id);
    tellMembers(ctx, [photo.user_id], 'photo:reviewed', { id: photoId });
    if (approve) return true;
    await dropUnbackedBadge(ctx.db, photo.user_id);
    const text = "One of your photos doesn't meet our rules, so others can't see it.";
    await notify(ctx, { to: [photo.user_id], kind: REJECTED, link: EDITED_AT[photo.purpose], text });
    return true;
  });
}

export async function screenPhoto(ctx: Context, photoId: string): Promise<void> {
  if (!(await awaitsScreening(ctx.db, photoId))) return;
  const score = await ctx.images.explicitnessOf(await photoBytes(ctx, photoId, 'full'));
  if (score >= DOUBTFUL_FROM) await holdPhoto(ctx.db, photoId, 'doubtful');
  // Staff may have got there first.
  else if (await awaitsScreening(ctx.db, photoId)) await decidePhoto(ctx, photoId, true);
}
