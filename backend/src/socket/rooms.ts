import type { ServerEvents } from '../../../contract/events';
import type { Context } from '../shared/context';

/** There are no rooms for plans or chats: recipients are looked up for each event, so leaving one can't race it. */
export function memberRoom(memberId: string): string {
  return `user:${memberId}`;
}

export function sessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}

export function tellMembers<Event extends keyof ServerEvents>(
  ctx: Context,
  memberIds: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
): void {
  // To Socket.IO, no rooms means everyone.
  if (memberIds.length === 0) return;
  ctx.afterCommit(() => ctx.io.to(memberIds.map(memberRoom)).emit(event, ...(payload as never)));
}

export function closeSockets(ctx: Context, room: string): void {
  ctx.afterCommit(() => ctx.io.in(room).disconnectSockets(true));
}
