import { CATEGORIES, INTENTS, type DistanceBand } from '@contract/catalog';
import { DISCOVER_LIMITS } from '@contract/limits';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/Chip';
import { CATEGORY_ICONS } from '@/features/plans/categories';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';
import { planStrings } from '@/i18n/en/plans';

import { FilterChip } from './FilterChip';
import { useDiscoverFilters } from './filters';

const REACHES: { value?: DistanceBand; km: number }[] = [
  { value: '<2 km', km: 2 },
  { value: '2–10 km', km: 10 },
  { km: DISCOVER_LIMITS.planKm },
];

export function PlanFilters(): ReactElement {
  const t = useStrings(discoverStrings);
  const planText = useStrings(planStrings);
  const filters = useDiscoverFilters();
  const categories = CATEGORIES.map((value) => ({
    value,
    label: planText(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  const intents = INTENTS.map((value) => ({ value, label: t(`filters.intent.${value}`) }));

  return (
    <ChipGroup scroll label={t('filters.label')}>
      <FilterChip
        name={t('filters.band.name')}
        icon="navigate-outline"
        hint={t('filters.band.hint')}
        options={REACHES.map(({ value, km }) => ({ value, label: t('filters.band.upTo', { km }) }))}
        value={filters.band}
        onChange={(band) => useDiscoverFilters.setState({ band })}
      />
      <FilterChip
        name={t('filters.category.name')}
        icon="grid-outline"
        options={[{ label: t('filters.category.any') }, ...categories]}
        value={filters.category}
        onChange={(category) => useDiscoverFilters.setState({ category })}
      />
      <FilterChip
        name={t('filters.intent.name')}
        icon="people-outline"
        hint={t('filters.intent.hint')}
        options={[{ label: t('filters.intent.any') }, ...intents]}
        value={filters.intent}
        onChange={(intent) => useDiscoverFilters.setState({ intent })}
      />
    </ChipGroup>
  );
}
