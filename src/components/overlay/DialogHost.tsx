import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, radius, space } from '@/theme';

import { Button } from '../Button';
import { Row } from '../Row';
import { Text } from '../Text';
import { useOpenDialog } from './dialogs';
import { SheetFrame } from './SheetFrame';

/** Draws whatever `askToConfirm` or `askToChoose` is waiting on. */
export function DialogHost(): ReactElement | null {
  const t = useStrings(commonStrings);
  const { dialog } = useOpenDialog();
  if (!dialog) return null;
  const dismiss = (): void => dialog.answer();

  if ('menu' in dialog) {
    return (
      <SheetFrame title={dialog.menu.title} onClose={dismiss}>
        <View>
          {dialog.menu.options.map(({ value, label, ...look }, position) => (
            <Row key={position} title={label} trailing={null} onPress={() => dialog.answer(value)} {...look} />
          ))}
        </View>
      </SheetFrame>
    );
  }

  const { title, message, confirmLabel, cancelLabel = t('cancel'), danger } = dialog.question;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <View style={styles.dialog}>
          <Text role="heading" variant="header" center>
            {title}
          </Text>
          {!!message && (
            <Text color="secondary" center>
              {message}
            </Text>
          )}
          <View style={styles.buttons}>
            <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => dialog.answer(true)} />
            <Button label={cancelLabel} variant="secondary" onPress={dismiss} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  buttons: { gap: space.sm, marginTop: space.md },
});
