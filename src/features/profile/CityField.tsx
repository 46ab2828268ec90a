import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RequestFailure } from '@/api/failure';
import { Button } from '@/components/Button';
import { PlacePicker } from '@/components/form/PlacePicker';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';
import { space } from '@/theme';

import { locateCity } from './locateCity';
import type { ProfileEditor } from './useProfileEditor';

export function CityField({ editor: { form } }: { editor: ProfileEditor }): ReactElement {
  const t = useStrings(profileStrings);
  const rules = { validate: (city: unknown) => !!city || t('city.required') };
  const { field, fieldState } = useController({ control: form.control, name: 'city', rules });
  const locate = useMutation({ mutationFn: locateCity });
  const failure = locate.error instanceof RequestFailure ? locate.error.message : t('city.unavailable');
  const denied = locate.data === 'denied';

  return (
    <View style={styles.city}>
      <PlacePicker
        label={t('labels.city')}
        placeholder={t('city.placeholder')}
        hint={locate.isSuccess && !denied ? t('city.located') : undefined}
        error={fieldState.error?.message}
        value={field.value?.place ?? null}
        onChange={(place) => {
          // Also keeps a late fix from replacing what was typed.
          locate.reset();
          field.onChange(place && { place, geohash5: null });
        }}
      />
      <Button
        variant="secondary"
        icon="navigate"
        label={t('city.locate')}
        busy={locate.isPending}
        onPress={() => locate.mutate(undefined, { onSuccess: (city) => city !== 'denied' && field.onChange(city) })}
      />
      {(denied || locate.isError) && (
        <Note tone="warning" icon="information-circle" label={denied ? t('city.denied') : failure} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  city: { gap: space.md },
});
