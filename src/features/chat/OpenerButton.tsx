import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePlan } from '@/api/plans';
import { Button } from '@/components/Button';
import { isRefusal } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { colors, space } from '@/theme';

import { openChatWithDraft } from './drafts';

/** Takes a reading's opener to the plan's composer, for as long as the reader has that chat. */
export function OpenerButton({ planId, line }: { planId: string; line: string }): ReactElement | null {
  const t = useStrings(chatStrings);
  const { data: plan, error } = usePlan(planId);
  const chatId = plan?.conversation_id;
  if (!chatId || isRefusal(error)) return null;
  return (
    <Button
      compact
      icon="chatbubble-outline"
      label={t('useOpener')}
      onPress={() => openChatWithDraft(chatId, line)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.sm, backgroundColor: colors.night },
});
