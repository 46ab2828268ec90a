import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChat, useChatList } from '@/api/chat';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/state/States';
import { Note } from '@/components/Tag';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { space } from '@/theme';

import { useDrafts } from '../drafts';
import { EMPTY_THREAD } from '../merge';
import { useQueued } from '../outbox';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PlanNotes } from './PlanNotes';
import { ReadingStrip } from './ReadingStrip';
import { SubjectButton } from './SubjectButton';
import { useThread } from './useThread';

export function ThreadScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(chatStrings);
  const { data: detail, refetch: refetchDetail } = useChat(id);
  const listed = useChatList().data?.find((chat) => chat.id === id);
  const { data: thread, error, refetch } = useThread(id);
  const queue = useQueued(id);
  const hasDraft = useDrafts((drafts) => !!drafts[id]);
  useRefreshOnFocus(refetchDetail);
  useEffect(() => void (detail === null && refetch()), [detail, refetch]);

  const lost = thread === null;
  const chat = lost ? undefined : (detail ?? listed);
  const title = chat?.title ?? queue[0]?.chat_title ?? t('one');
  const closed = !lost && detail?.can_send === false;
  const canSend = !lost && !closed;
  const hasLines = queue.length > 0 || !!thread?.messages.length;

  function noLines(): ReactNode {
    if (lost) {
      const action = { label: t('lost.action'), onPress: () => router.dismissTo('/chats') };
      return (
        <EmptyState icon="lock-closed-outline" title={t('lost.title')} message={t('lost.message')} action={action} />
      );
    }
    if (!thread) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    return <EmptyState icon="chatbubbles-outline" title={t('empty.title')} message={chat && t(`empty.${chat.type}`)} />;
  }

  return (
    <Screen
      title={title}
      scroll={false}
      onBack={() => goBack('/chats')}
      actions={
        chat && (
          <>
            <SubjectButton chat={chat} />
            {!!chat.member?.id && (
              <SafetyMenu
                title={title}
                type="profile"
                id={chat.member.id}
                member={chat.member}
                afterBlock={() => goBack('/chats')}
              />
            )}
          </>
        )
      }
    >
      {chat?.type === 'plan' && !!chat.ref_id && <ReadingStrip planId={chat.ref_id} />}
      {!lost && detail && <PlanNotes chat={detail} />}
      {hasLines ? (
        <MessageList chatId={id} thread={thread ?? EMPTY_THREAD} queue={queue} canSend={canSend} />
      ) : (
        <View style={styles.state}>{noLines()}</View>
      )}
      {(closed || (lost && hasLines)) && (
        <View style={styles.note}>
          <Note icon="lock-closed-outline" label={closed ? t('closed') : `${t('lost.title')}. ${t('lost.message')}`} />
        </View>
      )}
      {(canSend || hasDraft) && <Composer chatId={id} title={title} canSend={canSend} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, overflow: 'hidden' },
  note: { padding: space.md },
});
