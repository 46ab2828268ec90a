import type { PlanDetail } from '@contract/plans';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

import { PlanPhoto } from '../PlanPhoto';
import { PlanTile } from '../PlanTile';

export function PlanHeading({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);
  return (
    <>
      {plan.photo && <PlanPhoto photo={plan.photo} label={t('detail.photo', { title: plan.title })} />}
      <View style={styles.heading}>
        {!plan.photo && <PlanTile category={plan.category} />}
        <View style={styles.words}>
          <Text
            variant="overline"
            color="accent"
          >{`${t(`categories.${plan.category}`)} · ${t(`kinds.${plan.for_two ? 'for_two' : plan.kind}`)}`}</Text>
          <Text variant="title">{plan.title}</Text>
        </View>
      </View>
      {plan.community && (
        <Row
          icon="people-circle-outline"
          title={plan.community.name}
          onPress={() => router.push(`/communities/${plan.community_id}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.lg },
  words: { flex: 1, justifyContent: 'center', gap: space.xs },
});
