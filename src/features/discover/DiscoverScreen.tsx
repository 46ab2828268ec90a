import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { InboxBell } from '@/features/inbox/InboxBell';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';

import { NearbyPlans } from './NearbyPlans';

export function DiscoverScreen(): ReactElement {
  const t = useStrings(discoverStrings);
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
      <NearbyPlans />
    </Screen>
  );
}
