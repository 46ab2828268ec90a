import type { CommunityDetail } from '@contract/communities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

/** The buttons in the header. */
export function CommunityActions({ community }: { community: CommunityDetail }): ReactElement | null {
  const t = useStrings(communityStrings);
  if (community.membership?.role !== 'admin') return null;
  return (
    <IconButton
      bare
      icon="create-outline"
      label={t('detail.edit')}
      onPress={() => router.push(`/communities/${community.id}/edit`)}
    />
  );
}
