import { labelOf } from '@contract/catalog';
import type { OwnProfile } from '@contract/profiles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { meStrings } from '@/i18n/en/me';
import { space } from '@/theme';

export function OwnCard({ me }: { me: OwnProfile }): ReactElement {
  const t = useStrings(meStrings);
  const photo = me.photos.find(({ moderation }) => moderation !== 'rejected');
  return (
    <Card onPress={() => router.push(`/people/${me.id}`)} style={styles.card}>
      <Avatar size={80} member={{ display_name: me.display_name, photo_url: photo?.url ?? null }} />
      <View style={styles.words}>
        <Text variant="header">{t('nameAndAge', { name: me.display_name, age: me.age })}</Text>
        <Text color="secondary">@{me.username}</Text>
        <View style={styles.tags}>
          <Tag tone="accent" icon="sunny" label={labelOf(me.sun_sign)} />
          {me.under_review && <Tag tone="warning" icon="eye-off" label={t('underReview')} />}
          {me.city && <Tag icon="location" label={me.city.name} />}
          {me.verification === 'verified' && <Tag tone="success" icon="checkmark-circle" label={t('verified')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.sm },
});
