import type { CommunityDetail } from '@contract/communities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoster } from '@/api/communities';
import { Button } from '@/components/Button';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

import { InviteButton } from '../roster/InviteButton';
import { RosterRow } from '../roster/RosterRow';
import { ListSection } from './ListSection';

const MOST_SHOWN = 5;

export function JoinRequests({ community }: { community: CommunityDetail }): ReactElement {
  const t = useStrings(communityStrings);
  const seeAll = (): void => router.push(`/communities/${community.id}/members?status=requested`);
  return (
    <ListSection title={t('detail.requests')} query={useRoster(community.id, 'requested')}>
      {(waiting) => (
        <>
          {waiting.slice(0, MOST_SHOWN).map((entry) => (
            <RosterRow key={entry.id} community={community} entry={entry} />
          ))}
          {waiting.length > MOST_SHOWN && (
            <Button compact variant="plain" label={t('detail.seeAll')} onPress={seeAll} />
          )}
        </>
      )}
    </ListSection>
  );
}

export function CommunityMembers({ community }: { community: CommunityDetail }): ReactElement {
  const t = useStrings(communityStrings);
  const admin = community.membership?.role === 'admin';
  const seeAll = (): void => router.push(`/communities/${community.id}/members`);
  return (
    <ListSection title={t('detail.members')} query={useRoster(community.id, 'active')}>
      {(members) => (
        <>
          {members.slice(0, MOST_SHOWN).map((entry) => (
            <RosterRow key={entry.id} community={community} entry={entry} />
          ))}
          {admin && <InviteButton communityId={community.id} />}
          {(admin || members.length > MOST_SHOWN) && (
            <Button compact variant="plain" label={t(admin ? 'detail.manage' : 'detail.seeAll')} onPress={seeAll} />
          )}
        </>
      )}
    </ListSection>
  );
}
