import { storePhoto } from '../modules/photos/photos.service';
import { renditionsOf } from '../modules/photos/worker/re-encode';
import { plainPhoto } from './scenes';
import type { TestServer } from './server';

/** These fill the queues directly, so that no test of staff depends on what screening makes of its input. */

type Someone = { id: string };

interface ReportScene {
  by: Someone;
  about: Someone;
  /** The profile of `about`, unless given. */
  target?: { type: 'message' | 'plan' | 'community'; id: string };
  reason?: 'scam' | 'threat';
  note?: string;
  snapshot?: object;
}

export async function seedReport({ ctx }: TestServer, scene: ReportScene): Promise<void> {
  const { by, about, target = { type: 'profile', id: about.id }, reason = 'scam', note, snapshot } = scene;
  await ctx.db
    .insertInto('reports')
    .values({
      reporter_id: by.id,
      subject_id: about.id,
      target_type: target.type,
      target_id: target.id,
      reason,
      urgent: reason === 'threat',
      note,
      snapshot: JSON.stringify({ title: null, text: 'As it was', photo_ids: [], messages: [], ...snapshot }),
    })
    .execute();
}

/** Reports of that many messages, "Offer 1" the oldest. Every `urgentEvery`th is a threat. */
export async function seedManyReports(
  server: TestServer,
  by: Someone,
  about: Someone,
  count: number,
  urgentEvery: number,
) {
  await server.ownerSql(`
    insert into reports (reporter_id, subject_id, target_type, target_id, reason, urgent, snapshot, created_at)
    select '${by.id}', '${about.id}', 'message', gen_random_uuid(),
      case when n % ${urgentEvery} = 0 then 'threat' else 'scam' end, n % ${urgentEvery} = 0,
      jsonb_build_object('title', null, 'text', 'Offer ' || n, 'photo_ids', '[]'::jsonb, 'messages', '[]'::jsonb),
      now() - interval '1 day' + n * interval '1 second'
    from generate_series(1, ${count}) n`);
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  const inQueueOrder = [...numbers.filter((n) => n % urgentEvery === 0), ...numbers.filter((n) => n % urgentEvery)];
  return inQueueOrder.map((n) => `Offer ${n}`);
}

export async function seedHeldAnswer({ ctx }: TestServer, author: Someone, text: string, urgent = false) {
  const target = { target_type: 'profile', target_id: author.id, field: 'prompt_answer' } as const;
  const { id } = await ctx.db
    .insertInto('held_texts')
    .values({ ...target, author_id: author.id, text, rules: ['payment'], urgent, created_at: ctx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function seedHeldPhoto({ ctx }: TestServer, owner: Someone, kind: 'profile' | 'selfie', bytes?: Buffer) {
  const { id } = await storePhoto(ctx, await renditionsOf(bytes ?? (await plainPhoto())), async () => ({
    user_id: owner.id,
    purpose: kind,
    position: 2,
    held_for: kind === 'selfie' ? 'comparison' : 'doubtful',
  }));
  return id;
}
