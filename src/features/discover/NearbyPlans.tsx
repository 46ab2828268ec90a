import type { ReactElement } from 'react';

import { useNearbyPlans } from '@/api/discover';
import { useMe } from '@/api/profiles';
import { PlansByDay } from '@/features/plans/PlansByDay';
import { useViewedTrip } from '@/features/travel/TravelBanner';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';

import { FilterBar } from './FilterBar';
import { useCommonFilters } from './filters';
import { NothingNearby } from './NothingNearby';

/** One view of Discover, with its own filters, list and states. */
export function NearbyPlans(): ReactElement {
  const t = useStrings(discoverStrings);
  const city = useMe().data?.city?.name;
  const trip = useViewedTrip();
  const filters = useCommonFilters();
  const query = useNearbyPlans(filters);

  return (
    <>
      <FilterBar scope={trip ? t('duringTrip', { city: trip.city.name }) : t('thisWeek', { city })} />
      <PlansByDay
        key={JSON.stringify(filters)}
        query={query}
        empty={<NothingNearby filters={filters} message={t('empty.message')} filteredMessage={t('empty.filtered')} />}
      />
    </>
  );
}
