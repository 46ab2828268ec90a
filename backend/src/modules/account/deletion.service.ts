import { DAYS_UNTIL_PURGE } from '../../../../contract/account-limits';
import { transact, type Context } from '../../shared/context';
import { DAY_SECONDS } from '../../shared/rate-limits';
import { leaveAllCommunities } from '../communities/memberships.service';
import { removePhotoFiles } from '../photos/photos.service';
import { endTogetherOf } from '../together/together.service';
import {
  changeAccountRow,
  deleteAccountRows,
  emptySharedPlans,
  endConnectionsOf,
  findAccountsDeletedBefore,
  findPhotoIdsOf,
  lockAccount,
} from './account.queries';
import { cancelHostedPlans, leaveJoinedPlans, outdateCopiesOf, signOutEverywhere } from './withdrawal';

/** What happens at once, in order and in one transaction. A feature that ties members together adds its step. */
const DELETION_STEPS: ((ctx: Context, userId: string) => Promise<unknown>)[] = [
  signOutEverywhere,
  outdateCopiesOf,
  endTogetherOf,
  cancelHostedPlans,
  leaveJoinedPlans,
  leaveAllCommunities,
  (ctx, userId) => endConnectionsOf(ctx.db, userId),
];

export function requestDeletion(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const account = await lockAccount(ctx.db, userId);
    if (!account || account.status === 'deletion_pending') return;
    await changeAccountRow(ctx.db, userId, { status: 'deletion_pending', deleted_at: ctx.now() });
    for (const step of DELETION_STEPS) await step(ctx, userId);
  });
}

/** Files go first: if that fails, the rows that name them are still there for the next run. */
async function purgeAccount(ctx: Context, userId: string): Promise<void> {
  for (const photoId of await findPhotoIdsOf(ctx.db, userId)) await removePhotoFiles(ctx, photoId);
  await emptySharedPlans(ctx.db, userId);
  await deleteAccountRows(ctx.db, userId);
}

export async function purgeDeletedAccounts(ctx: Context): Promise<void> {
  const cutOff = new Date(ctx.now().getTime() - DAYS_UNTIL_PURGE * DAY_SECONDS * 1000);
  for (const userId of await findAccountsDeletedBefore(ctx.db, cutOff)) {
    // One that fails must not hold up the rest.
    await purgeAccount(ctx, userId).catch((err: unknown) => ctx.log.error({ err }, 'purge failed'));
  }
}
