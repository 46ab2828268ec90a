import type {
  Connection,
  ConnectionKind,
  ConnectionMove,
  ConnectionsQuery,
  ConnectionStatus,
  NewConnectionBody,
} from '../../../../contract/connections';
import { allowsRomance } from '../../../../contract/connections-limits';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { ListedConnection } from '../../../../contract/people';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { conflict, invalid, missing, notAllowed } from '../../shared/refusal';
import { addToChat, closeChat, postOnBehalf } from '../chat/membership.service';
import { ACTOR, notify, type NoticeKind } from '../notices/notify';
import { revoiceReadingsBetween } from '../readings/writing.service';
import { checkNotUnderReview } from '../reports/under-review';
import { screenTexts, takeWaitingText } from '../screening/screening.service';
import { endTogetherOf } from '../together/together.service';
import {
  changeConnectionRow,
  findConnection,
  findConnections,
  findOtherMember,
  findPairFacts,
  insertConnection,
  lockPair,
  sharesPlan,
  type ConnectionRow,
  type PairFacts,
} from './connections.queries';

const REQUESTED: NoticeKind = { name: 'connection_requested', topic: 'connections' };
const ACCEPTED: NoticeKind = { name: 'connection_accepted', topic: 'connections' };

/** To its sender a declined request must behave as a pending one does, or they could tell the two apart. */
const UNANSWERED: ConnectionStatus[] = ['pending', 'declined'];

interface Move {
  by?: 'from_id' | 'to_id';
  from: ConnectionStatus[];
  to: ConnectionStatus;
  tooLate: string;
}

export const CONNECTION_MOVES: Record<ConnectionMove, Move> = {
  accept: { by: 'to_id', from: UNANSWERED, to: 'accepted', tooLate: 'This request is no longer waiting.' },
  decline: { by: 'to_id', from: ['pending'], to: 'declined', tooLate: 'This request is no longer waiting.' },
  withdraw: { by: 'from_id', from: UNANSWERED, to: 'withdrawn', tooLate: 'This request was already accepted.' },
  remove: { from: ['accepted'], to: 'removed', tooLate: "You aren't connected." },
};

function checkKind(kind: ConnectionKind, { intents }: PairFacts): void {
  if (kind === 'romantic' && !allowsRomance(...intents)) {
    throw notAllowed('friends_only', "This can't be romantic, because one of you is here for friends only.");
  }
}

async function checkContext(ctx: Context, askerId: string, body: NewConnectionBody, pair: PairFacts): Promise<void> {
  if (body.context_type === 'interest' && !pair.shared_interests.includes(body.context_ref)) {
    throw invalid('context_ref', 'Choose an interest that you both have.', 'not_shared');
  }
  if (body.context_type === 'plan' && !(await sharesPlan(ctx.db, askerId, body.to_id, body.context_ref))) {
    throw invalid('context_ref', 'Choose a plan that you are both going to, or went to.', 'not_shared');
  }
}

/** `reply` is the other's own request, when each asked the other. It is romantic only if both said so. */
async function connect(ctx: Context, request: ConnectionRow, reply?: NewConnectionBody): Promise<void> {
  const { id, from_id, to_id } = request;
  await checkNotUnderReview(ctx, to_id);
  const chat = { type: 'direct', id } as const;
  const conversation_id = await addToChat(ctx, chat, from_id);
  await addToChat(ctx, chat, to_id);
  const kind = reply?.kind === 'social' ? 'social' : request.kind;
  await changeConnectionRow(ctx.db, id, { status: 'accepted', kind, conversation_id });

  if (request.context_type === 'message') {
    // One that is still held becomes a held chat message. One that was rejected is empty here.
    const waiting = await takeWaitingText(ctx, id);
    if (waiting) await postOnBehalf(ctx, chat, from_id, waiting);
    else if (request.context_ref) await postOnBehalf(ctx, chat, from_id, request.context_ref, { passed: true });
  }
  if (reply?.context_type === 'message') await postOnBehalf(ctx, chat, to_id, reply.context_ref);
  if (kind === 'romantic') await revoiceReadingsBetween(ctx, from_id, to_id);
  await notify(ctx, {
    to: [from_id],
    kind: ACCEPTED,
    actorId: to_id,
    link: `/chats/${conversation_id}`,
    text: `${ACTOR} accepted your request to connect.`,
  });
}

