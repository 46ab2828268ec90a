import type { ReadyReading } from '@contract/readings';
import type { Dimension } from '@contract/zodiac';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { colors, radius, size, space } from '@/theme';

import { Chapter } from './Chapter';
import { night } from './night';
import { dimensionLabel, spokenScore } from './wording';

export function ScoreRows({
  reading,
  onOpen,
}: {
  reading: ReadyReading;
  onOpen: (key: Dimension) => void;
}): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <Chapter title={t('scores.title')} hint={t('scores.hint')}>
      <View style={styles.rows}>
        {reading.dimensions.map(({ key, sun_only }) => (
          <Tappable key={key} aria-label={spokenScore(key, reading)} onPress={() => onOpen(key)} style={styles.row}>
            <View style={styles.line}>
              <View style={styles.name}>
                <Text variant="row" color="white" style={styles.label}>
                  {dimensionLabel(key, reading.voice)}
                </Text>
                {sun_only && <Icon name="sunny-outline" size={15} color="gold" />}
              </View>
              <Text variant="header" color="white">
                {reading.scores[key]}
              </Text>
              <Icon name="chevron-forward" size={16} color="gold" />
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${reading.scores[key]}%` }]} />
            </View>
          </Tappable>
        ))}
        {reading.dimensions.some(({ sun_only }) => sun_only) && (
          <View style={[styles.line, styles.key]}>
            <Icon name="sunny-outline" size={15} color="gold" />
            <Text variant="caption" style={styles.keyText}>
              {t('scores.sunOnly')}
            </Text>
          </View>
        )}
      </View>
    </Chapter>
  );
}

const styles = StyleSheet.create({
  rows: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: night.glass,
  },
  row: { minHeight: size.control, gap: space.sm, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  track: { height: 4, borderRadius: radius.round, backgroundColor: night.line },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: colors.gold },
  key: { paddingVertical: space.sm },
  keyText: { flex: 1, color: night.text },
});
