import type { ListedPlace } from '@contract/places';
import type { Trip } from '@contract/travel';
import { TRIP_LIMITS } from '@contract/travel-limits';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { endTrip, saveTrip, useTrip } from '@/api/travel';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormError, showFailure } from '@/components/form/Form';
import { PlacePicker } from '@/components/form/PlacePicker';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toastFailure } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { travelStrings } from '@/i18n/en/travel';

const DATE = 'YYYY-MM-DD';

function TripForm({ trip }: { trip: Trip | null }): ReactElement {
  const t = useStrings(travelStrings);
  const online = useOnline();
  const form = useForm<{ city: ListedPlace | null; from: string; to: string }>({
    defaultValues: { city: trip?.city ?? null, from: trip?.from ?? '', to: trip?.to ?? '' },
  });
  const { control } = form;
  const city = useController({ control, name: 'city', rules: { required: t('city.required') } });
  const from = useController({ control, name: 'from', rules: { required: t('from.required') } });
  const to = useController({ control, name: 'to', rules: { required: t('to.required') } });
  const release = useDiscardGuard(form.formState.isDirty);
  const first = dayjs(from.field.value || undefined);

  function showDiscover(): void {
    release();
    router.dismissTo('/discover');
  }
  const save = form.handleSubmit(({ city, ...dates }) =>
    saveTrip({ city_id: city!.id, ...dates }).then(showDiscover, (error) =>
      showFailure(form, error, { city_id: 'city' }),
    ),
  );
  async function end(): Promise<void> {
    const question = { title: t('end.title'), message: t('end.message'), confirmLabel: t('end.label'), danger: true };
    if (await askToConfirm(question)) await endTrip().then(showDiscover, toastFailure);
  }

  return (
    <>
      <Text color="secondary">{t('intro')}</Text>
      <PlacePicker
        label={t('city.label')}
        value={city.field.value}
        onChange={city.field.onChange}
        error={city.fieldState.error?.message}
      />
      <DateTimeField
        mode="date"
        label={t('from.label')}
        min={trip && dayjs().isAfter(trip.from) ? trip.from : dayjs().format(DATE)}
        max={dayjs().add(TRIP_LIMITS.monthsAhead, 'month').format(DATE)}
        value={from.field.value}
        onChange={from.field.onChange}
        error={from.fieldState.error?.message}
      />
      <DateTimeField
        mode="date"
        label={t('to.label')}
        hint={t('to.hint', TRIP_LIMITS)}
        min={first.format(DATE)}
        max={first.add(TRIP_LIMITS.days - 1, 'day').format(DATE)}
        value={to.field.value}
        onChange={to.field.onChange}
        error={to.fieldState.error?.message}
      />
      <FormError control={control} />
      <Button icon="airplane" label={t('save')} busy={form.formState.isSubmitting} disabled={!online} onPress={save} />
      {trip && <Button variant="danger" label={t('end.label')} disabled={!online} onPress={end} />}
    </>
  );
}

export function TravelScreen(): ReactElement {
  const t = useStrings(travelStrings);
  return (
    <Screen title={t('title')}>
      <QueryView query={useTrip()}>{(trip) => <TripForm trip={trip} />}</QueryView>
    </Screen>
  );
}
