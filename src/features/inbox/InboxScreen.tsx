import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { markInboxRead, useInbox } from '@/api/notices';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/en/inbox';

import { NoticeRow } from './NoticeRow';

export function InboxScreen(): ReactElement {
  const t = useStrings(inboxStrings);
  const query = useInbox();
  const focused = useIsFocused();
  const unread = query.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const newestUnread = unread.at(0);

  // Looking at the inbox reads it, but what was new stays marked for the rest of the visit.
  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());
  if (unread.some((id) => !fresh.has(id))) setFresh(new Set([...fresh, ...unread]));
  useEffect(() => {
    if (focused && newestUnread) markInboxRead(newestUnread);
  }, [focused, newestUnread]);

  const action = { label: t('empty.action'), onPress: () => router.dismissTo('/discover') };
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={query}
        renderRow={(notice) => <NoticeRow notice={notice} fresh={fresh.has(notice.id)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={action}
          />
        }
      />
    </Screen>
  );
}
