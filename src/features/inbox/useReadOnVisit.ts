import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { markLinkRead, useUnreadNotices } from '@/api/notices';

const SUBJECT_OF_NOTICES = /^\/(plans|readings|communities|chats|support)\/[\da-f-]{36}$|^\/(connections|together)$/;

/** A notice is no news to someone who is looking at what it is about. */
export function useReadOnVisit(): void {
  const path = usePathname();
  const unread = useUnreadNotices().data?.unread;
  useEffect(() => {
    if (unread && SUBJECT_OF_NOTICES.test(path)) markLinkRead(path);
  }, [path, unread]);
}
