import { PLAN_LIMITS } from '@contract/limits';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/form/Form';
import { PlacePicker } from '@/components/form/PlacePicker';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';

import type { PlanDraft } from './draft';
import { PinField } from './PinField';

export function WhereFields(): ReactElement {
  const t = useStrings(planFormStrings);
  const { control } = useFormContext<PlanDraft>();
  const { field, fieldState } = useController({
    control,
    name: 'area',
    rules: { required: t('area.required'), deps: ['day'] },
  });
  return (
    <>
      <PlacePicker
        label={t('area.label')}
        hint={t('area.hint')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="venue"
        label={t('venue.label')}
        placeholder={t('venue.placeholder')}
        hint={t('venue.hint')}
        required={t('venue.required')}
        limit={PLAN_LIMITS.placeName}
      />
      <PinField />
    </>
  );
}
