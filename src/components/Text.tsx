import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

/** `display` and `title` are headings; give any other heading `role="heading"`. */
export function Text({ variant = 'body', color = 'ink', center, style, ...rest }: Props): ReactElement {
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      role={isLarge ? 'heading' : undefined}
      maxFontSizeMultiplier={isLarge ? 1.5 : undefined}
      style={[typography[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
