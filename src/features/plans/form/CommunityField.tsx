import type { OwnCommunity } from '@contract/communities';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { PagesQuery } from '@/api/usePages';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';

import type { PlanDraft } from './draft';

/** Chooses among the communities that the member is an admin of. */
export function CommunityField({ query }: { query: PagesQuery<OwnCommunity> }): ReactElement {
  const t = useStrings(planFormStrings);
  const { field, fieldState } = useController<PlanDraft, 'community_id'>({
    name: 'community_id',
    rules: { validate: (id, { kind }) => !!id || kind !== 'community' || t('community.required') },
  });
  const chosen = query.data?.find(({ id }) => id === field.value);
  const hint = chosen && t(chosen.join_mode === 'open' ? 'community.open' : 'community.closed');

  return (
    <Field label={t('community.label')} hint={hint} error={fieldState.error?.message ?? query.error?.message}>
      <ChipGroup label={t('community.label')}>
        {query.data?.map(({ id, name }) => (
          <Chip key={id} role="radio" label={name} selected={id === field.value} onPress={() => field.onChange(id)} />
        ))}
        {query.hasNextPage && (
          <Chip role="button" label={t('community.more')} onPress={() => void query.fetchNextPage()} />
        )}
      </ChipGroup>
    </Field>
  );
}
