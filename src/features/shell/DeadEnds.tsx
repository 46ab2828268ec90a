import { router, SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors } from '@/theme';

export function UnknownLink(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <Screen header="none">
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useStrings(commonStrings);
  useEffect(() => SplashScreen.hide(), []);
  // In a browser the usual cause is a screen's code that didn't download, which only a reload fetches again.
  const recover = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: recover }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
});
