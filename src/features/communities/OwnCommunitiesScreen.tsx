import type { OwnCommunity } from '@contract/communities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOwnCommunities } from '@/api/communities';
import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

import { CommunityCard } from './CommunityCard';

export function OwnCommunitiesScreen(): ReactElement {
  const t = useStrings(communityStrings);
  const create = { label: t('create'), onPress: () => router.push('/communities/new'), disabled: !useOnline() };

  function renderRow(community: OwnCommunity, previous?: OwnCommunity): ReactElement {
    const card = <CommunityCard community={community} />;
    const { status } = community.membership!;
    return status === previous?.membership!.status ? (
      card
    ) : (
      <RowGroup title={t(`mine.groups.${status}`)}>{card}</RowGroup>
    );
  }

  return (
    <Screen title={t('mine.title')} actions={<IconButton icon="add" {...create} />} scroll={false}>
      <PagedList
        query={useOwnCommunities()}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('mine.emptyTitle')}
            message={t('mine.emptyMessage')}
            action={create}
          />
        }
      />
    </Screen>
  );
}
