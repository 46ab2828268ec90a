import { CATEGORIES, INTENTS, type DistanceBand } from '@contract/catalog';
import { DISCOVER_LIMITS } from '@contract/limits';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/Chip';
import { Text } from '@/components/Text';
import { CATEGORY_ICONS } from '@/features/plans/categories';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

import { FilterChip } from './FilterChip';
import { useCommonFilters, useDiscoverFilters } from './filters';

const REACHES: { value?: DistanceBand; km: number }[] = [
  { value: '<2 km', km: 2 },
  { value: '2–10 km', km: 10 },
  { km: DISCOVER_LIMITS.planKm },
];

const PEOPLE_REACHES: typeof REACHES = [...REACHES, { value: '25+ km', km: DISCOVER_LIMITS.peopleKm }];

interface Props {
  /** A line that says what the list holds. */
  scope: string;
  forPeople?: boolean;
  /** More chips, before the common ones. */
  children?: ReactNode;
}

export function FilterBar({ scope, forPeople, children }: Props): ReactElement {
  const t = useStrings(discoverStrings);
  const planText = useStrings(planStrings);
  const filters = useDiscoverFilters();
  const common = useCommonFilters();
  const categories = CATEGORIES.map((value) => ({
    value,
    label: planText(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  const intents = INTENTS.map((value) => ({ value, label: t(`filters.intent.${value}`) }));

  return (
    <View style={styles.bar}>
      <Text color="secondary" style={styles.scope}>
        {scope}
      </Text>
      <ChipGroup scroll label={t('filters.label')}>
        {children}
        <FilterChip
          name={t('filters.band.name')}
          icon="navigate-outline"
          hint={t('filters.band.hint')}
          options={(forPeople ? PEOPLE_REACHES : REACHES).map(({ value, km }) => ({
            value,
            label: t('filters.band.upTo', { km }),
          }))}
          value={forPeople ? filters.band : common.band}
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
          hint={forPeople ? undefined : t('filters.intent.hint')}
          options={[{ label: t('filters.intent.any') }, ...intents]}
          value={filters.intent}
          onChange={(intent) => useDiscoverFilters.setState({ intent })}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingBottom: space.xs },
  scope: { paddingHorizontal: space.gutter },
});
