import type { Photo } from '@contract/photos';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import type { usePhotoUpload } from '@/components/photo/usePhotoUpload';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';
import { space } from '@/theme';

import { PlanPhoto } from '../PlanPhoto';

interface Props {
  upload: ReturnType<typeof usePhotoUpload>;
  label: string;
  /** Describes the chosen photo to a screen reader. */
  chosenLabel: string;
}

/** For the field `photo` of the form around it. */
export function PhotoField({ upload, label, chosenLabel }: Props): ReactElement {
  const t = useStrings(planFormStrings);
  const online = useOnline();
  const {
    field: { value: photo, onChange },
    fieldState: { error },
  } = useController<{ photo: Photo | null }, 'photo'>({ name: 'photo' });

  async function choose(): Promise<void> {
    const [picked] = await upload.pick();
    if (picked) onChange(picked);
  }

  return (
    <Field label={label} error={upload.error ?? error?.message}>
      {photo && <PlanPhoto photo={photo} label={chosenLabel} />}
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          icon="image-outline"
          label={t(photo ? 'photo.change' : 'photo.add')}
          busy={upload.uploading}
          disabled={!online}
          onPress={choose}
        />
        {photo && <Button compact variant="plain" label={t('photo.remove')} onPress={() => onChange(null)} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
