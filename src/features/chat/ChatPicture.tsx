import type { ChatSummary } from '@contract/chat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ApiImage } from '@/components/photo/ApiImage';
import { CATEGORY_ICONS } from '@/features/plans/categories';
import { colors } from '@/theme';

type Pictured = Partial<Pick<ChatSummary, 'type' | 'member' | 'category' | 'photo_url'>>;

/** A person is round, and a plan or community is a tile. */
export function ChatPicture({ chat, size }: { chat: Pictured; size: number }): ReactElement {
  if (chat.member) return <Avatar member={chat.member} size={size} />;
  const plain = chat.type === 'community' ? 'people-outline' : 'chatbubble-outline';
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name={chat.category ? CATEGORY_ICONS[chat.category] : plain} size={size / 2} color="accent" />
      {!!chat.photo_url && <ApiImage path={chat.photo_url} thumb style={[StyleSheet.absoluteFill, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.accentSoft },
  photo: { backgroundColor: 'transparent' },
});
