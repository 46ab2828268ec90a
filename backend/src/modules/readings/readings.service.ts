import { PAGE_SIZE } from '../../../../contract/limits';
import type { Reading, ReadingSide, ReadingSummary, SideChangeBody } from '../../../../contract/readings';
import { DISCLAIMER } from '../../../../contract/zodiac';
import { sceneOf } from '../../astrology/reading/compose';
import { writeMoodSection } from '../../astrology/reading/side';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { conflict, missing, notAllowed } from '../../shared/refusal';
import { findReading, findReadings, type WholeReading } from './readings.queries';
import { changeUnlockedSide, findUnlockedSide, unlockSidesOf } from './sides.queries';
import { markQueuedAgain } from './writing.queries';
import { WRITE_READING } from './writing.service';

export async function listReadings(
  ctx: Context,
  viewerId: string,
  planId?: string,
  cursor?: string,
): Promise<Listing<ReadingSummary>> {
  const readings = await findReadings(ctx.db, viewerId, planId, readCursor(cursor, instantAndId));
  return pageOf(readings, PAGE_SIZE, (reading) => [reading.created_at, reading.id]);
}

async function ownReading(ctx: Context, viewerId: string, readingId: string): Promise<WholeReading> {
  const reading = await findReading(ctx.db, viewerId, readingId);
  if (!reading) throw missing('reading');
  return reading;
}

export async function showReading(ctx: Context, viewerId: string, readingId: string): Promise<Reading> {
  const { id, plan_id, plan, going_ahead, me, partner, status, input, content } = await ownReading(
    ctx,
    viewerId,
    readingId,
  );
  const base = { id, plan_id, plan, going_ahead, me, partner };
  if (status !== 'ready') return { ...base, status };
  return { ...base, ...content!, status, voice: input!.voice, disclaimer: DISCLAIMER };
}

export function retryReading(ctx: Context, viewerId: string, readingId: string): Promise<Reading> {
  return transact(ctx, async (ctx) => {
    await ownReading(ctx, viewerId, readingId);
    await ctx.jobs.add(ctx, WRITE_READING, await markQueuedAgain(ctx.db, readingId));
    return showReading(ctx, viewerId, readingId);
  });
}

/** Applies the change, if there is one, and gives the side as it then stands. */
export async function openSide(
  ctx: Context,
  viewerId: string,
  readingId: string,
  ownerId: string,
  change: SideChangeBody = {},
): Promise<ReadingSide> {
  const { user_a, input, content } = await ownReading(ctx, viewerId, readingId);
  if (ownerId !== viewerId)
    throw notAllowed('private_side', 'Your Side can only be read by the person it was written for.');
  if (!input) throw conflict('reading_not_ready', 'This reading is not ready yet.');

  const { your_side, mood, note } = await transact(ctx, async ({ db }) => {
    await unlockSidesOf(db, viewerId);
    if (Object.keys(change).length > 0) await changeUnlockedSide(db, readingId, change);
    return findUnlockedSide(db, readingId);
  });
  const moodSection = mood
    ? [writeMoodSection(sceneOf(input, content!.scores), user_a === viewerId ? 'a' : 'b', mood)]
    : [];
  return { your_side: [...your_side, ...moodSection], mood, note: note || null };
}
