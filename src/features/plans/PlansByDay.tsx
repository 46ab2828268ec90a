import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagesQuery } from '@/api/usePages';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { space } from '@/theme';

import { fullDay, nearDay, startDay } from './plan-times';
import { PlanCard, type ListedPlan } from './PlanCard';

function renderPlan(plan: ListedPlan, previous: ListedPlan | undefined): ReactElement {
  const card = <PlanCard plan={plan} />;
  if (previous && startDay(previous) === startDay(plan)) return card;
  return (
    <View style={[styles.day, previous && styles.laterDay]}>
      <Text role="heading" variant="overline" color="secondary">
        {nearDay(plan) ?? fullDay(plan)}
      </Text>
      {card}
    </View>
  );
}

export function PlansByDay({ query, empty }: { query: PagesQuery<ListedPlan>; empty: ReactElement }): ReactElement {
  return <PagedList query={query} renderRow={renderPlan} empty={empty} />;
}

const styles = StyleSheet.create({
  day: { gap: space.sm },
  laterDay: { marginTop: space.md },
});
