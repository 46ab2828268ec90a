import type { SentMessage } from '@contract/chat';
import dayjs from 'dayjs';

import type { QueuedMessage } from '../outbox';

const RUN_MINUTES = 5;

export interface SentLine {
  key: string;
  message: SentMessage;
  mine: boolean;
  startsDay: boolean;
  /** A run is one sender's messages in quick succession. It shows the name once, and the time once. */
  startsRun: boolean;
  endsRun: boolean;
}

export type Line = SentLine | { key: string; queued: QueuedMessage };

const sameDay = (a: SentMessage, b: SentMessage): boolean => dayjs(a.created_at).isSame(b.created_at, 'day');

function sameRun(earlier: SentMessage | undefined, later: SentMessage | undefined): boolean {
  // Senders without an id may be different people.
  if (!earlier?.sender.id || earlier.sender.id !== later?.sender.id) return false;
  return sameDay(earlier, later) && dayjs(later.created_at).diff(earlier.created_at, 'minute') < RUN_MINUTES;
}

/** The server's messages in its order, then whatever in the queue isn't among them. The phone's clock plays no part. */
export function threadLines(messages: SentMessage[], queue: QueuedMessage[], myId: string | null): Line[] {
  const sent = messages.map((message, at): SentLine => {
    const before = messages[at - 1];
    const mine = message.sender.id === myId;
    return {
      // A client id is unique only for its sender.
      key: mine ? message.client_id : message.id,
      message,
      mine,
      startsDay: !before || !sameDay(before, message),
      startsRun: !sameRun(before, message),
      endsRun: !sameRun(message, messages[at + 1]),
    };
  });
  const stored = new Set(sent.map(({ key }) => key));
  const waiting = queue.filter(({ client_id }) => !stored.has(client_id));
  return [...sent, ...waiting.map((queued) => ({ key: queued.client_id, queued }))];
}
