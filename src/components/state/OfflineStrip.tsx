import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, space } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function OfflineStrip(): ReactElement | null {
  const t = useStrings(commonStrings);
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} color="white" />
      <Text variant="captionBold" color="white" style={styles.words}>
        {t('offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.ink,
  },
  words: { flexShrink: 1 },
});
