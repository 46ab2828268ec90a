import type { OutgoingMessage } from '@contract/chat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { onSessionEnd, useSession } from '@/auth/session';

/** Keeps the stored queue within what Android holds under one key. */
export const OUTBOX_CAPACITY = 200;

const STORAGE_KEY = 'local-plans.outbox';

export interface QueuedMessage extends OutgoingMessage {
  sender_id: string;
  /** Names the chat even after the member has lost it. */
  chat_title: string;
  /** Why the server turned it down. Without one, the message is being sent. */
  refusal?: string;
}

/** Later releases must open what this one stored: a change of shape needs a new `version` and a `migrate`. */
export const useOutbox = create(
  persist<{ queue: QueuedMessage[] }>(() => ({ queue: [] }), {
    name: STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// Another browser tab shares the stored queue, and would otherwise have its messages written over.
if (Platform.OS === 'web')
  addEventListener('storage', ({ key }) => key === STORAGE_KEY && useOutbox.persist.rehydrate());
onSessionEnd(() => useOutbox.setState({ queue: [] }));

const isOwn = (message: QueuedMessage): boolean => message.sender_id === useSession.getState().userId;

export const ownQueue = (): QueuedMessage[] => useOutbox.getState().queue.filter(isOwn);

/** In the order of sending: for one chat, or for all. */
export function useQueued(chatId?: string): QueuedMessage[] {
  const isWanted = (message: QueuedMessage): boolean => !chatId || message.conversation_id === chatId;
  return useOutbox(useShallow(({ queue }) => queue.filter(isOwn).filter(isWanted)));
}

const without = (clientId: string): QueuedMessage[] => ownQueue().filter(({ client_id }) => client_id !== clientId);

/** Also retries a refused message, which goes to the back under its old id. */
export function enqueue(message: QueuedMessage): void {
  useOutbox.setState({ queue: [...without(message.client_id), { ...message, refusal: undefined }] });
}

export function dequeue(clientId: string): void {
  useOutbox.setState({ queue: without(clientId) });
}

export function markRefused(clientId: string, refusal: string): void {
  useOutbox.setState({ queue: ownQueue().map((one) => (one.client_id === clientId ? { ...one, refusal } : one)) });
}
