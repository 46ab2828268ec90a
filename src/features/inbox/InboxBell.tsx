import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUnreadNotices } from '@/api/notices';
import { IconButton } from '@/components/IconButton';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/en/inbox';

export function InboxBell(): ReactElement {
  const t = useStrings(inboxStrings);
  const { data, refetch } = useUnreadNotices();
  useRefreshOnFocus(refetch);
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      count={data?.unread}
      onPress={() => router.push('/inbox')}
    />
  );
}
