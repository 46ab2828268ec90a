import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Field, inputStyles } from '@/components/form/Field';
import { PlacePicker } from '@/components/form/PlacePicker';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ProfileEditor } from '@/features/profile/useProfileEditor';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';
import { colors, space } from '@/theme';

/** dayjs reads a bare date as local, where `new Date` would read it as UTC and show the day before in the west. */
export const writtenDate = (date: string): string => dayjs(date).format('D MMMM YYYY');

export function BirthFields({ editor: { me, form } }: { editor: ProfileEditor }): ReactElement {
  const t = useStrings(signStrings);
  const time = useController({ control: form.control, name: 'birth_time' });
  const [typedPlace, setTypedPlace] = useState('');
  const place = useController({
    control: form.control,
    name: 'birth_place',
    rules: { validate: (chosen) => !!chosen || !typedPlace.trim() || t('birth.placeNotChosen') },
  });
  return (
    <>
      <Field label={t('birth.date')} hint={t('birth.dateHint')}>
        <View style={[inputStyles.box, styles.locked]}>
          <Text style={inputStyles.text}>{writtenDate(me.birth_date)}</Text>
          <Icon name="lock-closed" size={18} color="secondary" />
        </View>
      </Field>
      <DateTimeField
        mode="time"
        clearable
        label={t('birth.time')}
        hint={t('birth.timeHint')}
        error={time.fieldState.error?.message}
        value={time.field.value}
        onChange={time.field.onChange}
      />
      <PlacePicker
        label={t('birth.place')}
        hint={place.field.value ? undefined : t('birth.placeHint')}
        error={place.fieldState.error?.message}
        value={place.field.value}
        onChange={place.field.onChange}
        onType={setTypedPlace}
      />
    </>
  );
}

const styles = StyleSheet.create({
  locked: { paddingRight: space.md, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.white },
});
