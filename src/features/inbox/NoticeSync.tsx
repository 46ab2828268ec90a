import type { NoticeTopic } from '@contract/notices-limits';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshInbox, useNoticeSwitches } from '@/api/notices';
import { queryClient } from '@/api/queryClient';
import { useSession } from '@/auth/session';
import { toastNews } from '@/components/overlay/Toast';
import { inboxStrings } from '@/i18n/en/inbox';
import { notifier } from '@/notifications/notifier';
import { TOPICS } from '@/notifications/topics';
import { useServerEvent } from '@/realtime/events';

import { useReadOnVisit } from './useReadOnVisit';

function refresh(topics: NoticeTopic[]): void {
  refreshInbox();
  for (const word of new Set(topics.flatMap((topic) => TOPICS[topic]?.stale ?? []))) {
    void queryClient.invalidateQueries({ queryKey: [word] });
  }
}

/** Whatever screen is in front, shows news as it comes and refreshes what it is about. */
export function NoticeSync(): null {
  const { data: switches } = useNoticeSwitches();
  const isOn = (topic: NoticeTopic): boolean => topic === 'account' || (switches?.[topic] ?? true);
  const inFront = (): boolean => AppState.currentState === 'active';

  useReadOnVisit();
  useEffect(() => notifier.register((link) => router.push(link)), []);
  useServerEvent('connect', () => refresh(Object.keys(TOPICS) as NoticeTopic[]));
  useServerEvent('photo:reviewed', () => refresh(['account', 'plans', 'communities']));

  useServerEvent('notice:new', ({ id, topic, text, link }) => {
    refresh([topic]);
    if (!isOn(topic)) return;
    if (inFront()) toastNews(text, () => router.navigate(link));
    else void notifier.show({ id, title: inboxStrings.t('appName'), body: text, link });
  });

  useServerEvent('message:new', ({ conversation_id, sender }) => {
    if (inFront() || !isOn('messages') || sender.id === useSession.getState().userId) return;
    // Not the message itself, which may name a venue on a locked screen.
    const body = inboxStrings.t('newMessage');
    void notifier.show({ id: conversation_id, title: sender.display_name, body, link: `/chats/${conversation_id}` });
  });
  return null;
}
