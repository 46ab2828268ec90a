import { STAFF_QUEUES } from '@contract/staff-limits';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useQueueCounts } from '@/api/staff';
import { useSession } from '@/auth/session';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { ErrorState, isRefusal } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { colors, size, space } from '@/theme';

import { QueueDesk } from './QueueDesk';
import { StaffLog } from './StaffLog';

const TABS = [...STAFF_QUEUES, 'log'] as const;

function StaffTabs(): ReactElement {
  const t = useStrings(staffStrings);
  const [tab, setTab] = useState<(typeof TABS)[number]>('reports');
  const { data: counts, error, refetch } = useQueueCounts();
  const options = TABS.map((value) => {
    const name = t(`tabs.${value}`);
    const waiting = value === 'log' ? undefined : counts?.[value];
    return { value, label: waiting === undefined ? name : t('tabWithCount', { name, waiting }) };
  });

  return (
    <Screen fullWidth scroll={false} title={t('title')}>
      {isRefusal(error) ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
            <View style={styles.tabs}>
              <Segments label={t('title')} options={options} value={tab} onChange={setTab} />
            </View>
          </ScrollView>
          {tab === 'log' ? <StaffLog /> : <QueueDesk key={tab} name={tab} />}
        </>
      )}
    </Screen>
  );
}

/** Outside the members' gate, because staff need no profile. A visitor signs in and comes back. */
export function StaffScreen(): ReactElement {
  const signedIn = useSession((session) => session.token !== null);
  const [arrivedSignedOut] = useState(!signedIn);
  useEffect(() => useSession.setState({ destination: arrivedSignedOut ? '/staff' : null }), [arrivedSignedOut]);
  return signedIn ? <StaffTabs /> : <Redirect href="/welcome" />;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: size.hairline, borderColor: colors.line },
  tabs: { minWidth: 600, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
