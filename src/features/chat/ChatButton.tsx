import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';

export function ChatButton({ chatId }: { chatId: string }): ReactElement {
  const t = useStrings(chatStrings);
  return <Button icon="chatbubble-outline" label={t('one')} onPress={() => router.push(`/chats/${chatId}`)} />;
}
