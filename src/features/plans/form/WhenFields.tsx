import { PLAN_LIMITS } from '@contract/limits';
import type { PlanDetail } from '@contract/plans';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';
import { space } from '@/theme';

import { dayPart, differsFromPhone, wallClock } from '../clock';
import { discoverDelay } from '../plan-times';
import { lengthInMinutes, phoneZone, startWindow, timeAfter, type PlanDraft } from './draft';

export function WhenFields({ published, forTwo }: { published?: PlanDetail; forTwo?: boolean }): ReactElement {
  const t = useStrings(planFormStrings);
  const { control } = useFormContext<PlanDraft>();
  const area = useWatch({ control, name: 'area' });

  function checkStart(day: string, { start, area: place }: PlanDraft): string | true {
    if (!start || !place) return true;
    const clock = `${day}T${start}`;
    // A plan that is about to start can still be edited, as long as its start stays.
    if (published && clock === wallClock(published.starts_at, place.timezone)) return true;
    const { earliest, latest } = startWindow(place.timezone);
    if (clock <= earliest) return t('when.tooSoon', PLAN_LIMITS);
    return clock <= latest || t('when.tooLate', PLAN_LIMITS);
  }

  const day = useController({ control, name: 'day', rules: { required: t('when.noDay'), validate: checkStart } });
  const start = useController({ control, name: 'start', rules: { required: t('when.noTime'), deps: ['day', 'end'] } });
  const end = useController({ control, name: 'end', rules: { required: t('when.noTime') } });
  const [minutes, setMinutes] = useState(() => lengthInMinutes(start.field.value, end.field.value));

  function moveStart(time: string): void {
    if (time) end.field.onChange(timeAfter(time, minutes));
    start.field.onChange(time);
  }

  function moveEnd(time: string): void {
    end.field.onChange(time);
    if (time && start.field.value) setMinutes(lengthInMinutes(start.field.value, time));
  }

  const { earliest, latest } = startWindow(area?.timezone ?? phoneZone());
  const overnight = !!end.field.value && end.field.value <= start.field.value;
  const thatDay = dayjs(`${day.field.value}T12:00`);
  const elsewhere = area && differsFromPhone(thatDay.isValid() ? thatDay : dayjs(), area.timezone);

  return (
    <>
      {elsewhere && <Note icon="globe-outline" label={t('when.zone', { area: area.name })} />}
      <DateTimeField
        mode="date"
        label={t('when.day')}
        value={day.field.value}
        onChange={day.field.onChange}
        min={dayPart(earliest)}
        max={dayPart(latest)}
        hint={!forTwo && thatDay.isValid() ? discoverDelay(thatDay) : undefined}
        error={day.fieldState.error?.message}
      />
      <View style={styles.times}>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={t('when.start')}
            value={start.field.value}
            onChange={moveStart}
            error={start.fieldState.error?.message}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={t('when.end')}
            value={end.field.value}
            onChange={moveEnd}
            hint={overnight ? t('when.overnight') : undefined}
            error={end.fieldState.error?.message}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: space.md },
  time: { flex: 1 },
});
