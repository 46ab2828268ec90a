import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'ink', label }: Props): ReactElement {
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={colors[color]} {...access} />;
}
