import type { PlanKind } from '../../../../contract/catalog';
import type { ConnectionKind } from '../../../../contract/connections';
import { READING_LIMITS } from '../../../../contract/limits';
import type { Voice } from '../../../../contract/zodiac';
import { composeReading } from '../../astrology/reading/compose';
import type { ReadingInput } from '../../astrology/reading/scene';
import { transact, type Context } from '../../shared/context';
import type { JobKind } from '../../shared/jobs/job';
import { tellMembers } from '../../socket/rooms';
import { ACTOR, notify, PLAN, type NoticeKind } from '../notices/notify';
import { changeUnlockedSide, insertSides, unlockSidesOf } from './sides.queries';
import {
  findWrittenReadings,
  insertReadings,
  lockPlansReadBy,
  lockQueuedReading,
  storeReading,
} from './writing.queries';

export const WRITE_READING: JobKind<{ id: string }> = {
  name: 'write-reading',
  retries: READING_LIMITS.retries,
  retrySeconds: 1,
};

const READING_READY: NoticeKind = { name: 'reading_ready', topic: 'readings' };

function voiceFor({ kind, category }: ReadingInput['plan'], connection: ConnectionKind | null): Voice {
  return kind === 'one_to_one' && (category === 'date' || connection === 'romantic') ? 'romantic' : 'friendly';
}

/** Call in the transaction that confirms the member or opts them in. */
export async function queueReadingsFor(
  ctx: Context,
  plan: { id: string; kind: PlanKind },
  memberId: string,
): Promise<void> {
  if (plan.kind === 'community') return;
  await ctx.jobs.add(ctx, WRITE_READING, await insertReadings(ctx.db, plan.id, memberId, plan.kind === 'group'));
}

export function writeReading(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const facts = await lockQueuedReading(ctx.db, id, ctx.now());
    if (!facts) return;
    const { plan_id, user_a, user_b, connection, ...known } = facts;
    const input: ReadingInput = { id, voice: voiceFor(known.plan, connection), ...known };
    const { sides, ...content } = composeReading(input);

    await storeReading(ctx.db, input, content);
    await insertSides(ctx.db, id, [
      [user_a, sides.a],
      [user_b, sides.b],
    ]);
    tellMembers(ctx, [user_a, user_b], 'reading:ready', { id });
    const text = `Your reading with ${ACTOR} for ${PLAN} is ready.`;
    const notice = { kind: READING_READY, planId: plan_id, link: `/readings/${id}`, text };
    await notify(ctx, { ...notice, to: [user_a], actorId: user_b });
    await notify(ctx, { ...notice, to: [user_b], actorId: user_a });
  });
}

/**
 * Fits finished readings to a changed plan, from the signs that they were first written with.
 * Only the playbook and the sky change, unless the voice has changed too: then every text takes the new one.
 */
export async function rewriteReadingsOf(ctx: Context, changed: ReadingInput['plan'] & { id: string }): Promise<void> {
  const { category, kind, starts_at, ends_at, timezone } = changed;
  const plan = { category, kind, starts_at, ends_at, timezone };

  for (const written of await findWrittenReadings(ctx.db, changed.id)) {
    const input = { ...written.input, plan, voice: voiceFor(plan, written.connection) };
    const { sides, ...fresh } = composeReading(input, written.content);
    if (input.voice === written.input.voice) {
      await storeReading(ctx.db, input, { ...written.content, playbook: fresh.playbook, sky: fresh.sky });
    } else {
      await storeReading(ctx.db, input, fresh);
      for (const seat of ['a', 'b'] as const) {
        await unlockSidesOf(ctx.db, written[`user_${seat}`]);
        await changeUnlockedSide(ctx.db, input.id, { your_side: JSON.stringify(sides[seat]) });
      }
    }
    tellMembers(ctx, [written.user_a, written.user_b], 'reading:ready', { id: input.id });
  }
}

/** Call when the pair's romantic connection begins or ends. Readings for plans that are over stay as they were. */
export async function revoiceReadingsBetween(ctx: Context, one: string, other: string): Promise<void> {
  for (const plan of await lockPlansReadBy(ctx.db, one, other, ctx.now())) await rewriteReadingsOf(ctx, plan);
}
