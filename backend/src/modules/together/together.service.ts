import { DateTime } from 'luxon';
import { z } from 'zod';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { MemberCard } from '../../../../contract/profiles';
import type { Together, TogetherMove, TogetherStatus } from '../../../../contract/together';
import { DISCLAIMER } from '../../../../contract/zodiac';
import { writePairForecast } from '../../astrology/forecast';
import { transact, type Context } from '../../shared/context';
import { FIRST_ID, pageOf, readCursor, type Listing } from '../../shared/paging';
import { conflict, missing, notAllowed } from '../../shared/refusal';
import { tellMembers } from '../../socket/rooms';
import { lockPair } from '../connections/connections.queries';
import { ACTOR, notify, type NoticeKind } from '../notices/notify';
import {
  cancelProposals,
  changeTogetherRow,
  findCandidates,
  findTogether,
  insertTogether,
  lockTogethersOf,
  qualifies,
  type SeenTogether,
  type TogetherRow,
} from './together.queries';

const NEWS: NoticeKind = { name: 'together_changed', topic: 'connections' };

interface Move {
  from: TogetherStatus[];
  to: TogetherStatus;
  only?: { who: 'user_b' | 'paused_by'; message: string };
  news?: string;
}

/** Pausing stops Together's notices, so it sends none itself. */
export const TOGETHER_MOVES: Record<TogetherMove, Move> = {
  accept: {
    from: ['requested'],
    to: 'active',
    only: { who: 'user_b', message: 'Only the member who was asked can accept.' },
    news: `${ACTOR} said yes to Together.`,
  },
  pause: { from: ['active'], to: 'paused' },
  resume: {
    from: ['paused'],
    to: 'active',
    only: { who: 'paused_by', message: 'Only the member who paused can resume.' },
    news: `${ACTOR} resumed Together.`,
  },
  end: { from: ['requested', 'active', 'paused'], to: 'ended', news: `${ACTOR} ended Together.` },
};

const STANDING: Record<TogetherStatus, string> = {
  requested: 'This Together has not been accepted yet.',
  active: 'This Together is already under way.',
  paused: 'This Together is paused.',
  ended: 'This Together has ended.',
};

function asSeen(ctx: Context, { id, status, partner, user_a, paused_by, suns, timezone }: SeenTogether): Together {
  // One zone for both, so that they read the same forecast at any moment.
  const date = DateTime.fromJSDate(ctx.now(), { zone: timezone }).toISODate()!;
  const forecast = status === 'active' ? writePairForecast(suns, id, date) : null;
  return { id, status, partner, asked_by: user_a, paused_by, forecast, disclaimer: DISCLAIMER };
}

export async function showTogether(ctx: Context, viewerId: string, id?: string): Promise<Together | null> {
  const together = await findTogether(ctx.db, viewerId, id);
  return together ? asSeen(ctx, together) : null;
}

export async function ownTogether(ctx: Context, viewerId: string, id: string): Promise<SeenTogether> {
  const together = await findTogether(ctx.db, viewerId, id);
  if (!together) throw missing('Together');
  return together;
}

export async function lockOwnTogether(ctx: Context, viewerId: string, id: string): Promise<SeenTogether> {
  const { user_a, user_b } = await ownTogether(ctx, viewerId, id);
  await lockTogethersOf(ctx.db, [user_a, user_b]);
  return ownTogether(ctx, viewerId, id);
}

export function checkStatus({ status }: TogetherRow, allowed: TogetherStatus[]): void {
  if (!allowed.includes(status)) throw conflict(`together_${status}`, STANDING[status]);
}

export async function listCandidates(ctx: Context, viewerId: string, cursor?: string): Promise<Listing<MemberCard>> {
  const [afterId] = readCursor(cursor, z.tuple([z.guid()])) ?? [FIRST_ID];
  return pageOf(await findCandidates(ctx.db, viewerId, afterId), PAGE_SIZE, ({ id }) => [id]);
}

async function setStatus(
  ctx: Context,
  together: TogetherRow,
  status: TogetherStatus,
  paused_by: string | null = null,
): Promise<void> {
  await changeTogetherRow(ctx.db, together.id, { status, paused_by });
  if (status === 'ended') await cancelProposals(ctx.db, together);
  tellMembers(ctx, [together.user_a, together.user_b], 'together:changed', { id: together.id });
}

const isIn = ({ user_a, user_b }: TogetherRow, memberId: string): boolean => [user_a, user_b].includes(memberId);

export function askForTogether(ctx: Context, askerId: string, partnerId: string): Promise<Together | null> {
  return transact(ctx, async (ctx) => {
    await lockPair(ctx.db, askerId, partnerId);
    const present = await lockTogethersOf(ctx.db, [askerId, partnerId]);
    if (!(await qualifies(ctx.db, askerId, partnerId))) {
      throw notAllowed(
        'together_needs_history',
        'Together is for two people who are connected and have a confirmed plan in common.',
      );
    }
    const own = present.find((together) => isIn(together, askerId));
    // With a partner who is out of sight, such as a suspended one, there would be nothing on screen to end.
    if (own && !(await findTogether(ctx.db, askerId, own.id))) await setStatus(ctx, own, 'ended');
    else if (own) throw conflict('one_together', 'You can be in one Together at a time.');
    if (present.some((together) => together !== own))
      throw conflict('together_unavailable', "You can't start a Together with this member right now.");

    const { id } = await insertTogether(ctx.db, askerId, partnerId);
    await notify(ctx, {
      to: [partnerId],
      kind: NEWS,
      actorId: askerId,
      link: '/together',
      text: `${ACTOR} asked to start Together.`,
    });
    return showTogether(ctx, askerId, id);
  });
}

export function moveTogether(ctx: Context, actorId: string, id: string, move: Move): Promise<Together | null> {
  return transact(ctx, async (ctx) => {
    const together = await lockOwnTogether(ctx, actorId, id);
    if (together.status === move.to) return asSeen(ctx, together);
    checkStatus(together, move.from);
    if (move.only && together[move.only.who] !== actorId) throw notAllowed('wrong_side', move.only.message);

    await setStatus(ctx, together, move.to, move.to === 'paused' ? actorId : null);
    const worthTelling = move.to === 'active' || together.status === 'active';
    if (move.news && worthTelling)
      await notify(ctx, { to: [together.partner.id], kind: NEWS, actorId, link: '/together', text: move.news });
    return showTogether(ctx, actorId, id);
  });
}

/** Together rests on the pair's connection, and ends with it, unannounced. Without a partner, it ends whichever there is. */
export async function endTogetherOf(ctx: Context, memberId: string, partnerId = memberId): Promise<void> {
  const present = await lockTogethersOf(ctx.db, [memberId, partnerId]);
  const shared = present.find((together) => isIn(together, memberId) && isIn(together, partnerId));
  if (shared) await setStatus(ctx, shared, 'ended');
}
