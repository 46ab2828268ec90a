import type { AssistantDraft } from '@contract/assistant';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { useTodaysCast } from '@/api/casts';
import { useChatList } from '@/api/chat';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askToChoose } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { Text } from '@/components/Text';
import { Assistant } from '@/features/assistant/Assistant';
import { openChatWithDraft } from '@/features/chat/drafts';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';
import { todayStrings } from '@/i18n/en/today';
import { colors, space } from '@/theme';

import { ForecastCard } from './ForecastCard';

export function TodayScreen(): ReactElement {
  const t = useStrings(todayStrings);
  const assistantText = useStrings(assistantStrings);
  const query = useTodaysCast();
  const chats = useChatList();
  const scroll = useRef<ScrollView>(null);

  async function openInEditor(draft: AssistantDraft): Promise<void> {
    if (draft.kind === 'plan') {
      return router.push({
        pathname: '/plans/new',
        params: { ...draft.plan, time_asked: undefined, description: draft.text },
      });
    }
    const { data, error } = await chats.refetch();
    if (!data) return toastFailure(error);
    if (data.length === 0) return toast(t('noChats'));
    const options = data.map(({ id, title }) => ({ value: id, label: title }));
    const chatId = await askToChoose({ title: t('chooseChat'), options });
    if (chatId) openChatWithDraft(chatId, draft.text);
  }

  return (
    <Screen header="tab" title={t('title')} scrollRef={scroll}>
      <QueryView query={query}>
        {(cast) => (
          <>
            <ForecastCard cast={cast} />
            <Card filled style={styles.step}>
              <Text role="heading" variant="overline" color="accent">
                {t('nextStep')}
              </Text>
              <Text>{cast.next_step}</Text>
              <Button compact label={cast.next_step_label} onPress={() => router.push(cast.next_step_link)} />
            </Card>
          </>
        )}
      </QueryView>
      <Text role="heading" variant="header" style={styles.heading}>
        {assistantText('title')}
      </Text>
      <Assistant onUse={openInEditor} onAnswered={() => scroll.current?.scrollToEnd({ animated: false })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { backgroundColor: colors.accentSoft },
  heading: { marginTop: space.sm },
});
