import { labelOf, PROMPTS } from '@contract/catalog';
import type { MemberProfile } from '@contract/profiles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ApiImage } from '@/components/photo/ApiImage';
import { Row, RowGroup } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { ConnectionContext } from '@/features/connections/ConnectionContext';
import { MemberMarks } from '@/features/plans/MemberMarks';
import { useStrings } from '@/i18n';
import { discoverStrings } from '@/i18n/en/discover';
import { peopleStrings } from '@/i18n/en/people';
import { radius, space } from '@/theme';

export function PersonDetails({ person, own }: { person: MemberProfile; own: boolean }): ReactElement {
  const t = useStrings(peopleStrings);
  const discoverText = useStrings(discoverStrings);
  const { display_name: name, connection } = person;
  const [interestsInCommon, plansTogether] = own ? [[], []] : [person.shared_interests, person.shared_plans];
  const [firstPhoto, ...morePhotos] = person.photos.map(({ id, url }, index) => (
    <ApiImage key={id} path={url} label={t('profile.photo', { number: index + 1, name })} style={styles.photo} />
  ));

  return (
    <>
      {firstPhoto ?? <Avatar member={person} size={96} />}
      <View style={styles.heading}>
        <View style={styles.line}>
          <Text role="heading" variant="title" style={styles.name}>
            {t('nameAndAge', { name, age: person.age })}
          </Text>
          <MemberMarks member={person} />
        </View>
        <Text selectable color="secondary">
          @{person.username}
        </Text>
        <View style={styles.line}>
          <Tag tone="accent" icon="sunny" label={labelOf(person.sun_sign)} />
          <Tag icon="people" label={discoverText(`filters.intent.${person.intent}`)} />
          <Tag icon="location" label={person.city} />
          {person.visiting && <Tag tone="accent" icon="airplane" label={t('visiting')} />}
        </View>
      </View>
      {connection && connection.status !== 'withdrawn' && (
        <Card>
          <ConnectionContext connection={connection} />
        </Card>
      )}
      {!!person.prompt_answer && (
        <Card filled>
          <Text variant="captionBold" color="secondary">
            {PROMPTS.find(({ id }) => id === person.prompt_id)?.label}
          </Text>
          <Text variant="header">{person.prompt_answer}</Text>
        </Card>
      )}
      <RowGroup
        title={
          interestsInCommon.length ? t('profile.inCommon', { count: interestsInCommon.length }) : t('profile.interests')
        }
      >
        <View style={[styles.line, styles.interests]}>
          {person.interests.map((interest) => (
            <Tag
              key={interest}
              label={labelOf(interest)}
              {...(interestsInCommon.includes(interest) && { tone: 'accent', icon: 'checkmark' })}
            />
          ))}
        </View>
      </RowGroup>
      {plansTogether.length > 0 && (
        <RowGroup title={t('profile.plans')}>
          {plansTogether.map(({ id, title }) => (
            <Row key={id} icon="calendar-outline" title={title} onPress={() => router.push(`/plans/${id}`)} />
          ))}
        </RowGroup>
      )}
      {morePhotos}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.sheet },
  heading: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  interests: { paddingTop: space.xs },
});
