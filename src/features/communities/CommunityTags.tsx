import type { CommunitySummary } from '@contract/communities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/Tag';
import { HeldTag } from '@/features/screening/HeldMarks';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { space } from '@/theme';

import { MODE_ICONS, rankOf } from './looks';

interface Props {
  community: CommunitySummary;
  waiting?: number;
  /** Off where the screen says it in its footer. */
  withMode?: boolean;
}

const TONES = { active: 'success', invited: 'accent', requested: 'warning' } as const;

export function CommunityTags({ community, waiting = 0, withMode = true }: Props): ReactElement {
  const t = useStrings(communityStrings);
  const { membership, join_mode } = community;
  return (
    <View style={styles.tags}>
      <Tag icon="people-outline" label={t('size', { count: community.member_count })} />
      {withMode && <Tag icon={MODE_ICONS[join_mode]} label={t(`modes.${join_mode}`)} />}
      {membership && membership.status !== 'removed' && (
        <Tag tone={TONES[membership.status]} label={t(`standings.${rankOf(membership) ?? membership.status}`)} />
      )}
      {waiting > 0 && <Tag tone="warning" label={t('waiting', { count: waiting })} />}
      <HeldTag held={community.held} />
      {community.under_review && !community.held && <Tag tone="warning" label={t('underReview')} />}
      {community.is_sample && <Tag label={t('sample')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
