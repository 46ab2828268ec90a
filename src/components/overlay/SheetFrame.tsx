import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, radius, size, space } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetFrame({
  title,
  onClose,
  footer,
  above,
  children,
}: SheetFrameProps & { above?: ReactNode }): ReactElement {
  const t = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}>
          <View style={styles.head}>
            <Text role="heading" variant="header" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingLeft: space.gutter },
  title: { flex: 1 },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.xs, gap: space.lg },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.sm },
});
