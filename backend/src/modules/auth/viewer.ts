import type { Context } from '../../shared/context';
import { fingerprint } from '../../shared/hash';
import type { Access } from '../../shared/http/route';
import { notAllowed, Refusal } from '../../shared/refusal';
import { findSession, type SessionRow } from './auth.queries';

/** The member who is calling. */
export type Viewer = SessionRow;

export function isStaff(ctx: Context, { email }: { email: string }): boolean {
  return ctx.settings.staffEmails.includes(email);
}

export function unfinishedProfile(): Refusal {
  return notAllowed('profile_incomplete', 'Finish your profile first, with at least one photo.');
}

export async function admit(
  ctx: Context,
  token: string | undefined,
  access: Exclude<Access, 'anyone'>,
): Promise<Viewer> {
  const viewer = token && (await findSession(ctx.db, fingerprint(token)));
  if (!viewer || viewer.status === 'deletion_pending') throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  if (access === 'account') return viewer;

  if (viewer.status === 'suspended') throw notAllowed('suspended', 'Your account is suspended.');
  if (access === 'member' && !viewer.profile_complete) throw unfinishedProfile();
  if (access === 'staff' && !isStaff(ctx, viewer)) throw notAllowed('staff_only', 'This is for staff only.');
  return viewer;
}
