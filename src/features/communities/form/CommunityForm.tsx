import type { CommunityDetail, NewCommunityBody } from '@contract/communities';
import { COMMUNITY_LIMITS, COMMUNITY_TYPES, JOIN_MODES } from '@contract/communities-limits';
import type { Photo } from '@contract/photos';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { PlacePicker } from '@/components/form/PlacePicker';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { toast } from '@/components/overlay/Toast';
import { usePhotoUpload } from '@/components/photo/usePhotoUpload';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Note } from '@/components/Tag';
import { PhotoField } from '@/features/plans/form/PhotoField';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { planFormStrings } from '@/i18n/en/plan-form';

export interface CommunityDraft extends Pick<CommunityDetail, 'name' | 'type' | 'join_mode' | 'description'> {
  city: { id: number; name: string } | null;
  photo: Photo | null;
}

interface Props {
  mode: 'create' | 'edit';
  initial: CommunityDraft;
  save: (body: NewCommunityBody) => Promise<CommunityDetail>;
  onSaved: (community: CommunityDetail) => void;
}

export function CommunityForm({ mode, initial, save, onSaved }: Props): ReactElement {
  const t = useStrings(communityStrings);
  const formText = useStrings(planFormStrings);
  const online = useOnline();
  const upload = usePhotoUpload('cover');
  const form = useForm<CommunityDraft>({ defaultValues: initial });
  const { control, formState } = form;
  const release = useDiscardGuard(formState.isDirty);
  const type = useController({ control, name: 'type' }).field;
  const joinMode = useController({ control, name: 'join_mode' }).field;
  const place = useController({ control, name: 'city', rules: { required: t('form.city.required') } });

  const submit = form.handleSubmit(async ({ city, photo, ...fields }) => {
    try {
      const community = await save({ ...fields, city_id: city!.id, cover_id: photo?.id ?? null });
      release();
      toast(t(`form.${mode}.done`));
      onSaved(community);
    } catch (error) {
      showFailure(form, error, { city_id: 'city', cover_id: 'photo' });
    }
  });

  const footer = (
    <>
      {online ? <FormError control={control} /> : <Note icon="cloud-offline-outline" label={formText('offline')} />}
      <Button
        label={t(`form.${mode}.submit`)}
        busy={formState.isSubmitting}
        disabled={!online || upload.uploading}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={t(`form.${mode}.title`)} footer={footer}>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name.label')}
          placeholder={t('form.name.placeholder')}
          required={t('form.name.required')}
          limit={COMMUNITY_LIMITS.name}
        />
        <Field label={t('form.type')}>
          <Segments
            label={t('form.type')}
            options={COMMUNITY_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
            value={type.value}
            onChange={type.onChange}
          />
        </Field>
        <Field label={t('form.mode.label')} hint={t(`form.mode.${joinMode.value}`)}>
          <Segments
            label={t('form.mode.label')}
            options={JOIN_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
            value={joinMode.value}
            onChange={joinMode.onChange}
          />
        </Field>
        <PlacePicker
          label={t('form.city.label')}
          value={place.field.value}
          onChange={place.field.onChange}
          error={place.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('form.description.label')}
          placeholder={t('form.description.placeholder')}
          limit={COMMUNITY_LIMITS.description}
          multiline
        />
        <PhotoField upload={upload} label={t('form.cover.label')} chosenLabel={t('form.cover.chosen')} />
      </Screen>
    </FormProvider>
  );
}
