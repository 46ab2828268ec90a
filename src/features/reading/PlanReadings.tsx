import type { PlanDetail } from '@contract/plans';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingList, useReadingOptIn } from '@/api/readings';
import { Card } from '@/components/Card';
import { toastFailure } from '@/components/overlay/Toast';
import { SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { space } from '@/theme';

import { ReadingLink } from './ReadingLink';

/** For the host and confirmed guests: their readings of this plan and, in a group, the switch that allows them. */
export function PlanReadings({ plan }: { plan: PlanDetail }): ReactElement | null {
  const { data: readings = [], refetch, hasNextPage, fetchNextPage } = useReadingList(plan.id);
  const whoIsGoing = [plan.status, ...plan.attendees.map(({ id }) => id)].join();
  useRefreshOnFocus(refetch);
  useEffect(() => void refetch(), [whoIsGoing, refetch]);
  useEffect(() => void (hasNextPage && fetchNextPage()), [hasNextPage, fetchNextPage, readings.length]);

  const offersOptIn = plan.kind === 'group' && (plan.status === 'open' || plan.status === 'full');
  if (!offersOptIn && readings.length === 0) return null;
  return (
    <View style={styles.readings}>
      {offersOptIn && <OptIn plan={plan} waiting={readings.length === 0} />}
      {readings.map((reading) => (
        <ReadingLink key={reading.id} reading={reading} />
      ))}
    </View>
  );
}

function OptIn({ plan, waiting }: { plan: PlanDetail; waiting: boolean }): ReactElement {
  const t = useStrings(readingStrings);
  const online = useOnline();
  const optIn = useReadingOptIn(plan.id);
  const isOn = optIn.isPending ? optIn.variables : !!plan.reading_opt_in;
  return (
    <Card style={styles.optIn}>
      <SwitchRow
        title={t('optIn.title')}
        subtitle={t('optIn.hint')}
        value={isOn}
        disabled={!online}
        onChange={(value) => optIn.mutate(value, { onError: toastFailure })}
      />
      {isOn && waiting && !optIn.isPending && (
        <Text aria-live="polite" variant="captionBold" color="accent" style={styles.waiting}>
          {t('optIn.waiting')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readings: { gap: space.sm },
  optIn: { paddingVertical: space.sm, gap: 0 },
  waiting: { paddingBottom: space.sm },
});
