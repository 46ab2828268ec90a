import { labelOf } from '@contract/catalog';
import type { NearbyPerson } from '@contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { MemberMarks } from '@/features/plans/MemberMarks';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';
import { peopleStrings } from '@/i18n/en/people';
import { space } from '@/theme';

/** With `startsGroup`, it stands under the heading of the verified members or of the others. */
export function PersonCard({ person, startsGroup }: { person: NearbyPerson; startsGroup: boolean }): ReactElement {
  const t = useStrings(peopleStrings);
  const discoverText = useStrings(discoverStrings);
  return (
    <View style={styles.group}>
      {startsGroup && (
        <Text role="heading" variant="overline" color="secondary">
          {t(person.verified ? 'groups.verified' : 'groups.unverified')}
        </Text>
      )}
      <Card style={styles.card} onPress={() => router.push(`/people/${person.id}`)}>
        <Avatar member={person} size={80} />
        <View style={styles.words}>
          <View style={styles.title}>
            <Text variant="header" style={styles.name}>
              {t('nameAndAge', { name: person.display_name, age: person.age })}
            </Text>
            <MemberMarks member={person} />
            {person.visiting && <Tag tone="accent" icon="airplane" label={t('visiting')} />}
          </View>
          <Text variant="caption" color="secondary">
            {t('away', { band: person.distance_band })} · {labelOf(person.sun_sign)}
          </Text>
          <Text variant="captionBold" color="accent">
            {discoverText(`filters.intent.${person.intent}`)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {person.interests.map(labelOf).join(' · ')}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
