import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { asFailure } from '@/api/failure';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, radius, space } from '@/theme';

import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown; disabled?: boolean; busy?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text role="heading" variant="header" center>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" center style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button compact {...action} style={styles.action} />}
    </View>
  );
}

/** The server answered that the thing is gone or not for this member, so asking again won't help. */
export function isRefusal(error: unknown): boolean {
  return [403, 404].includes(asFailure(error).status);
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const t = useStrings(commonStrings);
  const { code, message } = asFailure(error);
  if (isRefusal(error))
    return <EmptyState icon="eye-off-outline" title={t('failure.missingTitle')} message={message} />;
  const offline = code === 'unreachable';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'failure.offlineTitle' : 'failure.title')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: {
    padding: space.gutter,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 300 },
  action: { marginTop: space.md },
});
