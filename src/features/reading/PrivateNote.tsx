import { READING_LIMITS } from '@contract/limits';
import type { Reading } from '@contract/readings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSideChange } from '@/api/readings';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { space } from '@/theme';

import { useNoteDraft } from './useNoteDraft';

export function PrivateNote({ reading, saved }: { reading: Reading; saved: string }): ReactElement {
  const t = useStrings(readingStrings);
  const change = useSideChange(reading);
  const [draft, setDraft] = useNoteDraft(reading.id);
  const unsaved = draft !== null && draft !== saved;
  const savedHint = saved ? t('side.noteSaved') : undefined;

  function type(text: string): void {
    setDraft(text);
    // Besides clearing an error, this detaches a save under way, which would otherwise drop the newer draft.
    if (!change.isIdle) change.reset();
  }

  return (
    <View style={styles.note}>
      <TextField
        multiline
        label={t('side.note')}
        placeholder={t('side.notePlaceholder')}
        value={draft ?? saved}
        onChangeText={type}
        limit={READING_LIMITS.note}
        hint={unsaved ? t('side.noteUnsaved') : savedHint}
        error={change.error?.message}
      />
      <Button
        compact
        label={t('side.saveNote')}
        disabled={!unsaved}
        busy={change.isPending}
        onPress={() => change.mutate({ note: draft }, { onSuccess: () => setDraft(null) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.md },
});
