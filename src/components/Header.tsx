import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, size, space } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen that was opened by a link has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface HeaderProps {
  title?: string;
  /** Icon buttons, on the right. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <Text variant="display" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

export function InnerHeader({
  title,
  actions,
  onBack = goBack,
  night,
}: HeaderProps & { night?: boolean }): ReactElement {
  const t = useStrings(commonStrings);
  const color = night ? 'white' : 'ink';
  return (
    <View style={[styles.bar, styles.innerBar, !!title && !night && styles.ruled]}>
      <View style={styles.side}>
        <IconButton bare icon="chevron-back" label={t('back')} color={color} onPress={onBack} />
      </View>
      {!!title && (
        <Text role="heading" variant="header" color={color} numberOfLines={1} style={styles.innerTitle}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.end]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tabBar: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  tabTitle: { flex: 1 },
  innerBar: { paddingHorizontal: space.sm },
  ruled: { borderBottomWidth: size.hairline, borderBottomColor: colors.line },
  innerTitle: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: size.target, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
});
