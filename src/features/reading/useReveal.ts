import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const REVEAL_MS = 1400;

/** Runs once from 0 to 1. It is a plain number because an SVG shape's points can't be driven natively. */
export function useReveal(animated: boolean): number {
  const moving = !useReducedMotion() && animated;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!moving) return;
    const clock = new Animated.Value(0);
    clock.addListener(({ value }) => setProgress(value));
    const reveal = Animated.timing(clock, {
      toValue: 1,
      duration: REVEAL_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    });
    reveal.start();
    return () => reveal.stop();
  }, [moving]);

  return moving ? progress : 1;
}
