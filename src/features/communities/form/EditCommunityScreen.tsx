import type { CommunityDetail } from '@contract/communities';
import { useState, type ReactElement } from 'react';

import { changeCommunity, useCommunity } from '@/api/communities';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

import { CommunityForm } from './CommunityForm';

export function EditCommunityScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(communityStrings);
  const { data, error, refetch, isFetchedAfterMount } = useCommunity(id);
  // Settled once, from the server's copy: a saved one could undo another admin's change.
  const [opened, setOpened] = useState<CommunityDetail>();
  if (!opened && data && isFetchedAfterMount && !error) setOpened(data);

  if (opened?.membership?.role !== 'admin') {
    const noAnswer = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    return (
      <Screen title={t('form.edit.title')}>
        {opened ? <EmptyState icon="lock-closed-outline" title={t('form.adminsOnly')} /> : noAnswer}
      </Screen>
    );
  }

  const { name, type, join_mode, description, city, city_id, cover } = opened;
  return (
    <CommunityForm
      mode="edit"
      initial={{ name, type, join_mode, description, city: { id: city_id, name: city }, photo: cover }}
      // An untouched cover is left out, because another admin's may be there unseen while it is screened.
      save={({ cover_id, ...body }) =>
        changeCommunity(id, cover_id === (cover?.id ?? null) ? body : { ...body, cover_id })
      }
      onSaved={() => goBack(`/communities/${id}`)}
    />
  );
}
