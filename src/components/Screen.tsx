import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/theme';

import { InnerHeader, TabHeader, type HeaderProps } from './Header';
import { OfflineStrip } from './state/OfflineStrip';

interface Props extends HeaderProps {
  /** `inner` has a back button; `tab` has a large title and leaves the bottom edge to the tab bar. */
  header?: 'inner' | 'tab' | 'none';
  /** Off for a child that scrolls and pads itself, such as `PagedList`. */
  scroll?: boolean;
  /** Off for content that runs from edge to edge. */
  padded?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  fullWidth?: boolean;
  /** Fills the screen behind a white header and status bar. */
  nightBackdrop?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const { header = 'inner', scroll = true, padded = scroll, footer, fullWidth, nightBackdrop, scrollRef } = props;
  const { title, actions, onBack, children } = props;
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const night = !!nightBackdrop;
  const column = !fullWidth && styles.column;
  const content = [styles.content, column, padded && styles.padded];

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: header === 'tab' ? 0 : insets.bottom }]}>
      {night && <View style={StyleSheet.absoluteFill}>{nightBackdrop}</View>}
      {focused && <StatusBar style={night ? 'light' : 'dark'} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {focused && <OfflineStrip />}
        <View style={column}>
          {header === 'tab' && <TabHeader title={title} actions={actions} />}
          {header === 'inner' && <InnerHeader title={title} actions={actions} onBack={onBack} night={night} />}
        </View>
        {scroll ? (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {!!footer && <View style={[styles.footer, column]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.xl, gap: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
});
