import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNearbyPlans } from '@/api/discover';
import { useMe } from '@/api/profiles';
import { EmptyState } from '@/components/state/States';
import { Text } from '@/components/Text';
import { PlansByDay } from '@/features/plans/PlansByDay';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';
import { space } from '@/theme';

import { clearFilters, useDiscoverFilters } from './filters';
import { PlanFilters } from './PlanFilters';

/** One view of Discover, with its own filters, list and states. */
export function NearbyPlans(): ReactElement {
  const t = useStrings(discoverStrings);
  const city = useMe().data?.city?.name;
  const online = useOnline();
  const filters = useDiscoverFilters();
  const query = useNearbyPlans(filters);
  const filtered = Object.values(filters).some(Boolean);
  const action = filtered
    ? { label: t('empty.clear'), onPress: clearFilters }
    : { label: t('empty.create'), onPress: () => router.push('/plans/new'), disabled: !online };

  return (
    <>
      <View style={styles.head}>
        <Text color="secondary" style={styles.scope}>
          {t('thisWeek', { city })}
        </Text>
        <PlanFilters />
      </View>
      <PlansByDay
        key={JSON.stringify(filters)}
        query={query}
        empty={
          <EmptyState
            icon="compass-outline"
            title={t('empty.title')}
            message={t(filtered ? 'empty.filtered' : 'empty.message')}
            action={action}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingBottom: space.xs },
  scope: { paddingHorizontal: space.gutter },
});
