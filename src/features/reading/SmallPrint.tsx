import type { ReadyReading } from '@contract/readings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { space } from '@/theme';

import { night } from './night';

export function SmallPrint({ reading }: { reading: ReadyReading }): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <View style={styles.print}>
      <Text role="heading" variant="overline" color="gold">
        {t('dataUsed')}
      </Text>
      {reading.data_used.map((kind) => (
        <View key={kind} style={styles.kind}>
          <Icon name="checkmark" size={16} color="gold" />
          <Text variant="caption" style={styles.words}>
            {kind}
          </Text>
        </View>
      ))}
      <Text variant="caption" center style={styles.disclaimer}>
        {reading.disclaimer}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { gap: space.sm, paddingHorizontal: space.sm, paddingTop: space.gutter },
  kind: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, color: night.text },
  disclaimer: {
    marginTop: space.md,
    paddingTop: space.gutter,
    borderTopWidth: 1,
    borderTopColor: night.line,
    color: night.text,
  },
});
