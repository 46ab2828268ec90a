import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, nightGradient } from '@/theme';

// Irrational steps scatter the stars evenly, and the same way every time.
const STARS = Array.from({ length: 64 }, (_, n) => ({
  cx: `${((n * n * 0.7549 + 0.11) % 1) * 100}%`,
  cy: `${((n * 0.618 + 0.03) % 1) * 100}%`,
  r: n % 7 === 0 ? 1.2 : 0.7,
  fill: n % 5 === 0 ? colors.gold : colors.white,
  opacity: 0.14 + (n % 4) * 0.09,
}));

const SIDEWAYS = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

/** Fills its parent with the night gradient, behind the content. Tall cards are `starry`. */
export function NightGround({ starry }: { starry?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      <LinearGradient colors={nightGradient} {...(!starry && SIDEWAYS)} style={StyleSheet.absoluteFill} />
      {starry && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            {STARS.map((star) => (
              <Circle key={star.cy} {...star} />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { pointerEvents: 'none' },
});
