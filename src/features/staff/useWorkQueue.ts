import type { QueueItems, WaitingItem } from '@contract/staff';
import type { QueueName } from '@contract/staff-limits';
import { useEffect, useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { STAFF_REFRESH_MS, staffKey, useQueuePages } from '@/api/staff';
import type { PagesQuery } from '@/api/usePages';

const KEPT_READY = 10;

export interface WorkQueue<Item> {
  query: PagesQuery<Item>;
  waiting: Item[];
  current?: Item;
  open(item: Item): void;
  skip(): void;
  finish(): void;
}

/** A target can be reported again and a ticket reopened, so an id alone doesn't name an item. */
const turnOf = (item: WaitingItem): string => `${item.id} ${item.waiting_since}`;

/** The open item changes only by the moderator's own doing, never because the list was refreshed. */
export function useWorkQueue<Name extends QueueName>(name: Name): WorkQueue<QueueItems[Name]> {
  const query = useQueuePages(name);
  const { data = [], hasNextPage, isFetching, error, fetchNextPage, refetch } = query;
  const [decided, setDecided] = useState<ReadonlySet<string>>(new Set());
  const [skipped, setSkipped] = useState<string[]>([]);
  const [opened, open] = useState<QueueItems[Name]>();

  const undecided = data.filter((item) => !decided.has(turnOf(item)));
  const fresh = undecided.filter(({ id }) => !skipped.includes(id));
  const waiting = [...fresh, ...skipped.flatMap((id) => undecided.filter((item) => item.id === id))];
  const current = opened ? (waiting.find(({ id }) => id === opened.id) ?? opened) : waiting[0];
  if (current !== opened) open(current);

  const runningLow = fresh.length < KEPT_READY && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (runningLow) void fetchNextPage();
  }, [runningLow, data.length, fetchNextPage]);

  useEffect(() => {
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), STAFF_REFRESH_MS);
    return () => {
      clearInterval(timer);
      queryClient.removeQueries({ queryKey: staffKey(name) });
    };
  }, [name, refetch]);

  return {
    query,
    waiting,
    current,
    open,
    skip() {
      setSkipped((ids) => [...ids.filter((id) => id !== current.id), current.id]);
      // One that has left the list, because someone else decided it, is simply dropped.
      open(undefined);
    },
    finish() {
      setDecided((turns) => new Set(turns).add(turnOf(current)));
      open((item) => (item?.id === current.id ? undefined : item));
    },
  };
}
