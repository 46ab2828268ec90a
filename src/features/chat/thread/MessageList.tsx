import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { useSession } from '@/auth/session';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { space } from '@/theme';

import type { Thread } from '../merge';
import type { QueuedMessage } from '../outbox';
import { loadOlder } from '../threadCache';
import { threadLines, type Line } from './lines';
import { DeliveredMessage } from './DeliveredMessage';
import { UnsentMessage } from './UnsentMessage';

// A new message doesn't move the history under someone who is reading it.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
// In a browser, `on-drag` would take the focus from the composer whenever the list moves.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

interface Props {
  chatId: string;
  thread: Thread;
  queue: QueuedMessage[];
  canSend: boolean;
}

export function MessageList({ chatId, thread, queue, canSend }: Props): ReactElement {
  const t = useStrings(chatStrings);
  const myId = useSession((session) => session.userId);
  const list = useRef<FlatList<Line>>(null);
  const older = useMutation({ mutationFn: () => loadOlder(chatId) });
  const newestFirst = useMemo(() => threadLines(thread.messages, queue, myId).reverse(), [thread, queue, myId]);

  const justWritten = queue.at(-1)?.client_id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const earlier = older.isError ? (
    <Button compact variant="plain" label={t('olderFailed')} onPress={() => older.mutate()} />
  ) : (
    <LoadingState />
  );

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      renderItem={({ item }) =>
        'queued' in item ? <UnsentMessage queued={item.queued} editable={canSend} /> : <DeliveredMessage line={item} />
      }
      initialNumToRender={20}
      onEndReached={() => thread.older && !older.isPending && !older.isError && older.mutate()}
      onEndReachedThreshold={0.5}
      ListFooterComponent={thread.older ? earlier : null}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardDismissMode={DISMISS_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
