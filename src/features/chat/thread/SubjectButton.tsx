import type { ChatSummary } from '@contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { size } from '@/theme';

import { ChatPicture } from '../ChatPicture';

const ROUTES = { plan: '/plans', community: '/communities', direct: '/people' } as const;

/** The header's way to the plan, community or person that the chat belongs to. */
export function SubjectButton({ chat }: { chat: ChatSummary }): ReactElement | null {
  const t = useStrings(chatStrings);
  const id = chat.type === 'direct' ? chat.member?.id : chat.ref_id;
  if (!id) return null;
  return (
    <Tappable
      aria-label={t(`open.${chat.type}`)}
      onPress={() => router.push(`${ROUTES[chat.type]}/${id}`)}
      style={styles.target}
    >
      <ChatPicture chat={chat} size={36} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
