import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { changeCommunity, foundCommunity } from '@/api/communities';
import { useMe } from '@/api/profiles';
import { useCreateOnce } from '@/hooks/useCreateOnce';

import { CommunityForm } from './CommunityForm';

export function NewCommunityScreen(): ReactElement {
  const city = useMe().data?.city ?? null;
  return (
    <CommunityForm
      mode="create"
      initial={{ name: '', type: 'interest', join_mode: 'open', description: '', city, photo: null }}
      save={useCreateOnce(foundCommunity, changeCommunity)}
      onSaved={({ id }) => router.replace(`/communities/${id}`)}
    />
  );
}
