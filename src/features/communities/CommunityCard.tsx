import type { CommunitySummary, OwnCommunity } from '@contract/communities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { PhotoOrIcon } from '@/features/plans/PlanTile';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { space } from '@/theme';

import { CommunityTags } from './CommunityTags';
import { TYPE_ICONS } from './looks';

export function CommunityCard({ community }: { community: CommunitySummary & Partial<OwnCommunity> }): ReactElement {
  const t = useStrings(communityStrings);
  const { id, name, type, city, description, cover_url, waiting_count } = community;
  return (
    <Card onPress={() => router.push(`/communities/${id}`)} style={styles.card}>
      <View style={styles.lead}>
        <PhotoOrIcon icon={TYPE_ICONS[type]} photoUrl={cover_url} />
        <View style={styles.text}>
          <Text variant="captionBold" color="accent">{`${t(`types.${type}`)} · ${city}`}</Text>
          <Text variant="header" numberOfLines={2}>
            {name}
          </Text>
          {!!description && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {description}
            </Text>
          )}
        </View>
      </View>
      <CommunityTags community={community} waiting={waiting_count} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  lead: { flexDirection: 'row', gap: space.md },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
