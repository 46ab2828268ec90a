import { labelOf } from '@contract/catalog';
import type { ReadyReading } from '@contract/readings';
import type { Sign } from '@contract/zodiac';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignGlyph } from '@/components/SignGlyph';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { space } from '@/theme';

import { night } from '../night';
import { NightGround } from '../NightGround';
import { OverallRing } from '../OverallRing';
import { Radar } from '../Radar';

/** The shape of a story, 9 by 16. */
export const CARD_SIZE = { width: 360, height: 640 };

/** What leaves the app as a picture, so it holds no name, photo or place. Its text keeps one size. */
export function ShareCard({ reading }: { reading: ReadyReading }): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <View testID="share-card" style={styles.card}>
      <NightGround starry />
      <Text variant="overline" color="gold" allowFontScaling={false}>
        {t('share.brand')}
      </Text>
      <View style={styles.suns}>
        <Sun sign={reading.me.sun_sign} />
        <OverallRing score={reading.overall} />
        <Sun sign={reading.partner.sun_sign} />
      </View>
      <Text variant="display" color="white" center allowFontScaling={false} style={styles.headline}>
        {reading.headline}
      </Text>
      <Radar reading={reading} width={CARD_SIZE.width - space.xl} />
      <Text variant="caption" center allowFontScaling={false} style={styles.disclaimer}>
        {reading.disclaimer}
      </Text>
    </View>
  );
}

function Sun({ sign }: { sign: Sign }): ReactElement {
  return (
    <View style={styles.sun}>
      <SignGlyph sign={sign} size={40} color="gold" />
      <Text variant="label" color="white" allowFontScaling={false}>
        {labelOf(sign)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, alignItems: 'center', justifyContent: 'space-evenly', paddingVertical: space.md },
  suns: { flexDirection: 'row', alignItems: 'center' },
  sun: { width: 112, alignItems: 'center', gap: space.xs },
  headline: { paddingHorizontal: space.gutter, fontSize: 28, lineHeight: 33 },
  disclaimer: { paddingHorizontal: space.xxl, color: night.text, fontSize: 11, lineHeight: 15 },
});
