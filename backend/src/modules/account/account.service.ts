import { ADULT_AGE } from '../../../../contract/limits';
import { sunSignOf } from '../../astrology/birth-signs';
import { ageOn, checkBirthDate } from '../../shared/age';
import { transact, type Context } from '../../shared/context';
import { invalid, missing } from '../../shared/refusal';
import { appointDeputies } from '../communities/memberships.service';
import { notify, type NoticeKind } from '../notices/notify';
import { changeProfileRow, lockProfile } from '../profiles/profiles.queries';
import { changeAccountRow, lockAccount } from './account.queries';
import { cancelHostedPlans, leaveJoinedPlans, outdateCopiesOf, signOutEverywhere } from './withdrawal';

/** What staff can do to an account. */

const SUSPENDED: NoticeKind = { name: 'suspended', topic: 'account', mailSubject: 'Your account is suspended' };
const RESTORED: NoticeKind = { name: 'suspension_lifted', topic: 'account', mailSubject: 'Your account is open again' };

/** Gives whether it is suspended. */
async function lockKeptAccount(ctx: Context, userId: string): Promise<boolean> {
  const account = await lockAccount(ctx.db, userId);
  if (!account || account.status === 'deletion_pending') throw missing('member');
  return account.status === 'suspended';
}

/** The member is shown `reason` when they sign in again. A repeat only changes the reason. */
export function suspendMember(ctx: Context, userId: string, reason: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const already = await lockKeptAccount(ctx, userId);
    await changeAccountRow(ctx.db, userId, { status: 'suspended', suspension_reason: reason });
    if (already) return;
    await signOutEverywhere(ctx, userId);
    await outdateCopiesOf(ctx, userId);
    await cancelHostedPlans(ctx, userId);
    await leaveJoinedPlans(ctx, userId, { keepPast: true });
    await appointDeputies(ctx, userId);
    const text = 'Your account was suspended. Sign in to see why, or to write to support.';
    await notify(ctx, { to: [userId], kind: SUSPENDED, link: '/support', text });
  });
}

export function liftSuspension(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    if (!(await lockKeptAccount(ctx, userId))) return;
    await changeAccountRow(ctx.db, userId, { status: 'active', suspension_reason: null });
    await notify(ctx, { to: [userId], kind: RESTORED, link: '/support', text: 'Your account is no longer suspended.' });
  });
}

export async function correctBirthDate(ctx: Context, userId: string, date: string): Promise<void> {
  checkBirthDate(date, ctx.now());
  if (ageOn(date, ctx.now()) < ADULT_AGE) {
    throw invalid(
      'birth_date',
      `That would make this member under ${ADULT_AGE}. Suspend the account instead.`,
      'under_age',
    );
  }
  await transact(ctx, async (ctx) => {
    const profile = await lockKeptAccount(ctx, userId).then(() => lockProfile(ctx.db, userId));
    const place = profile.birth_place_id ? ctx.places.byId(profile.birth_place_id) : null;
    const { sign } = sunSignOf({ date, time: profile.birth_time, place });
    await changeProfileRow(ctx.db, userId, { birth_date: date, sun_sign: sign, sun_sign_chosen: false });
  });
}
