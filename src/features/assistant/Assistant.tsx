import type { AssistantAnswer, AssistantDraft } from '@contract/assistant';
import { ASSISTANT_LIMITS, DRAFT_KINDS, type DraftKind } from '@contract/assistant-limits';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { askAssistant } from '@/api/assistant';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Segments } from '@/components/Segments';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';
import { colors, space } from '@/theme';

import { DraftCard } from './DraftCard';

interface Props {
  /** Without it, the member chooses. */
  only?: DraftKind;
  chatId?: string;
  /** Puts the draft in an editor. */
  onUse: (draft: AssistantDraft) => unknown;
  /** Called when an answer or a refusal has been laid out, so that it can be brought into view. */
  onAnswered?: () => void;
  /** Called before it opens another screen, which a sheet would cover. */
  onLeave?: () => void;
  /** Told whether the draft holds words of the member's own. */
  onEdited?: (edited: boolean) => void;
}

export function Assistant({ only, chatId, onUse, onAnswered, onEdited, onLeave }: Props): ReactElement {
  const t = useStrings(assistantStrings);
  const online = useOnline();
  const [kind, setKind] = useState(only ?? 'plan');
  const [prompt, setPrompt] = useState('');
  // Held apart from the call, so that a refused "Try another" keeps the draft in hand.
  const [answer, setAnswer] = useState<AssistantAnswer>();
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: askAssistant, onSuccess: show });
  const [edited, setEdited] = useState(false);
  const promptError = error?.details.prompt;
  const failure = promptError ? null : error;
  const draft = answer?.kind === 'help' ? undefined : answer;

  function markEdited(value: boolean): void {
    setEdited(value);
    onEdited?.(value);
  }

  function show(next?: AssistantAnswer): void {
    setAnswer(next);
    markEdited(false);
  }

  async function ask(): Promise<void> {
    if (isPending || (edited && !(await askToDiscard()))) return;
    Keyboard.dismiss();
    mutate({ kind, prompt, conversation_id: chatId });
  }

  function type(text: string): void {
    setPrompt(text);
    if (promptError) reset();
  }

  return (
    <View style={styles.stack}>
      {!only && (
        <Segments
          label={t('kindLabel')}
          options={DRAFT_KINDS.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <TextField
        label={t(`${kind}.question`)}
        placeholder={t(`${kind}.example`)}
        hint={answer ? undefined : t('promise')}
        error={promptError}
        limit={ASSISTANT_LIMITS.prompt}
        value={prompt}
        onChangeText={type}
        onSubmitEditing={ask}
        returnKeyType="go"
      />
      {!prompt && (
        <ChipGroup>
          {[t(`${kind}.ideas.first`), t(`${kind}.ideas.second`)].map((idea) => (
            <Chip key={idea} role="button" label={idea} onPress={() => type(idea)} />
          ))}
        </ChipGroup>
      )}
      {!online && <Note icon="cloud-offline-outline" label={t('offline')} />}
      <Button
        compact
        icon="sparkles-outline"
        variant={draft ? 'secondary' : 'primary'}
        label={t(draft?.kind === kind ? 'again' : 'ask')}
        busy={isPending}
        disabled={!online}
        onPress={ask}
      />
      {failure && (
        <View style={styles.stack} onLayout={onAnswered}>
          <Note tone="danger" icon="alert-circle-outline" label={failure.message} />
          {failure.code === 'draft_limit' && (
            <Text variant="caption" color="secondary" center>
              {t('backAtMidnight', { count: ASSISTANT_LIMITS.draftsPerDay })}
            </Text>
          )}
        </View>
      )}
      {answer && (
        <View aria-live="polite" onLayout={onAnswered}>
          {draft ? (
            <DraftCard
              key={draft.drafts_left}
              written={draft}
              onUse={onUse}
              onEdit={() => markEdited(true)}
              onDiscard={() => show()}
            />
          ) : (
            <Card filled style={styles.help}>
              <Text role="heading" variant="header">
                {t('help')}
              </Text>
              <Text selectable>{answer.text}</Text>
              <Button
                label={t('support')}
                onPress={() => {
                  onLeave?.();
                  router.push('/support');
                }}
              />
            </Card>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  help: { gap: space.sm, backgroundColor: colors.warningSoft },
});
