import fc from 'fast-check';

import { chatMessage } from '@/testing/fixtures/chat';

import { EMPTY_THREAD, hasGap, mergeArrival } from './merge';
import { threadLines } from './thread/lines';

const SEEDED = { seed: 11, numRuns: 400 };
const PAGE = 4;
const ME = { ...chatMessage(0).sender, id: 'me' };

/** The server's log. Its times run backwards, since only the numbers may decide the order. */
const logs = fc
  .array(fc.constantFrom('mine', 'theirs', 'hidden'), { minLength: 1, maxLength: 25, size: 'max' })
  .map((kinds) => ({
    length: kinds.length,
    visible: kinds.flatMap((kind, at) => {
      const created_at = new Date(1e12 - at * 60_000).toISOString();
      return kind === 'hidden' ? [] : chatMessage(at + 1, { created_at, ...(kind === 'mine' && { sender: ME }) });
    }),
  }));

function pageBefore({ visible }, before, through_seq) {
  const earlier = visible.filter(({ seq }) => seq < before);
  const data = earlier.slice(-PAGE);
  return { data, through_seq, next: earlier.length > PAGE ? String(data[0].seq) : null };
}

const newest = (log, now) => ({ kind: 'newest', page: pageBefore(log, now + 1, now) });
const older = (log, cursor) => ({ kind: 'older', cursor, page: pageBefore(log, Number(cursor), cursor - 1) });

function missed({ visible }, after, now) {
  const later = visible.filter(({ seq }) => seq > after && seq <= now);
  const data = later.slice(0, PAGE);
  const more = later.length > PAGE;
  return {
    kind: 'missed',
    after,
    page: { data, next: more ? 'more' : null, through_seq: more ? data.at(-1).seq : now },
  };
}

const steps = fc.array(fc.tuple(fc.constantFrom('live', 'newest', 'older', 'missed'), fc.nat(), fc.nat()), {
  maxLength: 40,
  size: 'max',
});

/** Every state that the thread goes through. Each answer is to a question that any earlier state may have asked. */
function play(log, script) {
  const states = [EMPTY_THREAD];
  for (const [kind, a, b] of script) {
    const asker = states[a % states.length];
    const now = b % (log.length + 1);
    const arrival = {
      live: log.visible.length && { kind, message: log.visible[b % log.visible.length] },
      newest: newest(log, now),
      older: asker.older && older(log, asker.older),
      missed: asker.through !== null && missed(log, asker.through, Math.max(now, asker.through)),
    }[kind];
    if (arrival) states.push(mergeArrival(states.at(-1), arrival));
  }
  return states;
}

function completed(log, start) {
  const merge = (thread, arrival) => mergeArrival(thread, arrival);
  let thread = start.through === null ? merge(start, newest(log, log.length)) : start;
  while (thread.through < log.length) thread = merge(thread, missed(log, thread.through, log.length));
  while (thread.older) thread = merge(thread, older(log, thread.older));
  return thread;
}

test('at every moment there are no twins, the order is the server’s, and a gap is noticed', () => {
  fc.assert(
    fc.property(logs, steps, (log, script) => {
      for (const thread of play(log, script)) {
        const seqs = thread.messages.map(({ seq }) => seq);
        expect(seqs).toEqual([...new Set(seqs)].sort((a, b) => a - b));
        if (thread.through === null || hasGap(thread)) continue;
        expect(thread.messages).toEqual(log.visible.filter(({ seq }) => seq >= seqs[0] && seq <= seqs.at(-1)));
      }
    }),
    SEEDED,
  );
});

test('catching up and paging back always end at the server’s log, with nothing left sending', () => {
  fc.assert(
    fc.property(logs, steps, (log, script) => {
      const thread = completed(log, play(log, script).at(-1));
      const neverAcked = log.visible
        .filter(({ sender }) => sender === ME)
        .map((sent) => ({ ...sent, sender_id: 'me', chat_title: '' }));
      const lines = threadLines(thread.messages, neverAcked, 'me');
      expect(lines.map((line) => 'message' in line && line.message)).toEqual(log.visible);
      expect(hasGap(thread)).toBe(false);
    }),
    SEEDED,
  );
});

test('another member’s client id doesn’t stand in for a queued message', () => {
  const theirs = chatMessage(1);
  expect(threadLines([theirs], [{ ...theirs, sender_id: 'me', chat_title: '' }], 'me')).toHaveLength(2);
});
