import { useEffect, useRef, type ReactElement } from 'react';

import { chatsKey } from '@/api/chat';
import { queryClient } from '@/api/queryClient';
import { refreshViewStamp, useViewStamp, viewStampKey } from '@/api/safety';
import { forgetPhotos } from '@/components/photo/ApiImage';
import { deferred } from '@/features/shell/deferred';
import { useServerEvent } from '@/realtime/events';

import { useOpenReport } from './openReport';

const ReportSheet = deferred('ReportSheet', null);

/** What is on screen refreshes in place, so that no form loses its text. Threads only ever add, so they start again. */
function dropSavedCopies(): void {
  forgetPhotos();
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries({ queryKey: chatsKey });
  const handled: unknown[] = [chatsKey[0], viewStampKey[0]];
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !handled.includes(queryKey[0]) });
}

/** Whatever screen is in front, keeps what has been hidden off the device, and shows the Report sheet. */
export function SafetySync(): ReactElement | null {
  const subject = useOpenReport((open) => open.subject);
  const stamp = useViewStamp().data?.stamp;
  const known = useRef(stamp);

  useServerEvent('view:changed', refreshViewStamp);
  useServerEvent('connect', refreshViewStamp);
  useEffect(() => {
    if (stamp === undefined) return;
    if (known.current !== undefined && known.current !== stamp) dropSavedCopies();
    known.current = stamp;
  }, [stamp]);

  return subject ? <ReportSheet key={subject.id} subject={subject} /> : null;
}
