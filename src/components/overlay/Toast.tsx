import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { asFailure } from '@/api/failure';
import { colors, radius, size, space } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

// Clear of the tab bar and of a footer's button.
const ABOVE_FOOTER = 88;

const useToast = create<{ shown?: { message: string; failed: boolean } }>(() => ({}));

export function toast(message: string): void {
  useToast.setState({ shown: { message, failed: false } });
}

/** Fits a mutation's `onError`. */
export function toastFailure(error: unknown): void {
  useToast.setState({ shown: { message: asFailure(error).message, failed: true } });
}

export function ToastHost(): ReactElement | null {
  const { shown } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), shown.failed ? 6000 : 3000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View style={[styles.layer, { bottom: insets.bottom + ABOVE_FOOTER }]}>
      <View role="alert" style={[styles.toast, shown.failed && styles.failed]}>
        <Icon name={shown.failed ? 'alert-circle' : 'checkmark-circle'} color="white" />
        <Text variant="label" color="white" style={styles.message}>
          {shown.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.gutter, right: space.gutter, alignItems: 'center', pointerEvents: 'none' },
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
