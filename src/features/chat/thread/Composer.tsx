import { CHAT_LIMITS } from '@contract/chat-limits';
import { characterCount } from '@contract/limits';
import { getRandomValues } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { v4 as uuid } from 'uuid';

import { useSession } from '@/auth/session';
import { inputStyles } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { MessageDraftButton } from '@/features/assistant/MessageDraftButton';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { colors, radius, size, space } from '@/theme';

import { setDraft, useDrafts } from '../drafts';
import { enqueue, OUTBOX_CAPACITY, useQueued } from '../outbox';

const COUNT_FROM = CHAT_LIMITS.body - 200;
/** Safari's key code for the Enter that ends a word in an input method. */
const COMPOSING = 229;
const onWeb = Platform.OS === 'web';

export function Composer({
  chatId,
  title,
  canSend,
}: {
  chatId: string;
  title: string;
  canSend: boolean;
}): ReactElement {
  const t = useStrings(chatStrings);
  const myId = useSession((session) => session.userId);
  const draft = useDrafts((drafts) => drafts[chatId]) ?? '';
  const queueIsFull = useQueued().length >= OUTBOX_CAPACITY;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  const max = CHAT_LIMITS.body;
  const body = draft.trim().normalize();
  const count = characterCount(body);
  const tooLong = count > max && t('composer.tooLong', { count: count - max });
  const problem = tooLong || (queueIsFull && t('composer.full', { count: OUTBOX_CAPACITY }));
  const ready = canSend && count > 0 && !problem;

  function send(): void {
    // A second tap can come before the emptied draft is drawn.
    if (!ready || !myId || !useDrafts.getState()[chatId]) return;
    const client_id = uuid({ random: getRandomValues(new Uint8Array(16)) });
    enqueue({ conversation_id: chatId, client_id, body, sender_id: myId, chat_title: title });
    setDraft(chatId, '');
    input.current?.focus();
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      {(!!problem || count >= COUNT_FROM) && (
        <View style={styles.notes}>
          <Text aria-live="polite" variant="caption" color="danger" style={styles.problem}>
            {problem}
          </Text>
          <Text variant="captionBold" color={tooLong ? 'danger' : 'secondary'}>
            {t('composer.count', { count, max })}
          </Text>
        </View>
      )}
      <View style={styles.bar}>
        {canSend && <MessageDraftButton chatId={chatId} />}
        <View style={[inputStyles.box, styles.pill, focused && inputStyles.focused, !!tooLong && inputStyles.invalid]}>
          <TextInput
            ref={input}
            multiline
            numberOfLines={onWeb ? 1 : undefined}
            aria-label={t('composer.label')}
            aria-invalid={!!tooLong}
            placeholder={t('composer.label')}
            placeholderTextColor={colors.secondary}
            value={draft}
            onChangeText={(text) => setDraft(chatId, text)}
            onKeyPress={onWeb ? sendOnEnter : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[inputStyles.text, styles.input, onWeb && ({ fieldSizing: 'content' } as TextStyle)]}
          />
        </View>
        <Tappable aria-label={t('composer.send')} disabled={!ready} onPress={send} style={styles.send}>
          <Icon name="arrow-up" size={22} color="white" />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: colors.line,
  },
  notes: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xs },
  problem: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  pill: { flex: 1, minHeight: size.target, borderRadius: radius.sheet },
  input: { maxHeight: 128, paddingHorizontal: 14, paddingTop: 9, paddingBottom: 9, lineHeight: 22 },
  send: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
