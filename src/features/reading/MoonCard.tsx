import { labelOf } from '@contract/catalog';
import type { Sky } from '@contract/readings';
import { MOON_PHASES, type MoonPhase } from '@contract/zodiac';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SignGlyph } from '@/components/SignGlyph';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { colors, radius, space } from '@/theme';

import { night } from './night';
import { NightGround } from './NightGround';

const R = 22;

/** The lit part: down one edge of the disc, and back up along the line between day and night. */
function litPart(phase: MoonPhase): string {
  const turn = MOON_PHASES.indexOf(phase) / MOON_PHASES.length;
  const bulge = Math.cos(turn * 2 * Math.PI);
  const waxing = turn < 0.5;
  const crescent = bulge > 0;
  return `M0 ${-R}A${R} ${R} 0 0 ${Number(waxing)} 0 ${R}A${(Math.abs(bulge) * R).toFixed(2)} ${R} 0 0 ${Number(waxing !== crescent)} 0 ${-R}z`;
}

export function MoonDisc({ phase }: { phase: MoonPhase }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={60} height={60} viewBox="-30 -30 60 60">
        <Circle r={29} fill={night.glass} />
        <Circle r={R} fill={night.sky} fillOpacity={0.6} stroke={night.goldLine} />
        <Path d={litPart(phase)} fill={colors.gold} />
      </Svg>
    </View>
  );
}

export function MoonCard({ sky }: { sky: Sky }): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <View accessible style={styles.card}>
      <NightGround />
      <MoonDisc phase={sky.phase} />
      <View style={styles.words}>
        <Text variant="captionBold" color="gold">
          {t('sky.title')}
        </Text>
        <Text variant="header" color="white">
          {t('sky.moon', { sign: labelOf(sky.moon_sign) })}
        </Text>
        <Text variant="caption" style={styles.phase}>
          {t(`sky.phases.${sky.phase}`)}
        </Text>
      </View>
      <SignGlyph sign={sky.moon_sign} size={26} color="gold" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  words: { flex: 1 },
  phase: { color: night.text },
});
