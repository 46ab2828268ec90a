import type { CommunityDetail } from '@contract/communities';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommunity, useRoster } from '@/api/communities';
import { Chip, ChipGroup } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { QueryView } from '@/components/state/QueryView';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { space } from '@/theme';

import { InviteButton } from './InviteButton';
import { RosterRow } from './RosterRow';

const STATUSES = ['active', 'requested', 'invited', 'removed'] as const;

/** `status` comes from a link, so it may be anything. */
export function RosterScreen({ id, status }: { id: string; status?: string }): ReactElement {
  const t = useStrings(communityStrings);
  const query = useCommunity(id);
  const admin = query.data?.membership?.role === 'admin';
  return (
    <Screen title={t('roster.title')} scroll={false} footer={admin && <InviteButton communityId={id} />}>
      <QueryView query={query}>{(community) => <Roster community={community} first={status} />}</QueryView>
    </Screen>
  );
}

function Roster({ community, first }: { community: CommunityDetail; first?: string }): ReactElement {
  const t = useStrings(communityStrings);
  const admin = community.membership?.role === 'admin';
  const [chosen, setChosen] = useState(STATUSES.find((known) => known === first) ?? 'active');
  const status = admin ? chosen : 'active';
  return (
    <>
      {admin && (
        <View style={styles.statuses}>
          <ChipGroup scroll label={t('roster.show')}>
            {STATUSES.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`roster.statuses.${value}`)}
                selected={value === status}
                onPress={() => setChosen(value)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <PagedList
        key={status}
        query={useRoster(community.id, status)}
        gap={space.sm}
        renderRow={(entry) => <RosterRow community={community} entry={entry} />}
        empty={<EmptyState icon="people-outline" title={t(`roster.empty.${status}`)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statuses: { paddingTop: space.md },
});
