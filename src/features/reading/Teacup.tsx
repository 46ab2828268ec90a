import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { colors } from '@/theme';

import { night } from './night';

const SIDE = 168;
const FRAME = { width: SIDE, height: SIDE, viewBox: '0 0 120 120' };
const INK = {
  stroke: colors.gold,
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

const wisp = (x: number, y: number): string => `M${x} ${y}c-6-7 6-11 0-18`;
const star = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}`;

const STEAM = [
  { wisp: wisp(46, 48), star: star(32, 30, 4), ms: 2600 },
  { wisp: wisp(60, 44), star: star(66, 15, 5), ms: 2100 },
  { wisp: wisp(74, 48), star: star(89, 33, 3), ms: 3100 },
];

export function Teacup({ steaming }: { steaming: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.cup}>
      {steaming && STEAM.map((puff) => <Puff key={puff.ms} {...puff} />)}
      <Svg {...FRAME}>
        <G {...INK}>
          <Path d="M91 68c15-4 17 17-7 19M22 102c14 8 62 8 76 0z" />
          <Path d="M28 60c0 24 10 38 32 38s32-14 32-38" fill={night.goldGlass} />
          <Ellipse cx={60} cy={60} rx={32} ry={6} fill={night.sky} />
        </G>
        {steaming && <Ellipse cx={60} cy={61.5} rx={24} ry={2.6} fill={colors.gold} fillOpacity={0.6} />}
        <Path d={`M59 73a8.5 8.5 0 1 0 8 12a7.5 7.5 0 0 1-8-12z${star(67, 77, 3)}`} fill={colors.gold} />
      </Svg>
    </View>
  );
}

function Puff(puff: (typeof STEAM)[number]): ReactElement {
  const still = useReducedMotion();
  const [rise] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return;
    const loop = Animated.loop(
      Animated.timing(rise, {
        toValue: 1,
        duration: puff.ms,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [still, rise, puff.ms]);

  const drift = {
    opacity: rise.interpolate({ inputRange: [0, 0.3, 0.6, 1], outputRange: [0, 1, 0.9, 0] }),
    transform: [{ translateY: rise.interpolate({ inputRange: [0, 1], outputRange: [8, -14] }) }],
  };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, !still && drift]}>
      <Svg {...FRAME}>
        <Path d={puff.wisp} {...INK} stroke={night.text} />
        <Path d={puff.star} fill={colors.gold} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cup: { width: SIDE, height: SIDE },
});
