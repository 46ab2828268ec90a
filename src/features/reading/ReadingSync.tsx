import { PLAN_LIMITS } from '@contract/limits';
import type { ReadingSummary } from '@contract/readings';
import dayjs from 'dayjs';
import { useEffect } from 'react';

import { outdateSavedReading, saveReadingForOffline, useReadingList } from '@/api/readings';
import { useServerEvent } from '@/realtime/events';

const SAVED_UNOPENED = 3;

/** Soonest first. A plan that has started may still be going on. */
function comingUp(readings: ReadingSummary[]): ReadingSummary[] {
  const earliestStart = dayjs().subtract(PLAN_LIMITS.longestHours, 'hour');
  return readings
    .filter(
      ({ status, going_ahead, plan }) => status === 'ready' && going_ahead && earliestStart.isBefore(plan.starts_at),
    )
    .sort((a, b) => dayjs(a.plan.starts_at).diff(b.plan.starts_at));
}

/** Whatever screen is in front, keeps the next plans' readings on the device, to be read on the way with no signal. */
export function ReadingSync(): null {
  const { data: readings, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useReadingList();
  const fresh = isFetchedAfterMount && isSuccess ? readings : undefined;

  useServerEvent('reading:ready', ({ id }) => outdateSavedReading(id));
  useEffect(() => {
    comingUp(fresh ?? [])
      .slice(0, SAVED_UNOPENED)
      .forEach(saveReadingForOffline);
  }, [fresh, dataUpdatedAt]);
  return null;
}
