import type { DistanceBand } from '@contract/catalog';
import { COMMUNITY_TYPES, type CommunityType } from '@contract/communities-limits';
import { DISCOVER_LIMITS } from '@contract/limits';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNearbyCommunities } from '@/api/communities';
import { Chip, ChipGroup } from '@/components/Chip';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { FilterChip } from '@/features/discover/FilterChip';
import { useDiscoverFilters } from '@/features/discover/filters';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { discoverStrings } from '@/i18n/en/discover';
import { space } from '@/theme';

import { CommunityCard } from './CommunityCard';
import { TYPE_ICONS } from './looks';

const REACHES: { value?: DistanceBand; km: number }[] = [
  { value: '<2 km', km: 2 },
  { value: '2–10 km', km: 10 },
  { km: DISCOVER_LIMITS.planKm },
  { value: '25+ km', km: DISCOVER_LIMITS.peopleKm },
];

/** One view of Discover. It shares the distance with the other views. */
export function NearbyCommunities(): ReactElement {
  const t = useStrings(communityStrings);
  const discoverText = useStrings(discoverStrings);
  const reaches = REACHES.map(({ value, km }) => ({ value, label: discoverText('filters.band.upTo', { km }) }));
  const band = useDiscoverFilters((filters) => filters.band);
  const [type, setType] = useState<CommunityType>();
  const query = useNearbyCommunities({ band, type });
  const types = COMMUNITY_TYPES.map((value) => ({ value, label: t(`types.${value}`), icon: TYPE_ICONS[value] }));
  const create = { label: t('create'), onPress: () => router.push('/communities/new'), disabled: !useOnline() };

  function clear(): void {
    setType(undefined);
    useDiscoverFilters.setState({ band: undefined });
  }

  const empty =
    band || type
      ? {
          title: t('nearby.filteredTitle'),
          message: t('nearby.filteredMessage'),
          action: { label: t('nearby.clear'), onPress: clear },
        }
      : { title: t('nearby.emptyTitle'), message: t('nearby.emptyMessage'), action: create };

  return (
    <>
      <View style={styles.filters}>
        <ChipGroup scroll label={t('nearby.filters')}>
          <FilterChip
            name={discoverText('filters.band.name')}
            icon="navigate-outline"
            hint={discoverText('filters.band.hint')}
            options={reaches}
            value={band}
            onChange={(band) => useDiscoverFilters.setState({ band })}
          />
          <FilterChip
            name={t('nearby.type')}
            icon="grid-outline"
            options={[{ label: t('nearby.anyType') }, ...types]}
            value={type}
            onChange={setType}
          />
          <Chip role="button" icon="add" {...create} label={t('nearby.start')} />
        </ChipGroup>
      </View>
      <PagedList
        key={`${band} ${type}`}
        query={query}
        renderRow={(community) => <CommunityCard community={community} />}
        empty={<EmptyState icon="people-outline" {...empty} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: space.xs },
});
