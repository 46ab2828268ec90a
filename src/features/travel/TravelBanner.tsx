import type { Trip } from '@contract/travel';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setTripView, useTrip } from '@/api/travel';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { travelStrings } from '@/i18n/en/travel';
import { colors, radius, space } from '@/theme';

/** The trip that Discover is showing, if any. */
export function useViewedTrip(): Trip | undefined {
  const trip = useTrip().data;
  return trip?.viewing ? trip : undefined;
}

export function TravelBanner(): ReactElement | null {
  const t = useStrings(travelStrings);
  const trip = useViewedTrip();
  useRefreshOnFocus(useTrip().refetch);
  const exit = useMutation({
    mutationFn: () => setTripView(false),
    onSuccess: () => toast(t('exited')),
    onError: toastFailure,
  });
  if (!trip) return null;

  const [from, to] = [trip.from, trip.to].map((date) => dayjs(date).format('D MMM'));
  return (
    <View style={styles.banner}>
      <Icon name="airplane" color="accent" />
      <Text variant="label" color="accent" style={styles.words}>
        {t('banner', { city: trip.city.name, from, to })}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('exit')}
        spokenLabel={t('exitSpoken')}
        busy={exit.isPending}
        onPress={exit.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1 },
});
