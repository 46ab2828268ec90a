import { DISCOVER_LIMITS } from '@contract/limits';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { usePlaceSearch } from '@/api/places';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/Form';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';
import { space } from '@/theme';

import { kmApart, pinOf, readPin, writePin, type Pin } from '../pin';
import type { Area, PlanDraft } from './draft';

const ROUGH_METRES = 200;

/** A saved plan holds its area's name and id, but not its centre. */
function useCentreOf(area: Area | null): Pin | undefined {
  const { data: namesakes } = usePlaceSearch(area && !pinOf(area) ? area.name : '');
  return area ? (pinOf(area) ?? namesakes?.find(({ id }) => id === area.id)) : undefined;
}

export function PinField(): ReactElement {
  const t = useStrings(planFormStrings);
  const { control, setValue } = useFormContext<PlanDraft>();
  const [typed, area] = useWatch({ control, name: ['pin', 'area'] });
  const { dirtyFields } = useFormState({ control });
  const centre = useCentreOf(area);
  const [locating, setLocating] = useState(false);
  /** What there is to say about the last use of the button, for as long as the text is as it left it. */
  const [located, setLocated] = useState<{ text: string; warning?: string }>();
  const read = readPin(typed);
  const pin = typeof read === 'string' ? undefined : read;

  async function locate(): Promise<void> {
    setLocating(true);
    try {
      if (!(await requestForegroundPermissionsAsync()).granted)
        return setLocated({ text: typed, warning: t('pin.denied') });
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      const text = writePin({ lat: coords.latitude, lng: coords.longitude });
      const metres = Math.round(coords.accuracy ?? 0);
      setValue('pin', text, { shouldDirty: true, shouldValidate: true });
      setLocated({ text, warning: metres > ROUGH_METRES ? t('pin.rough', { metres }) : undefined });
    } catch {
      setLocated({ text: typed, warning: t('pin.unavailable') });
    } finally {
      setLocating(false);
    }
  }

  function warningFor(): string | undefined {
    const km = pin && centre ? Math.round(kmApart(pin, centre)) : 0;
    if (km > DISCOVER_LIMITS.planKm) return t('pin.far', { km: km.toLocaleString(), area: area?.name });
    if (pin && !dirtyFields.pin && (dirtyFields.venue || dirtyFields.area)) return t('pin.stale');
    return located?.text === typed ? located.warning : undefined;
  }

  function check(text: unknown): string | true {
    const problem = String(text).trim() && readPin(String(text));
    return problem && typeof problem === 'string' ? t(`pin.${problem}`) : true;
  }

  const warning = warningFor();
  return (
    <View style={styles.pin}>
      <FormTextField
        control={control}
        name="pin"
        label={t('pin.label')}
        placeholder={t('pin.placeholder')}
        hint={pin ? t('pin.read', { pin: writePin(pin) }) : t('pin.hint')}
        rules={{ validate: check }}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!!warning && <Note tone="warning" icon="warning-outline" label={warning} />}
      <Button
        compact
        variant="secondary"
        icon="locate-outline"
        label={t('pin.here')}
        busy={locating}
        onPress={locate}
        style={styles.here}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { gap: space.sm },
  here: { alignSelf: 'flex-start' },
});
