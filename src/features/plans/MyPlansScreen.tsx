import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOwnPlans, type PlanPeriod } from '@/api/plans';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

import { PlansByDay } from './PlansByDay';

const PERIODS: PlanPeriod[] = ['upcoming', 'past'];

export function MyPlansScreen(): ReactElement {
  const t = useStrings(planStrings);
  const [period, setPeriod] = useState<PlanPeriod>('upcoming');
  const query = useOwnPlans(period);
  const options = PERIODS.map((value) => ({ value, label: t(`mine.${value}.label`) }));
  const create = { label: t('mine.create'), onPress: () => router.push('/plans/new') };

  return (
    <Screen title={t('mine.title')} scroll={false}>
      <View style={styles.periods}>
        <Segments label={t('mine.period')} options={options} value={period} onChange={setPeriod} />
      </View>
      <PlansByDay
        key={period}
        query={query}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`mine.${period}.title`)}
            message={t(`mine.${period}.message`)}
            action={period === 'upcoming' ? create : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.sm },
});
