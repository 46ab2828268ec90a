import type { OwnProfile } from '@contract/profiles';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { saveProfileFields } from '@/api/profiles';
import { showFailure } from '@/components/form/Form';

import { changedFields, draftOf, partOf, profileBodyOf, type DraftField, type ProfileDraft } from './draft';

const FORM_NAMES = { city_id: 'city', geohash5: 'city', birth_place_id: 'birth_place' } as const;

export interface ProfileEditor {
  me: OwnProfile;
  form: UseFormReturn<ProfileDraft>;
  unsaved: DraftField[];
  /** Checks the fields on screen, and sends those of `fields` that changed. Resolves to whether all went well. */
  save: (fields: readonly DraftField[]) => Promise<boolean>;
  revert: (fields: readonly DraftField[]) => void;
}

/** One form for the whole profile, saved a few fields at a time, so that moving between them loses nothing. */
export function useProfileEditor(me: OwnProfile): ProfileEditor {
  const [saved, setSaved] = useState(() => draftOf(me));
  const form = useForm({ defaultValues: saved });
  const unsaved = changedFields(useWatch({ control: form.control }) as ProfileDraft, saved);

  const adopt = (source: ProfileDraft, fields: readonly DraftField[]): void =>
    form.reset({ ...form.getValues(), ...partOf(source, fields) });

  async function send(draft: ProfileDraft, fields: readonly DraftField[]): Promise<void> {
    const changed = changedFields(draft, saved).filter((field) => fields.includes(field));
    if (changed.length === 0) return;
    const fresh = draftOf(await saveProfileFields(profileBodyOf(draft, changed)));
    // A new birth time or place can move the sun sign.
    const settled = changed.some((field) => field.startsWith('birth_')) ? [...changed, 'sun_sign' as const] : changed;
    setSaved({ ...saved, ...partOf(fresh, settled) });
    adopt(fresh, settled);
  }

  async function save(fields: readonly DraftField[]): Promise<boolean> {
    let succeeded = false;
    await form.handleSubmit((draft) =>
      send(draft, fields).then(
        () => void (succeeded = true),
        (error) => showFailure(form, error, FORM_NAMES),
      ),
    )();
    return succeeded;
  }

  return { me, form, unsaved, save, revert: (fields) => adopt(saved, fields) };
}
