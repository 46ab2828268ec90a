import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DiscoverFilters } from '@/api/discover';
import { EmptyState } from '@/components/state/States';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';

import { clearFilters } from './filters';

interface Props {
  filters: DiscoverFilters;
  message: string;
  filteredMessage: string;
}

export function NothingNearby({ filters, message, filteredMessage }: Props): ReactElement {
  const t = useStrings(discoverStrings);
  const online = useOnline();
  const filtered = Object.values(filters).some(Boolean);
  const action = filtered
    ? { label: t('empty.clear'), onPress: clearFilters }
    : { label: t('empty.create'), onPress: () => router.push('/plans/new'), disabled: !online };
  return (
    <EmptyState
      icon="compass-outline"
      title={t(filtered ? 'empty.filteredTitle' : 'empty.title')}
      message={filtered ? filteredMessage : message}
      action={action}
    />
  );
}
