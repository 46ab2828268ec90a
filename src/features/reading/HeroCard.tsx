import type { ReadyReading } from '@contract/readings';
import type { Dimension } from '@contract/zodiac';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { radius, size, space } from '@/theme';

import { night } from './night';
import { NightGround } from './NightGround';
import { OverallRing } from './OverallRing';
import { Pair } from './Pair';
import { Radar } from './Radar';

export const PAGE_MARGIN = space.md;

export function HeroCard({
  reading,
  onOpen,
}: {
  reading: ReadyReading;
  onOpen: (key: Dimension) => void;
}): ReactElement {
  const radarWidth = Math.min(useWindowDimensions().width, size.column) - 2 * (PAGE_MARGIN + space.xs);
  return (
    <View style={styles.card}>
      <NightGround starry />
      <Pair reading={reading}>
        <OverallRing score={reading.overall} animated />
      </Pair>
      <Text variant="display" color="white" center maxFontSizeMultiplier={1.2} style={styles.headline}>
        {reading.headline}
      </Text>
      <Radar reading={reading} width={radarWidth} onOpen={onOpen} />
      <View style={styles.summary}>
        <Text color="white">{reading.summary}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.gutter,
    borderWidth: 1,
    borderColor: night.line,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  headline: { maxWidth: '100%', paddingHorizontal: space.lg, paddingTop: space.xs },
  summary: {
    alignSelf: 'stretch',
    marginHorizontal: space.gutter,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: night.line,
  },
});
