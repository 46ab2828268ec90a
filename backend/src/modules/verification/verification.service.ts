import type { VerificationStatus } from '../../../../contract/profiles';
import { transact, type Context } from '../../shared/context';
import { conflict, invalid } from '../../shared/refusal';
import { notify, type NoticeKind } from '../notices/notify';
import { discardPhotos, storePhoto } from '../photos/photos.service';
import { changeProfileRow, lockProfile } from '../profiles/profiles.queries';
import { findSelfieIds, findSelfieOwner } from './verification.queries';

const DECIDED: NoticeKind = { name: 'verification_decided', topic: 'account' };

/** A refused image is not kept. A new selfie replaces one that is still waiting. */
export async function submitSelfie(
  ctx: Context,
  userId: string,
  path: string,
): Promise<{ status: VerificationStatus }> {
  const { renditions, faces } = await ctx.images.readSelfie(path);
  if (faces === 0) throw invalid('file', 'No face detected', 'no_face');
  if (faces > 1) throw invalid('file', 'Only one face, please', 'several_faces');

  await storePhoto(ctx, renditions, async (ctx) => {
    const { verification } = await lockProfile(ctx.db, userId);
    if (verification === 'verified') throw conflict('already_verified', 'You are already verified.');
    await discardPhotos(ctx, await findSelfieIds(ctx.db, userId));
    await changeProfileRow(ctx.db, userId, { verification: 'pending' });
    return { user_id: userId, purpose: 'selfie', held_for: 'comparison' };
  });
  return { status: 'pending' };
}

/** Deletes the selfie either way. False when it is no longer waiting. */
export function decideSelfie(ctx: Context, selfieId: string, approve: boolean): Promise<boolean> {
  return transact(ctx, async (ctx) => {
    const userId = await findSelfieOwner(ctx.db, selfieId);
    if (userId) await lockProfile(ctx.db, userId);
    if (!userId || !(await findSelfieOwner(ctx.db, selfieId))) return false;

    await discardPhotos(ctx, [selfieId]);
    await changeProfileRow(
      ctx.db,
      userId,
      approve ? { verification: 'verified', verified_at: ctx.now() } : { verification: 'rejected' },
    );
    const text = approve
      ? 'You are verified. Your badge now shows on your profile.'
      : "We couldn't match your selfie to your photos. You can try again.";
    await notify(ctx, { to: [userId], kind: DECIDED, link: '/verification', text });
    return true;
  });
}
