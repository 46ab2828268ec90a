import type { CommunityDetail } from '@contract/communities';
import type { ReactElement } from 'react';

import { refreshCommunities, useCommunity } from '@/api/communities';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { isRefusal } from '@/components/state/States';
import { Note } from '@/components/Tag';
import { OverlapNote } from '@/features/safety/OverlapNote';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { HeldNote } from '@/features/screening/HeldMarks';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { useServerEvent } from '@/realtime/events';

import { CommunityActions } from './CommunityActions';
import { CommunityFooter } from './CommunityFooter';
import { CommunityHeading } from './CommunityHeading';
import { CommunityMembers, JoinRequests } from './CommunityPeople';
import { CommunityPlans } from './CommunityPlans';
import { ExitButton } from './ExitButton';

export function CommunityScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(communityStrings);
  const query = useCommunity(id);
  const shown = isRefusal(query.error) ? undefined : query.data;
  // A request, an approval or a removal shows while the screen is open.
  useServerEvent('notice:new', ({ topic }) => {
    if (topic === 'communities') void refreshCommunities();
  });

  return (
    <Screen
      title={t('detail.title')}
      actions={
        shown && (
          <>
            <CommunityActions community={shown} />
            <SafetyMenu
              title={shown.name}
              type="community"
              id={id}
              member={shown.owner}
              {...(shown.membership?.status !== 'active' && { communityName: shown.name, afterBlock: goBack })}
            />
          </>
        )
      }
      footer={shown && <CommunityFooter community={shown} />}
    >
      <QueryView query={query}>{(community) => <CommunityBody community={community} />}</QueryView>
    </Screen>
  );
}

function CommunityBody({ community }: { community: CommunityDetail }): ReactElement {
  const t = useStrings(communityStrings);
  return (
    <>
      <CommunityHeading community={community} />
      <HeldNote held={community.held} editable />
      {community.under_review && !community.held && (
        <Note tone="warning" icon="eye-off-outline" label={t('detail.review')} />
      )}
      {community.membership?.status === 'active' ? (
        <>
          <OverlapNote type="community" id={community.id} />
          {community.waiting_count > 0 && <JoinRequests community={community} />}
          <CommunityPlans community={community} />
          <CommunityMembers community={community} />
          <ExitButton community={community} status="active" />
        </>
      ) : (
        <Note icon="chatbubbles-outline" label={t('detail.inside')} />
      )}
    </>
  );
}
