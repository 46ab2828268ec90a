import { DISCOVER_LIMITS, PLAN_LIMITS } from '@contract/limits';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useMe } from '@/api/profiles';
import { FormTextField } from '@/components/form/Form';
import { PlacePicker } from '@/components/form/PlacePicker';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';

import { kmApart, pinOf } from '../pin';
import type { PlanDraft } from './draft';
import { PinField } from './PinField';

export function WhereFields({ forTwo }: { forTwo?: boolean }): ReactElement {
  const t = useStrings(planFormStrings);
  const { control } = useFormContext<PlanDraft>();
  const { field, fieldState } = useController({
    control,
    name: 'area',
    rules: { required: t('area.required'), deps: ['day'] },
  });
  const [home, centre] = [useMe().data?.city, field.value && pinOf(field.value)];
  const km = home && centre && fieldState.isDirty ? Math.round(kmApart(home, centre)) : 0;
  return (
    <>
      <PlacePicker
        label={t('area.label')}
        hint={t(forTwo ? 'area.hintForTwo' : 'area.hint')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {km > DISCOVER_LIMITS.peopleKm && (
        <Note
          tone="warning"
          icon="warning-outline"
          label={t('area.far', { km: km.toLocaleString(), city: home?.name })}
        />
      )}
      <FormTextField
        control={control}
        name="venue"
        label={t('venue.label')}
        placeholder={t('venue.placeholder')}
        hint={t(forTwo ? 'venue.hintForTwo' : 'venue.hint')}
        required={t('venue.required')}
        limit={PLAN_LIMITS.placeName}
      />
      <PinField />
    </>
  );
}
