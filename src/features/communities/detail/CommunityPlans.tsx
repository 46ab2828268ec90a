import type { CommunityDetail } from '@contract/communities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommunityPlans } from '@/api/communities';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { PlanCard } from '@/features/plans/PlanCard';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

import { ListSection } from './ListSection';

export function CommunityPlans({ community }: { community: CommunityDetail }): ReactElement {
  const t = useStrings(communityStrings);
  const online = useOnline();
  const query = useCommunityPlans(community.id);
  const admin = community.membership?.role === 'admin';
  return (
    <ListSection title={t('detail.plans')} query={query}>
      {(plans) => (
        <>
          {plans.length === 0 && (
            <Text color="secondary">{t(admin ? 'detail.noPlansForAdmin' : 'detail.noPlans')}</Text>
          )}
          {plans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} withDay />
          ))}
          {query.hasNextPage && (
            <Button
              compact
              variant="plain"
              label={t('detail.morePlans')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
          {admin && (
            <Button
              compact
              variant="secondary"
              icon="add"
              label={t('detail.post')}
              disabled={!online}
              onPress={() => router.push(`/plans/new?community_id=${community.id}`)}
            />
          )}
        </>
      )}
    </ListSection>
  );
}
