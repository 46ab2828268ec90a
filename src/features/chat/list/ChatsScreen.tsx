import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useChatList } from '@/api/chat';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';

import { useQueued } from '../outbox';
import { ChatRow } from './ChatRow';

export function ChatsScreen(): ReactElement {
  const t = useStrings(chatStrings);
  const query = useChatList();
  // Unsent words stay within reach when their chat has left the list.
  const unlisted = new Map(useQueued().map((message) => [message.conversation_id, message.chat_title]));
  for (const { id } of query.data ?? []) unlisted.delete(id);
  const unlistedRows = [...unlisted].map(([id, title]) => <ChatRow key={id} chat={{ id, title }} />);

  const empty = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.emptyAction'), onPress: () => router.navigate('/discover') }}
    />
  );

  return (
    <Screen header="tab" title={t('title')} scroll={false}>
      <PagedList
        query={query}
        gap={0}
        header={<>{unlistedRows}</>}
        renderRow={(chat) => <ChatRow chat={chat} />}
        empty={unlisted.size ? <></> : empty}
      />
    </Screen>
  );
}
