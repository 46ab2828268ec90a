import { Mutex } from 'async-mutex';

import { outgoingMessage, type OutgoingMessage } from '../../../contract/chat';
import { CHAT_LIMITS } from '../../../contract/chat-limits';
import { announceMessage, storeMessage } from '../modules/chat/sending.service';
import type { Context } from '../shared/context';
import { asRefusal } from '../shared/http/render-failure';
import { parseInput } from '../shared/parse-input';
import { MINUTE_SECONDS, type RateRule } from '../shared/rate-limits';
import type { Refusal } from '../shared/refusal';
import type { MemberSocket } from './types';

const MESSAGES: RateRule = {
  name: 'messages',
  most: CHAT_LIMITS.messagesPerMinute,
  seconds: MINUTE_SECONDS,
  message: 'That is a lot of messages. Wait a minute and try again.',
  batch: 20,
};

function clientIdOf(payload: unknown): string | null {
  const clientId = (payload as { client_id?: unknown } | null | undefined)?.client_id;
  return typeof clientId === 'string' ? clientId : null;
}

function willPass({ status }: Refusal): boolean {
  return status === 429 || status >= 500;
}

/** Answers every `message:send` with an ack or a refusal, and stores a socket's messages in the order they came. */
export function takeMessages(ctx: Context, socket: MemberSocket): void {
  const senderId = socket.data.viewer.id;
  const [gate, line] = [new Mutex(), new Mutex()];
  let lastFault: Refusal | undefined;

  async function send(outgoing: OutgoingMessage, clientId: string, faultOnArrival?: Refusal): Promise<void> {
    // A message that waited behind a fault is sent back too, or it would overtake the one that has to be resent.
    if (lastFault !== faultOnArrival) throw lastFault;
    const stored = await storeMessage(ctx, senderId, outgoing).catch((error: unknown) => {
      const refusal = asRefusal(error, ctx.log);
      if (willPass(refusal)) lastFault = refusal;
      throw refusal;
    });
    socket.emit('message:ack', { ...stored.ack, client_id: clientId });
    announceMessage(ctx, stored);
  }

  socket.on('message:send', async (payload: unknown) => {
    const client_id = clientIdOf(payload);
    const faultOnArrival = lastFault;
    try {
      // Before it joins the line, so that the rate limit also bounds what waits there. Counting sometimes takes a query,
      // and the gate keeps the next message from overtaking meanwhile.
      await gate.runExclusive(() => ctx.limiter.spend(MESSAGES, senderId));
      const outgoing = parseInput(outgoingMessage, payload);
      await line.runExclusive(() => send(outgoing, client_id!, faultOnArrival));
    } catch (error) {
      const refusal = asRefusal(error, ctx.log);
      socket.emit('message:refused', {
        client_id,
        code: refusal.code,
        message: refusal.message,
        resend: willPass(refusal),
      });
    }
  });
}
