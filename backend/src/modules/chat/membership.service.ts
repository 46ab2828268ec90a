import { randomUUID } from 'node:crypto';

import type { ChatChange } from '../../../../contract/chat';
import type { Context } from '../../shared/context';
import { tellMembers } from '../../socket/rooms';
import { tellOfNewOverlap } from '../blocks/overlaps.service';
import {
  deleteConversation,
  hadLeaver,
  takeSeat,
  upsertConversation,
  vacateSeats,
  type ChatRef,
  type Seat,
} from './membership.queries';
import { announceMessage, storeMessage, type Screening } from './sending.service';

/** For the modules that own plans, communities and connections to call inside their transactions. */

function announceChange(ctx: Context, seats: Seat[], change: ChatChange['change']): void {
  if (seats.length === 0) return;
  const memberIds = seats.map((seat) => seat.user_id);
  tellMembers(ctx, memberIds, 'chat:changed', { conversation_id: seats[0].conversation_id, change });
}

/** Gives the chat's id, and makes the chat if there is none yet. */
export function openChat(ctx: Context, chat: ChatRef): Promise<string> {
  return upsertConversation(ctx.db, chat);
}

/** Opens the chat if need be, and gives its id. Safe to repeat. */
export async function addToChat(
  ctx: Context,
  chat: ChatRef,
  memberId: string,
  { withHistory = true } = {},
): Promise<string> {
  const conversation_id = await openChat(ctx, chat);
  const seats = await takeSeat(ctx.db, { conversation_id, user_id: memberId }, withHistory, ctx.now());
  announceChange(ctx, seats, 'joined');
  if (seats.length > 0 && chat.type !== 'direct') await tellOfNewOverlap(ctx, conversation_id, memberId);
  return conversation_id;
}

export async function removeFromChat(ctx: Context, chat: ChatRef, memberId: string): Promise<void> {
  announceChange(ctx, await vacateSeats(ctx.db, chat, memberId), 'left');
}

export function hasFormerMembers(ctx: Context, chat: ChatRef): Promise<boolean> {
  return hadLeaver(ctx.db, chat);
}

/** Takes everyone out. The messages are kept, so that they can still be reported. */
export async function closeChat(ctx: Context, chat: ChatRef): Promise<void> {
  announceChange(ctx, await vacateSeats(ctx.db, chat), 'left');
}

export async function deleteChat(ctx: Context, chat: ChatRef): Promise<void> {
  await closeChat(ctx, chat);
  await deleteConversation(ctx.db, chat);
}

/** Posts text that a member wrote elsewhere, such as a connection's message. Add the chat's members first. */
export async function postOnBehalf(
  ctx: Context,
  chat: ChatRef,
  senderId: string,
  body: string,
  screening?: Screening,
): Promise<void> {
  const conversation_id = await openChat(ctx, chat);
  announceMessage(
    ctx,
    await storeMessage(ctx, senderId, { conversation_id, client_id: randomUUID(), body }, screening),
  );
}
