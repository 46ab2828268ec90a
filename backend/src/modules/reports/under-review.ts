import type { Context } from '../../shared/context';
import { conflict } from '../../shared/refusal';

/** Those who already know a hidden member keep them, but nobody new is let in. */
export async function checkNotUnderReview(ctx: Context, memberId: string): Promise<void> {
  const account = ctx.db.selectFrom('users').select('moderation').where('id', '=', memberId);
  if ((await account.executeTakeFirstOrThrow()).moderation === 'ok') return;
  throw conflict('under_review', 'Your profile is under review. You can do this once it is visible again.');
}
