import { CATEGORIES, PLAN_KINDS, type PlanKind } from '@contract/catalog';
import { PLAN_LIMITS } from '@contract/limits';
import type { PlanDetail } from '@contract/plans';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useOwnCommunities } from '@/api/communities';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/Form';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';
import { planStrings } from '@/i18n/en/plans';

import { CATEGORY_ICONS } from '../categories';
import { CommunityField } from './CommunityField';
import type { PlanDraft } from './draft';
import { SpotsField } from './SpotsField';

export function WhatFields({ published, kindIsSet }: { published?: PlanDetail; kindIsSet?: boolean }): ReactElement {
  const t = useStrings(planFormStrings);
  const planText = useStrings(planStrings);
  const { control, trigger, getValues, setValue } = useFormContext<PlanDraft>();
  const kind = useController({ control, name: 'kind' });
  const category = useController({
    control,
    name: 'category',
    rules: {
      required: t('category.required'),
      validate: (value, draft) => value !== 'date' || draft.kind === 'one_to_one' || t('category.dateForTwo'),
    },
  });
  const forTwo = kind.field.value === 'one_to_one';
  const forCommunity = kind.field.value === 'community';
  const communities = useOwnCommunities('admin');
  const kinds = PLAN_KINDS.filter((value) => value !== 'community' || forCommunity || !!communities.data?.length);

  function changeKind(next: PlanKind): void {
    kind.field.onChange(next);
    if (next === 'group') setValue('spots', Math.min(getValues('spots'), PLAN_LIMITS.spots.group.max));
    if (category.field.value) void trigger('category');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('title.label')}
        placeholder={t('title.placeholder')}
        required={t('title.required')}
        limit={PLAN_LIMITS.title}
      />
      {!kindIsSet && (
        <Field label={t('kind.label')} hint={published && t('kind.fixed')} error={kind.fieldState.error?.message}>
          {published ? (
            <Text>{planText(`kinds.${published.kind}`)}</Text>
          ) : (
            <Segments
              label={t('kind.label')}
              options={kinds.map((value) => ({ value, label: planText(`kinds.${value}`) }))}
              value={kind.field.value}
              onChange={changeKind}
            />
          )}
        </Field>
      )}
      {forCommunity && !published && <CommunityField query={communities} />}
      {!forTwo && <SpotsField kind={kind.field.value} taken={published ? published.spots - published.spots_left : 0} />}
      <Field label={t('category.label')} error={category.fieldState.error?.message}>
        <ChipGroup label={t('category.label')}>
          {CATEGORIES.map((value) => (
            <Chip
              key={value}
              role="radio"
              icon={CATEGORY_ICONS[value]}
              label={planText(`categories.${value}`)}
              selected={value === category.field.value}
              disabled={value === 'date' && !forTwo}
              onPress={() => {
                category.field.onChange(value);
                void trigger('category');
              }}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
