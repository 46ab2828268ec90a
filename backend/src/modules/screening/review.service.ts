import { transact, type Context } from '../../shared/context';
import { conflict, missing } from '../../shared/refusal';
import { deliverApproved } from '../chat/approved.service';
import { notify, type NoticeKind } from '../notices/notify';
import { announceApprovedText } from '../plans/announce-plan';
import { SCREENED, type TextTarget } from './screened-fields';
import {
  closeHeldText,
  findHeldText,
  findLinkTo,
  lockTextTarget,
  moveModeration,
  writeField,
} from './screening.queries';

const REJECTED: NoticeKind = { name: 'text_rejected', topic: 'account' };

/** Approval publishes the text. Rejection keeps it from everyone but its author, who is told. */
export function decideHeldText(ctx: Context, id: string, approve: boolean): Promise<void> {
  return transact(ctx, async (ctx) => {
    const held = await findHeldText(ctx.db, id);
    if (!held) throw missing('held text');
    const target = { type: held.target_type, id: held.target_id };
    await lockTextTarget(ctx.db, target);
    if (!(await closeHeldText(ctx.db, id, approve ? 'approved' : 'rejected'))) {
      throw conflict('already_decided', 'This text has already been decided, or its author has changed it.');
    }

    if (approve) {
      await writeField(ctx.db, target, held.field, held.text);
      await moveModeration(ctx.db, target, ['flagged']);
      if (target.type === 'message') await deliverApproved(ctx, target.id);
      if (target.type === 'plan')
        await announceApprovedText(ctx, { id: target.id, host_id: held.author_id }, held.field);
      return;
    }
    await notify(ctx, {
      to: [held.author_id],
      kind: REJECTED,
      link: await findLinkTo(ctx.db, target),
      text: `Your ${SCREENED[target.type].fields[held.field].label} didn't pass review, so only you can see it.`,
    });
  });
}

/** Takes a target down, or restores it. One whose text is still held goes back to `flagged`. */
export function setHidden(
  ctx: Context,
  target: { type: Exclude<TextTarget['type'], 'request' | 'connection'>; id: string },
  hidden: boolean,
): Promise<void> {
  return hidden
    ? moveModeration(ctx.db, target, ['ok', 'flagged'], 'hidden')
    : moveModeration(ctx.db, target, ['hidden']);
}
