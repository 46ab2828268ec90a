import type { ReportTarget } from '../../../../contract/reports';
import type { StaffAction } from '../../../../contract/staff';
import type { Context } from '../../shared/context';
import { conflict, missing } from '../../shared/refusal';
import { lockAccount } from '../account/account.queries';
import { correctBirthDate, liftSuspension, suspendMember } from '../account/account.service';
import { hideOrRestore } from '../reports/reports.service';
import { actAsStaff, type Outcome } from './decisions.service';
import { findLogEntry, markUndone } from './log.queries';

/** Acting on an account, and taking back a hide or a suspension. */

function onAccount(action: StaffAction, memberId: string): Outcome {
  return { action, target: { type: 'profile', id: memberId }, memberId };
}

async function isSuspended(ctx: Context, memberId: string): Promise<boolean> {
  const account = await lockAccount(ctx.db, memberId);
  if (!account) throw missing('member');
  return account.status === 'suspended';
}

async function lift(ctx: Context, memberId: string): Promise<Outcome> {
  if (!(await isSuspended(ctx, memberId))) throw conflict('not_suspended', 'This member is no longer suspended.');
  await liftSuspension(ctx, memberId);
  await markUndone(ctx.db, 'suspend', { type: 'profile', id: memberId });
  return onAccount('lift', memberId);
}

export function suspendAsStaff(ctx: Context, staffId: string, memberId: string, reason: string): Promise<void> {
  return actAsStaff(ctx, staffId, memberId, async (ctx) => {
    if (memberId.toLowerCase() === staffId) throw conflict('own_account', "You can't suspend your own account.");
    if (await isSuspended(ctx, memberId)) throw conflict('already_suspended', 'This member is already suspended.');
    await suspendMember(ctx, memberId, reason);
    return onAccount('suspend', memberId);
  });
}

export function liftAsStaff(ctx: Context, staffId: string, memberId: string): Promise<void> {
  return actAsStaff(ctx, staffId, memberId, (ctx) => lift(ctx, memberId));
}

export function correctBirthDateAsStaff(ctx: Context, staffId: string, memberId: string, date: string): Promise<void> {
  return actAsStaff(ctx, staffId, memberId, async (ctx) => {
    await correctBirthDate(ctx, memberId, date);
    return onAccount('correct_birth_date', memberId);
  });
}

export async function undoLogged(ctx: Context, staffId: string, entryId: string): Promise<void> {
  const entry = await findLogEntry(ctx.db, entryId);
  if (!entry) throw missing('log entry');
  const id = entry.target_id ?? entryId;
  await actAsStaff(ctx, staffId, id, async (ctx) => {
    if (!(await findLogEntry(ctx.db, entryId))?.can_undo) {
      throw conflict('cannot_undo', 'Only a hide or a suspension that still stands can be undone.');
    }
    if (entry.action === 'suspend') return lift(ctx, id);
    const target = { type: entry.target_type as ReportTarget['type'], id };
    await hideOrRestore(ctx, target, false);
    await markUndone(ctx.db, 'hide', target);
    return { action: 'restore', target, memberId: entry.member_id };
  });
}
