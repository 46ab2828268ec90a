import type { DailyCast } from '@contract/casts';
import { labelOf } from '@contract/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { written } from '@/features/plans/clock';
import { MoonDisc } from '@/features/reading/MoonCard';
import { night } from '@/features/reading/night';
import { NightGround } from '@/features/reading/NightGround';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { radius, space } from '@/theme';

export function ForecastCard({ cast }: { cast: DailyCast }): ReactElement {
  const t = useStrings(readingStrings);
  const { date, sky, forecast, disclaimer } = cast;
  return (
    <Card filled style={styles.card}>
      <NightGround starry />
      <View style={styles.head}>
        <MoonDisc phase={sky.phase} />
        <View style={styles.words}>
          <Text variant="captionBold" color="gold">
            {written('day', `${date}T12:00:00Z`, 'UTC')}
          </Text>
          <Text role="heading" variant="header" color="white">
            {t('sky.moon', { sign: labelOf(sky.moon_sign) })}
          </Text>
          <Text variant="caption" style={styles.quiet}>
            {labelOf(sky.phase)}
          </Text>
        </View>
      </View>
      <Text selectable color="white" style={styles.forecast}>
        {forecast}
      </Text>
      <Text variant="caption" style={styles.quiet}>
        {disclaimer}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter, gap: space.md, borderRadius: radius.sheet },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  forecast: { fontSize: 16, lineHeight: 25 },
  quiet: { color: night.text },
});