async function disconnect(ctx: Context, { id, from_id, to_id }: ConnectionRow): Promise<void> {
  await endTogetherOf(ctx, from_id, to_id);
  await changeConnectionRow(ctx.db, id, { status: 'removed', conversation_id: null });
  await closeChat(ctx, { type: 'direct', id });
}

export function askToConnect(ctx: Context, askerId: string, body: NewConnectionBody): Promise<Connection> {
  if (body.to_id === askerId) throw notAllowed('own_profile', "You can't connect with yourself.");
  return transact(ctx, async (ctx) => {
    const earlier = await lockPair(ctx.db, askerId, body.to_id);
    const pair = await findPairFacts(ctx.db, askerId, body.to_id);
    if (!pair) throw notAllowed('cannot_connect', "You can't connect with this member.");
    if (earlier.some(({ status }) => status === 'accepted')) {
      throw conflict('already_connected', 'You are already connected.');
    }
    const theirs = earlier.find(({ to_id, status }) => to_id === askerId && UNANSWERED.includes(status));
    if (!theirs && earlier.some(({ from_id }) => from_id === askerId)) {
      throw conflict('already_asked', 'You have already asked this member to connect.');
    }
    checkKind(body.kind, pair);
    await checkContext(ctx, askerId, body, pair);

    if (theirs) {
      await connect(ctx, theirs, body);
      return findConnection(ctx.db, askerId, theirs.id);
    }
    const { id } = await insertConnection(ctx.db, { ...body, from_id: askerId, created_at: ctx.now() });
    if (body.context_type === 'message') await screenTexts(ctx, { type: 'connection', id }, askerId, body);
    await notify(ctx, {
      to: [body.to_id],
      kind: REQUESTED,
      actorId: askerId,
      link: '/connections',
      text: `${ACTOR} wants to connect.`,
    });
    return findConnection(ctx.db, askerId, id);
  });
}

export function moveConnection(ctx: Context, actorId: string, id: string, move: Move): Promise<Connection> {
  return transact(ctx, async (ctx) => {
    const otherId = await findOtherMember(ctx.db, actorId, id);
    if (!otherId) throw missing('connection');
    const row = (await lockPair(ctx.db, actorId, otherId)).find((candidate) => candidate.id === id);
    const pair = await findPairFacts(ctx.db, actorId, otherId);
    if (!pair) throw missing('connection');

    const status = row?.status ?? 'removed';
    if (row && move.by && row[move.by] !== actorId) {
      const who = move.by === 'to_id' ? 'was asked' : 'asked';
      throw notAllowed('wrong_side', `Only the member who ${who} can do this.`);
    }
    if (status === move.to) return findConnection(ctx.db, actorId, id);
    if (!row || !move.from.includes(status)) throw conflict('connection_moved', move.tooLate);

    if (move.to === 'accepted') {
      checkKind(row.kind, pair);
      await connect(ctx, row);
    } else if (move.to === 'removed') {
      await disconnect(ctx, row);
      if (row.kind === 'romantic') await revoiceReadingsBetween(ctx, actorId, otherId);
    } else await changeConnectionRow(ctx.db, id, { status: move.to });
    return findConnection(ctx.db, actorId, id);
  });
}

/**
 * For a block: ends the pair's connection and its chat, or their request, and tells nobody.
 * A request ends as withdrawn, so unblocking gives its sender no second try.
 */
export function endConnectionBetween(ctx: Context, one: string, other: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    for (const row of await lockPair(ctx.db, one, other)) {
      if (row.status === 'accepted') await disconnect(ctx, row);
      else await changeConnectionRow(ctx.db, row.id, { status: 'withdrawn' });
    }
  });
}

export async function listConnections(
  ctx: Context,
  viewerId: string,
  query: ConnectionsQuery,
): Promise<Listing<ListedConnection>> {
  const rows = await findConnections(ctx.db, viewerId, query.status, readCursor(query.cursor, instantAndId));
  return pageOf(rows, PAGE_SIZE, ({ created_at, id }) => [created_at, id]);
}
