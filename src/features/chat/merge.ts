import type { SentMessage, MessagePage } from '@contract/chat';

/** What the device knows of a chat's messages. */
export interface Thread {
  /** In the server's order, each once. */
  messages: SentMessage[];
  /** Nothing is missing from the first message up to this number. Null until history has come. */
  through: number | null;
  /** The cursor to earlier messages. */
  older: string | null;
}

export type Arrival =
  | { kind: 'live'; message: SentMessage }
  | { kind: 'newest'; page: MessagePage }
  | { kind: 'older'; page: MessagePage; cursor: string }
  | { kind: 'missed'; page: MessagePage; after: number };

export const EMPTY_THREAD: Thread = { messages: [], through: null, older: null };

function joined(thread: Thread, incoming: SentMessage[]): Thread {
  const known = [...thread.messages, ...incoming].sort((a, b) => a.seq - b.seq);
  const seqs = new Set(known.map(({ seq }) => seq));
  // An approved message comes again with a later number, which replaces its first.
  const byId = new Map(known.map((message) => [message.id, message]));
  let { through } = thread;
  while (through !== null && seqs.has(through + 1)) through += 1;
  return { ...thread, through, messages: [...byId.values()].sort((a, b) => a.seq - b.seq) };
}

const past = (seq: number | null, messages: SentMessage[]): SentMessage[] =>
  messages.filter((message) => message.seq > (seq ?? 0));

/** Arrivals may repeat, overlap and come in any order. */
export function mergeArrival(thread: Thread, arrival: Arrival): Thread {
  if (arrival.kind === 'live') {
    // An approved message may keep its number, among those that are already here.
    const isBeforeFirst = thread.older !== null && arrival.message.seq < (thread.messages[0]?.seq ?? 0);
    return isBeforeFirst ? thread : joined(thread, [arrival.message]);
  }
  const { data, next, through_seq } = arrival.page;

  switch (arrival.kind) {
    case 'newest':
      // It replaces what came before, which a block, a review or a deletion may have changed since.
      return joined({ messages: data, through: through_seq, older: next }, past(through_seq, thread.messages));
    case 'older':
      return arrival.cursor === thread.older ? joined({ ...thread, older: next }, data) : thread;
    case 'missed':
      if (thread.through === null || arrival.after > thread.through) return thread;
      return joined({ ...thread, through: Math.max(thread.through, through_seq) }, past(thread.through, data));
  }
}

export const lastSeqOf = (thread: Thread): number => thread.messages.at(-1)?.seq ?? 0;

/** A message has come with numbers missing before it. */
export const hasGap = (thread: Thread): boolean => thread.through !== null && lastSeqOf(thread) > thread.through;
