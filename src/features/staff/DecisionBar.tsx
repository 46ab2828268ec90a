import type { QueueItems } from '@contract/staff';
import type { QueueName } from '@contract/staff-limits';
import { TICKET_LIMITS } from '@contract/support-limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { decideItem } from '@/api/staff';
import { onSessionEnd } from '@/auth/session';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { askToDiscard } from '@/components/form/useDiscardGuard';
import { toastFailure } from '@/components/overlay/Toast';
import { Note } from '@/components/Tag';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { colors, size, space } from '@/theme';

import { QUEUE_KINDS, type Verdict } from './queues';
import type { WorkQueue } from './useWorkQueue';

/** The next item's buttons are in the same place, so a double click would decide it unseen. */
const DOUBLE_CLICK_MS = 250;

const LOOK_OF = {
  approve: 'primary',
  answer: 'primary',
  dismiss: 'secondary',
  reject: 'danger',
  hide: 'danger',
  close: 'secondary',
} as const;

/** By ticket, so that a look at another item or tab loses nothing. */
const useAnswerDrafts = create<Record<string, string | undefined>>(() => ({}));
onSessionEnd(() => useAnswerDrafts.setState({}, true));

interface Props<Name extends QueueName> {
  name: Name;
  item: QueueItems[Name];
  queue: WorkQueue<QueueItems[Name]>;
}

export function DecisionBar<Name extends QueueName>({ name, item, queue }: Props<Name>): ReactElement {
  const t = useStrings(staffStrings);
  const { verdicts, seen } = QUEUE_KINDS[name];
  const online = useOnline();
  const draft = useAnswerDrafts((drafts) => drafts[item.id] ?? '');
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_CLICK_MS);
    return () => clearTimeout(timer);
  }, []);

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (verdict: Verdict) =>
      decideItem(name, item.id, verdict, { seen: seen?.(item), body: verdict === 'answer' ? draft : undefined }),
    onSuccess() {
      if (draft) useAnswerDrafts.setState({ [item.id]: undefined });
      queue.finish();
    },
    onError(failure) {
      if (failure.status === 409) void queue.query.refetch();
      // With a typed answer the item stays, so that the words can still be read or copied.
      if (failure.code !== 'already_decided' || draft) return;
      toastFailure(failure);
      queue.finish();
    },
  });

  async function decide(verdict: Verdict): Promise<void> {
    if (verdict !== 'close' || !draft.trim() || (await askToDiscard())) mutate(verdict);
  }

  return (
    <View style={styles.bar}>
      {error && <Note tone="danger" icon="alert-circle" label={error.message} />}
      {verdicts.includes('answer') && (
        <TextField
          multiline
          label={t('tickets.answer')}
          limit={TICKET_LIMITS.body}
          value={draft}
          onChangeText={(text) => useAnswerDrafts.setState({ [item.id]: text })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          compact
          variant="plain"
          label={t('buttons.skip')}
          disabled={isPending}
          onPress={queue.skip}
          style={styles.skip}
        />
        {verdicts.map((verdict) => (
          <Button
            key={verdict}
            compact
            variant={LOOK_OF[verdict]}
            label={t(`buttons.${verdict}`)}
            busy={isPending && variables === verdict}
            disabled={!armed || !online || isPending || (verdict === 'answer' && !draft.trim())}
            onPress={() => decide(verdict)}
            style={styles.verdict}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.line,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  skip: { paddingHorizontal: space.sm, minWidth: size.target },
  verdict: { flex: 1, maxWidth: 220, paddingHorizontal: space.sm },
});
