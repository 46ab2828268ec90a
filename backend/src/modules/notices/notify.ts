import { randomUUID } from 'node:crypto';

import type { NoticeTopic } from '../../../../contract/notices-limits';
import { transact, type Context } from '../../shared/context';
import type { JobKind } from '../../shared/jobs/job';
import { tellMembers } from '../../socket/rooms';
import { insertNotices } from './notify.queries';

export { ACTOR, COMMUNITY, PLAN } from './wording';

/** Declared by the module that sends it, like a kind of job. */
export interface NoticeKind {
  /** Such as `connection_requested`. */
  name: string;
  topic: NoticeTopic;
  /** With a subject, the notice is e-mailed too. */
  mailSubject?: string;
}

export interface NoticeDraft {
  to: string[];
  kind: NoticeKind;
  /** Who did it. Only those who may see this member get the notice, and only for as long as they may. */
  actorId?: string;
  /** The plan that fills the PLAN slot. */
  planId?: string;
  /** The community that fills the COMMUNITY slot. */
  communityId?: string;
  /** The path in the app that it opens, such as `/plans/<id>`. */
  link: string;
  /** A sentence, such as `${ACTOR} wants to connect.` Never a place, a score, held text or another member's name. */
  text: string;
}

export const MAIL_NOTICE: JobKind<{ id: string; user_id: string }> = {
  name: 'mail-notice',
  retries: 30,
  retrySeconds: 120,
};

/** Call in the transaction that makes the change. The actor is never told of their own act. */
export async function notify(ctx: Context, draft: NoticeDraft): Promise<void> {
  if (draft.to.length === 0) return;
  const { kind, link } = draft;
  const id = randomUUID();
  const created_at = ctx.now().toISOString();

  await transact(ctx, async (ctx) => {
    const { told, text } = await insertNotices(ctx.db, {
      to: draft.to,
      id,
      kind: kind.name,
      topic: kind.topic,
      actor_id: draft.actorId ?? null,
      plan_id: draft.planId ?? null,
      community_id: draft.communityId ?? null,
      wording: draft.text,
      link,
      mail_subject: kind.mailSubject ?? null,
      created_at,
    });
    tellMembers(ctx, told, 'notice:new', { id, kind: kind.name, topic: kind.topic, text, link, created_at });
    if (kind.mailSubject) {
      const letters = told.map((user_id) => ({ id, user_id }));
      await ctx.jobs.add(ctx, MAIL_NOTICE, letters);
    }
  });
}
