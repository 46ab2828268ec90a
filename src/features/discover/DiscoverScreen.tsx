import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { LoadingState } from '@/components/state/States';
import { InboxBell } from '@/features/inbox/InboxBell';
import { deferred } from '@/features/shell/deferred';
import { TravelBanner } from '@/features/travel/TravelBanner';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';
import { space } from '@/theme';

import { showSegment, useDiscoverSegment, type DiscoverSegment } from './filters';
import { NearbyPlans } from './NearbyPlans';

const LISTS: Record<DiscoverSegment, ComponentType> = {
  plans: NearbyPlans,
  communities: deferred('NearbyCommunities', <LoadingState />),
  people: deferred('NearbyPeople', <LoadingState />),
};

export function DiscoverScreen(): ReactElement {
  const t = useStrings(discoverStrings);
  const { segment } = useDiscoverSegment();
  const List = LISTS[segment];
  const segments = (Object.keys(LISTS) as DiscoverSegment[]).map((value) => ({ value, label: t(`segments.${value}`) }));
  const myPlans = <IconButton icon="calendar-outline" label={t('myPlans')} onPress={() => router.push('/my-plans')} />;
  return (
    <Screen
      header="tab"
      title={t('title')}
      actions={
        <>
          {myPlans}
          <InboxBell />
        </>
      }
      scroll={false}
    >
      <View style={styles.segments}>
        <TravelBanner />
        <Segments label={t('title')} options={segments} value={segment} onChange={showSegment} />
      </View>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
});
