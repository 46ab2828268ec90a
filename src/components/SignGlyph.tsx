import type { Sign } from '@contract/zodiac';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '@/theme';

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const THREE_STEMS = 'M2.5 4.5c1.5 0 2 1.5 2 3V17M4.5 7.5a2.4 2.8 0 0 1 4.8 0V17M9.3 7.5a2.4 2.8 0 0 1 4.8 0';

/** Strokes on a 24-point grid. Phones would draw the Unicode signs as emoji. */
const STROKES: Record<Sign, string> = {
  aries:
    'M12 21v-9c0-5-2-8.5-5.2-8.5-2.4 0-4 1.9-4 4 0 1.5.8 2.7 2 3.3M12 12c0-5 2-8.5 5.2-8.5 2.4 0 4 1.9 4 4 0 1.5-.8 2.7-2 3.3',
  taurus: `${ring(12, 15, 6)}M4 3.5C7 3.5 6.5 9 12 9s5-5.5 8-5.5`,
  gemini: 'M4 3.5q8 4 16 0M4 20.5q8-4 16 0M8.5 5.2v13.6M15.5 5.2v13.6',
  cancer: `${ring(6, 9.5, 3)}M4.7 6.8C10 4 16.5 4.5 21 7.5${ring(18, 14.5, 3)}M19.3 17.2C14 20 7.5 19.5 3 16.5`,
  leo: `${ring(6.5, 14.5, 3)}M9.4 13.7C9 11.5 8 10 8 7.8 8 5 10 3 12.7 3s4.6 2 4.6 4.6c0 3.4-3 6.9-3 10.4 0 1.8 1.2 3 2.7 3 1.2 0 2.2-.6 3-1.7`,
  virgo: `${THREE_STEMS}V15c0 3 1.5 5 4.4 6M14.1 12c1-2 2.2-2.8 3.6-2.8 1.7 0 2.8 1.3 2.8 3.2 0 3.5-3.5 6.4-9 7.4`,
  libra: 'M3 19.5h18M3 15h5.7a5.6 5.6 0 1 1 6.6 0H21',
  scorpio: `${THREE_STEMS}V15c0 2 1 3 3 3h4.4M19 15.5l2.5 2.5-2.5 2.5`,
  sagittarius: 'M4 20 20 4M12 4h8v8M6.5 10.5l7 7',
  capricorn:
    'M2.5 4.5c2.5 0 3.7 4 4.2 9C7.5 8.5 9 4 11.2 4c2.3 0 1.8 5 2.3 9 .4 3 1.9 4.7 4.1 4.7 1.9 0 3.2-1.4 3.2-3.1s-1.3-3.1-3-3.1c-2.3 0-3.3 2.2-4 4.6-.7 2.5-1.8 4.2-4.3 4.2',
  aquarius: 'm2.5 10.2 4.5-4 2.6 4 4.5-4 2.6 4 4.5-4M2.5 17.8l4.5-4 2.6 4 4.5-4 2.6 4 4.5-4',
  pisces: 'M5 3c5.5 4.5 5.5 13.5 0 18M19 3c-5.5 4.5-5.5 13.5 0 18M4.5 12h15',
};

interface Props {
  sign: Sign;
  size?: number;
  color?: ColorName;
}

/** Screen readers skip it: the sign's name always stands beside it. */
export function SignGlyph({ sign, size = 20, color = 'ink' }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STROKES[sign]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
