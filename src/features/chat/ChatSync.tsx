import { useEffect } from 'react';

import { refreshChatOverview, stopRefreshingChats, useChatList } from '@/api/chat';
import { savePlanForOffline } from '@/api/plans';
import { useServerEvent } from '@/realtime/events';

import { startCourier } from './courier';
import { forgetChat, keepOnlyChats, receiveMessage, rejoinChat, saveThreadForOffline } from './threadCache';

const SAVED_UNOPENED = 5;

/** Whatever screen is in front, sends the queue and keeps the chats on the device up to date. */
export function ChatSync(): null {
  const { data: chats, hasNextPage, isFetchedAfterMount, isSuccess } = useChatList();
  const fresh = isFetchedAfterMount && isSuccess ? chats : undefined;

  useEffect(startCourier, []);
  useEffect(() => stopRefreshingChats, []);
  useEffect(() => {
    if (!fresh) return;
    if (!hasNextPage) keepOnlyChats(fresh);
    for (const chat of fresh.slice(0, SAVED_UNOPENED)) {
      saveThreadForOffline(chat);
      if (chat.type === 'plan' && chat.ref_id) savePlanForOffline(chat.ref_id);
    }
  }, [fresh, hasNextPage]);

  useServerEvent('connect', refreshChatOverview);
  useServerEvent('message:new', (message) => {
    receiveMessage(message);
    refreshChatOverview();
  });
  useServerEvent('chat:changed', ({ conversation_id, change }) => {
    if (change === 'left') forgetChat(conversation_id);
    else rejoinChat(conversation_id);
    refreshChatOverview();
  });
  return null;
}
