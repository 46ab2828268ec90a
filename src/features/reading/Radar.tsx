import type { ReadyReading } from '@contract/readings';
import { DIMENSIONS, type Dimension } from '@contract/zodiac';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, Polygon, RadialGradient, Stop } from 'react-native-svg';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colors, size } from '@/theme';

import { night } from './night';
import { layOutRadar, type RadarLayout } from './radarLayout';
import { useReveal } from './useReveal';
import { dimensionLabel } from './wording';

interface Props {
  reading: ReadyReading;
  width: number;
  /** Without it the radar is a still picture. */
  onOpen?: (key: Dimension) => void;
}

/** Screen readers skip it, and its labels keep one size: `ScoreRows` says the same in text that scales. */
export function Radar({ reading, width, onOpen }: Props): ReactElement {
  const layout = layOutRadar(width);
  const best = Math.max(...Object.values(reading.scores));
  return (
    <View aria-hidden style={{ width, height: layout.height }}>
      <Chart reading={reading} layout={layout} width={width} animated={!!onOpen} />
      {onOpen &&
        DIMENSIONS.map((key) => {
          const { x, y } = layout.pointAt(key, 70);
          return (
            <Tappable key={key} tabIndex={-1} onPress={() => onOpen(key)} style={[styles.axis, { left: x, top: y }]} />
          );
        })}
      {DIMENSIONS.map((key) => (
        <Tappable
          key={key}
          testID={`axis-${key}`}
          tabIndex={-1}
          onPress={() => onOpen?.(key)}
          style={[styles.label, layout.labelBox(key)]}
        >
          <Text variant="header" color={reading.scores[key] === best ? 'gold' : 'white'} allowFontScaling={false}>
            {reading.scores[key]}
          </Text>
          <Text variant="caption" center allowFontScaling={false} style={styles.name}>
            {dimensionLabel(key, reading.voice)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

function Chart(props: { reading: ReadyReading; layout: RadarLayout; width: number; animated: boolean }): ReactElement {
  const { reading, layout, width, animated } = props;
  const { centre, radius, height, pointAt } = layout;
  const progress = useReveal(animated);
  // Each axis sets off a little after the one before it.
  const corners = DIMENSIONS.map((key, at) =>
    pointAt(key, reading.scores[key] * Math.min(1, Math.max(0, progress * 1.6 - at * 0.1))),
  );
  const points = corners.map(({ x, y }) => `${x},${y}`).join(' ');
  const glow = useId();
  const middle = { cx: centre.x, cy: centre.y };

  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient id={glow} {...middle} r={radius * 0.85} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.gold} stopOpacity={0.98} />
          <Stop offset={0.45} stopColor={night.ember} stopOpacity={0.72} />
          <Stop offset={1} stopColor={night.dusk} stopOpacity={0.5} />
        </RadialGradient>
      </Defs>
      <Circle {...middle} r={radius} fill={night.sky} fillOpacity={0.45} stroke={night.goldLine} />
      {[0.25, 0.5, 0.75].map((share) => (
        <Circle key={share} {...middle} r={radius * share} fill="none" stroke={night.line} />
      ))}
      {DIMENSIONS.map((key) => {
        const tip = pointAt(key, 100);
        return (
          <G key={key}>
            <Line x1={centre.x} y1={centre.y} x2={tip.x} y2={tip.y} stroke={night.line} />
            <Circle cx={tip.x} cy={tip.y} r={1.8} fill={colors.gold} />
          </G>
        );
      })}
      <G stroke={colors.gold} strokeLinejoin="round">
        <Polygon points={points} fill="none" strokeWidth={9} strokeOpacity={0.1} />
        <Polygon points={points} fill={`url(#${glow})`} strokeWidth={1.8} />
      </G>
      {corners.map(({ x, y }, at) => (
        <G key={DIMENSIONS[at]} opacity={progress}>
          <Circle cx={x} cy={y} r={7} fill={colors.gold} fillOpacity={0.22} />
          <Circle cx={x} cy={y} r={3} fill={colors.white} />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', width: size.target, height: size.target, margin: -size.target / 2 },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  name: { color: night.text, lineHeight: 16 },
});
