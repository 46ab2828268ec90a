import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { colors } from '@/theme';

import { night } from './night';
import { useReveal } from './useReveal';

const RING_SIZE = 88;
const CIRCLE = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_SIZE / 2 - 2, fill: 'none', strokeWidth: 3 };
const AROUND = 2 * Math.PI * CIRCLE.r;

export function OverallRing({ score, animated = false }: { score: number; animated?: boolean }): ReactElement {
  const t = useStrings(readingStrings);
  const filled = (AROUND * score * useReveal(animated)) / 100;
  return (
    <View accessible role="img" aria-label={t('overallSpoken', { score })} style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={night.line} />
          <Circle
            {...CIRCLE}
            stroke={colors.gold}
            strokeLinecap="round"
            strokeDasharray={[filled, AROUND]}
            transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
          />
        </Svg>
      </View>
      <Text role="none" variant="display" color="gold" allowFontScaling={false} style={styles.score}>
        {score}
      </Text>
      <Text variant="caption" allowFontScaling={false} style={styles.caption}>
        {t('overall')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  score: { lineHeight: 34 },
  caption: { color: night.text },
});
