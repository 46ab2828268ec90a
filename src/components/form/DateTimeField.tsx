import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { space } from '@/theme';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../overlay/Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { Field, inputStyles } from './Field';

// A time is set on a day when no clocks change, so that every minute of it exists.
const MODES = {
  date: {
    format: 'YYYY-MM-DD',
    shown: { dateStyle: 'medium' },
    toDate: (day: string) => dayjs(`${day}T12:00`).toDate(),
  },
  time: {
    format: 'HH:mm',
    shown: { timeStyle: 'short' },
    toDate: (time: string) => dayjs(`2001-01-10T${time}`).toDate(),
  },
} as const;

export function DateTimeField({
  mode,
  value,
  onChange,
  min,
  max,
  clearable,
  ...field
}: DateTimeFieldProps): ReactElement {
  const t = useStrings(commonStrings);
  const [draft, setDraft] = useState<Date>();
  const { format, shown, toDate } = MODES[mode];
  const placeholder = t(mode === 'date' ? 'field.chooseDate' : 'field.chooseTime');
  const text = value ? new Intl.DateTimeFormat(undefined, shown).format(toDate(value)) : placeholder;

  const close = (): void => setDraft(undefined);
  function open(): void {
    Keyboard.dismiss();
    setDraft(toDate(value || min || max || dayjs().format(format)));
  }
  function choose(date: Date): void {
    close();
    onChange(dayjs(date).format(format));
  }

  const range = {
    mode,
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
  return (
    <Field {...field}>
      <View style={[inputStyles.box, !!field.error && inputStyles.invalid]}>
        <Tappable aria-label={field.label} aria-valuetext={text} onPress={open} style={styles.value}>
          <Text color={value ? 'ink' : 'secondary'}>{text}</Text>
        </Tappable>
        {clearable && !!value && (
          <IconButton
            bare
            icon="close-circle"
            color="secondary"
            label={t('clear', { label: field.label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {draft && Platform.OS === 'android' && (
        <DateTimePicker {...range} value={draft} onValueChange={(_, date) => choose(date)} onDismiss={close} />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet
          visible
          title={field.label}
          onClose={close}
          footer={<Button label={t('done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...range}
            display="spinner"
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.wheel}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', padding: space.md },
  wheel: { alignSelf: 'center' },
});
