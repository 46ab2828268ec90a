import type { ChatDetail } from '@contract/chat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { space } from '@/theme';

/** What the messages of a plan's chat wouldn't tell its reader. */
export function PlanNotes({ chat }: { chat: ChatDetail }): ReactElement | null {
  const t = useStrings(chatStrings);
  if (!chat.cancelled && !chat.guest_joined_late) return null;
  return (
    <View style={styles.notes}>
      {chat.cancelled ? (
        <Note tone="danger" icon="close-circle" label={t('planCancelled')} />
      ) : (
        <Note icon="eye-off-outline" label={t('lateGuest')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { marginHorizontal: space.md, marginTop: space.sm },
});
