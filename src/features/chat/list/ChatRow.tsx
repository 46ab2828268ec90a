import type { ChatSummary } from '@contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/auth/session';
import { CountBadge } from '@/components/CountBadge';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { space, type ColorName } from '@/theme';

import { ChatPicture } from '../ChatPicture';
import { useDrafts } from '../drafts';
import { useQueued } from '../outbox';
import { shortTime } from '../times';

/** Of a chat that is gone, only the id and title are known. */
export type ListedChat = Pick<ChatSummary, 'id' | 'title'> & Partial<ChatSummary>;

interface Preview {
  text: string;
  flag?: { label: string; color: ColorName };
}

/** Whatever most needs the member's attention. */
function usePreview({ id, type, last_message: last, unread_count }: ListedChat): Preview {
  const t = useStrings(chatStrings);
  const myId = useSession((session) => session.userId);
  const draft = useDrafts((drafts) => drafts[id])?.trim();
  const queued = useQueued(id);
  const refused = queued.find(({ refusal }) => refusal);
  const sending = queued.at(-1);

  if (refused) return { text: refused.body, flag: { label: t('notSent'), color: 'danger' } };
  if (sending) return { text: sending.body, flag: { label: t('sending'), color: 'secondary' } };
  if (draft && !unread_count) return { text: draft, flag: { label: t('list.draft'), color: 'accent' } };
  if (!last) return { text: t('list.quiet') };
  if (last.moderation !== 'ok') return { text: last.body, flag: { label: t('held'), color: 'warning' } };
  if (last.sender.id === myId) return { text: t('said', { name: t('you'), body: last.body }) };
  return { text: type === 'direct' ? last.body : t('said', { name: last.sender.display_name, body: last.body }) };
}

export function ChatRow({ chat }: { chat: ListedChat }): ReactElement {
  const t = useStrings(chatStrings);
  const cancelled = chat.cancelled ? ({ label: t('list.cancelled'), color: 'danger' } as const) : undefined;
  const { text, flag = cancelled } = usePreview(chat);
  const count = chat.unread_count ?? 0;
  const line = text.replace(/\s+/g, ' ');
  const time = chat.updated_at && shortTime(chat.updated_at);
  const spoken = [chat.title, count > 0 && t('list.unread', { count }), flag?.label, line, time];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/chats/${chat.id}`)}
      style={styles.row}
    >
      <ChatPicture chat={chat} size={56} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.grow}>
            {chat.title}
          </Text>
          <Text variant={count ? 'captionBold' : 'caption'} color={count ? 'accent' : 'secondary'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={count ? 'ink' : 'secondary'} numberOfLines={1} style={styles.grow}>
            {flag && <Text variant="label" color={flag.color}>{`${flag.label} · `}</Text>}
            {line}
          </Text>
          <CountBadge count={count} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
