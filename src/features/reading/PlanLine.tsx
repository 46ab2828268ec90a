import type { Reading } from '@contract/readings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { radius, space } from '@/theme';

import { night } from './night';
import { planDayLabel } from './wording';

export function PlanLine({ plan }: { plan: Reading['plan'] }): ReactElement {
  const t = useStrings(readingStrings);
  const when = planDayLabel(plan);
  return (
    <Tappable
      role="link"
      aria-label={t('openPlan', { title: plan.title, when })}
      onPress={() => router.navigate(`/plans/${plan.id}`)}
      style={styles.line}
    >
      <Icon name="calendar-outline" color="gold" />
      <Words title={plan.title} detail={when} />
      <Icon name="chevron-forward" size={16} color="gold" />
    </Tappable>
  );
}

export function NotGoingAhead(): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <View accessible style={[styles.line, styles.marked]}>
      <Icon name="close-circle-outline" color="gold" />
      <Words title={t('notGoingAhead')} detail={t('notGoingAheadHint')} />
    </View>
  );
}

function Words({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant="label" color="white">
        {title}
      </Text>
      <Text variant="caption" style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: night.glass,
  },
  marked: { borderWidth: 1, borderColor: night.goldLine },
  words: { flex: 1 },
  detail: { color: night.text },
});
