import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from '@/auth/session';

/** What stands unsent in each chat's composer, by the chat's id. */
export const useDrafts = create(
  persist<Partial<Record<string, string>>>(() => ({}), {
    name: 'local-plans.drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSessionEnd(() => useDrafts.setState({}, true));

export function setDraft(chatId: string, text: string): void {
  useDrafts.setState({ [chatId]: text || undefined });
}

/** Keeps what the member has typed already. */
export function addToDraft(chatId: string, text: string): void {
  const typed = useDrafts.getState()[chatId]?.trimEnd() ?? '';
  if (!typed.endsWith(text)) setDraft(chatId, typed ? `${typed}\n${text}` : text);
}

/** Opens a chat with `text` in its composer. Only the member sends it. */
export function openChatWithDraft(chatId: string, text: string): void {
  addToDraft(chatId, text);
  router.push(`/chats/${chatId}`);
}
