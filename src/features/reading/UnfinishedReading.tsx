import type { Reading } from '@contract/readings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingRetry } from '@/api/readings';
import { Button } from '@/components/Button';
import { toastFailure } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { radius, space } from '@/theme';

import { night } from './night';
import { NightGround } from './NightGround';
import { Teacup } from './Teacup';

/** A reading that is still brewing, or that failed. */
export function UnfinishedReading({ reading }: { reading: Reading }): ReactElement {
  const t = useStrings(readingStrings);
  const retry = useReadingRetry(reading.id);
  const brewing = reading.status === 'queued';
  return (
    <View style={styles.card}>
      <NightGround starry />
      <Teacup steaming={brewing} />
      <Text aria-live="polite" variant="title" color="white" center style={styles.title}>
        {t(brewing ? 'brewing' : 'unavailable')}
      </Text>
      <Text center style={styles.hint}>
        {brewing ? t('brewingHint', { name: reading.partner.display_name }) : t('unavailableHint')}
      </Text>
      {!brewing && (
        <Button
          variant="gold"
          icon="refresh"
          label={t('retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate(undefined, { onError: toastFailure })}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  title: { maxWidth: 260 },
  hint: { width: '100%', maxWidth: 280, color: night.text },
  retry: { minWidth: 180, marginTop: space.lg },
});
