import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useReading } from '@/api/readings';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ErrorState, isRefusal } from '@/components/state/States';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { readingStrings } from '@/i18n/en/reading';
import { colors, space } from '@/theme';

import { FullReading } from './FullReading';
import { PAGE_MARGIN } from './HeroCard';
import { night } from './night';
import { NotGoingAhead, PlanLine } from './PlanLine';
import { ShareButton } from './share/ShareButton';
import { UnfinishedReading } from './UnfinishedReading';

export function ReadingScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(readingStrings);
  const common = useStrings(commonStrings);
  const { data: reading, error, refetch } = useReading(id);
  useRefreshOnFocus(refetch);
  const frame = { title: t('title'), onBack: () => goBack('/readings') };

  if (error && (!reading || isRefusal(error)))
    return (
      <Screen {...frame}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );

  const ready = reading?.status === 'ready' && reading;
  return (
    <Screen
      {...frame}
      padded={false}
      nightBackdrop={<View style={styles.sky} />}
      actions={ready && <ShareButton reading={ready} />}
    >
      <View style={styles.page}>
        {!reading && <ActivityIndicator aria-label={common('loading')} color={colors.gold} style={styles.loading} />}
        {reading?.going_ahead === false && <NotGoingAhead />}
        {ready && <FullReading key={id} reading={ready} />}
        {reading && !ready && (
          <>
            <UnfinishedReading reading={reading} />
            <PlanLine plan={reading.plan} />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, backgroundColor: night.sky },
  page: { flexGrow: 1, gap: space.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: space.xl },
  loading: { flex: 1 },
});
