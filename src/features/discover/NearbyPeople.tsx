import type { NearbyPerson } from '@contract/people';
import type { ReactElement } from 'react';

import { useNearbyPeople } from '@/api/people';
import { useMe } from '@/api/profiles';
import { Chip } from '@/components/Chip';
import { PagedList } from '@/components/state/PagedList';
import { PersonCard } from '@/features/people/PersonCard';
import { useViewedTrip } from '@/features/travel/TravelBanner';
import { useStrings } from '@/i18n';
import { peopleStrings } from '@/i18n/en/people';

import { FilterBar } from './FilterBar';
import { useDiscoverFilters } from './filters';
import { NothingNearby } from './NothingNearby';

function renderPerson(person: NearbyPerson, previous: NearbyPerson | undefined): ReactElement {
  return <PersonCard person={person} startsGroup={previous?.verified !== person.verified} />;
}

export function NearbyPeople(): ReactElement {
  const t = useStrings(peopleStrings);
  const home = useMe().data?.city;
  const city = (useViewedTrip()?.city ?? home)?.name;
  const filters = useDiscoverFilters();
  const query = useNearbyPeople(filters);
  const toggleVerified = (): void =>
    useDiscoverFilters.setState({ verified_only: !filters.verified_only || undefined });

  return (
    <>
      <FilterBar scope={t('scope', { city })} forPeople>
        <Chip
          label={t('verifiedOnly')}
          icon="checkmark-circle-outline"
          selected={!!filters.verified_only}
          onPress={toggleVerified}
        />
      </FilterBar>
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        renderRow={renderPerson}
        empty={<NothingNearby filters={filters} message={t('empty.message')} filteredMessage={t('empty.filtered')} />}
      />
    </>
  );
}
