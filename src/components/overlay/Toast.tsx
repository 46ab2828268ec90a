import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { asFailure } from '@/api/failure';
import { colors, radius, size, space } from '@/theme';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

// Clear of the tab bar and of a footer's button.
const ABOVE_FOOTER = 88;
const BELOW_HEADER = 56;

const ICONS = { done: 'checkmark-circle', failed: 'alert-circle', news: 'notifications' } as const;
const SECONDS = { done: 3, failed: 6, news: 4 };

const useToast = create<{ shown?: { message: string; kind: keyof typeof ICONS; onPress?: () => void } }>(() => ({}));
const hide = (): void => useToast.setState({ shown: undefined });

export function toast(message: string): void {
  useToast.setState({ shown: { message, kind: 'done' } });
}

/** Something that someone else did. It shows at the top, clear of the newest message and the main button. */
export function toastNews(message: string, onPress: () => void): void {
  useToast.setState({ shown: { message, kind: 'news', onPress } });
}

/** Fits a mutation's `onError`. */
export function toastFailure(error: unknown): void {
  useToast.setState({ shown: { message: asFailure(error).message, kind: 'failed' } });
}

/** Over a sheet, which would cover the screen that it opens, a tap only puts news away. */
export function ToastHost({ overSheet }: { overSheet: boolean }): ReactElement | null {
  const { shown } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(hide, SECONDS[shown.kind] * 1000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const { message, kind, onPress } = shown;
  const content = (
    <View role="alert" style={[styles.toast, kind === 'failed' && styles.failed]}>
      <Icon name={ICONS[kind]} color="white" />
      <Text variant="label" color="white" style={styles.message}>
        {message}
      </Text>
    </View>
  );
  if (!onPress) return <View style={[styles.layer, { bottom: insets.bottom + ABOVE_FOOTER }]}>{content}</View>;

  function open(): void {
    hide();
    if (!overSheet) onPress?.();
  }
  return (
    <View style={[styles.layer, styles.tappable, { top: insets.top + BELOW_HEADER }]}>
      <Tappable onPress={open}>{content}</Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.gutter, right: space.gutter, alignItems: 'center', pointerEvents: 'none' },
  tappable: { pointerEvents: 'box-none' },
  toast: {
    maxWidth: size.column,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  failed: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
});
