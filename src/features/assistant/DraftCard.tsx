import type { AssistantDraft, DraftedPlan } from '@contract/assistant';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Note, Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { CATEGORY_ICONS } from '@/features/plans/categories';
import { written as writtenTime } from '@/features/plans/clock';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

interface Props {
  written: AssistantDraft;
  onUse: (draft: AssistantDraft) => unknown;
  onEdit: () => void;
  onDiscard: () => void;
}

function PlanTags({ plan }: { plan: DraftedPlan }): ReactElement {
  const t = useStrings(assistantStrings);
  const planText = useStrings(planStrings);
  const [day, time] = (['day', 'time'] as const).map((part) => writtenTime(part, `${plan.starts_local}:00Z`, 'UTC'));
  return (
    <View style={styles.tags}>
      <Tag tone="accent" icon="time-outline" label={t('when', { day, time })} />
      <Tag icon={CATEGORY_ICONS[plan.category]} label={planText(`categories.${plan.category}`)} />
      <Tag label={planText(`kinds.${plan.kind}`)} />
    </View>
  );
}

export function DraftCard({ written, onUse, onEdit, onDiscard }: Props): ReactElement {
  const t = useStrings(assistantStrings);
  const [draft, setDraft] = useState(written);
  const [editing, setEditing] = useState(false);

  function change(next: AssistantDraft): void {
    setDraft(next);
    onEdit();
  }

  return (
    <Card style={styles.card}>
      {!!draft.note && <Note tone="accent" icon="information-circle-outline" label={draft.note} />}
      {draft.kind === 'plan' && (
        <>
          {editing ? (
            <TextField
              label={t('planTitle')}
              value={draft.plan.title}
              onChangeText={(title) => change({ ...draft, plan: { ...draft.plan, title } })}
            />
          ) : (
            <Text variant="header">{draft.plan.title}</Text>
          )}
          <PlanTags plan={draft.plan} />
        </>
      )}
      {editing ? (
        <TextField
          multiline
          autoFocus
          label={t(`${draft.kind}.text`)}
          value={draft.text}
          onChangeText={(text) => change({ ...draft, text })}
        />
      ) : (
        <Text selectable>{draft.text}</Text>
      )}
      <View style={styles.actions}>
        <Button compact label={t('use')} onPress={() => onUse(draft)} style={styles.action} />
        {!editing && (
          <Button
            compact
            variant="secondary"
            label={t('edit')}
            onPress={() => setEditing(true)}
            style={styles.action}
          />
        )}
        <Button compact variant="secondary" label={t('discard')} onPress={onDiscard} style={styles.action} />
      </View>
      <Text variant="caption" color="secondary" center>
        {t('left', { count: draft.drafts_left })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
