import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { markChatRead } from '@/api/chat';
import { useOnline } from '@/hooks/useOnline';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useServerEvent } from '@/realtime/events';

import { hasGap, lastSeqOf, type Thread } from '../merge';
import { catchUp, threadQuery } from '../threadCache';

const READ_AFTER_MS = 150;

const watchApp = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

// The next message, visit or connection tries again.
const ignore = (): void => undefined;

/** A chat's messages, kept whole while it is open and marked as read while it is in view. Null once it is lost. */
export function useThread(id: string): UseQueryResult<Thread | null> {
  const query = useQuery(threadQuery(id));
  const thread = query.data;
  const lastSeq = thread ? lastSeqOf(thread) : 0;
  const gapBefore = thread && hasGap(thread) ? lastSeq : 0;
  const online = useOnline();
  const appInFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  const inView = useIsFocused() && appInFront;

  const fetchMissed = (): void => void catchUp(id).catch(ignore);
  useServerEvent('connect', fetchMissed);
  useRefreshOnFocus(fetchMissed);
  useEffect(() => {
    if (gapBefore && online) catchUp(id).catch(ignore);
  }, [id, gapBefore, online]);

  useEffect(() => {
    if (!inView || !online || !lastSeq) return;
    const timer = setTimeout(() => markChatRead(id, lastSeq).catch(ignore), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id, inView, online, lastSeq]);

  return query;
}
