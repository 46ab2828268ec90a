import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/Form';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { profileStrings } from '@/i18n/en/profile';

import type { ProfileEditor } from './useProfileEditor';

const CHECKED_FIELDS = ['display_name', 'username', 'city', 'intent', 'interests', 'prompt_answer'] as const;

interface Props {
  editor: ProfileEditor;
  label?: string;
  /** Names the fields at fault, for a form so long that they may be out of view. */
  listsFaults?: boolean;
  onSave: () => Promise<unknown>;
}

export function SaveBar({ editor: { form }, label, listsFaults, onSave }: Props): ReactElement {
  const t = useStrings(profileStrings);
  const common = useStrings(commonStrings);
  const { errors } = useFormState({ control: form.control });
  const [busy, setBusy] = useState(false);
  const labels = CHECKED_FIELDS.filter((field) => errors[field]).map((field) => t(`labels.${field}`));

  async function save(): Promise<void> {
    setBusy(true);
    await onSave();
    setBusy(false);
  }

  return (
    <>
      <FormError control={form.control} />
      {listsFaults && labels.length > 0 && (
        <Note tone="danger" icon="alert-circle" label={t('check', { labels: labels.join(', ') })} />
      )}
      <Button label={label ?? common('save')} busy={busy} onPress={save} />
    </>
  );
}
